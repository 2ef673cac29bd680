import { open } from 'node:fs/promises';

import { idSchema, MEGABYTE } from '@nearbrush/protocol';
import type { FastifyInstance, FastifyReply } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { BridgeContext } from '../context';
import { RequestError } from '../errors';
import { eraseMedia } from '../media/erasure';
import { toMediaRecord } from '../media/mediaStore';
import { createUploader } from '../media/uploader';

const UPLOAD_CONTENT_TYPE = 'application/octet-stream';
const assetRouteOptions = { schema: { params: z.object({ assetId: idSchema }) } };

export function registerMediaRoutes(server: FastifyInstance, context: BridgeContext): void {
  const { mediaFiles, mediaStore } = context;
  const router = server.withTypeProvider<ZodTypeProvider>();
  const uploader = createUploader(context);

  // Leaves the body unread, for the uploader to stream.
  router.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, body, done) => done(null, body));

  router.put('/v1/media/:assetId', assetRouteOptions, async ({ deviceId, params, body, raw }) => {
    if (body !== raw) {
      throw new RequestError('invalid_request', `Expected Content-Type ${UPLOAD_CONTENT_TYPE}`);
    }
    return toMediaRecord(await uploader.storeUpload(deviceId, params.assetId, raw));
  });

  router.get('/v1/media', async ({ deviceId }) => ({
    assetIds: mediaStore.listAssetIds(deviceId),
  }));

  router.get('/v1/media/:assetId', assetRouteOptions, async ({ deviceId, params }, reply) => {
    const media = mediaStore.getMedia(deviceId, params.assetId);
    const { type, format } = toMediaRecord(media);
    return sendFile(reply, mediaFiles.getFilePath(media), `${type}/${format}`);
  });

  router.get('/v1/media/:assetId/thumbnail', assetRouteOptions, async (request, reply) => {
    const media = mediaStore.getMedia(request.deviceId, request.params.assetId);
    return sendFile(reply, mediaFiles.getThumbnailPath(media), 'image/jpeg');
  });

  router.delete('/v1/media/:assetId', assetRouteOptions, async ({ deviceId, params }) => {
    uploader.cancelUploads(deviceId, params.assetId);
    await eraseMedia(context, deviceId, params.assetId);
    return {};
  });
}

async function sendFile(reply: FastifyReply, filePath: string, contentType: string) {
  const handle = await open(filePath).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error;
    throw new RequestError('not_found', 'The file is missing from the media directory');
  });
  const { size } = await handle.stat();
  return reply
    .headers({ 'content-type': contentType, 'content-length': size, 'cache-control': 'no-store' })
    .send(handle.createReadStream({ highWaterMark: MEGABYTE / 4 }));
}
