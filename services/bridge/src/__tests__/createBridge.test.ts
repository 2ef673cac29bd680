import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, open, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { connect } from 'node:tls';

import sharp from 'sharp';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { createBridge, createPinIssuer, openDatabase } from '..';

const SETTINGS = {
  prompt: 'Hills',
  mode: 'speed',
  modelKey: 'image-medium',
  steps: 8,
  resolution: '1152x864',
  seed: 1,
  autoMask: false,
  loras: [],
};

async function startBridge() {
  const mediaDirectory = await mkdtemp(join(tmpdir(), 'nearbrush-bridge-test-'));
  const options = {
    database: openDatabase(':memory:'),
    mediaDirectory,
    engine: {
      state: 'ready',
      waitUntilReady: vi.fn(),
      listModels: () => ({ models: [{ key: SETTINGS.modelKey }], installedModels: [] }),
      async runJob({ outputFilePath }) {
        const raw = { width: 1, height: 1, channels: 3 };
        await sharp(Buffer.alloc(3), { raw }).toFile(outputFilePath);
        return { type: 'image' };
      },
    },
    hardwareProbe: {
      getName: vi.fn(() => 'Attic'),
      listAddresses: () => Array.from({ length: 17 }, (_, index) => `127.0.0.${index + 1}`),
      getHardware: async () => ({ os: 'windows', gpuVendor: 'nvidia', freeDiskGb: 100 }),
    },
    pinProvider: createPinIssuer(),
    onEvent: vi.fn(),
  };
  const bridge = await createBridge(options);
  onTestFinished(() => bridge.close().then(() => rm(mediaDirectory, { recursive: true })));

  const routes = [];
  bridge.server.addHook('onRoute', ({ method, url }) => routes.push(`${method} ${url}`));

  function sendRequest(route, headers, payload?) {
    const [method, url] = route.replace(/:\w+/, randomUUID()).split(' ');
    return bridge.server.inject({ method, url, headers, payload });
  }

  const pin = options.pinProvider.issuePin();
  const sendHandshake = () =>
    sendRequest('POST /v1/handshake', {}, { pin, deviceId: randomUUID(), deviceName: 'Phone' });
  const headers = { authorization: `Bearer ${(await sendHandshake()).json().token}` };
  const requestJson = async (route, payload?) =>
    (await sendRequest(route, headers, payload)).json();

  return {
    ...options,
    bridge,
    headers,
    routes,
    sendHandshake,
    requestJson,
    enqueueJob: () =>
      requestJson('POST /v1/jobs', { id: randomUUID(), kind: 't2i', settings: SETTINGS }),
    async listRoutesWithoutError(expectedCode, requestHeaders) {
      const responses = await Promise.all(
        routes.map((route) => sendRequest(route, requestHeaders)),
      );
      return routes.filter((_, index) => responses[index].json().code !== expectedCode);
    },
  };
}

describe('access control', () => {
  it('registers the 13 routes of the protocol', async () => {
    expect((await startBridge()).routes).toHaveLength(13);
  });

  it.each([
    ['missing', {}],
    ['blank', { authorization: 'Bearer ' }],
    ['wrong', { authorization: `Bearer ${'A'.repeat(43)}` }],
  ])('refuses a %s token on every route but the handshake', async (_name, headers) => {
    const { listRoutesWithoutError } = await startBridge();
    expect(await listRoutesWithoutError('unauthorized', headers)).toEqual(['POST /v1/handshake']);
  });

  it('refuses a revoked token on every route but the handshake', async () => {
    const { bridge, headers, enqueueJob, listRoutesWithoutError } = await startBridge();
    await enqueueJob();
    await bridge.removeDevice(bridge.listDevices()[0].id, { purge: false });
    expect(await listRoutesWithoutError('unauthorized', headers)).toEqual(['POST /v1/handshake']);
  });

  it.each(['https://localhost', 'null', ''])('refuses Origin %j on every route', async (origin) => {
    const { headers, listRoutesWithoutError } = await startBridge();
    expect(await listRoutesWithoutError('origin_forbidden', { ...headers, origin })).toEqual([]);
  });

  it('returns 403 when a second device uses the PIN', async () => {
    const response = await (await startBridge()).sendHandshake();
    expect([response.statusCode, response.json().code]).toEqual([403, 'pin_expired']);
  });
});

describe('server', () => {
  it('listens with the certificate whose fingerprint it reports', async () => {
    const { bridge } = await startBridge();
    const port = await bridge.listen({ host: '127.0.0.1', port: 0 });
    const socket = connect({ host: '127.0.0.1', port, rejectUnauthorized: false });
    await once(socket, 'secureConnect');
    const { fingerprint256 } = socket.getPeerCertificate();
    socket.destroy();
    expect(fingerprint256.replaceAll(':', '').toLowerCase()).toBe(bridge.certificateSha256);
  });

  it('returns not_found for an unknown route', async () => {
    const { requestJson } = await startBridge();
    expect((await requestJson('GET /v2/status')).code).toBe('not_found');
  });

  it('lists at most 16 addresses', async () => {
    const { requestJson } = await startBridge();
    expect((await requestJson('GET /v1/status')).addresses).toHaveLength(16);
  });

  it('reports an unexpected error by route, type and location, without its message', async () => {
    const { hardwareProbe, onEvent, requestJson } = await startBridge();
    hardwareProbe.getName.mockImplementation(() => {
      throw new RangeError('secret');
    });
    expect((await requestJson('GET /v1/status')).code).toBe('internal_error');
    expect(onEvent).toHaveBeenLastCalledWith({
      type: 'internal_error',
      message: expect.stringMatching(/^GET \/v1\/status failed: RangeError at .*createBridge/),
    });
  });
});

describe('worker', () => {
  it('keeps a job queued while the engine is starting', async () => {
    const { engine, enqueueJob, requestJson } = await startBridge();
    engine.state = 'starting';
    engine.waitUntilReady.mockImplementation((signal) => once(signal, 'abort'));
    await enqueueJob();
    const expectedPage = { engineState: 'starting', jobs: [{ state: 'queued' }] };
    expect(await requestJson('GET /v1/queue')).toMatchObject(expectedPage);
  });

  it('syncs the result, its thumbnail and their directory before it commits done', async () => {
    const { bridge, enqueueJob } = await startBridge();
    const handle = await open(import.meta.filename);
    await handle.close();
    const sync = vi.spyOn(Object.getPrototypeOf(handle), 'sync');
    onTestFinished(() => sync.mockRestore());
    sync.mockImplementation(() => new Promise(setImmediate).then(bridge.hasUnfinishedJobs));

    await enqueueJob();
    await vi.waitUntil(() => !bridge.hasUnfinishedJobs(), { timeout: 30_000 });
    const expectedResults = Array(process.platform === 'win32' ? 2 : 3).fill(true);
    expect(sync.mock.settledResults.map(({ value }) => value)).toEqual(expectedResults);
  });
});
