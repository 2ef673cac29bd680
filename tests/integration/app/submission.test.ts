import { LIMITS } from '@nearbrush/protocol';
import { describe, expect, it } from 'vitest';

import { getErrorText } from '../../../apps/mobile/src/i18n/errorText';
import { retryJob } from '../../../apps/mobile/src/services/submission';
import { getDraft } from '../../../apps/mobile/src/stores/drafts';
import {
  finishJobs,
  generateAsset,
  getActiveConnection,
  listAssets,
  listJobs,
  listJobStates,
  listRemoteJobIds,
  pairPhone,
  refreshPhone,
  startHost,
  startPairedPhone,
  submitJobs,
  tapSubmit,
} from '../../support/phone';
import {
  clearFaults,
  holdResponses,
  interceptRequests,
  rejectWithCode,
} from '../../support/phoneFaults';

const MEMORY_MESSAGE = 'Ran out of memory — try a faster mode or lower resolution.';

const listPendingJobs = (phone) => phone.stores.session.getState().pendingJobs;

/** The host accepts the first job, and then nothing reaches the phone any more. */
async function loseResponses(phone, sendJobs = () => submitJobs(phone)) {
  interceptRequests(phone, /./, (proceed, request) =>
    proceed(request).then(rejectWithCode('timeout')),
  );
  await expect(sendJobs()).rejects.toMatchObject({ code: 'timeout' });
  await phone.waitUntilIdle();
  clearFaults(phone);
}

describe('Submit', () => {
  it('queues 12 variations in order, each with its own seed', async () => {
    const { phone } = await startPairedPhone();

    await submitJobs(phone, { variationCount: 12, seed: 100 });

    expect(listJobs(phone)).toMatchObject(
      Array.from({ length: 12 }, (_, index) => ({
        state: 'queued',
        sequence: index + 1,
        settings: { seed: 100 + index },
      })),
    );
  });

  it.each([
    ['a prompt of 2,000 Chinese characters', { prompt: '猫'.repeat(2000) }],
    ['a prompt with emoji and markup', { prompt: '# a * b / {x} 👩‍🎨\n  "end" ' }],
    ['seed 0', { seed: 0 }],
    ['the largest seed', { seed: LIMITS.maxSeed }],
  ])('generates with %s, and stores it as typed', async (_, settings) => {
    const { phone, host } = await startPairedPhone();

    await generateAsset({ phone, host }, settings);

    await phone.launchApp();
    expect(host.engine.startedJobs).toMatchObject([{ settings }]);
    expect(listAssets(phone)).toMatchObject([{ settings }]);
  });

  it('keeps an accepted job pending and unstored until a poll lists it', async () => {
    const { phone } = await startPairedPhone();
    const releaseResponses = holdResponses(phone, /queue/);

    void submitJobs(phone);
    await phone.waitUntilIdle();
    expect([listPendingJobs(phone), listJobs(phone)]).toMatchObject([[{ state: 'pending' }], []]);

    await releaseResponses();
    expect([listPendingJobs(phone), listJobs(phone)]).toMatchObject([[], [{ state: 'queued' }]]);
  });

  it('creates one job when it is tapped twice', async () => {
    const { phone, host } = await startPairedPhone();

    expect(await Promise.all([submitJobs(phone), tapSubmit(phone)])).toEqual(['sent', 'in_flight']);
    expect(listRemoteJobIds(host)).toHaveLength(1);
  });

  it('creates a new job once the last Submit was answered', async () => {
    const { phone } = await startPairedPhone();
    await submitJobs(phone);

    await tapSubmit(phone);

    expect(listJobStates(phone)).toEqual(['queued', 'queued']);
  });

  it('does not overtake an earlier Submit that is still in flight', async () => {
    const { phone } = await startPairedPhone();

    await Promise.all(
      ['first', 'second'].map((prompt) => submitJobs(phone, { prompt, variationCount: 12 })),
    );

    const prompts = listJobs(phone).map(({ settings }) => settings.prompt);
    expect(prompts).toEqual([...Array(12).fill('first'), ...Array(12).fill('second')]);
  });

  it('marks an unreachable host offline, and queues nothing for its return', async () => {
    const { phone, host } = await startPairedPhone();
    await host.setConnectionFault('refuse');

    await expect(submitJobs(phone)).rejects.toMatchObject({ code: 'unreachable' });

    expect(getActiveConnection(phone).state).toBe('offline');
    await host.setConnectionFault(undefined);
    await refreshPhone(phone);
    expect([listPendingJobs(phone), listJobs(phone), listRemoteJobIds(host)]).toEqual([[], [], []]);
  });

  it('sends nothing while the job ids cannot be stored', async () => {
    const { phone, host } = await startPairedPhone();
    phone.interceptors.setMany = rejectWithCode('ENOSPC');

    expect((await submitJobs(phone).catch(getErrorText)).title).toBe('This phone couldn’t save.');
    expect(listRemoteJobIds(host)).toEqual([]);
  });
});

