import { randomUUID } from 'node:crypto';
import { cpSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { openDatabase } from '@nearbrush/bridge';
import Sqlite from 'better-sqlite3';
import { describe, expect, it, onTestFinished } from 'vitest';

import expectedVersion1 from '../../fixtures/bridgeDatabaseV1.expected.json';
import { pairClient, sendRequest } from '../../support/bridgeClient';
import {
  createDataDirectory,
  listStartedJobIds,
  spawnHost,
  startControlledJob,
  startPairedHost,
} from '../../support/bridgeHost';

const createIdentity = () => ({ dataDirectory: createDataDirectory(), deviceId: randomUUID() });

/** Copies the files of a running host, which are what a crash would leave behind. */
function takeSnapshot({ dataDirectory, deviceId }) {
  const snapshotDirectory = createDataDirectory();
  cpSync(dataDirectory, snapshotDirectory, { recursive: true });
  return { dataDirectory: snapshotDirectory, deviceId };
}

describe('after a shutdown', () => {
  it('keeps the certificate, tokens, jobs and media', async () => {
    const { dataDirectory } = createIdentity();
    const { host, client } = await startPairedHost({ dataDirectory });
    const job = await client.runJob();
    await host.close();

    const { host: newHost } = await startPairedHost({ dataDirectory });
    const send = (route) => sendRequest(newHost, route, { token: client.token });
    expect(newHost.certificateSha256).toBe(host.certificateSha256);
    expect((await send('GET /v1/queue')).body.jobs).toEqual([job]);
    expect((await send(`GET ${job.result.remotePath}`)).bytes).toHaveLength(job.result.sizeBytes);
  });

  it('runs the job again without counting an interruption', async () => {
    const identity = createIdentity();
    const id = randomUUID();
    for (let shutdownCount = 0; shutdownCount < 3; shutdownCount += 1) {
      const { host, client } = await startPairedHost({ ...identity, stepIntervalMs: undefined });
      await client.enqueueJob({ id });
      expect(listStartedJobIds(host)).toEqual([id]);
      await host.close();
    }
    const { client } = await startPairedHost(identity);
    expect((await client.waitUntilFinished(id)).state).toBe('done');
  });
});

describe('after a crash', () => {
  it('finishes 12 jobs in their order when the process was killed', async () => {
    const identity = createIdentity();
    const killedHost = await spawnHost([
      `--data-directory=${identity.dataDirectory}`,
      '--step-interval-ms=60000',
    ]);
    onTestFinished(() => killedHost.kill('SIGKILL'));
    const jobIds = await (await pairClient(killedHost, identity.deviceId)).enqueueJobs(12);
    await killedHost.kill('SIGKILL');

    const { host, client } = await startPairedHost(identity);
    await client.waitUntilFinished(jobIds.at(-1));
    expect(listStartedJobIds(host)).toEqual(jobIds);
    expect(await client.listAssetIds()).toHaveLength(12);
  });

  it('fails a job that was running during three crashes', async () => {
    let identity = createIdentity();
    let setup = await startPairedHost({ ...identity, stepIntervalMs: undefined });
    const jobId = await setup.client.enqueueJob();
    for (let crashCount = 0; crashCount < 3; crashCount += 1) {
      identity = takeSnapshot(identity);
      setup = await startPairedHost({ ...identity, stepIntervalMs: undefined });
    }
    expect((await setup.client.findJob(jobId)).errorCode).toBe('interrupted');
  });

  it('does not run a job whose stop was requested', async () => {
    const identity = createIdentity();
    const setup = await startPairedHost(identity);
    const { jobId } = await startControlledJob(setup);
    await setup.client.stopJob(jobId);

    const { host, client } = await startPairedHost(takeSnapshot(identity));
    expect((await client.findJob(jobId)).state).toBe('stopped');
    expect(listStartedJobIds(host)).toEqual([]);
  });

  it('keeps a deleted source until its job has run', async () => {
    const identity = createIdentity();
    const setup = await startPairedHost({ ...identity, isPaused: true });
    const source = await setup.client.uploadImage();
    const jobId = await setup.client.enqueueJob({ kind: 'upscale', source });
    await setup.client.deleteMedia(source);

    const { host, client } = await startPairedHost(takeSnapshot(identity));
    expect((await client.waitUntilFinished(jobId)).state).toBe('done');
    await host.close();
    expect(readdirSync(host.mediaDirectory)).toHaveLength(2);
  });

  it('removes orphaned files, and no file that the bridge did not name', async () => {
    const identity = createIdentity();
    const setup = await startPairedHost(identity);
    for (const name of [`${randomUUID()}.png`, `${randomUUID()}.temporary.upload`, 'notes.txt']) {
      writeFileSync(join(setup.host.mediaDirectory, name), '');
    }
    const { host } = await startPairedHost(takeSnapshot(identity));
    expect(readdirSync(host.mediaDirectory)).toEqual(['notes.txt']);
  });
});

describe('a version 1 database', () => {
  function restoreFixture() {
    const dataDirectory = createDataDirectory();
    const filePath = join(dataDirectory, 'bridge.db');
    const sql = readFileSync(
      new URL('../../fixtures/bridgeDatabaseV1.sql', import.meta.url),
      'utf8',
    );
    new Sqlite(filePath).exec(sql).close();
    const database = openDatabase(filePath);
    // The fixture has placeholders for the certificate and its key, which TLS cannot use.
    const certificate = database.prepare('DELETE FROM certificate RETURNING *').get();
    database.close();
    return { dataDirectory, certificate };
  }

  it('keeps its certificate', () => {
    expect(restoreFixture().certificate).toMatchObject({
      certificatePem: 'placeholder certificate',
      privateKeyPem: 'placeholder key',
    });
  });

  it('keeps its devices, tokens, jobs, media and durations', async () => {
    const { dataDirectory } = restoreFixture();
    // A full disk keeps the queued jobs from running.
    const { host, client } = await startPairedHost({ dataDirectory, hardware: { freeDiskGb: 0 } });
    const getBody = async (path) =>
      (await sendRequest(host, `GET ${path}`, { token: 'fixture-token' })).body;
    expect({
      devices: host.bridge.listDevices().filter(({ id }) => id !== client.deviceId),
      queue: await getBody('/v1/queue'),
      ...(await getBody('/v1/media')),
      ...(await getBody('/v1/status')),
    }).toMatchObject(expectedVersion1);
  });
});
