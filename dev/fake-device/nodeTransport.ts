import { createHash } from 'node:crypto';
import { once } from 'node:events';
import { createReadStream } from 'node:fs';
import { open, rm, stat } from 'node:fs/promises';
import type { ClientRequest, IncomingMessage } from 'node:http';
import https from 'node:https';
import { isIPv4 } from 'node:net';
import { text } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import tls, { type TLSSocket } from 'node:tls';
import { URL } from 'node:url';
import { callbackify } from 'node:util';

import type {
  Transport,
  TransportErrorCode,
  TransportRequest,
  TransportResponse,
} from '../../apps/mobile/src/device/types';

const FILE_ERROR_PATTERN = /^E(ACCES|DQUOT|IO|ISDIR|NOENT|NOSPC|NOTDIR|PERM|ROFS)$/;
const TLS_ERROR_PATTERN = /^(EPROTO$|ERR_SSL_)/;

class TransportError extends Error {
  readonly code: TransportErrorCode;

  constructor(code: TransportErrorCode, message: string) {
    super(message);
    this.code = code;
  }
}

function throwTransportError(error: NodeJS.ErrnoException): never {
  const { code = '', message } = error;
  if (error instanceof TransportError) throw error;
  if (FILE_ERROR_PATTERN.test(code)) throw new TransportError('file_error', message);
  throw new TransportError(TLS_ERROR_PATTERN.test(code) ? 'tls_failed' : 'unreachable', message);
}

function createTimeoutError(timeoutMs: number) {
  return new TransportError('timeout', `No activity for timeoutMs ${timeoutMs}`);
}

/** Resolves `hostname` without DNS, so that no packet leaves the machine. */
function resolveLoopbackAddress(hostname: string): string {
  if (hostname === 'localhost') return '127.0.0.1';
  if (hostname === '[::1]' || hostname === '::1') return '::1';
  if (isIPv4(hostname) && hostname.startsWith('127.')) return hostname;
  throw new TransportError('unreachable', `hostname ${hostname} is not a loopback address`);
}

async function connectTls(hostname: string, port: number, timeoutMs: number): Promise<TLSSocket> {
  const host = resolveLoopbackAddress(hostname);
  // The fingerprint is the host's identity, so the certificate chain is not validated.
  const socket = tls.connect({ host, port, rejectUnauthorized: false });
  const handleTimeout = () => socket.destroy(createTimeoutError(timeoutMs));
  socket.setNoDelay().setTimeout(timeoutMs, handleTimeout);
  await once(socket, 'secureConnect');
  return socket.off('timeout', handleTimeout);
}

function getCertificateSha256(socket: TLSSocket): string {
  return createHash('sha256').update(socket.getPeerCertificate().raw).digest('hex');
}

/** Returns a pool that hands a socket to a request only after its fingerprint has matched. */
function createPinnedAgent(expectedSha256: string): https.Agent {
  async function connectPinned({ host, port, timeout }: https.RequestOptions) {
    const socket = await connectTls(String(host), Number(port), Number(timeout));
    const actualSha256 = getCertificateSha256(socket);
    if (actualSha256 === expectedSha256) return socket;
    socket.destroy();
    throw new TransportError(
      'certificate_mismatch',
      `certificateSha256 mismatch: expected ${expectedSha256}, received ${actualSha256}`,
    );
  }

  return Object.assign(new https.Agent({ keepAlive: true }), {
    createConnection: callbackify(connectPinned),
  });
}

async function readResponse(
  response: IncomingMessage,
  responseFilePath?: string,
): Promise<TransportResponse> {
  const { statusCode = 0 } = response;
  if (responseFilePath === undefined || statusCode >= 300) {
    return { statusCode, bodyText: await text(response) };
  }
  const file = await open(responseFilePath, 'w');
  try {
    await pipeline(response, file.createWriteStream());
  } catch (error) {
    await rm(responseFilePath, { force: true });
    throw error;
  }
  return { statusCode, bodyText: '' };
}

/** Returns the stream of `bodyFilePath`, if there is one. */
function writeBody(clientRequest: ClientRequest, { bodyText, bodyFilePath }: TransportRequest) {
  if (bodyFilePath === undefined) {
    clientRequest.end(bodyText);
    return undefined;
  }
  const file = createReadStream(bodyFilePath).on('error', (error) => clientRequest.destroy(error));
  file.pipe(clientRequest).on('close', () => file.destroy());
  return file;
}

async function sendRequest(
  agent: https.Agent,
  request: TransportRequest,
): Promise<TransportResponse> {
  const { url, method, timeoutMs, bodyText = '', bodyFilePath, responseFilePath } = request;
  const bodySizeBytes =
    bodyFilePath === undefined ? Buffer.byteLength(bodyText) : (await stat(bodyFilePath)).size;
  const headers = {
    ...request.headers,
    ...(bodySizeBytes > 0 && { 'Content-Length': bodySizeBytes }),
  };
  const clientRequest = https.request(url, { agent, method, headers, timeout: timeoutMs });
  const closed = new Promise((resolve) => clientRequest.on('close', resolve));
  let response: IncomingMessage | undefined;
  // Destroying the request would replace the error of a response in progress with ECONNRESET.
  clientRequest.on('timeout', () =>
    (response ?? clientRequest).destroy(createTimeoutError(timeoutMs)),
  );
  const bodyFile = writeBody(clientRequest, request);
  try {
    response = await new Promise<IncomingMessage>((resolve, reject) => {
      clientRequest.on('response', resolve).on('error', reject);
    });
    return await readResponse(response, responseFilePath);
  } catch (error) {
    clientRequest.destroy();
    // Like the native clients, repeat a GET whose pooled connection the host had already closed.
    const isReset = (error as NodeJS.ErrnoException).code === 'ECONNRESET';
    const isStale = isReset && clientRequest.reusedSocket && !response;
    if (isStale && method === 'GET') return sendRequest(agent, request);
    throw error;
  } finally {
    // The host can answer, with 401 for example, before it has read the whole upload.
    if (bodyFile && bodyFile.bytesRead < bodySizeBytes) clientRequest.destroy();
    // The socket returns to the pool when the request closes.
    await closed;
  }
}

async function fetchCertificateSha256(url: string, timeoutMs: number) {
  const { hostname, port } = new URL(url);
  const socket = await connectTls(hostname, Number(port || 443), timeoutMs);
  const certificateSha256 = getCertificateSha256(socket);
  socket.destroy();
  return certificateSha256;
}

/** The Node counterpart of `@nearbrush/pinned-https`. It connects to loopback addresses only. */
export function createNodeTransport(): Transport & { close(): void } {
  const agents = new Map<string, https.Agent>();

  function getAgent(certificateSha256: string) {
    const agent = agents.get(certificateSha256) ?? createPinnedAgent(certificateSha256);
    agents.set(certificateSha256, agent);
    return agent;
  }

  return {
    sendRequest: (request) =>
      sendRequest(getAgent(request.certificateSha256), request).catch(throwTransportError),
    fetchCertificateSha256: (url, timeoutMs) =>
      fetchCertificateSha256(url, timeoutMs).catch(throwTransportError),
    close: () => agents.forEach((agent) => agent.destroy()),
  };
}