describe('after a lost enqueue response', () => {
  it('drops the pending job, which the next poll brings back', async () => {
    const { phone } = await startPairedPhone();
    await loseResponses(phone);
    expect([listPendingJobs(phone), listJobs(phone)]).toEqual([[], []]);

    await refreshPhone(phone);

    expect(listJobStates(phone)).toEqual(['queued']);
  });

  it('reports that the host already has the job when Submit is tapped again', async () => {
    const { phone, host } = await startPairedPhone();
    await loseResponses(phone);
    await refreshPhone(phone);

    expect(await tapSubmit(phone)).toBe('already_received');
    expect(listRemoteJobIds(host)).toHaveLength(1);
  });

  it('completes the same batch when Submit is tapped after a relaunch', async () => {
    const { phone } = await startPairedPhone();
    await loseResponses(phone, () => submitJobs(phone, { variationCount: 3 }));
    const plannedJobs = getDraft(phone.stores, 't2i').submission.jobs;
    await phone.launchApp();

    await tapSubmit(phone);

    expect(listJobs(phone).map(({ id, settings }) => ({ id, seed: settings.seed }))).toEqual(
      plannedJobs,
    );
  });

  it('uses a new job id after an edit', async () => {
    const { phone, host } = await startPairedPhone();
    await loseResponses(phone);

    await submitJobs(phone, { prompt: 'Hills at dusk' });

    expect(listRemoteJobIds(host)).toHaveLength(2);
  });

  it('uses a new job id after a host switch', async () => {
    const { phone, host } = await startPairedPhone();
    await loseResponses(phone);
    const otherHost = await pairPhone(phone, await startHost());

    await tapSubmit(phone);

    expect(new Set([host, otherHost].flatMap(listRemoteJobIds)).size).toBe(2);
  });
});

describe('a failed job', () => {
  it.each([
    ['out_of_memory', MEMORY_MESSAGE],
    ['disk_full', 'Your computer’s disk is full.'],
    ['mode_not_allowed', 'Your computer can’t run this mode.'],
    ['internal_error', 'Nearbrush Bridge ran into a problem.'],
  ])('is stored when the host answers %s', async (code, expectedMessage) => {
    const { phone, host } = await startPairedPhone();
    host.failNextRequest('POST /v1/jobs', code);

    await submitJobs(phone);

    await phone.launchApp();
    expect(listJobs(phone)).toMatchObject([
      { state: 'failed', errorMsg: expect.stringContaining(expectedMessage) },
    ]);
  });

  it.each([
    ['the engine runs out of memory', ({ host }) => host.failNextJob('out_of_memory')],
    [
      'the host answers 507 without a body',
      ({ phone }) => interceptRequests(phone, /jobs/, () => ({ statusCode: 507, bodyText: '' })),
    ],
  ])('has the memory message when %s', async (_, injectFault) => {
    const { phone, host } = await startPairedPhone();
    injectFault({ phone, host });

    await generateAsset({ phone, host });

    expect(listJobs(phone)).toMatchObject([{ state: 'failed', errorMsg: MEMORY_MESSAGE }]);
  });

  it('is replaced by a job with a new id when it is retried after a full disk', async () => {
    const { phone, host } = await startPairedPhone();
    host.failNextJob('disk_full');
    await generateAsset({ phone, host });
    const [failedJob] = listJobs(phone);
    expect(failedJob.errorMsg).toMatch(/computer’s disk is full/);

    await retryJob(phone.app, failedJob);

    await finishJobs(host);
    await refreshPhone(phone);
    expect(listJobs(phone)).toMatchObject([{ state: 'done', settings: failedJob.settings }]);
    expect(listRemoteJobIds(host)).not.toContain(failedJob.id);
  });

  it('is retried once when the response to Retry is lost', async () => {
    const { phone, host } = await startPairedPhone();
    host.failNextRequest('POST /v1/jobs', 'disk_full');
    await submitJobs(phone);
    const [failedJob] = listJobs(phone);
    await loseResponses(phone, () => retryJob(phone.app, failedJob));

    await retryJob(phone.app, failedJob);

    expect(listJobStates(phone)).toEqual(['queued']);
  });
});
