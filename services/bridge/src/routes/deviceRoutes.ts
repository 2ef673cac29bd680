import { handshakeRequestSchema } from '@nearbrush/protocol';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { BridgeContext } from '../context';
import { pairDevice, removeDevice } from '../pairing/devices';
import { getHostStatus } from '../pairing/hostStatus';
import type { Worker } from '../queue/worker';

const removalQuerySchema = z.object({ purge: z.stringbool().default(false) });

export function registerDeviceRoutes(
  server: FastifyInstance,
  context: BridgeContext,
  worker: Worker,
): void {
  const router = server.withTypeProvider<ZodTypeProvider>();

  router.post(
    '/v1/handshake',
    { config: { isPublic: true }, schema: { body: handshakeRequestSchema } },
    ({ body }) => pairDevice(context, body),
  );

  router.get('/v1/status', () => getHostStatus(context));

  router.delete(
    '/v1/device',
    { schema: { querystring: removalQuerySchema } },
    async ({ deviceId, query }) => {
      await removeDevice(context, worker, deviceId, query);
      return {};
    },
  );
}
