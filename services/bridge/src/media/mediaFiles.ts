import { createHash, randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { chmod, mkdir, open, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { resolve } from 'node:path';

import { idSchema, type ImageSize, type MediaRecord } from '@nearbrush/protocol';

import { type ImageInfo, inspectImage, writeNormalizedImage, writeThumbnail } from './images';
import { clearMp4Metadata } from './mp4Metadata';
import { isPlainPng } from './plainPng';

export interface FileKey {
  /** Random, because an `assetId` is unique only within a device. */
  fileId: string;
  format: MediaRecord['format'];
}

interface MediaProperties extends ImageSize {
  format: MediaRecord['format'];
  durationSec: number | null;
}

export interface StoredFile extends FileKey, MediaProperties {
  sizeBytes: number;
  sha256: string;
}

export function createMediaFiles(mediaDirectory: string) {
  const getFilePath = ({ fileId, format }: FileKey) =>
    resolve(mediaDirectory, `${fileId}.${format}`);
  const getThumbnailPath = ({ fileId }: FileKey) =>
    resolve(mediaDirectory, `${fileId}.thumbnail.jpeg`);
  const listPaths = (file: FileKey) => [getFilePath(file), getThumbnailPath(file)];
  const removeFiles = (files: FileKey[]) => removePaths(files.flatMap(listPaths));

  /** Resolves once the file and its thumbnail are durable, and leaves neither on failure. */
  async function storeFile(
    properties: MediaProperties,
    writeFiles: (filePath: string, thumbnailPath: string) => Promise<void>,
  ): Promise<StoredFile> {
    const file = { ...properties, fileId: randomUUID() };
    try {
      await writeFiles(getFilePath(file), getThumbnailPath(file));
      const [digest] = await Promise.all([
        digestFile(getFilePath(file)),
        ...listPaths(file).map((path) => syncPath(path, 'r+')),
        // Windows cannot sync a directory.
        process.platform !== 'win32' && syncPath(mediaDirectory, 'r'),
      ]);
      return { ...file, ...digest };
    } catch (error) {
      await removeFiles([file]);
      throw error;
    }
  }

  function storeImage(inputPath: string, image: ImageInfo, { isNormalized = false } = {}) {
    return storeFile({ ...image, durationSec: null }, async (filePath, thumbnailPath) => {
      if (isNormalized) await rename(inputPath, filePath);
      else await writeNormalizedImage(inputPath, filePath, image.format);
      await writeThumbnail(filePath, thumbnailPath);
    });
  }

  return {
    getFilePath,
    getThumbnailPath,
    removeFiles,
    storeImage,

    /** Creates the directory, and removes the bridge's files that are not in `expectedFiles`. */
    async prepareDirectory(expectedFiles: FileKey[]): Promise<void> {
      await mkdir(mediaDirectory, { recursive: true });
      await chmod(mediaDirectory, 0o700);
      const expectedPaths = new Set(expectedFiles.flatMap(listPaths));
      const orphanedPaths = (await readdir(mediaDirectory))
        .filter((name) => idSchema.safeParse(name.split('.')[0]).success)
        .map((name) => resolve(mediaDirectory, name))
        .filter((path) => !expectedPaths.has(path));
      await removePaths(orphanedPaths);
    },

    async withTemporaryFile<Result>(
      extension: string,
      callback: (filePath: string) => Promise<Result>,
    ): Promise<Result> {
      const filePath = resolve(mediaDirectory, `${randomUUID()}.temporary.${extension}`);
      try {
        return await callback(filePath);
      } finally {
        await removePaths([filePath]);
      }
    },

    /** Moves a plain PNG without encoding it again, because the GPU is idle until this resolves. */
    async storeResultImage(inputPath: string): Promise<StoredFile> {
      const [image, bytes] = await Promise.all([inspectImage(inputPath), readFile(inputPath)]);
      return storeImage(inputPath, image, { isNormalized: isPlainPng(bytes) });
    },

    storeVideo: (inputPath: string, posterPath: string, video: Omit<MediaProperties, 'format'>) =>
      storeFile({ ...video, format: 'mp4' }, async (filePath, thumbnailPath) => {
        const bytes = await readFile(inputPath);
        clearMp4Metadata(bytes);
        await writeFile(filePath, bytes);
        await writeThumbnail(posterPath, thumbnailPath);
      }),
  };
}

async function removePaths(paths: string[]): Promise<void> {
  for (const path of paths) await rm(path, { force: true });
}

async function syncPath(path: string, flags: string): Promise<void> {
  const handle = await open(path, flags);
  await handle.sync().finally(() => handle.close());
}

async function digestFile(filePath: string) {
  const hash = createHash('sha256');
  const stream = createReadStream(filePath);
  for await (const chunk of stream) hash.update(chunk);
  return { sizeBytes: stream.bytesRead, sha256: hash.digest('hex') };
}
