import path from 'node:path';

import { findNativeFiles, MANIFEST_GLOB, type NativeLibrary } from './autolinking';
import { excludePrefixes, findUnexpected } from './compare';
import { matchSource, ROOT_DIRECTORY, XCODE_PROJECT } from './project';

const BUILD_FILE_GLOBS = [
  '*.podspec',
  'ios/Podfile',
  XCODE_PROJECT,
  'android/{,*/}*.{gradle,gradle.kts,properties,toml}',
  MANIFEST_GLOB,
];
const FORBIDDEN_SDK_PATTERN =
  /analytics|crashlytics|firebase|ml-?kit|play-services|google\.(?:android\.)?gms|datatransport/gi;
const MAVEN_GROUP_PATTERN = /["']([a-z]+(?:\.[\w-]+)+):[a-z][\w.-]*[:"']/gi;
const POD_PATTERN = /(?:\bpod|\.dependency)[ (]+["']([^"'/]+)/g;

/** Each prefix of a Maven group or a pod name that may be linked, with its purpose. */
const DEPENDENCY_PREFIXES = {
  'androidx.': 'Android Jetpack, which is independent of Play Services',
  'com.android.tools.build': 'Build tool',
  'com.diffplug.spotless': 'Build tool',
  'com.facebook.fresco': "React Native's image loader",
  'com.facebook.react': 'React Native',
  'com.facebook.yoga': "React Native's layout engine",
  'com.google.android.material': 'Widgets of react-native-screens',
  'com.google.devtools.ksp': 'Build tool',
  'com.google.guava': "Notifee's futures",
  'io.github.react-native-async-storage': "AsyncStorage's SQLite core",
  'org.greenrobot': "Notifee's in-process event bus",
  'org.jetbrains.kotlin': 'Kotlin',
  NitroImage: 'Autolinked library',
  NotifeeCore: 'Part of Notifee',
  RCT: 'React Native',
  React: 'React Native',
  'react-native-safe-area-context': 'Autolinked library',
  'react-native-video': 'Autolinked library',
  RNNotifeeCore: 'Part of Notifee',
  RNWorklets: 'Autolinked library',
};

/** Linked only with the ads and caching options, which projectRules.ts forbids. */
const DISABLED_VIDEO_PODS = ['GoogleAds-IMA-', 'SPTPersistentCache', 'DVAssetLoaderDelegate'];

function checkBuildFile(filePath: string): string[] {
  const prefixes = Object.keys(DEPENDENCY_PREFIXES);
  if (filePath.endsWith('/react-native-video.podspec')) prefixes.push(...DISABLED_VIDEO_PODS);

  return findUnexpected(path.relative(ROOT_DIRECTORY, filePath), [
    ...excludePrefixes(matchSource(filePath, MAVEN_GROUP_PATTERN), prefixes),
    ...excludePrefixes(matchSource(filePath, POD_PATTERN), prefixes),
    ...matchSource(filePath, FORBIDDEN_SDK_PATTERN),
  ]);
}

export function checkNativeDependencies(libraries: NativeLibrary[]): string[] {
  return findNativeFiles(libraries, BUILD_FILE_GLOBS).flatMap(checkBuildFile);
}
