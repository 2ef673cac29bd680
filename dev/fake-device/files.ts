import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { join, resolve, sep } from 'node:path';
import { pathToFileURL } from 'node:url';
import sharp from 'sharp';

import type { FileStore, PickedImage } from '../../apps/mobile/src/device/types';

/** Resolves `path`, and throws unless it is inside `sandboxDirectory`. */
export function resolveSandboxPath(sandboxDirectory: string, path: string): string {
  const resolvedPath = resolve(path);
  if (resolvedPath.startsWith(sandboxDirectory + sep)) return resolvedPath;
  throw Object.assign(new Error(`path ${path} is outside sandboxDirectory ${sandboxDirectory}`), {
    code: 'file_error',
  });
}

export function createFileStore(sandboxDirectory: string): FileStore {
  const documentDirectory = join(sandboxDirectory, 'documents');
  mkdirSync(documentDirectory, { recursive: true });
  const resolvePath = (path: string) => resolveSandboxPath(sandboxDirectory, path);

  return {
    documentDirectory,
    async createDirectory(path) {
      await mkdir(resolvePath(path), { recursive: true });
    },
    listFileNames: async (path) => readdir(resolvePath(path)),
    getFileSizeBytes: async (path) => (await stat(resolvePath(path))).size,
    async getFileSha256(path) {
      const bytes = await readFile(resolvePath(path));
      return createHash('sha256').update(bytes).digest('hex');
    },
    async readFileHeader(path, byteCount) {
      const bytes = await readFile(resolvePath(path));
      return Uint8Array.from(bytes.subarray(0, byteCount));
    },
    moveFile: async (source, destination) => rename(resolvePath(source), resolvePath(destination)),
    deletePath: async (path) => rm(resolvePath(path), { recursive: true, force: true }),
    getFileUri: (path) => pathToFileURL(resolvePath(path)).href,
  };
}

/** Writes `bytes` unchanged to a temporary file, as the image picker and the camera do. */
export async function writePickedImage(
  sandboxDirectory: string,
  bytes: Uint8Array,
): Promise<PickedImage> {
  const filePath = join(sandboxDirectory, `picked-${randomUUID()}`);
  await writeFile(filePath, bytes);
  try {
    return { filePath, ...(await sharp(bytes).metadata()).autoOrient };
  } catch {
    return { filePath, width: 0, height: 0 };
  }
}
