import { expect, it } from 'vitest';

import { clearLocalCache } from '../../../apps/mobile/src/services/cache';
import {
  importPhoto,
  listMediaFiles,
  readOriginal,
  refreshPhone,
  startPairedPhone,
  startWithAsset,
  submitJobs,
  transferToNewPhone,
} from '../../support/phone';

it('removes an original without downloading it again, and keeps its thumbnail', async () => {
  const { phone, asset } = await startWithAsset();

  const outcome = await clearLocalCache(phone.app);

  await phone.launchApp();
  await refreshPhone(phone);
  expect(outcome).toEqual({ freedBytes: asset.sizeBytes, unreachableHosts: [] });
  expect(listMediaFiles(phone)).toEqual([`${asset.id}.thumbnail.jpeg`]);
});

it('downloads a removed original when it is opened', async () => {
  const { phone, asset } = await startWithAsset();
  await clearLocalCache(phone.app);

  await phone.app.downloader.ensureOriginal(asset);

  expect(readOriginal(phone, asset)).toHaveLength(asset.sizeBytes);
});

it('keeps an imported photo, even after its upload', async () => {
  const { phone } = await startPairedPhone();
  await submitJobs(phone, { kind: 'edit', sourceAssetId: (await importPhoto(phone)).id });

  await clearLocalCache(phone.app);

  expect(listMediaFiles(phone)).toHaveLength(1);
});

it('keeps an original that its host no longer holds', async () => {
  const { phone, host } = await startWithAsset();
  await transferToNewPhone(host);

  await clearLocalCache(phone.app);

  expect(listMediaFiles(phone)).toHaveLength(2);
});

it('keeps the originals of an unreachable host, and names that host', async () => {
  const { phone, host } = await startWithAsset();
  await host.setConnectionFault('refuse');

  expect(await clearLocalCache(phone.app)).toMatchObject({
    freedBytes: 0,
    unreachableHosts: [{ id: host.id }],
  });
  expect(listMediaFiles(phone)).toHaveLength(2);
});
