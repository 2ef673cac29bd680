import 'react-native-get-random-values';

import { AppRegistry } from 'react-native';

import { name as appName } from './app.json';
import { App } from './src/App';
import { nativeDeviceServices } from './src/device/nativeDeviceServices';

function Root() {
  return <App deviceServices={nativeDeviceServices} />;
}

AppRegistry.registerComponent(appName, () => Root);
