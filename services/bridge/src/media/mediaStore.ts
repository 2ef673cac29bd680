import { formatRemotePath, type MediaRecord } from '@nearbrush/protocol';

import type { Database } from '../database/openDatabase';
import { RequestError } from '../errors';
import type { FileKey, StoredFile } from './mediaFiles';

export interface MediaRow extends StoredFile {
  assetId: string;
}

export function createMediaStore(database: Database) {
  const insertRow = database.prepare(`
    INSERT INTO media (fileId, deviceId, assetId, format, width, height, durationSec, sizeBytes,
      sha256)
    VALUES (@fileId, @deviceId, @assetId, @format, @width, @height, @durationSec, @sizeBytes,
      @sha256)`);
  const selectByAssetId = database.prepare<[string, string], MediaRow>(
    'SELECT * FROM media WHERE deviceId = ? AND assetId = ?',
  );
  const selectFile = database.prepare<[string], FileKey>(
    'SELECT fileId, format FROM media WHERE fileId = ?',
  );
  const selectFiles = database.prepare<[], FileKey>('SELECT fileId, format FROM media');
  const selectAssetIds = database
    .prepare<[string], string>('SELECT assetId FROM media WHERE deviceId = ?')
    .pluck();
  const clearOwner = database.prepare('UPDATE media SET deviceId = NULL WHERE fileId = ?');
  const replaceOwner = database.prepare(
    'UPDATE OR IGNORE media SET deviceId = ? WHERE deviceId = ?',
  );
  const deleteUnused = database.prepare<[], FileKey>(`
    DELETE FROM media WHERE deviceId IS NULL
      AND NOT EXISTS (SELECT 1 FROM jobs WHERE finishedAt IS NULL AND sourceFileId = fileId)
      AND NOT EXISTS (SELECT 1 FROM jobs WHERE finishedAt IS NULL AND referenceFileId = fileId)
    RETURNING fileId, format`);

  return {
    insertMedia: (deviceId: string, media: MediaRow) => insertRow.run({ ...media, deviceId }),
    findMedia: (deviceId: string, assetId: string) => selectByAssetId.get(deviceId, assetId),
    getMedia(deviceId: string, assetId: string): MediaRow {
      const media = selectByAssetId.get(deviceId, assetId);
      if (!media) throw new RequestError('not_found', `No media has assetId ${assetId}`);
      return media;
    },
    listAssetIds: (deviceId: string) => selectAssetIds.all(deviceId),
    /** Also finds a file that is marked as deleted. */
    findFile: (fileId: string) => selectFile.get(fileId),
    listFiles: () => selectFiles.all(),
    markMediaDeleted: (fileId: string) => clearOwner.run(fileId),
    markDeviceMediaDeleted: (deviceId: string) => replaceOwner.run(null, deviceId),
    /** Skips an `assetId` that the target already has. */
    transferMedia: (sourceDeviceId: string, targetDeviceId: string) =>
      replaceOwner.run(targetDeviceId, sourceDeviceId),
    /** Deletes and returns the rows that are marked as deleted and that no unfinished job needs. */
    deleteUnusedMedia: () => deleteUnused.all(),
  };
}

export function toMediaRecord(media: MediaRow): MediaRecord {
  const { assetId, format, width, height, durationSec, sizeBytes, sha256 } = media;
  return {
    assetId,
    remotePath: formatRemotePath(assetId),
    type: format === 'mp4' ? 'video' : 'image',
    format,
    width,
    height,
    durationSec: durationSec ?? undefined,
    sizeBytes,
    sha256,
  };
}
