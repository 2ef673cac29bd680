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

  async function storeThumbnail(file: FileKey, imagePath = getFilePath(file)): Promise<void> {
    await writeThumbnail(imagePath, getThumbnailPath(file));
    await Promise.all([
      syncPath(getThumbnailPath(file), 'r+'),
      // Windows cannot sync a directory.
      process.platform !== 'win32' && syncPath(mediaDirectory, 'r'),
    ]);
  }

  /** Resolves once the file and its thumbnail are durable, and leaves neither on failure. */
  async function storeFile(
    properties: MediaProperties,
    writeMedia: (filePath: string) => Promise<void>,
    posterPath?: string,
  ): Promise<StoredFile> {
    const file = { ...properties, fileId: randomUUID() };
    const filePath = getFilePath(file);
    try {
      await writeMedia(filePath);
      const tasks = [
        digestFile(filePath),
        syncPath(filePath, 'r+'),
        storeThumbnail(file, posterPath),
      ] as const;
      // After a failure, a task that is still running could create a file that has been removed.
      const [digest] = await Promise.all(tasks).finally(() => Promise.allSettled(tasks));
      return { ...file, ...digest };
    } catch (error) {
      await removeFiles([file]);
      throw error;
    }
  }

  function storeImage(inputPath: string, image: ImageInfo, { isNormalized = false } = {}) {
    return storeFile({ ...image, durationSec: null }, (filePath) =>
      isNormalized
        ? rename(inputPath, filePath)
        : writeNormalizedImage(inputPath, filePath, image.format),
    );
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

    async storeVideo(
      inputPath: string,
      posterPath: string,
      video: Omit<MediaProperties, 'format'>,
    ) {
      const bytes = await readFile(inputPath);
      clearMp4Metadata(bytes);
      return storeFile({ ...video, format: 'mp4' }, (path) => writeFile(path, bytes), posterPath);
    },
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
