import type { StoreApi } from 'zustand/vanilla';

import type { CoreContext } from './context';

export function waitUntilForeground({ stores }: CoreContext): Promise<void> {
  return waitForState(stores.session, (session) => session.isForeground);
}

export function waitUntilLibraryLoaded({ stores }: CoreContext): Promise<void> {
  return waitForState(stores.session, (session) => session.isLibraryLoaded);
}

export async function waitForState<State>(
  store: Pick<StoreApi<State>, 'getState' | 'subscribe'>,
  isReached: (state: State) => boolean,
) {
  if (isReached(store.getState())) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = store.subscribe((state) => {
      if (!isReached(state)) return;
      unsubscribe();
      resolve();
    });
  });
}
