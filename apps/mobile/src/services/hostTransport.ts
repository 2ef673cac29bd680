import { errorResponseSchema, type HttpErrorCode, parseJson } from '@nearbrush/protocol';

import {
  TRANSPORT_ERROR_CODES,
  type TransportRequest,
  type TransportResponse,
} from '../device/types';
import { AppError } from '../utils/appError';
import { parseBaseUrl } from '../utils/baseUrl';
import type { CoreContext } from './context';
import { waitUntilForeground } from './lifecycle';

const JSON_TIMEOUT_MS = 5000;
const FILE_TIMEOUT_MS = 30_000;

/** For a response without an error body. Android drops the body of a 401 to an upload. */
const ERROR_CODE_BY_STATUS: Record<number, HttpErrorCode> = {
  401: 'unauthorized',
  507: 'out_of_memory',
};

export interface Endpoint {
  baseUrl: string;
  certificateSha256: string;
}

export interface HostRequest extends Pick<TransportRequest, 'bodyFilePath' | 'responseFilePath'> {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  path: string;
  token?: string;
  body?: object;
}

/** Returns the body of a 2xx response, and throws an `AppError` for any other outcome. */
export async function sendHostRequest(
  context: CoreContext,
  endpoint: Endpoint,
  request: HostRequest,
): Promise<string> {
  const response = await callTransport(context, endpoint.baseUrl, () =>
    context.device.transport.sendRequest(buildTransportRequest(endpoint, request)),
  );
  logCertificate(context, endpoint);
  if (response.statusCode >= 300) throw createResponseError(request, response);
  return response.bodyText;
}

/** Reads the fingerprint of the server at `baseUrl` without sending it a request. */
export async function readCertificate(context: CoreContext, baseUrl: string): Promise<Endpoint> {
  const certificateSha256 = await callTransport(context, baseUrl, () =>
    context.device.transport.fetchCertificateSha256(baseUrl, JSON_TIMEOUT_MS),
  );
  logCertificate(context, { baseUrl, certificateSha256 });
  return { baseUrl, certificateSha256 };
}

function buildTransportRequest(
  { baseUrl, certificateSha256 }: Endpoint,
  { method, path, token, body = {}, bodyFilePath, responseFilePath }: HostRequest,
): TransportRequest {
  // Android labels an empty body as a form, which the bridge refuses, so the default body is `{}`.
  const hasJsonBody = method === 'POST' || method === 'DELETE';
  const headers: TransportRequest['headers'] = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (hasJsonBody) headers['Content-Type'] = 'application/json';
  if (bodyFilePath) headers['Content-Type'] = 'application/octet-stream';
  return {
    url: baseUrl + path,
    method,
    headers,
    certificateSha256,
    timeoutMs: bodyFilePath || responseFilePath ? FILE_TIMEOUT_MS : JSON_TIMEOUT_MS,
    bodyText: hasJsonBody ? JSON.stringify(body) : undefined,
    bodyFilePath,
    responseFilePath,
  };
}

function createResponseError(
  { method, path, token }: HostRequest,
  { statusCode, bodyText }: TransportResponse,
) {
  // Before pairing, a bare status can come from any program.
  const fallbackCode = (token && ERROR_CODE_BY_STATUS[statusCode]) || 'invalid_response';
  const code = parseJson(bodyText, errorResponseSchema)?.code ?? fallbackCode;
  return new AppError(code, `${method} ${path} returned status ${statusCode}`);
}

/**
 * Every connection passes through here: it refuses an address outside the local network, and
 * counts the others in the request log.
 */
async function callTransport<Result>(
  context: CoreContext,
  baseUrl: string,
  call: () => Promise<Result>,
): Promise<Result> {
  const { requestLog, session } = context.stores;
  parseBaseUrl(baseUrl);
  requestLog.setState(({ [baseUrl]: entry }) => ({
    [baseUrl]: { ...entry, requestCount: (entry?.requestCount ?? 0) + 1 },
  }));

  const initialSession = session.getState();
  try {
    return await call();
  } catch (error) {
    // The system closes the sockets of a suspended app. Every route is idempotent, so repeat it.
    if (
      !initialSession.isForeground ||
      session.getState().suspensionCount > initialSession.suspensionCount
    ) {
      await waitUntilForeground(context);
      return callTransport(context, baseUrl, call);
    }
    const code = TRANSPORT_ERROR_CODES.find(
      (knownCode) => knownCode === (error as { code?: string }).code,
    );
    throw new AppError(code ?? 'unreachable', `Connection to ${baseUrl} failed: ${String(error)}`);
  }
}

function logCertificate({ stores }: CoreContext, { baseUrl, certificateSha256 }: Endpoint) {
  const entry = stores.requestLog.getState()[baseUrl];
  if (entry) stores.requestLog.setState({ [baseUrl]: { ...entry, certificateSha256 } });
}
