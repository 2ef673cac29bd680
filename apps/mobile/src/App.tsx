import { useEffect, useState } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { EmptyState } from './components/EmptyState';
import { ToastOverlay } from './components/ToastOverlay';
import type { DeviceServices } from './device/types';
import { AppReactContext } from './hooks/useApp';
import { t } from './i18n';
import { RootNavigator } from './navigation/RootNavigator';
import { createAppContext } from './services/context';
import { loadLaunchState, loadLibrary } from './services/startup';
import { LAYOUT, useColors } from './theme/theme';

export function App({ deviceServices }: { deviceServices: DeviceServices }) {
  const [app] = useState(() => createAppContext(deviceServices));
  const [launchState, setLaunchState] = useState<'loading' | 'ready' | 'failed'>('loading');

  // The library loads after the first screen has rendered.
  useEffect(() => {
    const failLaunch = () => setLaunchState('failed');
    if (launchState === 'loading')
      loadLaunchState(app).then(() => setLaunchState('ready'), failLaunch);
    if (launchState === 'ready') loadLibrary(app).catch(failLaunch);
  }, [app, launchState]);

  return (
    <GestureHandlerRootView style={[LAYOUT.fill, { backgroundColor: useColors().background }]}>
      <StatusBar barStyle={useColorScheme() === 'dark' ? 'light-content' : 'dark-content'} />
      <SafeAreaProvider>
        <AppReactContext value={app}>
          {launchState === 'ready' && <RootNavigator />}
          {launchState === 'failed' && (
            <EmptyState
              icon="database-alert-outline"
              title={t('common.launchFailed.title')}
              detail={t('common.launchFailed.detail')}
              action={{ label: t('common.retry'), onPress: () => setLaunchState('loading') }}
            />
          )}
          <ToastOverlay />
        </AppReactContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
