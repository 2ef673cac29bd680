import { compareSets } from './compare';
import {
  ANDROID_MANIFEST,
  INFO_PLIST,
  matchSource,
  MODULES_DIRECTORY,
  selectXml,
  XCODE_PROJECT,
} from './project';

/** `query` is an XPath expression or a source pattern, which must select exactly `expected`. */
type Rule = [filePath: string, query: string | RegExp, expected: string[]];

const APP_DELEGATE = 'ios/Nearbrush/AppDelegate.swift';
const SCENE_DELEGATE = 'ios/Nearbrush/SceneDelegate.swift';
const PRIVACY_MANIFEST = 'ios/Nearbrush/PrivacyInfo.xcprivacy';
const MAIN_ACTIVITY = 'android/app/src/main/java/app/nearbrush/MainActivity.kt';
const EXTRACTION_RULES = 'android/app/src/main/res/xml/data_extraction_rules.xml';
const NETWORK_CONFIG = 'android/app/src/main/res/xml/network_security_config.xml';
const PICKER_UTILS = `${MODULES_DIRECTORY}/react-native-image-picker/android/src/main/java/com/imagepicker/Utils.java`;
const NOTIFICATIONS_HANDLER = `${MODULES_DIRECTORY}/react-native-permissions/ios/Notifications/RNPermissionHandlerNotifications.mm`;

const BACKUP_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
/** The IP ranges that `parseHostAddress` accepts. */
const LOCAL_IP_RANGES = [
  '10.0.0.0/8',
  '100.64.0.0/10',
  '127.0.0.0/8',
  '169.254.0.0/16',
  '172.16.0.0/12',
  '192.168.0.0/16',
  '::1',
  'fc00::/7',
  'fe80::/10',
];

function formatPlistQuery(key: string): string {
  return `//key[.="${key}"]/following-sibling::*[1]`;
}

export const PROJECT_RULES: Record<string, Rule[]> = {
  'backup rules': [
    [ANDROID_MANIFEST, '//@android:allowBackup', ['false']],
    [ANDROID_MANIFEST, '//@android:dataExtractionRules', ['@xml/data_extraction_rules']],
    [EXTRACTION_RULES, '//cloud-backup/exclude[@path="."]/@domain', BACKUP_DOMAINS],
    [EXTRACTION_RULES, '//device-transfer/exclude[@path="."]/@domain', BACKUP_DOMAINS],
    [APP_DELEGATE, /isExcludedFromBackup = (\w+)/g, ['true']],
    [APP_DELEGATE, /excludeFromBackup\(\.(\w+)Directory\)/g, ['applicationSupport', 'document']],
  ],
  'network configuration': [
    [ANDROID_MANIFEST, '//@android:networkSecurityConfig', ['@xml/network_security_config']],
    [NETWORK_CONFIG, '//@cleartextTrafficPermitted', ['false']],
    [NETWORK_CONFIG, '/network-security-config//*', ['base-config', 'trust-anchors']],
    [
      ANDROID_MANIFEST,
      '//meta-data[@tools:node="remove"]/@android:name',
      ['androidx.emoji2.text.EmojiCompatInitializer'],
    ],
    [INFO_PLIST, '//key[starts-with(., "NSAllowsArbitraryLoads")]', []],
    [INFO_PLIST, formatPlistQuery('NSAllowsLocalNetworking'), ['true']],
    [INFO_PLIST, `${formatPlistQuery('NSExceptionDomains')}/key`, LOCAL_IP_RANGES],
  ],
  'app-switcher cover': [
    [
      SCENE_DELEGATE,
      /func sceneWillResignActive(?:(?!func )[^])*addSubview\((\w+)\)/g,
      ['coverView'],
    ],
    [MAIN_ACTIVITY, /^ +(hideContentFromAppSwitcher)\(\)$/gm, ['hideContentFromAppSwitcher']],
    [MAIN_ACTIVITY, /setRecentsScreenshotEnabled\((\w+)\)/g, ['false']],
    [MAIN_ACTIVITY, /addFlags\(WindowManager\.LayoutParams\.(\w+)\)/g, ['FLAG_SECURE']],
  ],
  'privacy manifest': [
    [PRIVACY_MANIFEST, formatPlistQuery('NSPrivacyTracking'), ['false']],
    [PRIVACY_MANIFEST, formatPlistQuery('NSPrivacyTrackingDomains'), ['array']],
    [PRIVACY_MANIFEST, formatPlistQuery('NSPrivacyCollectedDataTypes'), ['array']],
    [XCODE_PROJECT, /(\w+\.xcprivacy) in Resources \*\/,/g, ['PrivacyInfo.xcprivacy']],
  ],
  'disabled capabilities': [
    [ANDROID_MANIFEST, '//*[contains(@android:name, "STORAGE")]/@android:maxSdkVersion', ['28']],
    [INFO_PLIST, '//key[.="UIBackgroundModes" or .="UIFileSharingEnabled"]', []],
    [XCODE_PROJECT, /CODE_SIGN_ENTITLEMENTS|XCRemoteSwiftPackageReference/g, []],
    ['ios/Podfile', /\$RNVideoUse\w+/g, []],
    ['android/build.gradle', /useExoplayerIMA/g, []],
    ['android/gradle.properties', /useExoplayerIMA/g, []],
  ],
  'privacy patches': [
    [PICKER_UTILS, /\buri = getAppSpecificStorageUri/g, []],
    [NOTIFICATIONS_HANDLER, /registerForRemoteNotifications/g, []],
  ],
};

export function checkRule([filePath, query, expected]: Rule): string[] {
  const actual =
    query instanceof RegExp ? matchSource(filePath, query) : selectXml(filePath, query);
  return compareSets(`${filePath} ${query}`, actual, expected);
}
