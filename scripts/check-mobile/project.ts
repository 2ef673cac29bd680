import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { DOMParser } from '@xmldom/xmldom';
import xpath from 'xpath';

export const PLATFORMS = ['ios', 'android'] as const;
export type Platform = (typeof PLATFORMS)[number];

export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
export const APP_DIRECTORY = path.join(ROOT_DIRECTORY, 'apps/mobile');
export const MODULES_DIRECTORY = path.join(ROOT_DIRECTORY, 'node_modules');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, '.cache/check-mobile');
export const ANDROID_MANIFEST = 'android/app/src/main/AndroidManifest.xml';
export const INFO_PLIST = 'ios/Nearbrush/Info.plist';
export const XCODE_PROJECT = 'ios/Nearbrush.xcodeproj/project.pbxproj';

const COMMENT_PATTERN = /^\s*(\/\/|# ).*|^\s*\/\*[^]*?\*\/|<!--[^]*?-->/gm;
const selectNodes = xpath.useNamespaces({
  android: 'http://schemas.android.com/apk/res/android',
  tools: 'http://schemas.android.com/tools',
});

/** Returns stdout. A non-zero exit code throws an error that includes stderr. */
export function runCommand(command: string, args: string[]): string {
  return execFileSync(command, args, { cwd: APP_DIRECTORY, encoding: 'utf8', stdio: 'pipe' });
}

export function runReactNativeCommand(name: string, options: Record<string, string> = {}): string {
  const flags = Object.entries(options).flatMap(([option, value]) => [`--${option}`, value]);
  const cliPath = path.join(MODULES_DIRECTORY, 'react-native/cli.js');
  return runCommand(process.execPath, [cliPath, name, ...flags]);
}

/** In this and the following functions, a relative `filePath` starts at `APP_DIRECTORY`. */
export function readTextFile(filePath: string): string {
  return readFileSync(path.resolve(APP_DIRECTORY, filePath), 'utf8');
}

/** Returns the first group of each match outside comments, or the match if there is no group. */
export function matchSource(filePath: string, pattern: RegExp): string[] {
  const source = readTextFile(filePath).replace(COMMENT_PATTERN, '');
  return Array.from(source.matchAll(pattern), ([match, group]) => group ?? match);
}

/** Returns the text of each selected node, or the name of an empty element such as `<true/>`. */
export function selectXml(filePath: string, expression: string): string[] {
  const document = new DOMParser().parseFromString(readTextFile(filePath), 'text/xml');
  const nodes = selectNodes(expression, document as unknown as Node) as Node[];
  return nodes.map((node) => node.textContent?.trim() || node.nodeName);
}
