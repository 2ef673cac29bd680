import { EventEmitter, once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createBridge, EngineError, openDatabase } from '@nearbrush/bridge';
import Database from 'better-sqlite3';

import { createFakeEngine } from '../../../dev/fake-host/fakeEngine';
import { DEFAULT_HARDWARE } from '../../../dev/fake-host/fakeHost';
import { createImage } from '../../support/bridgeImages';

export const IMAGES = await Promise.all(
  Array.from({ length: 16 }, (_, index) =>
    createImage(index + 1, 1)
      .png()
      .toBuffer(),
  ),
);

/**
 * The real bridge, reached through `server.inject` because a TLS handshake would cost more than a
 * whole step. Its engine works on a job until `finishJob` is called.
 */
export async function startModelHost(hostname) {
  const mediaDirectory = mkdtempSync(join(tmpdir(), 'nearbrush-model-'));
  const emitter = new EventEmitter();
  let database = openDatabase(':memory:');
  let bridge;
  let settleJob;
  let resultCount = 0;

  async function runJob({ outputFilePath }) {
    const errorCode = await new Promise((resolve) => {
      settleJob = resolve;
      emitter.emit('change');
    });
    if (errorCode) throw new EngineError(errorCode, `Injected job failure ${errorCode}`);
    writeFileSync(outputFilePath, IMAGES[resultCount++ % IMAGES.length]);
    return { type: 'image' };
  }

  function settleRunningJob(errorCode) {
    settleJob?.(errorCode);
    settleJob = undefined;
  }

  async function startBridge() {
    bridge = await createBridge({
      database,
      mediaDirectory,
      engine: { ...createFakeEngine(), runJob },
      hardwareProbe: {
        getName: () => hostname,
        listAddresses: () => [hostname],
        getHardware: async () => DEFAULT_HARDWARE,
      },
      pinProvider: { verifyPin: () => 'accepted' },
      onEvent(event) {
        host.events.push(event);
        emitter.emit('change');
      },
    });
  }

  async function closeBridge() {
    const completion = bridge.close();
    settleRunningJob('interrupted');
    await completion;
    database.close();
  }

  const host = {
    baseUrl: `https://${hostname}:47810`,
    certificateSha256: '',
    events: [],
    /** The body of each enqueue request that the bridge accepted, in order and by id. */
    acceptedJobs: new Map(),
    hasUnfinishedJobs: () => bridge.hasUnfinishedJobs(),
    listJobs: () => database.prepare('SELECT id, state FROM jobs ORDER BY sequence').all(),
    listMedia: () => database.prepare('SELECT assetId, sha256 FROM media').all(),

    async handleRequest({ url, method, headers, bodyText, bodyFilePath, responseFilePath }) {
      const payload = bodyFilePath ? readFileSync(bodyFilePath) : bodyText;
      const response = await bridge.server.inject({ url, method, headers, payload });
      const { statusCode, rawPayload } = response;
      if (statusCode === 200 && responseFilePath) writeFileSync(responseFilePath, rawPayload);
      if (statusCode === 200 && url.endsWith('/v1/jobs')) {
        const job = JSON.parse(bodyText);
        host.acceptedJobs.set(job.id, job);
      }
      return { statusCode, bodyText: response.body };
    },

    async waitUntilIdle() {
      while (!settleJob && bridge.hasUnfinishedJobs()) await once(emitter, 'change');
    },

    /** Without `errorCode` the running job succeeds. `interrupted` is an engine crash. */
    async finishJob(errorCode?) {
      settleRunningJob(errorCode);
      await host.waitUntilIdle();
    },

    /** Restarts as after a crash: whatever the old bridge does while it closes is discarded. */
    async restartBridge() {
      const snapshot = database.serialize();
      const events = [...host.events];
      await closeBridge();
      host.events = events;
      database = new Database(snapshot);
      await startBridge();
    },

    /** Erases every device, so that the next sequence can reuse the bridge and its certificate. */
    async eraseDevices() {
      for (const { id } of bridge.listDevices()) await bridge.removeDevice(id, { purge: true });
      settleRunningJob('interrupted');
      host.events = [];
      host.acceptedJobs.clear();
    },

    async close() {
      await closeBridge();
      rmSync(mediaDirectory, { recursive: true });
    },
  };
  await startBridge();
  return Object.assign(host, { certificateSha256: bridge.certificateSha256 });
}
