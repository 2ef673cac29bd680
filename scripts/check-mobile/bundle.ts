import path from 'node:path';

import { excludePrefixes, findUnexpected } from './compare';
import {
  MODULES_DIRECTORY,
  OUTPUT_DIRECTORY,
  type Platform,
  readTextFile,
  ROOT_DIRECTORY,
  runCommand,
  runReactNativeCommand,
} from './project';
import { JAVASCRIPT_PACKAGES, NATIVE_PACKAGES } from './reviewedPackages';
import { URL_PREFIXES } from './reviewedUrls';

const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};
const PACKAGE_NAME_PATTERN = /.*node_modules\/((?:@[^/]+\/)?[^/]+)/;
const APP_SOURCE_PATTERN = /^(apps\/mobile|packages)\/(?!.*__tests__)/;
const URL_PATTERN = /\b(?:https?|wss?):\/\/[\w[][^\s"'`\\)]*/gi;

function checkSources(sourceMapPath: string): string[] {
  const { sources }: { sources: string[] } = JSON.parse(readTextFile(sourceMapPath));
  const origins = sources.filter(path.isAbsolute).flatMap((source) => {
    const sourcePath = path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/');
    const packageName = PACKAGE_NAME_PATTERN.exec(sourcePath)?.[1];
    return packageName ?? (APP_SOURCE_PATTERN.test(sourcePath) ? [] : sourcePath);
  });
  const reviewedNames = Object.keys({ ...NATIVE_PACKAGES, ...JAVASCRIPT_PACKAGES });
  return findUnexpected('bundled sources', origins, reviewedNames);
}

function checkUrls(bundlePath: string): string[] {
  const urls = readTextFile(bundlePath).match(URL_PATTERN) ?? [];
  return findUnexpected('URL literals', excludePrefixes(urls, Object.keys(URL_PREFIXES)));
}

export function checkReleaseBundle(platform: Platform): string[] {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.jsbundle`);
  const sourceMapPath = `${bundlePath}.map`;
  runReactNativeCommand('bundle', {
    platform,
    dev: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
  });

  const hermescPath = `${MODULES_DIRECTORY}/hermes-compiler/hermesc/${HERMESC_PATHS[process.platform]}`;
  runCommand(hermescPath, ['-O', '-w', '-emit-binary', '-out', `${bundlePath}.hbc`, bundlePath]);

  return [...checkSources(sourceMapPath), ...checkUrls(bundlePath)];
}
