import { describe, expect, it } from 'vitest';

import { getErrorMessage } from '../../../apps/mobile/src/i18n/errorText';
import { clearLocalCache } from '../../../apps/mobile/src/services/cache';
import {
  generateAsset,
  importPhoto,
  listJobs,
  listJobStates,
  listRequests,
  pairPhone,
  startHost,
  startPairedPhone,
  submitJobs,
} from '../../support/phone';

const countUploads = (phone) => listRequests(phone, /^PUT/).length;
const createEdit = (source, changes?) => ({ kind: 'edit', sourceAssetId: source.id, ...changes });

describe('an upload', () => {
  it('happens once for each input, when it is first used', async () => {
    const { phone } = await startPairedPhone();
    const [source, reference] = [await importPhoto(phone), await importPhoto(phone)];
    expect(countUploads(phone)).toBe(0);

    await submitJobs(phone, createEdit(source, { variationCount: 2 }));
    await phone.launchApp();
    await submitJobs(phone, createEdit(source, { referenceAssetId: reference.id }));

    expect(listJobStates(phone)).toEqual(Array(4).fill('queued'));
    expect(countUploads(phone)).toBe(2);
  });

  it('is shared by two Submits that overlap', async () => {
    const { phone } = await startPairedPhone();
    const source = await importPhoto(phone);

    await Promise.all(
      ['Snow', 'Rain'].map((prompt) => submitJobs(phone, createEdit(source, { prompt }))),
    );

    expect(countUploads(phone)).toBe(1);
  });

  it('is not needed for a result of the same host', async () => {
    const { phone, host } = await startPairedPhone();

    await submitJobs(phone, createEdit(await generateAsset({ phone, host })));

    expect([listJobStates(phone), countUploads(phone)]).toEqual([['done', 'queued'], 0]);
  });

  it('first downloads an original that only another host has', async () => {
    const { phone, host } = await startPairedPhone();
    const source = await generateAsset({ phone, host });
    await clearLocalCache(phone.app);
    const otherHost = await pairPhone(phone, await startHost());

    const result = await generateAsset({ phone, host: otherHost }, createEdit(source));

    expect(result).toMatchObject({ hostId: otherHost.id, parentAssetId: source.id });
  });

  it('fails each variation with the cause of its refusal, and is not repeated', async () => {
    const { phone, host } = await startPairedPhone();
    host.failNextRequest('PUT /v1/media/:assetId', 'disk_full');

    await submitJobs(phone, createEdit(await importPhoto(phone), { variationCount: 2 }));

    expect(listJobs(phone)).toMatchObject(
      Array(2).fill({ errorMsg: getErrorMessage('disk_full') }),
    );
    expect(countUploads(phone)).toBe(1);
  });
});

it.each([
  ['edit', { type: 'image', origin: 'generated' }],
  [
    'i2v',
    { type: 'video', origin: 'generated', settings: { steps: 2, fps: 5, resolution: '256p' } },
  ],
  ['upscale', { type: 'image', origin: 'upscaled', width: 128, height: 96 }],
])('makes the source the parent of an %s result', async (kind, expectedAsset) => {
  const { phone, host } = await startPairedPhone();
  const { id } = await importPhoto(phone);

  const result = await generateAsset(
    { phone, host },
    { kind, sourceAssetId: id, mode: 'ultra', durationSec: 1 },
  );

  expect(result).toMatchObject({ ...expectedAsset, parentAssetId: id });
});
