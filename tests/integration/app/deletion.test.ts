import { randomUUID } from 'node:crypto';
import { readdirSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { clearJobs, deleteAssets } from '../../../apps/mobile/src/services/deletion';
import { stopJob } from '../../../apps/mobile/src/services/stopping';
import { forgetHost } from '../../../apps/mobile/src/services/unpairing';
import { createDraft, editDraft } from '../../../apps/mobile/src/stores/drafts';
import { waitUntil } from '../../support/bridgeClient';
import {
  finishJobs,
  generateAsset,
  importPhoto,
  listAssets,
  listJobs,
  listJobStates,
  listMediaFiles,
  listRemoteJobIds,
  listRequests,
  pairPhone,
  refreshPhone,
  startHost,
  startPairedPhone,
  startWithAsset,
  submitJobs,
} from '../../support/phone';
import { holdResponses, rejectWithCode } from '../../support/phoneFaults';

async function deleteAsset(phone, asset) {
  await deleteAssets(phone.app, [asset.id]);
  await phone.waitUntilIdle();
}

function expectErased({ phone, host }) {
  expect(listAssets(phone).filter(({ deleted, settings }) => !deleted || settings)).toEqual([]);
  expect([listJobs(phone), listMediaFiles(phone)]).toEqual([[], []]);
  expect([listRemoteJobIds(host), readdirSync(host.mediaDirectory)]).toEqual([[], []]);
}

describe('Delete', () => {
  it('erases the files, the settings and the job on both sides', async () => {
    const { phone, host, asset } = await startWithAsset();

    await deleteAsset(phone, asset);

    expectErased({ phone, host });
  });

  it('polls between the batches of a large deletion, and sends them all', async () => {
    const { phone, asset } = await startWithAsset();
    const assetIds = Array.from({ length: 101 }, () => randomUUID());
    phone.stores.assets.saveRecords(assetIds.map((id) => ({ ...asset, id })));

    await deleteAssets(phone.app, assetIds);
    await phone.waitUntilIdle();

    const methods = listRequests(phone, /^DELETE|queue/).map((request) => request.split(' ')[0]);
    expect(methods.slice(-102)).toEqual([...Array(100).fill('DELETE'), 'GET', 'DELETE']);
  });

  it('keeps the lineage through the deleted asset', async () => {
    const { phone, host, asset } = await startWithAsset();
    const child = await generateAsset({ phone, host }, { kind: 'edit', sourceAssetId: asset.id });
    await generateAsset({ phone, host }, { kind: 'edit', sourceAssetId: child.id });

    await deleteAsset(phone, child);

    expect(listAssets(phone)).toMatchObject([
      asset,
      { deleted: true, parentAssetId: asset.id },
      { deleted: false, parentAssetId: child.id },
    ]);
  });

  it('removes the asset and its prompt from the drafts', async () => {
    const { phone, asset } = await startWithAsset();
    editDraft(phone.stores, 'edit', {
      prompt: 'Snow',
      sourceAssetId: asset.id,
      referenceAssetId: asset.id,
    });

    await deleteAsset(phone, asset);

    expect(phone.stores.drafts.listRecords()).toEqual([
      createDraft('t2i'),
      { ...createDraft('edit'), prompt: 'Snow' },
    ]);
  });

  it('lets a queued job finish with the deleted source', async () => {
    const { phone, host, asset } = await startWithAsset();
    await submitJobs(phone, { kind: 'edit', sourceAssetId: asset.id });

    await deleteAsset(phone, asset);

    await finishJobs(host);
    await refreshPhone(phone);
    expect(listAssets(phone)).toMatchObject([{ deleted: true }, { parentAssetId: asset.id }]);
  });

  it('reaches every paired host, and counts a 404 as success', async () => {
    const { phone, host, asset } = await startWithAsset();
    await pairPhone(phone, await startHost());

    await deleteAsset(phone, asset);

    expectErased({ phone, host });
    expect(listRequests(phone, /^DELETE/)).toHaveLength(2);
    expect(phone.stores.tombstones.listRecords()).toMatchObject([{ pendingHostIds: [] }]);
  });

  it.each([
    ['was offline', (host) => host.setConnectionFault('refuse')],
    ['refused it', (host) => host.failNextRequest('DELETE /v1/media/:assetId', 'internal_error')],
  ])('resumes after a relaunch when the host %s', async (_, injectFault) => {
    const { phone, host, asset } = await startWithAsset();
    await injectFault(host);
    await deleteAsset(phone, asset);
    expect(listRemoteJobIds(host)).toEqual([asset.id]);

    await host.setConnectionFault(undefined);
    await phone.launchApp();
    await refreshPhone(phone);

    expectErased({ phone, host });
  });

  it('erases nothing until the tombstone is stored', async () => {
    const { phone, host, asset } = await startWithAsset();
    phone.interceptors.setMany = () => new Promise(() => {});

    void deleteAsset(phone, asset);

    await phone.waitUntilIdle();
    expect(listRemoteJobIds(host)).toEqual([asset.id]);
    expect(listMediaFiles(phone)).toHaveLength(2);
  });

  it.each([1, 2, 3, 4])('completes when the app is killed after %i writes', async (writeCount) => {
    const { phone, host, asset } = await startWithAsset();
    phone.killAfterWrites(writeCount);
    void deleteAsset(phone, asset);
    await waitUntil(phone.isKilled);

    await phone.launchApp();
    await refreshPhone(phone);

    expectErased({ phone, host });
  });

  it('frees space on a phone whose disk is too full for the tombstone', async () => {
    const { phone, host, asset } = await startWithAsset();
    phone.interceptors.setMany = (proceed, entries) =>
      listMediaFiles(phone).length > 0 ? rejectWithCode('ENOSPC')() : proceed(entries);

    await deleteAsset(phone, asset);

    await phone.launchApp();
    expectErased({ phone, host });
  });

  it('discards a download that ends afterwards', async () => {
    const { phone, host } = await startPairedPhone();
    const releaseResponses = holdResponses(phone, /GET .*media/);
    await deleteAsset(phone, await generateAsset({ phone, host }));

    await releaseResponses();

    expectErased({ phone, host });
  });

  it('discards a page that arrives afterwards', async () => {
    const { phone, host, asset } = await startWithAsset();
    const releaseResponses = holdResponses(phone, /queue/);
    await pairPhone(phone, host);
    await deleteAsset(phone, asset);

    await releaseResponses();

    expectErased({ phone, host });
  });

  it('reaches a forgotten host when it is paired again', async () => {
    const { phone, host } = await startPairedPhone();
    const photo = await importPhoto(phone);
    const result = await generateAsset({ phone, host }, { kind: 'edit', sourceAssetId: photo.id });
    await forgetHost(phone.app, host.id, { shouldPurge: false });
    await deleteAssets(phone.app, [photo.id, result.id]);

    await pairPhone(phone, host);

    expectErased({ phone, host });
  });
});

it('hides done jobs on Clear, and erases failed and stopped ones on both sides', async () => {
  const { phone, host, asset } = await startWithAsset();
  host.failNextJob('out_of_memory');
  await generateAsset({ phone, host });
  await submitJobs(phone);
  await stopJob(phone.app, listJobs(phone).at(-1));
  expect(listJobStates(phone)).toEqual(['done', 'failed', 'stopped']);

  await clearJobs(phone.app, listJobs(phone));

  await phone.waitUntilIdle();
  expect([listJobs(phone), listAssets(phone), listRemoteJobIds(host)]).toEqual([
    [],
    [asset],
    [asset.id],
  ]);
});
