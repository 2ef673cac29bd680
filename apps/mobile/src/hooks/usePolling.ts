import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { AppState, type AppStateStatus } from 'react-native';

import { useApp } from './useApp';

/** Tells the poller whether the app is in the foreground. */
export function useForegroundPolling() {
  const { poller } = useApp();
  useEffect(() => {
    // The state is still `unknown` early in a launch.
    const applyAppState = (state: AppStateStatus) =>
      poller.setForeground(state !== 'background' && state !== 'inactive');
    applyAppState(AppState.currentState);
    const subscription = AppState.addEventListener('change', applyAppState);
    return () => {
      subscription.remove();
      poller.setForeground(false);
    };
  }, [poller]);
}

/** Refreshes the host each time the screen opens. */
export function useRefreshOnFocus(hostId: string, { isQueue } = { isQueue: false }) {
  const { poller, stores } = useApp();
  useFocusEffect(
    useCallback(() => {
      void poller.refreshHost(hostId);
      if (!isQueue) return undefined;
      stores.session.setState({ isQueueVisible: true });
      return () => stores.session.setState({ isQueueVisible: false });
    }, [poller, stores, hostId, isQueue]),
  );
}
