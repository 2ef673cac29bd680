import { readFileSync, writeFileSync } from 'node:fs';

import { expect, it } from 'vitest';

import {
  finishJobs,
  generateAsset,
  getActiveConnection,
  hashOriginal,
  listJobs,
  listMediaFiles,
  listRequests,
  refreshPhone,
  startPairedPhone,
  submitJobs,
} from '../../support/phone';
import {
  clearFaults,
  holdResponses,
  installFakeClock,
  interceptRequests,
  rejectWithCode,
} from '../../support/phoneFaults';

const ORIGINAL_PATTERN = /GET .*media\/[\w-]+$/;

it('downloads every thumbnail before any original', async () => {
  const { phone, host } = await startPairedPhone();

  await generateAsset({ phone, host }, { variationCount: 3 });

  const areOriginals = listRequests(phone, /media/).map((request) =>
    ORIGINAL_PATTERN.test(request),
  );
  expect(areOriginals).toEqual([false, false, false, true, true, true]);
});

it('downloads two files at a time, and each of them once', async () => {
  const { phone, host } = await startPairedPhone();
  const releaseResponses = holdResponses(phone, /media/);

  await generateAsset({ phone, host }, { variationCount: 3 });
  await refreshPhone(phone);

  expect(listRequests(phone, /media/)).toHaveLength(2);
  await releaseResponses();
  expect(listRequests(phone, /media/)).toHaveLength(6);
});

it('downloads later results while one download is slow', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone);
  holdResponses(phone, new RegExp(`${listJobs(phone)[0].id}$`));
  await generateAsset({ phone, host });

  const asset = await generateAsset({ phone, host });

  expect(listMediaFiles(phone)).toContain(`${asset.id}.png`);
});

function corruptDownloads({ phone }) {
  interceptRequests(phone, ORIGINAL_PATTERN, async (proceed, request) => {
    const response = await proceed(request);
    writeFileSync(request.responseFilePath, readFileSync(request.responseFilePath).reverse());
    return response;
  });
}

it.each([
  ['is cut short', ({ host }) => host.truncateNextDownload()],
  ['has the expected size and another SHA-256', corruptDownloads],
])('keeps no file of a download that %s, and repeats it', async (_, injectFault) => {
  const { phone, host } = await startPairedPhone();
  injectFault({ phone, host });

  const asset = await generateAsset({ phone, host });
  expect(listMediaFiles(phone)).toEqual([`${asset.id}.thumbnail.jpeg`]);

  clearFaults(phone);
  await refreshPhone(phone);
  expect(hashOriginal(phone, asset)).toBe(asset.sha256);
});

it('doubles the delay before each repetition of a failed download', async () => {
  const { phone, host } = await startPairedPhone();
  await submitJobs(phone);
  await finishJobs(host);
  corruptDownloads({ phone });
  const advanceClock = installFakeClock(phone);

  const attemptCountsBySecond = [];
  while (attemptCountsBySecond.length < 8) {
    await phone.app.poller.pollHost(host.id);
    await advanceClock(1000);
    attemptCountsBySecond.push(listRequests(phone, ORIGINAL_PATTERN).length);
  }

  expect(attemptCountsBySecond).toEqual([1, 2, 2, 3, 3, 3, 3, 4]);
});

it('marks an asset unavailable after a 404, and does not request it again', async () => {
  const { phone, host } = await startPairedPhone();
  host.failNextRequest('GET /v1/media/:assetId', 'not_found');

  const asset = await generateAsset({ phone, host });
  await refreshPhone(phone);

  expect(asset.downloadPolicy).toBe('unavailable');
  expect(listRequests(phone, ORIGINAL_PATTERN)).toHaveLength(1);
});

it('reports a full disk on the phone, and downloads once there is space', async () => {
  const { phone, host } = await startPairedPhone();
  interceptRequests(phone, /media/, rejectWithCode('file_error'));

  await generateAsset({ phone, host });
  expect(phone.stores.session.getState().hasFileWriteFailed).toBe(true);
  expect(getActiveConnection(phone).state).toBe('online');

  clearFaults(phone);
  await refreshPhone(phone);
  expect(phone.stores.session.getState().hasFileWriteFailed).toBe(false);
  expect(listMediaFiles(phone)).toHaveLength(2);
});

it('reports a full disk on the phone when only the thumbnail fits', async () => {
  const { phone, host } = await startPairedPhone();
  interceptRequests(phone, ORIGINAL_PATTERN, rejectWithCode('file_error'));

  await generateAsset({ phone, host });

  expect(phone.stores.session.getState().hasFileWriteFailed).toBe(true);
});

it('removes the temporary files of an interrupted download at the next launch', async () => {
  const { phone, host } = await startPairedPhone();
  holdResponses(phone, /media/);
  await generateAsset({ phone, host });
  expect(listMediaFiles(phone)).toHaveLength(2);

  await phone.launchApp();

  expect(listMediaFiles(phone)).toEqual([]);
});
