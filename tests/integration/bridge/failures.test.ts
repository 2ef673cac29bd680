import { readdirSync, writeFileSync } from 'node:fs';

import { describe, expect, it, onTestFinished, vi } from 'vitest';

import { expectError, waitUntil } from '../../support/bridgeClient';
import {
  listStartedJobIds,
  startControlledJob,
  startHangingJob,
  startPairedHost,
} from '../../support/bridgeHost';

describe('a failing job', () => {
  it.each(['out_of_memory', 'disk_full', 'model_download_failed', 'mask_empty', 'engine_error'])(
    'fails with %s and does not affect the next job',
    async (errorCode) => {
      const { host, client } = await startPairedHost();
      host.failNextJob(errorCode);
      const jobs = await Promise.all((await client.enqueueJobs(2)).map(client.waitUntilFinished));
      expect(jobs).toMatchObject([{ state: 'failed', errorCode }, { state: 'done' }]);
    },
  );

  it.each([
    ['a corrupt image', 'edit', { type: 'image' }],
    ['a video without a size', 'i2v', { type: 'video', width: 0, height: 0, durationSec: 1 }],
  ])('fails and leaves no file when the engine returns %s', async (_name, kind, result) => {
    const { host, client } = await startPairedHost();
    const source = await client.uploadImage();
    const expectedFiles = readdirSync(host.mediaDirectory);
    vi.spyOn(host.engine, 'runJob').mockImplementationOnce(async ({ outputFilePath }) => {
      writeFileSync(outputFilePath, 'corrupt');
      return result;
    });
    expect((await client.runJob({ kind, source })).errorCode).toBe('engine_error');
    expect(readdirSync(host.mediaDirectory)).toEqual(expectedFiles);
  });

  it.each([
    [2, { state: 'done' }],
    [3, { state: 'failed', errorCode: 'interrupted' }],
  ])('runs again from the front, and after %i interruptions is %o', async (count, expected) => {
    const { host, client } = await startPairedHost({ isPaused: true });
    for (let index = 0; index < count; index += 1) host.failNextJob('interrupted');
    const [jobId, nextJobId] = await client.enqueueJobs(2);
    host.resume();
    await client.waitUntilFinished(nextJobId);
    expect(listStartedJobIds(host)).toEqual([jobId, jobId, jobId, nextJobId]);
    expect(await client.findJob(jobId)).toMatchObject(expected);
  });

  it('runs again when its outcome could not be committed', async () => {
    const setup = await startPairedHost();
    const { host, client, events } = setup;
    const { jobId, finishJob } = await startControlledJob(setup);
    host.database.pragma('query_only = ON');
    finishJob();
    await waitUntil(() => events.some(({ message }) => message?.startsWith('Worker failed')));
    host.database.pragma('query_only = OFF');
    expect((await client.waitUntilFinished(jobId)).state).toBe('done');
    expect(readdirSync(host.mediaDirectory)).toHaveLength(2);
  });
});

describe('an engine that stops making progress', () => {
  it('is reported as stalled after 10 minutes', async () => {
    const setup = await startPairedHost();
    await startHangingJob(setup);
    vi.setSystemTime(Date.now() + 10 * 60_000);
    onTestFinished(() => void vi.useRealTimers());
    expect((await setup.client.pollQueue()).runningJob.phase).toBe('stalled');
  });

  it('runs the next job once the stalled one is stopped', async () => {
    const setup = await startPairedHost();
    const jobIds = [await startHangingJob(setup), await setup.client.enqueueJob()];
    await setup.client.stopJob(jobIds[0]);
    const jobs = await Promise.all(jobIds.map(setup.client.waitUntilFinished));
    expect(jobs).toMatchObject([{ state: 'stopped' }, { state: 'done' }]);
  });
});

describe('a full disk', () => {
  it('holds jobs below 1 GB of free space, and runs them at 1 GB', async () => {
    const { host, client } = await startPairedHost({ hardware: { freeDiskGb: 0.99 } });
    const jobId = await client.enqueueJob();
    expect(await client.pollQueue()).toMatchObject({
      engineState: 'disk_full',
      jobs: [{ state: 'queued' }],
    });
    host.setHardware({ freeDiskGb: 1 });
    expect((await client.waitUntilFinished(jobId)).state).toBe('done');
  });

  it('returns 503 while the database cannot grow, and accepts the job afterwards', async () => {
    const { host, client } = await startPairedHost();
    host.database.pragma('max_page_count = 1');
    expectError(await client.sendJob(), 503, 'disk_full');
    host.database.pragma('max_page_count = 1000000');
    expect((await client.runJob()).state).toBe('done');
  });

  it('fails a job with disk_full on ENOSPC', async () => {
    const { host, client } = await startPairedHost();
    const error = Object.assign(new Error('write failed'), { code: 'ENOSPC' });
    vi.spyOn(host.engine, 'runJob').mockRejectedValueOnce(error);
    expect((await client.runJob()).errorCode).toBe('disk_full');
  });
});
