import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useReducedMotion } from 'react-native-reanimated';

import { useApp } from '../hooks/useApp';
import { useForegroundPolling } from '../hooks/usePolling';
import { AboutScreen } from '../screens/About/AboutScreen';
import { AssetDetailScreen } from '../screens/AssetDetail/AssetDetailScreen';
import { CameraScreen } from '../screens/Camera/CameraScreen';
import { ExportScreen } from '../screens/Export/ExportScreen';
import { HostEditorScreen } from '../screens/HostEditor/HostEditorScreen';
import { HostStatusScreen } from '../screens/HostStatus/HostStatusScreen';
import { ImageViewerScreen } from '../screens/ImageViewer/ImageViewerScreen';
import { IterationTreeScreen } from '../screens/IterationTree/IterationTreeScreen';
import { ManualPairingScreen } from '../screens/PairHost/ManualPairingScreen';
import { PairHostScreen } from '../screens/PairHost/PairHostScreen';
import { ScanCodeScreen } from '../screens/PairHost/ScanCodeScreen';
import { PrivacyScreen } from '../screens/Privacy/PrivacyScreen';
import { SourcePickerScreen } from '../screens/SourcePicker/SourcePickerScreen';
import { getPreferences } from '../stores/preferences';
import { LAYOUT, useColors } from '../theme/theme';
import { MainTabs } from './MainTabs';
import type { RootStackParams } from './routes';

const Stack = createStackNavigator<RootStackParams>();

export function RootNavigator() {
  const { stores } = useApp();
  const { background } = useColors();
  const isMotionReduced = useReducedMotion();
  useForegroundPolling();
  return (
    <NavigationContainer
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background } }}
    >
      <Stack.Navigator
        // A list in a detached screen can measure its cells as 0 px high, and then mounts them all.
        detachInactiveScreens={false}
        initialRouteName={getPreferences(stores).hasPaired ? 'Main' : 'PairHost'}
        screenOptions={{
          headerShown: false,
          cardStyle: LAYOUT.fill,
          ...(isMotionReduced && { animation: 'fade' }),
        }}
      >
        <Stack.Screen name="Main" component={MainTabs} />
        <Stack.Screen name="PairHost" component={PairHostScreen} />
        <Stack.Screen name="ScanCode" component={ScanCodeScreen} />
        <Stack.Screen name="ManualPairing" component={ManualPairingScreen} />
        <Stack.Screen name="HostStatus" component={HostStatusScreen} />
        <Stack.Screen name="HostEditor" component={HostEditorScreen} />
        <Stack.Screen name="SourcePicker" component={SourcePickerScreen} />
        <Stack.Screen name="Camera" component={CameraScreen} />
        <Stack.Screen name="AssetDetail" component={AssetDetailScreen} />
        <Stack.Screen
          name="ImageViewer"
          component={ImageViewerScreen}
          options={{ animation: 'fade', gestureEnabled: false }}
        />
        <Stack.Screen name="IterationTree" component={IterationTreeScreen} />
        <Stack.Screen name="Export" component={ExportScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="About" component={AboutScreen} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
