import { expect, it, onTestFinished, vi } from 'vitest';

import { stopJob, stopJobs } from '../../../apps/mobile/src/services/stopping';
import {
  finishJobs,
  getActiveConnection,
  listJobs,
  listJobStates,
  pollUntilFinished,
  refreshPhone,
  startPairedPhone,
  submitJobs,
  transferToNewPhone,
} from '../../support/phone';

async function startRunningJob() {
  const { phone, host } = await startPairedPhone();
  let confirmStop;
  host.engine.runJob = () => new Promise((_, reject) => (confirmStop = reject));
  onTestFinished(() => confirmStop?.());
  host.resume();
  await submitJobs(phone);
  return { phone, confirmStop };
}

it('stops a queued job at once, and the job never runs', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone, { variationCount: 2 });
  const [firstJob, secondJob] = listJobs(phone);

  await stopJob(phone.app, firstJob);

  expect(listJobStates(phone)).toEqual(['stopped', 'queued']);
  await finishJobs(host);
  expect(host.engine.startedJobs).toMatchObject([{ id: secondJob.id }]);
});

it('keeps a running job running until the host confirms the stop', async () => {
  const { phone, confirmStop } = await startRunningJob();

  await stopJob(phone.app, listJobs(phone)[0]);
  expect(listJobStates(phone)).toEqual(['running']);
  expect(getActiveConnection(phone).runningJob.phase).toBe('stopping');

  confirmStop();
  await pollUntilFinished(phone);
  expect(listJobStates(phone)).toEqual(['stopped']);
});

it('shows a job without progress as stalled, and runs the next once it is stopped', async () => {
  const { phone, host } = await startPairedPhone();
  host.hangNextJob();
  host.resume();
  await submitJobs(phone, { variationCount: 2 });
  vi.setSystemTime(Date.now() + 600_000);
  await refreshPhone(phone).finally(vi.useRealTimers);
  expect(getActiveConnection(phone).runningJob.phase).toBe('stalled');

  await stopJob(phone.app, listJobs(phone)[0]);

  await pollUntilFinished(phone);
  expect(listJobStates(phone)).toEqual(['stopped', 'done']);
});

it('stops all the jobs that the user saw, and no later one', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone, { variationCount: 2 });
  const visibleJobs = listJobs(phone);
  await submitJobs(phone, { variationCount: 1 });

  await stopJobs(phone.app, host.id, visibleJobs);

  expect(listJobStates(phone)).toEqual(['stopped', 'stopped', 'queued']);
});

it('leaves the job queued when the host is unreachable', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone);
  await host.setConnectionFault('refuse');

  await expect(stopJob(phone.app, listJobs(phone)[0])).rejects.toMatchObject({
    code: 'unreachable',
  });
  expect(listJobStates(phone)).toEqual(['queued']);
  expect(phone.stores.session.getState().stoppingJobIds).toEqual([]);
});

it('fails a job that the host no longer has, so that it can be cleared', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone);
  await transferToNewPhone(host);

  await expect(stopJob(phone.app, listJobs(phone)[0])).rejects.toMatchObject({ code: 'not_found' });

  await phone.waitUntilIdle();
  expect(listJobStates(phone)).toEqual(['failed']);
});
