import type { Session } from '../stores/sessionStore';
import type { CoreContext } from './context';

export function waitUntilForeground(context: CoreContext): Promise<void> {
  return waitForSession(context, (session) => session.isForeground);
}

export function waitUntilLibraryLoaded(context: CoreContext): Promise<void> {
  return waitForSession(context, (session) => session.isLibraryLoaded);
}

async function waitForSession({ stores }: CoreContext, isReached: (session: Session) => boolean) {
  if (isReached(stores.session.getState())) return;
  await new Promise<void>((resolve) => {
    const unsubscribe = stores.session.subscribe((session) => {
      if (!isReached(session)) return;
      unsubscribe();
      resolve();
    });
  });
}
