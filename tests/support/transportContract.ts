import { hash, randomBytes, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdtemp, readdir, readFile, rm, symlink, writeFile } from 'node:fs/promises';
import http from 'node:http';
import net from 'node:net';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { buffer, text } from 'node:stream/consumers';

import sharp from 'sharp';
import { beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import type { Transport } from '../../apps/mobile/src/device/types';
import { startFakeHost } from '../../dev/fake-host/fakeHost';
import { startHttpsServer, startServer } from './loopbackServers';

const LONG_TIMEOUT_MS = 30_000;
const SHORT_TIMEOUT_MS = 300;
const OTHER_SHA256 = '0'.repeat(64);
const JSON_HEADERS = { 'content-type': 'application/json' };
const LARGE_BODY = randomBytes(30_000_000);

const respondOk = (_request, response) => response.end('ok');
const echoBody = async (request, response) => response.end(await text(request));

/** Declares the behaviour that every implementation of `Transport` must have. */
export function describeTransportContract(createTransport: () => Transport & { close(): void }) {
  let transport;
  let directory;
  let filePath;

  beforeEach(async () => {
    vi.stubEnv('HTTPS_PROXY', undefined);
    transport = createTransport();
    directory = await mkdtemp(join(tmpdir(), 'nearbrush-transport-'));
    filePath = join(directory, 'file name.bin');
    return async () => {
      transport.close();
      await rm(directory, { recursive: true });
    };
  });

  function createRequest({ url, certificateSha256 }) {
    return { url, certificateSha256, method: 'GET', headers: {}, timeoutMs: LONG_TIMEOUT_MS };
  }

  function sendRequest(server, overrides = {}) {
    return transport.sendRequest({ ...createRequest(server), ...overrides });
  }

  function expectErrorCode(promise, code) {
    return expect(promise).rejects.toMatchObject({ code });
  }

  /** Leaves a connection in the pool, so that a short timeout cannot expire in the handshake. */
  async function startConnectedServer(handleRequest) {
    const server = await startHttpsServer((request, response) =>
      (request.url === '/connect' ? respondOk : handleRequest)(request, response),
    );
    await sendRequest(server, { url: `${server.url}/connect` });
    server.requests.length = 0;
    return server;
  }

  describe('pinning', () => {
    it('reads the fingerprint without sending a request', async () => {
      const server = await startHttpsServer(respondOk);

      const certificateSha256 = await transport.fetchCertificateSha256(server.url, LONG_TIMEOUT_MS);

      expect(certificateSha256).toBe(server.certificateSha256);
      expect(server.requests).toHaveLength(0);
    });

    it.each([
      ['without a pooled connection', startHttpsServer],
      ['with a pooled connection', startConnectedServer],
    ])('sends no request to another certificate, %s', async (_title, startTargetServer) => {
      const server = await startTargetServer(respondOk);

      const result = sendRequest(server, { certificateSha256: OTHER_SHA256 });

      await expectErrorCode(result, 'certificate_mismatch');
      expect(server.requests).toHaveLength(0);
    });

    it('refuses an http URL without connecting', async () => {
      const server = await startServer(http.createServer(respondOk));
      const url = `http://127.0.0.1:${server.port}`;

      await expectErrorCode(sendRequest({ url, certificateSha256: OTHER_SHA256 }), 'unreachable');
      expect(server.sockets).toHaveLength(0);
    });
  });

  describe('requests', () => {
    it('sends the path, the query and the headers', async () => {
      const server = await startHttpsServer(respondOk);
      const headers = { authorization: 'Bearer token' };

      await sendRequest(server, { url: `${server.url}/v1/queue?afterRevision=7`, headers });

      expect(server.requests).toMatchObject([{ url: '/v1/queue?afterRevision=7', headers }]);
    });

    it.each(['POST', 'PUT', 'DELETE'])('sends and receives UTF-8 with %s', async (method) => {
      const server = await startHttpsServer(echoBody);
      const bodyText = 'é 山水 🎨'.repeat(10_000);

      const response = await sendRequest(server, { method, bodyText });

      expect(response).toEqual({ statusCode: 200, bodyText });
      expect(server.requests).toMatchObject([{ method }]);
    });

    it.each([
      { statusCode: 204, bodyText: '' },
      { statusCode: 401, bodyText: '{"code":"pin_rejected"}' },
      { statusCode: 500, bodyText: '' },
    ])('returns status $statusCode with its body', async (expected) => {
      const server = await startHttpsServer((_request, response) =>
        response.writeHead(expected.statusCode).end(expected.bodyText),
      );

      expect(await sendRequest(server, { method: 'POST', bodyText: '{}' })).toEqual(expected);
    });

    it('does not follow a redirect', async () => {
      const server = await startHttpsServer((_request, response) =>
        response.writeHead(302, { location: '/other' }).end(),
      );

      expect(await sendRequest(server)).toMatchObject({ statusCode: 302 });
      expect(server.requests).toHaveLength(1);
    });

    it('does not return a cookie', async () => {
      const server = await startHttpsServer((request, response) =>
        response.setHeader('set-cookie', 'id=1').end(request.headers.cookie),
      );
      await sendRequest(server);

      expect(await sendRequest(server)).toMatchObject({ bodyText: '' });
    });

    it('ignores the proxy settings', async () => {
      const server = await startHttpsServer(respondOk);
      const proxy = await startServer(http.createServer());
      vi.stubEnv('HTTPS_PROXY', `http://127.0.0.1:${proxy.port}`);
      const proxiedTransport = createTransport();
      onTestFinished(() => proxiedTransport.close());

      await proxiedTransport.sendRequest(createRequest(server));

      expect(proxy.sockets).toHaveLength(0);
    });
  });

  describe('connections', () => {
    it('reuses one connection for text, downloads and uploads', async () => {
      const server = await startHttpsServer(echoBody);

      await sendRequest(server, { method: 'POST', bodyText: '{}', responseFilePath: filePath });
      await sendRequest(server, { method: 'PUT', bodyFilePath: filePath });
      await sendRequest(server);

      expect(server.sockets).toHaveLength(1);
    });

    it('reconnects after the server closes an idle connection', async () => {
      const server = await startConnectedServer(respondOk);
      server.closeConnections();

      expect(await sendRequest(server)).toMatchObject({ statusCode: 200 });
    });

    it('completes a request while a download is waiting', async () => {
      const responses = [];
      const server = await startHttpsServer((_request, response) => {
        if (responses.push(response) === 2) responses.forEach((pending) => pending.end());
      });
      const download = sendRequest(server, { responseFilePath: filePath });
      await vi.waitUntil(() => responses.length === 1, LONG_TIMEOUT_MS);

      expect(await sendRequest(server)).toMatchObject({ statusCode: 200 });
      await download;
    });

    it('rejects with timeout when the response does not start', async () => {
      const server = await startConnectedServer(() => {});

      await expectErrorCode(sendRequest(server, { timeoutMs: SHORT_TIMEOUT_MS }), 'timeout');
    });

    it('rejects with unreachable when the connection closes before the response', async () => {
      const server = await startHttpsServer((request) => request.socket.destroy());

      await expectErrorCode(sendRequest(server), 'unreachable');
    });
  });

  describe.each(
    Object.entries({
      sendRequest: (url, timeoutMs) =>
        sendRequest({ url, certificateSha256: OTHER_SHA256 }, { timeoutMs }),
      fetchCertificateSha256: (url, timeoutMs) => transport.fetchCertificateSha256(url, timeoutMs),
    }),
  )('handshake of %s', (_name, connect) => {
    it('rejects with unreachable when the connection is refused', async () => {
      const server = await startServer(net.createServer());
      await server.close();

      await expectErrorCode(connect(server.url, LONG_TIMEOUT_MS), 'unreachable');
    });

    it('rejects with unreachable when the server closes the connection', async () => {
      const server = await startServer(net.createServer((socket) => socket.destroy()));

      await expectErrorCode(connect(server.url, LONG_TIMEOUT_MS), 'unreachable');
    });

    it('rejects with timeout when the server sends nothing', async () => {
      const server = await startServer(net.createServer());

      await expectErrorCode(connect(server.url, SHORT_TIMEOUT_MS), 'timeout');
    });

    it('rejects with tls_failed when the port serves plain HTTP', async () => {
      const server = await startServer(http.createServer(respondOk));

      await expectErrorCode(connect(server.url, LONG_TIMEOUT_MS), 'tls_failed');
    });
  });

  describe('uploads', () => {
    async function uploadLargeFile(server, timeoutMs = LONG_TIMEOUT_MS) {
      await writeFile(filePath, LARGE_BODY);
      return sendRequest(server, { method: 'PUT', bodyFilePath: filePath, timeoutMs });
    }

    it('sends 30 MB with a Content-Length', async () => {
      const server = await startHttpsServer(async (request, response) =>
        response.end(hash('sha256', await buffer(request))),
      );

      const { bodyText } = await uploadLargeFile(server);

      expect(bodyText).toBe(hash('sha256', LARGE_BODY));
      expect(server.requests[0].headers['content-length']).toBe(String(LARGE_BODY.length));
    });

    it('rejects with timeout when the server stops reading', async () => {
      const server = await startConnectedServer(() => {});

      await expectErrorCode(uploadLargeFile(server, SHORT_TIMEOUT_MS), 'timeout');
    });

    it('rejects with file_error and sends no request when the file is missing', async () => {
      const server = await startHttpsServer(respondOk);

      const result = sendRequest(server, { method: 'PUT', bodyFilePath: filePath });

      await expectErrorCode(result, 'file_error');
      expect(server.requests).toHaveLength(0);
    });
  });

  describe('downloads', () => {
    function downloadFile(server, timeoutMs = LONG_TIMEOUT_MS) {
      return sendRequest(server, { responseFilePath: filePath, timeoutMs });
    }

    it('writes 30 MB to responseFilePath', async () => {
      const server = await startHttpsServer((_request, response) => response.end(LARGE_BODY));

      expect(await downloadFile(server)).toEqual({ statusCode: 200, bodyText: '' });
      expect(LARGE_BODY.equals(await readFile(filePath))).toBe(true);
    });

    it('replaces an existing file', async () => {
      await writeFile(filePath, 'previous content');

      await downloadFile(await startHttpsServer(respondOk));

      expect(await readFile(filePath, 'utf8')).toBe('ok');
    });

    it('returns a non-2xx body as text and writes no file', async () => {
      const server = await startHttpsServer((_request, response) =>
        response.writeHead(404).end('missing'),
      );

      expect(await downloadFile(server)).toEqual({ statusCode: 404, bodyText: 'missing' });
      expect(await readdir(directory)).toEqual([]);
    });

    it.each([{ 'content-length': 100 }, { 'transfer-encoding': 'chunked' }])(
      'rejects with unreachable and leaves no file when a body with %j is truncated',
      async (headers) => {
        const server = await startHttpsServer((request, response) =>
          response.writeHead(200, headers).write('partial', () => request.socket.end()),
        );

        await expectErrorCode(downloadFile(server), 'unreachable');
        expect(await readdir(directory)).toEqual([]);
      },
    );

    it('rejects with timeout and leaves no file when the body stalls', async () => {
      const server = await startConnectedServer((_request, response) => response.write('partial'));

      await expectErrorCode(downloadFile(server, SHORT_TIMEOUT_MS), 'timeout');
      expect(await readdir(directory)).toEqual([]);
    });

    it('rejects with file_error when the directory is missing', async () => {
      const server = await startHttpsServer(respondOk);
      const responseFilePath = join(directory, 'missing', 'file.bin');

      await expectErrorCode(sendRequest(server, { responseFilePath }), 'file_error');
    });

    it.runIf(existsSync('/dev/full'))('rejects with file_error when the disk is full', async () => {
      await symlink('/dev/full', filePath);

      await expectErrorCode(downloadFile(await startHttpsServer(respondOk)), 'file_error');
    });
  });

  describe('with the fake host', () => {
    /** Pairs as manual entry does, and returns a function that sends an authorized request. */
    async function pairWithFakeHost() {
      const { baseUrl, pin, close } = await startFakeHost();
      onTestFinished(close);
      const certificateSha256 = await transport.fetchCertificateSha256(baseUrl, LONG_TIMEOUT_MS);
      const getRoute = (path) => ({ url: baseUrl + path, certificateSha256 });
      const { bodyText } = await sendRequest(getRoute('/v1/handshake'), {
        method: 'POST',
        headers: JSON_HEADERS,
        bodyText: JSON.stringify({ pin, deviceId: randomUUID(), deviceName: 'Phone' }),
      });
      const authorization = `Bearer ${JSON.parse(bodyText).token}`;
      return (path, { headers, ...overrides } = {}) =>
        sendRequest(getRoute(path), { ...overrides, headers: { ...headers, authorization } });
    }

    it('uploads an image and downloads the stored file', async () => {
      const sendToHost = await pairWithFakeHost();
      const image = sharp({ create: { width: 64, height: 48, channels: 3, background: 'teal' } });
      await image.png().toFile(filePath);
      const responseFilePath = join(directory, 'download');

      const { bodyText } = await sendToHost(`/v1/media/${randomUUID()}`, {
        method: 'PUT',
        headers: { 'content-type': 'application/octet-stream' },
        bodyFilePath: filePath,
      });
      const media = JSON.parse(bodyText);
      await sendToHost(media.remotePath, { responseFilePath });

      const sha256 = hash('sha256', await readFile(responseFilePath));
      expect(media).toMatchObject({ width: 64, height: 48, sha256 });
    });

    it('returns 401 for a large upload after a DELETE has revoked the token', async () => {
      const sendToHost = await pairWithFakeHost();
      await sendToHost('/v1/device', { method: 'DELETE', headers: JSON_HEADERS, bodyText: '{}' });
      await writeFile(filePath, LARGE_BODY);

      const response = await sendToHost(`/v1/media/${randomUUID()}`, {
        method: 'PUT',
        bodyFilePath: filePath,
      });

      expect(response.statusCode).toBe(401);
    });
  });
}
