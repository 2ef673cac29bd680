import { findNativeFiles, MANIFEST_GLOB, type NativeLibrary } from './autolinking';
import { compareSets } from './compare';
import { ANDROID_MANIFEST, INFO_PLIST, matchSource, selectXml } from './project';

const IOS_USAGE_DESCRIPTIONS = {
  NSCameraUsageDescription: 'Scans the pairing code and captures source photos',
  NSLocalNetworkUsageDescription: 'Reaches the paired host',
  NSPhotoLibraryAddUsageDescription: 'Exports results',
  NSPhotoLibraryUsageDescription: 'Never requested; App Store validation requires it of PhotoKit',
};
const IOS_PERMISSION_HANDLERS = ['Camera', 'Notifications', 'PhotoLibraryAddOnly'];

const ANDROID_PERMISSIONS = {
  ACCESS_NETWORK_STATE: 'Media3 and WorkManager read the connection type',
  CAMERA: 'Scans the pairing code and captures source photos',
  INTERNET: 'Any socket needs it, on the local network too',
  POST_NOTIFICATIONS: 'Announces finished jobs',
  VIBRATE: "A notification's default vibration",
  WAKE_LOCK: "WorkManager runs Notifee's worker when a notification channel is blocked",
  WRITE_EXTERNAL_STORAGE: 'Exports results before Android 10',
};
const REMOVED_ANDROID_PERMISSIONS = {
  ACCESS_NOTIFICATION_POLICY: 'No notification overrides Do Not Disturb',
  BROADCAST_CLOSE_SYSTEM_DIALOGS: 'No notification has action buttons',
  FOREGROUND_SERVICE: 'Jobs run on the host',
  RECEIVE_BOOT_COMPLETED: 'No notification is scheduled',
  SCHEDULE_EXACT_ALARM: 'No notification is scheduled',
  USE_BIOMETRIC: 'Tokens use a Keystore key without authentication',
  USE_FINGERPRINT: 'Tokens use a Keystore key without authentication',
};

/**
 * The manifests of prebuilt libraries are not in node_modules as source. This list is from
 * android/src/main/AndroidManifest.xml in Notifee's repository, and covers WorkManager and Media3.
 */
const REVIEWED_NOTIFEE_VERSION = '9.1.8';
const PREBUILT_LIBRARY_PERMISSIONS = [
  'ACCESS_NETWORK_STATE',
  'ACCESS_NOTIFICATION_POLICY',
  'BROADCAST_CLOSE_SYSTEM_DIALOGS',
  'FOREGROUND_SERVICE',
  'INTERNET',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'SCHEDULE_EXACT_ALARM',
  'VIBRATE',
  'WAKE_LOCK',
];

function selectPermissions(manifestPath: string, condition: string): string[] {
  const expression = `/manifest/*[starts-with(name(), "uses-permission")][${condition}]/@android:name`;
  return selectXml(manifestPath, expression).map((name) => name.replace('android.permission.', ''));
}

export function checkAndroidPermissions(libraries: NativeLibrary[]): string[] {
  const declaredNames = findNativeFiles(libraries, [MANIFEST_GLOB]).flatMap((manifestPath) =>
    selectPermissions(manifestPath, 'not(@tools:node="remove")'),
  );
  const removedNames = selectPermissions(ANDROID_MANIFEST, '@tools:node="remove"');
  const mergedNames = [...declaredNames, ...PREBUILT_LIBRARY_PERMISSIONS].filter(
    (name) => !removedNames.includes(name),
  );
  const notifeeVersions = matchSource('package.json', /"@notifee\/react-native": "(.+)"/g);
  return [
    ...compareSets('merged permissions', mergedNames, Object.keys(ANDROID_PERMISSIONS)),
    ...compareSets('removed permissions', removedNames, Object.keys(REMOVED_ANDROID_PERMISSIONS)),
    ...compareSets('Notifee version', notifeeVersions, [REVIEWED_NOTIFEE_VERSION]),
  ];
}

export function checkIosPermissions(): string[] {
  const keys = selectXml(INFO_PLIST, '//key[contains(., "UsageDescription")]');
  const handlers = matchSource('ios/Podfile', /setup_permissions\(%w\[(.*)\]\)/g).flatMap((list) =>
    list.split(' '),
  );
  return [
    ...compareSets(INFO_PLIST, keys, Object.keys(IOS_USAGE_DESCRIPTIONS)),
    ...compareSets('setup_permissions', handlers, IOS_PERMISSION_HANDLERS),
  ];
}
