import { writeFile } from 'node:fs/promises';
import type { IncomingMessage } from 'node:http';

import { exceedsMaxImageSide, LIMITS } from '@nearbrush/protocol';
import pLimit from 'p-limit';

import type { BridgeContext } from '../context';
import { isDiskFullError, RequestError } from '../errors';
import { inspectImage } from './images';
import type { StoredFile } from './mediaFiles';
import type { MediaRow } from './mediaStore';

interface Upload {
  deviceId: string;
  assetId: string;
}

export function createUploader({ jobStore, mediaFiles, mediaStore }: BridgeContext) {
  const activeUploads = new Set<Upload>();
  // Rotating an image holds all of its pixels, so concurrent decoding would multiply peak memory.
  const limitDecoding = pLimit(1);

  async function decodeUpload(filePath: string): Promise<StoredFile> {
    try {
      const image = await inspectImage(filePath);
      if (exceedsMaxImageSide(image)) {
        throw new RequestError(
          'file_too_large',
          `Image is ${image.width}x${image.height}, and a side can be ${LIMITS.maxImageSidePx} px`,
        );
      }
      return await mediaFiles.storeImage(filePath, image);
    } catch (error) {
      // Only the errors of sharp have no code.
      if ('code' in (error as Error) || isDiskFullError(error)) throw error;
      throw new RequestError('unsupported_image', 'Image data is corrupt or truncated');
    }
  }

  function commitUpload(upload: Upload, file: StoredFile): MediaRow {
    const { deviceId, assetId } = upload;
    if (!activeUploads.has(upload)) {
      throw new RequestError('not_found', `Media ${assetId} was deleted during its upload`);
    }
    const concurrentMedia = mediaStore.findMedia(deviceId, assetId);
    if (concurrentMedia) return concurrentMedia;
    if (jobStore.findJob(deviceId, assetId)) {
      throw new RequestError('job_conflict', `assetId ${assetId} is the id of a job`);
    }
    const media = { ...file, assetId };
    mediaStore.insertMedia(deviceId, media);
    return media;
  }

  return {
    async storeUpload(deviceId: string, assetId: string, body: IncomingMessage): Promise<MediaRow> {
      assertUploadSize(Number(body.headers['content-length'] ?? 0));
      let media = mediaStore.findMedia(deviceId, assetId);
      if (media) return media;

      const upload = { deviceId, assetId };
      activeUploads.add(upload);
      let file: StoredFile | undefined;
      try {
        file = await mediaFiles.withTemporaryFile('upload', async (filePath) => {
          await writeFile(filePath, readLimitedChunks(body));
          return limitDecoding(decodeUpload, filePath);
        });
        media = commitUpload(upload, file);
        return media;
      } finally {
        activeUploads.delete(upload);
        if (file && file.fileId !== media?.fileId) await mediaFiles.removeFiles([file]);
      }
    },

    /** Keeps an upload in progress from restoring media that its device has deleted. */
    cancelUploads(deviceId: string, assetId: string): void {
      for (const upload of activeUploads) {
        if (upload.deviceId === deviceId && upload.assetId === assetId)
          activeUploads.delete(upload);
      }
    },
  };
}

async function* readLimitedChunks(body: IncomingMessage): AsyncGenerator<Buffer> {
  let sizeBytes = 0;
  try {
    for await (const chunk of body.iterator({ destroyOnReturn: false })) {
      sizeBytes += chunk.length;
      assertUploadSize(sizeBytes);
      yield chunk;
    }
  } finally {
    // Discard the rest: a phone reads the error response only after it has sent the whole body.
    body.resume();
  }
}

function assertUploadSize(sizeBytes: number) {
  if (sizeBytes > LIMITS.maxUploadBytes) {
    throw new RequestError('file_too_large', `Upload exceeds ${LIMITS.maxUploadBytes} bytes`);
  }
}
