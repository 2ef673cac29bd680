import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { deleteAssets } from '../../../apps/mobile/src/services/deletion';
import { eraseEverything, forgetHost } from '../../../apps/mobile/src/services/unpairing';
import { createDataDirectory, findFilesContaining } from '../../support/bridgeHost';
import { generateAsset, importPhoto, startPairedPhone, startWithAsset } from '../../support/phone';
import { createGeotaggedPhoto, LOCATION_MARKER, PROMPT_MARKER, searchPhone } from './markers';

/** A result of a marked prompt and a geotagged photo, on a host that keeps its data on disk. */
async function startWithMarkedResult() {
  const dataDirectory = createDataDirectory();
  const { phone, host } = await startPairedPhone({ dataDirectory });
  const photo = await importPhoto(phone, createGeotaggedPhoto());
  const marked = { prompt: PROMPT_MARKER, autoMask: true, maskKeyword: PROMPT_MARKER };
  const result = await generateAsset(
    { phone, host },
    { kind: 'edit', sourceAssetId: photo.id, ...marked },
  );
  const searchHost = () => findFilesContaining(dataDirectory, PROMPT_MARKER);
  expect(searchHost()).not.toEqual([]);
  expect(searchPhone(phone, PROMPT_MARKER)).toEqual(['drafts', 'jobs', 'assets']);
  expect(searchPhone(phone, LOCATION_MARKER)).toHaveLength(1);
  return { phone, host, assetIds: [photo.id, result.id], searchHost };
}

const forgetWithErase = ({ phone, host }) => forgetHost(phone.app, host.id, { shouldPurge: true });
const deleteAllAssets = ({ phone, assetIds }) => deleteAssets(phone.app, assetIds);

it.each([
  ['Delete', deleteAllAssets],
  [
    'Forget with erase, then Delete',
    (setup) => forgetWithErase(setup).then(() => deleteAllAssets(setup)),
  ],
  ['Erase everything', ({ phone }) => eraseEverything(phone.app)],
])('leaves no marker on either side after %s', async (_, eraseData) => {
  const setup = await startWithMarkedResult();
  const { phone, host, searchHost } = setup;

  await eraseData(setup);

  await phone.waitUntilIdle();
  expect([searchHost(), readdirSync(host.mediaDirectory)]).toEqual([[], []]);
  expect([PROMPT_MARKER, LOCATION_MARKER].flatMap((text) => searchPhone(phone, text))).toEqual([]);
});

describe('the token', () => {
  it('is in the secret store alone', async () => {
    const { phone, host } = await startWithAsset();

    expect(searchPhone(phone, phone.device.getSecrets()[host.id])).toEqual(['secrets']);
  });

  it('is deleted on the first launch after a reinstall', async () => {
    const { phone } = await startPairedPhone();
    const { deviceServices, getSecrets, getStoredEntries } = phone.device;
    for (const name of Object.keys(getStoredEntries()))
      await deviceServices.openKeyValueStore(name).clear();
    expect(getSecrets()).not.toEqual({});

    await phone.launchApp();

    expect(getSecrets()).toEqual({});
  });
});
