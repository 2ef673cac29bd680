import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { clearLocalCache } from '../../../apps/mobile/src/services/cache';
import { exportAsset, runUpscale } from '../../../apps/mobile/src/services/export';
import { waitUntil } from '../../support/bridgeClient';
import {
  finishJobs,
  generateAsset,
  getActiveConnection,
  getActiveHost,
  importPhoto,
  readOriginal,
  refreshPhone,
  startPairedPhone,
} from '../../support/phone';

async function upscalePhoto(phone) {
  return runUpscale(phone.app, getActiveHost(phone), await importPhoto(phone), randomUUID());
}

it('saves the original, which it downloads if the phone lacks it', async () => {
  const { phone, host } = await startPairedPhone();
  const asset = await generateAsset({ phone, host });
  const bytes = readOriginal(phone, asset);
  await clearLocalCache(phone.app);

  await exportAsset(phone.app, asset);

  expect(phone.device.exportedFiles).toEqual([
    { fileName: `${asset.id}.png`, mediaType: 'image', bytes },
  ]);
});

it('waits for an upscale although the poll after its request fails', async () => {
  const { phone, host } = await startPairedPhone();
  host.failNextRequest('GET /v1/queue', 'internal_error');

  const upscale = upscalePhoto(phone);

  await waitUntil(() => getActiveConnection(phone).state === 'offline');
  await finishJobs(host);
  await refreshPhone(phone);
  expect(await upscale).toMatchObject({ kind: 'upscale', state: 'done' });
});

it('does not wait for an upscale that the host refuses', async () => {
  const { phone, host } = await startPairedPhone();
  host.failNextRequest('POST /v1/jobs', 'upscale_too_large');

  expect(await upscalePhoto(phone)).toBeUndefined();
});
