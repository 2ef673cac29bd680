import { Platform } from 'react-native';
import {
  check,
  checkNotifications,
  openSettings,
  type Permission,
  PERMISSIONS,
  type PermissionStatus,
  request,
  requestNotifications,
} from 'react-native-permissions';

import type { PermissionName, Permissions } from './types';

/** From Android 10, an app adds to the photo library without a permission. */
const SCOPED_STORAGE_API_LEVEL = 29;

/** Returns undefined when this OS version needs no permission. */
function getSystemPermission(
  name: Exclude<PermissionName, 'notifications'>,
): Permission | undefined {
  if (Platform.OS !== 'android') {
    return name === 'camera' ? PERMISSIONS.IOS.CAMERA : PERMISSIONS.IOS.PHOTO_LIBRARY_ADD_ONLY;
  }
  if (name === 'camera') return PERMISSIONS.ANDROID.CAMERA;
  return Platform.Version < SCOPED_STORAGE_API_LEVEL
    ? PERMISSIONS.ANDROID.WRITE_EXTERNAL_STORAGE
    : undefined;
}

function isGranted(status: PermissionStatus): boolean {
  return status === 'granted' || status === 'limited';
}

export const permissions: Permissions = {
  async hasPermission(name) {
    if (name === 'notifications') return isGranted((await checkNotifications()).status);
    const permission = getSystemPermission(name);
    return !permission || isGranted(await check(permission));
  },
  async requestPermission(name) {
    if (name === 'notifications') {
      return isGranted((await requestNotifications(['alert', 'sound'])).status);
    }
    const permission = getSystemPermission(name);
    return !permission || isGranted(await request(permission));
  },
  openSystemSettings: () => openSettings('application'),
};
