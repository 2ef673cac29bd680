import path from 'node:path';

import { globSync } from 'tinyglobby';

import { compareSets } from './compare';
import {
  APP_DIRECTORY,
  OUTPUT_DIRECTORY,
  type Platform,
  readTextFile,
  runReactNativeCommand,
} from './project';
import { NATIVE_PACKAGES } from './reviewedPackages';

export const MANIFEST_GLOB = 'android/{,app/}src/*/AndroidManifest*.xml';

export interface NativeLibrary {
  name: string;
  root: string;
  platforms: Record<Platform, object | null>;
}

export function listAutolinkedLibraries(): NativeLibrary[] {
  return Object.values(JSON.parse(runReactNativeCommand('config')).dependencies);
}

/** Returns the absolute paths that match `globs` in the app and in each library. */
export function findNativeFiles(libraries: NativeLibrary[], globs: string[]): string[] {
  const directories = [APP_DIRECTORY, ...libraries.map(({ root }) => root)];
  return directories.flatMap((cwd) => globSync(globs, { cwd, absolute: true }));
}

export function checkAutolinking(platform: Platform, libraries: NativeLibrary[]): string[] {
  const names = libraries.filter(({ platforms }) => platforms[platform]).map(({ name }) => name);
  return compareSets('autolinked libraries', names, Object.keys(NATIVE_PACKAGES));
}

export function checkCodegen(platform: Platform, libraries: NativeLibrary[]): string[] {
  const outputPath = path.join(OUTPUT_DIRECTORY, `codegen-${platform}`);
  runReactNativeCommand('codegen', { platform, outputPath });

  return libraries.flatMap(({ name, root }) => {
    const { codegenConfig } = JSON.parse(readTextFile(path.join(root, 'package.json')));
    if (!codegenConfig) return [];
    const headerPaths = globSync(`**/${codegenConfig.name}{,/*}.h`, { cwd: outputPath });
    return headerPaths.length > 0 ? [] : `${name}: no header for the spec ${codegenConfig.name}`;
  });
}
