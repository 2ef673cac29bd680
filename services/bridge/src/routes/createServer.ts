import { LIMITS } from '@nearbrush/protocol';
import fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler } from 'fastify-type-provider-zod';

import type { BridgeContext } from '../context';
import { RequestError } from '../errors';
import type { Certificate } from '../pairing/certificate';
import type { Worker } from '../queue/worker';
import { registerDeviceRoutes } from './deviceRoutes';
import { createErrorHandler } from './errorHandler';
import { registerMediaRoutes } from './mediaRoutes';
import { registerQueueRoutes } from './queueRoutes';

// More than twice the longest polling interval, so that a phone keeps its TLS connection.
const IDLE_TIMEOUT_MS = 75_000;
const TLS_HANDSHAKE_TIMEOUT_MS = 10_000;

declare module 'fastify' {
  interface FastifyRequest {
    deviceId: string;
  }
  interface FastifyContextConfig {
    /** Routes need a token unless they set this. */
    isPublic?: boolean;
  }
}

export function createServer(
  context: BridgeContext,
  worker: Worker,
  { certificatePem, privateKeyPem }: Certificate,
): FastifyInstance {
  const handleError = createErrorHandler(context.emitEvent);
  const server: FastifyInstance = fastify({
    https: { cert: certificatePem, key: privateKeyPem, handshakeTimeout: TLS_HANDSHAKE_TIMEOUT_MS },
    bodyLimit: LIMITS.maxJsonBodyBytes,
    connectionTimeout: IDLE_TIMEOUT_MS,
    keepAliveTimeout: IDLE_TIMEOUT_MS,
    forceCloseConnections: true,
    return503OnClosing: false,
    exposeHeadRoutes: false,
    frameworkErrors: handleError,
  });
  server.setValidatorCompiler(validatorCompiler);
  server.setErrorHandler(handleError);
  server.setNotFoundHandler(async () => {
    throw new RequestError('not_found', 'No route matches the method and path');
  });

  server.decorateRequest('deviceId', '');
  server.addHook('onRequest', async (request) => {
    const { authorization = '', origin } = request.headers;
    if (origin !== undefined) {
      throw new RequestError('origin_forbidden', 'Requests with an Origin header are refused');
    }
    if (request.routeOptions.config.isPublic) return;

    const token = /^Bearer (.+)$/i.exec(authorization)?.[1];
    const deviceId = token && context.deviceStore.findDeviceId(token);
    if (!deviceId) throw new RequestError('unauthorized', 'Bearer token is missing or not valid');
    request.deviceId = deviceId;
  });

  server.register(async (scope) => {
    registerDeviceRoutes(scope, context, worker);
    registerMediaRoutes(scope, context);
    registerQueueRoutes(scope, context, worker);
  });
  return server;
}
