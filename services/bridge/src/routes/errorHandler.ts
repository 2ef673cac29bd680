import { type ErrorResponse, HTTP_STATUS_BY_ERROR_CODE, LIMITS } from '@nearbrush/protocol';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { describeError, isDiskFullError, RequestError } from '../errors';
import type { BridgeEventListener } from '../events';

export function createErrorHandler(emitEvent: BridgeEventListener) {
  return (error: FastifyError, request: FastifyRequest, reply: FastifyReply): void => {
    const response = toErrorResponse(error);
    if (response.code === 'internal_error') {
      const message = `${request.method} ${request.routeOptions.url} failed: ${describeError(error)}`;
      emitEvent({ type: 'internal_error', message });
    }
    reply.code(HTTP_STATUS_BY_ERROR_CODE[response.code]).type('application/json').send(response);
  };
}

function toErrorResponse(error: FastifyError): ErrorResponse {
  if (error instanceof RequestError) return { code: error.code, message: error.message };
  // Zod names the field and the rule, never the value.
  if (error.validation) return { code: 'invalid_request', message: error.message };
  if (isDiskFullError(error)) return { code: 'disk_full', message: 'The disk of the host is full' };
  if (error.code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    return { code: 'body_too_large', message: `Body exceeds ${LIMITS.maxJsonBodyBytes} bytes` };
  }
  // Every foreign key refers to a device.
  if (error.code === 'SQLITE_CONSTRAINT_FOREIGNKEY') {
    return { code: 'unauthorized', message: 'The device was removed during the request' };
  }
  if (error.code === 'ECONNRESET' || (error.statusCode ?? 500) < 500) {
    return { code: 'invalid_request', message: `Request is malformed: ${error.code}` };
  }
  return { code: 'internal_error', message: 'The console of the bridge shows the cause' };
}
