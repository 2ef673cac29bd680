import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { expectError, pairClient } from '../../support/bridgeClient';
import { startControlledJob, startHangingJob, startPairedHost } from '../../support/bridgeHost';
import { createImage } from '../../support/bridgeImages';

async function startHostWithTwoDevices(options?) {
  const setup = await startPairedHost(options);
  const { host, client } = setup;
  const otherClient = await pairClient(host);
  const transferData = () => host.bridge.transferDevice(client.deviceId, otherClient.deviceId);
  return { ...setup, otherClient, transferData };
}

describe('isolation between devices', () => {
  it.each([
    'GET /v1/media/:id',
    'GET /v1/media/:id/thumbnail',
    'DELETE /v1/media/:id',
    'POST /v1/jobs/:id/stop',
    'DELETE /v1/jobs/:id',
  ])("%s returns 404 for another device's id", async (route) => {
    const { client, otherClient } = await startHostWithTwoDevices();
    const job = await client.runJob();
    expectError(await otherClient.send(route.replace(':id', job.id)), 404, 'not_found');
    expect(await client.findJob(job.id)).toEqual(job);
  });

  it("shows only a count of another device's work", async () => {
    const setup = await startHostWithTwoDevices();
    await startHangingJob(setup, { kind: 'edit', source: await setup.client.uploadImage() });
    await setup.client.stopJob((await setup.client.enqueueJobs(2))[0]);
    expect(await setup.otherClient.listAssetIds()).toEqual([]);
    expect(await setup.otherClient.pollQueue()).toEqual({
      revision: 0,
      hasMore: false,
      jobs: [],
      engineState: 'ready',
      otherDeviceJobCount: 2,
    });
  });

  it("refuses another device's media as an input", async () => {
    const { client, otherClient } = await startHostWithTwoDevices();
    const source = await client.uploadImage();
    expectError(await otherClient.sendJob({ kind: 'edit', source }), 422, 'source_missing');
  });

  it('keeps the media of two devices apart when they use the same assetId', async () => {
    const { client, otherClient } = await startHostWithTwoDevices();
    const media = await client.uploadImage();
    const otherMedia = await otherClient.uploadImage(createImage(9, 9).png(), media.assetId);
    await otherClient.deleteMedia(otherMedia);
    expect(otherMedia.width).toBe(9);
    expect(await client.download(media.remotePath)).toHaveLength(media.sizeBytes);
  });

  it('keeps the jobs of two devices apart when they use the same id', async () => {
    const { client, otherClient } = await startHostWithTwoDevices({ isPaused: true });
    const id = await client.enqueueJob({ seed: 1 });
    await otherClient.enqueueJob({ id, seed: 2 });
    await otherClient.send('POST /v1/queue/stop', { maxSequence: 100 });
    expect(await client.findJob(id)).toMatchObject({ state: 'queued', settings: { seed: 1 } });
  });
});

describe('DELETE /v1/device', () => {
  it.each(['', '?purge=false'])('keeps the data with the query "%s"', async (query) => {
    const { host, client } = await startPairedHost();
    await client.uploadImage();
    expect((await client.send(`DELETE /v1/device${query}`)).body).toEqual({});
    expect(host.bridge.listDevices()).toMatchObject([{ isPaired: false, mediaCount: 1 }]);
  });

  it('erases the device with its jobs and media when purge is true', async () => {
    const { host, client, events } = await startPairedHost({ isPaused: true });
    await client.enqueueJob({ kind: 'edit', source: await client.uploadImage() });
    await client.send('DELETE /v1/device?purge=true');
    expect(host.bridge.listDevices()).toEqual([]);
    expect(host.bridge.hasUnfinishedJobs()).toBe(false);
    expect(readdirSync(host.mediaDirectory)).toEqual([]);
    expect(events.at(-1)).toMatchObject({ type: 'device_removed', isPurged: true });
  });

  it("stops the running job of a purged device, and runs another device's job", async () => {
    const setup = await startHostWithTwoDevices();
    await startHangingJob(setup);
    const otherJobId = await setup.otherClient.enqueueJob();
    await setup.client.send('DELETE /v1/device?purge=true');
    expect((await setup.otherClient.waitUntilFinished(otherJobId)).state).toBe('done');
  });

  it('discards a result that arrives after the purge', async () => {
    const setup = await startPairedHost();
    const { finishJob } = await startControlledJob(setup);
    await setup.client.send('DELETE /v1/device?purge=true');
    finishJob();
    await setup.host.bridge.close();
    expect(readdirSync(setup.host.mediaDirectory)).toEqual([]);
  });
});

describe('transferDevice', () => {
  it("puts the jobs after the target's cursor, with parents before children", async () => {
    const { client, otherClient, transferData } = await startHostWithTwoDevices();
    const parent = await client.runJob({
      id: 'ffffffff-0000-4000-8000-000000000000',
      kind: 'upscale',
      source: await client.uploadImage(),
    });
    const child = await client.runJob({ kind: 'upscale', source: parent.result });
    await otherClient.runJob();
    const { revision } = await otherClient.pollQueue();
    await transferData();
    expect((await otherClient.pollQueue(revision)).jobs).toEqual([parent, child]);
    expect(await client.listAssetIds()).toEqual([]);
  });

  it('gives the result of the running job to the target', async () => {
    const setup = await startHostWithTwoDevices();
    const { jobId, finishJob } = await startControlledJob(setup);
    await setup.transferData();
    expect(await setup.client.pollQueue()).toMatchObject({ jobs: [], otherDeviceJobCount: 1 });
    finishJob();
    expect((await setup.otherClient.waitUntilFinished(jobId)).result.assetId).toBe(jobId);
  });

  it('keeps one copy of an asset that both devices have', async () => {
    const { host, client, otherClient, transferData } = await startHostWithTwoDevices();
    const { assetId } = await client.uploadImage();
    await otherClient.uploadImage(undefined, assetId);
    await transferData();
    expect(await otherClient.listAssetIds()).toEqual([assetId]);
    expect(readdirSync(host.mediaDirectory)).toHaveLength(2);
  });

  it('deletes a removed device once its data has been transferred', async () => {
    const { host, client, otherClient, transferData } = await startHostWithTwoDevices();
    await client.uploadImage();
    await host.bridge.removeDevice(client.deviceId, { purge: false });
    await transferData();
    expect(host.bridge.listDevices()).toMatchObject([{ id: otherClient.deviceId, mediaCount: 1 }]);
  });

  it('refuses the source itself or an unknown device as the target', async () => {
    const { host, client } = await startPairedHost();
    const { assetId } = await client.uploadImage();
    const { transferDevice } = host.bridge;
    await expect(transferDevice(client.deviceId, client.deviceId)).rejects.toThrow('are both');
    await expect(transferDevice(client.deviceId, randomUUID())).rejects.toThrow('No device');
    expect(await client.listAssetIds()).toEqual([assetId]);
  });
});
