import {
  enqueueResponseSchema,
  formatRemotePath,
  type HandshakeRequest,
  handshakeResponseSchema,
  hostStatusSchema,
  type JobRequest,
  mediaListSchema,
  mediaRecordSchema,
  parseJson,
  queuePageSchema,
} from '@nearbrush/protocol';
import type { z } from 'zod';

import type { Tombstone } from '../stores/records';
import { AppError } from '../utils/appError';
import type { CoreContext } from './context';
import { type Endpoint, type HostRequest, sendHostRequest } from './hostTransport';

export async function sendHandshake(
  context: CoreContext,
  endpoint: Endpoint,
  body: HandshakeRequest,
) {
  const request = { method: 'POST', path: '/v1/handshake', body } as const;
  return parseBody(
    await sendHostRequest(context, endpoint, request),
    request,
    handshakeResponseSchema,
  );
}

/** The routes of one paired host. It takes no URL, so it can reach nothing else. */
export function createHostClient(context: CoreContext, hostId: string) {
  async function sendRequest(request: HostRequest): Promise<string> {
    const token = await context.tokenStore.getToken(hostId);
    const host = context.stores.hosts.getRecord(hostId);
    if (!host || !token) throw new AppError('unauthorized', `Host ${hostId} is not paired`);
    return sendHostRequest(context, host, { ...request, token });
  }

  async function requestJson<Value>(request: HostRequest, schema: z.ZodType<Value>) {
    return parseBody(await sendRequest(request), request, schema);
  }

  return {
    getStatus: () => requestJson({ method: 'GET', path: '/v1/status' }, hostStatusSchema),
    getQueuePage: (afterRevision: number) =>
      requestJson(
        { method: 'GET', path: `/v1/queue?afterRevision=${afterRevision}` },
        queuePageSchema,
      ),
    enqueueJob: (body: JobRequest) =>
      requestJson({ method: 'POST', path: '/v1/jobs', body }, enqueueResponseSchema),
    stopJob: (remoteId: string) =>
      sendRequest({ method: 'POST', path: `/v1/jobs/${remoteId}/stop` }),
    stopQueue: (maxSequence: number) =>
      sendRequest({ method: 'POST', path: '/v1/queue/stop', body: { maxSequence } }),
    listMedia: () => requestJson({ method: 'GET', path: '/v1/media' }, mediaListSchema),
    uploadMedia: (assetId: string, bodyFilePath: string) =>
      requestJson(
        { method: 'PUT', path: formatRemotePath(assetId), bodyFilePath },
        mediaRecordSchema,
      ),
    downloadMedia: (remotePath: string, responseFilePath: string) =>
      sendRequest({ method: 'GET', path: remotePath, responseFilePath }),
    deleteResource: ({ resource, id }: Pick<Tombstone, 'resource' | 'id'>) =>
      sendRequest({ method: 'DELETE', path: `/v1/${resource}/${id}` }),
    revokeDevice: (shouldPurge: boolean) =>
      sendRequest({ method: 'DELETE', path: `/v1/device?purge=${shouldPurge}` }),
  };
}

function parseBody<Value>(
  bodyText: string,
  { method, path }: HostRequest,
  schema: z.ZodType<Value>,
): Value {
  const body = parseJson(bodyText, schema);
  if (body === undefined) {
    throw new AppError(
      'invalid_response',
      `The response to ${method} ${path} does not match its schema`,
    );
  }
  return body;
}
