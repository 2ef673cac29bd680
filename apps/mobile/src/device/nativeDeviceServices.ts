import transport from '@nearbrush/pinned-https';
import { Platform } from 'react-native';

import { AndroidCodeScanner } from './AndroidCodeScanner';
import { fileStore } from './fileStore';
import { imagePicker } from './imagePicker';
import { IosCodeScanner } from './IosCodeScanner';
import { openKeyValueStore } from './keyValueStore';
import { notifier } from './notifier';
import { permissions } from './permissions';
import { PhotoCamera } from './PhotoCamera';
import { photoLibrary } from './photoLibrary';
import { secretStore } from './secretStore';
import type { DeviceServices } from './types';
import { VideoPlayer } from './VideoPlayer';

function getDeviceName(): string {
  if (Platform.OS !== 'ios') return 'Android phone';
  return Platform.isPad ? 'iPad' : 'iPhone';
}

export const nativeDeviceServices: DeviceServices = {
  deviceName: getDeviceName(),
  transport,
  openKeyValueStore,
  secretStore,
  fileStore,
  imagePicker,
  photoLibrary,
  permissions,
  notifier,
  CodeScanner: Platform.OS === 'ios' ? IosCodeScanner : AndroidCodeScanner,
  PhotoCamera,
  VideoPlayer,
};
