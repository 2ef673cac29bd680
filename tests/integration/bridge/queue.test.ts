import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { expectError } from '../../support/bridgeClient';
import {
  insertQueuedJobs,
  listStartedJobIds,
  startControlledJob,
  startHangingJob,
  startPairedHost,
} from '../../support/bridgeHost';

describe('GET /v1/queue', () => {
  it('returns only the jobs that changed after the revision', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const [jobId] = await client.enqueueJobs(3);
    const { revision } = await client.pollQueue();
    await client.stopJob(jobId);
    expect(await client.pollQueue(revision)).toMatchObject({
      revision: revision + 1,
      jobs: [{ id: jobId, state: 'stopped', finishedAt: expect.any(String) }],
    });
  });

  it('reports progress without taking a revision', async () => {
    const { client } = await startPairedHost({ stepIntervalMs: undefined });
    const remoteId = await client.enqueueJob();
    const { revision } = await client.pollQueue();
    expect(await client.pollQueue(revision)).toMatchObject({
      revision,
      jobs: [],
      runningJob: { remoteId, phase: 'generating', progress: 25, step: 1, stepCount: 4, etaSec: 9 },
    });
  });

  it('answers in at most 300 bytes when none of 1,000 jobs changed', async () => {
    const setup = await startPairedHost();
    await startHangingJob(setup);
    insertQueuedJobs(setup, 1000);
    const { revision } = await setup.client.pollQueue(1000);
    const { body, bytes } = await setup.client.send(`GET /v1/queue?afterRevision=${revision}`);
    expect(body).toHaveProperty('runningJob');
    expect(bytes.length).toBeLessThanOrEqual(300);
  });

  it('returns 409 for a revision that the host has not reached', async () => {
    const { client } = await startPairedHost();
    expectError(await client.send('GET /v1/queue?afterRevision=1'), 409, 'revision_ahead');
  });

  it.each(['-1', '1.5', 'latest'])('returns 400 for afterRevision=%s', async (value) => {
    const { client } = await startPairedHost();
    expectError(await client.send(`GET /v1/queue?afterRevision=${value}`), 400, 'invalid_request');
  });
});

describe('POST /v1/jobs/:remoteId/stop', () => {
  it('never runs a job that was stopped while queued', async () => {
    const { host, client } = await startPairedHost({ isPaused: true });
    const [stoppedJobId, nextJobId] = await client.enqueueJobs(2);
    await client.stopJob(stoppedJobId);
    host.resume();
    await client.waitUntilFinished(nextJobId);
    expect(listStartedJobIds(host)).toEqual([nextJobId]);
  });

  it('keeps a job running, in phase stopping, until the engine confirms', async () => {
    const setup = await startPairedHost();
    const { jobId } = await startControlledJob(setup);
    await setup.client.stopJob(jobId);
    expect(await setup.client.pollQueue()).toMatchObject({
      jobs: [{ state: 'running' }],
      runningJob: { phase: 'stopping' },
    });
  });

  it('discards a result that arrives after the stop request', async () => {
    const setup = await startPairedHost();
    const { jobId, finishJob } = await startControlledJob(setup);
    await setup.client.stopJob(jobId);
    finishJob();
    expect((await setup.client.waitUntilFinished(jobId)).state).toBe('stopped');
    expect(readdirSync(setup.host.mediaDirectory)).toEqual([]);
  });

  it('leaves a finished job unchanged', async () => {
    const { client } = await startPairedHost();
    const job = await client.runJob();
    const expectedPage = await client.pollQueue();
    expect(await client.stopJob(job.id)).toEqual({});
    expect(await client.pollQueue()).toEqual(expectedPage);
  });
});

describe('POST /v1/queue/stop', () => {
  it('stops the running and queued jobs up to maxSequence', async () => {
    const setup = await startPairedHost();
    const { client } = setup;
    const jobIds = [await startHangingJob(setup), ...(await client.enqueueJobs(2))];
    await client.send('POST /v1/queue/stop', { maxSequence: 2 });
    const jobs = await Promise.all(jobIds.map(client.waitUntilFinished));
    expect(jobs.map(({ state }) => state)).toEqual(['stopped', 'stopped', 'done']);
  });
});

describe('DELETE /v1/jobs/:remoteId', () => {
  it('returns 409 for a done, a running and a queued job', async () => {
    const setup = await startPairedHost();
    const { client } = setup;
    const { id: doneJobId } = await client.runJob();
    for (const jobId of [doneJobId, await startHangingJob(setup), await client.enqueueJob()]) {
      expectError(await client.send(`DELETE /v1/jobs/${jobId}`), 409, 'job_not_erasable');
    }
  });

  it('reuses neither the sequence nor the revisions of an erased job', async () => {
    const { client } = await startPairedHost({ isPaused: true });
    const jobId = await client.enqueueJob();
    await client.stopJob(jobId);
    await client.send(`DELETE /v1/jobs/${jobId}`);
    await client.enqueueJob();
    expect(await client.pollQueue()).toMatchObject({ revision: 3, jobs: [{ sequence: 2 }] });
  });
});

describe('queue events', () => {
  it('emits each state of a job', async () => {
    const { client, events } = await startPairedHost();
    const { id } = await client.runJob();
    expect(events.filter((event) => event.id === id)).toMatchObject(
      ['queued', 'running', 'done'].map((state) => ({ type: 'job_state_changed', state })),
    );
  });

  it('has unfinished jobs until the last one ends', async () => {
    const { host, client } = await startPairedHost({ isPaused: true });
    const jobId = await client.enqueueJob();
    expect(host.bridge.hasUnfinishedJobs()).toBe(true);
    await client.stopJob(jobId);
    expect(host.bridge.hasUnfinishedJobs()).toBe(false);
  });
});
