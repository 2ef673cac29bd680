import { idSchema, jobRequestSchema, stopQueueRequestSchema } from '@nearbrush/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { BridgeContext } from '../context';
import { eraseJob, removeUnusedMedia } from '../media/erasure';
import { enqueueJob } from '../queue/enqueueJob';
import { getQueuePage } from '../queue/queuePage';
import type { Worker } from '../queue/worker';

const jobRouteOptions = { schema: { params: z.object({ remoteId: idSchema }) } };
const pollQuerySchema = z.object({ afterRevision: z.coerce.number().int().min(0).default(0) });

export function registerQueueRoutes(
  server: FastifyInstance,
  context: BridgeContext,
  worker: Worker,
): void {
  const router = server.withTypeProvider<ZodTypeProvider>();

  async function stopJobs(deviceId: string, minSequence: number, maxSequence: number) {
    context.jobStore.stopJobs(deviceId, minSequence, maxSequence);
    worker.notifyQueueChanged();
    await removeUnusedMedia(context);
    return {};
  }

  router.post('/v1/jobs', { schema: { body: jobRequestSchema } }, async ({ deviceId, body }) => {
    await enqueueJob(context, deviceId, body);
    worker.notifyQueueChanged();
    return { remoteId: body.id };
  });

  router.get('/v1/queue', { schema: { querystring: pollQuerySchema } }, ({ deviceId, query }) =>
    getQueuePage(context, worker, deviceId, query.afterRevision),
  );

  router.post('/v1/jobs/:remoteId/stop', jobRouteOptions, async ({ deviceId, params }) => {
    const { sequence } = context.jobStore.getJob(deviceId, params.remoteId);
    return stopJobs(deviceId, sequence, sequence);
  });

  router.post('/v1/queue/stop', { schema: { body: stopQueueRequestSchema } }, (request) =>
    stopJobs(request.deviceId, 0, request.body.maxSequence),
  );

  router.delete('/v1/jobs/:remoteId', jobRouteOptions, async ({ deviceId, params }) => {
    await eraseJob(context, deviceId, params.remoteId);
    return {};
  });
}
