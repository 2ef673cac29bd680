import { LIMITS } from '@nearbrush/protocol';
import { expect, it, vi } from 'vitest';

import { getErrorMessage } from '../../../apps/mobile/src/i18n/errorText';
import { clearJobs } from '../../../apps/mobile/src/services/deletion';
import { getPreferences } from '../../../apps/mobile/src/stores/preferences';
import { waitUntil } from '../../support/bridgeClient';
import { insertQueuedJobs } from '../../support/bridgeHost';
import {
  finishJobs,
  generateAsset,
  getActiveConnection,
  getActiveHost,
  importPhoto,
  listAssets,
  listJobs,
  listJobStates,
  listMediaFiles,
  listRequests,
  pairPhone,
  refreshPhone,
  revokePhone,
  startPairedPhone,
  submitJobs,
  transferToNewPhone,
} from '../../support/phone';

const LOST_JOB = { state: 'failed', errorMsg: getErrorMessage('job_lost') };

async function replayQueue(phone, host) {
  phone.stores.hosts.updateRecord(host.id, { revision: 0 });
  await refreshPhone(phone);
}

it('finds the jobs that finished while the app was closed', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone, { variationCount: 3 });
  await phone.killApp();
  await finishJobs(host);

  await phone.launchApp();
  await refreshPhone(phone);

  expect(listJobStates(phone)).toEqual(['done', 'done', 'done']);
  expect(listMediaFiles(phone)).toHaveLength(6);
});

it.each([0, 1, 2, 3])(
  'loses no result when the app is killed after %i writes of a poll',
  async (writeCount) => {
    const { phone, host } = await startPairedPhone();
    await submitJobs(phone);
    await finishJobs(host);
    phone.killAfterWrites(writeCount);
    void refreshPhone(phone);
    await waitUntil(phone.isKilled);

    await phone.launchApp();
    await refreshPhone(phone);

    expect(listJobs(phone)).toMatchObject([
      { state: 'done', resultAssetId: listAssets(phone)[0].id },
    ]);
    expect(listMediaFiles(phone)).toHaveLength(2);
  },
);

it('writes nothing for a poll in which only the progress changed', async () => {
  const { phone, host } = await startPairedPhone({ stepIntervalMs: undefined });
  host.resume();
  await submitJobs(phone);
  await refreshPhone(phone);
  const { writeCount } = phone;
  const { progress } = getActiveConnection(phone).runningJob;

  await phone.app.poller.pollHost(host.id);

  expect(getActiveConnection(phone).runningJob.progress).toBeGreaterThan(progress);
  expect(phone.writeCount).toBe(writeCount);
});

it('asks only for the changes after its stored cursor', async () => {
  const { phone } = await startPairedPhone();
  await submitJobs(phone, { variationCount: 3 });
  await phone.launchApp();

  await refreshPhone(phone);

  expect(listRequests(phone, /queue/).at(-1)).toMatch(/afterRevision=3$/);
});

it('changes no job or asset when it applies a page twice', async () => {
  const { phone, host } = await startPairedPhone();
  const source = await generateAsset({ phone, host });
  await generateAsset({ phone, host }, { kind: 'edit', sourceAssetId: source.id });
  await submitJobs(phone);
  const handleChange = vi.fn();
  for (const store of [phone.stores.jobs, phone.stores.assets]) store.subscribe(handleChange);

  await replayQueue(phone, host);

  expect(handleChange).not.toHaveBeenCalled();
});

it('keeps a cleared job hidden when the host lists it again', async () => {
  const { phone, host } = await startPairedPhone();
  await generateAsset({ phone, host });
  await clearJobs(phone.app, listJobs(phone));

  await replayQueue(phone, host);

  expect(listJobs(phone)).toEqual([]);
});

it('reads every page of a long queue', async () => {
  const { phone, host } = await startPairedPhone();
  insertQueuedJobs({ host, client: getPreferences(phone.stores) }, LIMITS.maxJobsPerPage + 1);

  await refreshPhone(phone);

  expect(listJobs(phone)).toHaveLength(LIMITS.maxJobsPerPage + 1);
});

it('fails only the jobs that a host restored from a backup no longer lists', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone, { variationCount: 2 });
  host.database.exec('DELETE FROM jobs WHERE sequence = 2; UPDATE counters SET revision = 1');

  await refreshPhone(phone);

  expect(listJobs(phone)).toMatchObject([{ state: 'queued' }, LOST_JOB]);
});

it('fails only the unfinished jobs that the host no longer lists after pairing again', async () => {
  const { phone, host } = await startPairedPhone();
  await generateAsset({ phone, host });
  await submitJobs(phone);
  await revokePhone(host, { purge: true });

  await pairPhone(phone, host);

  expect(listJobs(phone)).toMatchObject([{ state: 'done' }, LOST_JOB]);
});

it('rebuilds the Gallery on a new phone after a transfer', async () => {
  const { phone, host } = await startPairedPhone();
  const photo = await importPhoto(phone);
  const result = await generateAsset({ phone, host }, { kind: 'edit', sourceAssetId: photo.id });
  const newPhone = await transferToNewPhone(host);

  await refreshPhone(newPhone);

  expect(listAssets(newPhone)).toMatchObject([{ id: photo.id, origin: 'imported' }, result]);
  expect(listMediaFiles(newPhone)).toHaveLength(4);
});

it('reports that the disk of the host is full while its jobs wait', async () => {
  const { phone, host } = await startPairedPhone({ hardware: { freeDiskGb: 0.5 } });
  host.resume();

  await submitJobs(phone);

  expect(getActiveConnection(phone).engineState).toBe('disk_full');
  expect(listJobStates(phone)).toEqual(['queued']);
});

it('reads the installed models again when a job has finished', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone, { mode: 'quality' });
  await finishJobs(host);

  await phone.app.poller.pollHost(host.id);

  expect(getActiveHost(phone).installedModels).toContain('image-full');
});
