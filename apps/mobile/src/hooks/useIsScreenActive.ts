import { useIsFocused } from '@react-navigation/native';

import { useSession } from './useStores';

/** Whether the user can see this screen. Cameras and videos run only then. */
export function useIsScreenActive(): boolean {
  const isFocused = useIsFocused();
  return useSession((session) => session.isForeground) && isFocused;
}
