import { randomUUID } from 'node:crypto';

import { describe, expect, it } from 'vitest';

import { clearLocalCache } from '../../../apps/mobile/src/services/cache';
import { listPendingTombstones } from '../../../apps/mobile/src/services/hostDeletion';
import { eraseEverything, forgetHost } from '../../../apps/mobile/src/services/unpairing';
import {
  finishJobs,
  getActiveHost,
  importPhoto,
  listAssets,
  listMediaFiles,
  pairPhone,
  readOriginal,
  refreshPhone,
  startHost,
  startPairedPhone,
  startWithAsset,
  submitJobs,
} from '../../support/phone';
import { holdResponses } from '../../support/phoneFaults';

function forgetActiveHost(phone, options?) {
  return forgetHost(phone.app, getActiveHost(phone).id, {
    shouldPurge: false,
    ...options,
  });
}

function expectPhoneEmpty(phone) {
  const storedKeys = Object.values(phone.device.getStoredEntries()).flatMap(Object.keys);
  expect([storedKeys, listMediaFiles(phone), phone.device.getSecrets()]).toEqual([[], [], {}]);
}

describe('Forget', () => {
  it('removes the host with its token and jobs, and keeps its assets', async () => {
    const { phone, asset } = await startWithAsset();

    await forgetActiveHost(phone);

    const { hosts, jobs } = phone.device.getStoredEntries();
    expect([hosts, jobs, phone.device.getSecrets()]).toEqual([{}, {}, {}]);
    expect(listAssets(phone)).toEqual([asset]);
  });

  it.each([
    [false, [{ isPaired: false, jobCount: 1, mediaCount: 1 }]],
    [true, []],
  ])('revokes the token with shouldPurge %s', async (shouldPurge, expectedDevices) => {
    const { phone, host } = await startWithAsset();

    await forgetActiveHost(phone, { shouldPurge });

    expect(host.bridge.listDevices()).toMatchObject(expectedDevices);
  });

  it('first downloads the originals that only the host has', async () => {
    const { phone, asset } = await startWithAsset();
    await clearLocalCache(phone.app);

    await forgetActiveHost(phone, { shouldPurge: true });

    expect(readOriginal(phone, asset)).toHaveLength(asset.sizeBytes);
  });

  it.each([
    ['the host is offline', (host) => host.setConnectionFault('refuse'), true],
    ['a download fails', (host) => host.truncateNextDownload(), false],
  ])(
    'stays paired and counts the assets at risk when %s',
    async (_, injectFault, isHostUnreachable) => {
      const { phone, host } = await startWithAsset();
      await clearLocalCache(phone.app);
      await injectFault(host);

      expect(await forgetActiveHost(phone)).toEqual({ lostAssetCount: 1, isHostUnreachable });
      expect(getActiveHost(phone).id).toBe(host.id);
    },
  );

  it('first sends every waiting deletion', async () => {
    const { phone, host } = await startPairedPhone();
    const tombstone = { resource: 'media', pendingHostIds: [host.id] };
    phone.stores.tombstones.saveRecords(
      Array.from({ length: 250 }, () => ({ ...tombstone, id: randomUUID() })),
    );

    await forgetActiveHost(phone);

    expect(listPendingTombstones(phone.stores, host.id)).toEqual([]);
  });

  it('warns again when the purge fails after another warning was accepted', async () => {
    const { phone, host } = await startPairedPhone();
    host.failNextRequest('DELETE /v1/device', 'disk_full');
    const acceptedWarning = { lostAssetCount: 1, isHostUnreachable: false };

    const warning = await forgetActiveHost(phone, { shouldPurge: true, acceptedWarning });

    expect(warning).toMatchObject({ isHostUnreachable: true });
  });

  it('removes an offline host once the user accepts the warning, and activates another', async () => {
    const { phone, host } = await startPairedPhone();
    const offlineHost = await pairPhone(phone, await startHost());
    await offlineHost.setConnectionFault('refuse');

    await forgetActiveHost(phone, { acceptedWarning: await forgetActiveHost(phone) });

    expect(phone.stores.hosts.listRecords()).toMatchObject([{ id: host.id, isActive: true }]);
  });
});

describe('Erase everything', () => {
  it('empties every host, the phone and the request log', async () => {
    const { phone, host } = await startWithAsset();
    const otherHost = await pairPhone(phone, await startHost());
    await submitJobs(phone, { kind: 'edit', sourceAssetId: (await importPhoto(phone)).id });

    expect(await eraseEverything(phone.app)).toEqual([]);

    expectPhoneEmpty(phone);
    expect(phone.stores.requestLog.getState()).toEqual({});
    expect([host, otherHost].flatMap(({ bridge }) => bridge.listDevices())).toEqual([]);
  });

  it('names an offline host, and keeps the data on the phone', async () => {
    const { phone, host, asset } = await startWithAsset();
    await host.setConnectionFault('refuse');

    expect(await eraseEverything(phone.app)).toMatchObject([{ id: host.id }]);
    expect(listAssets(phone)).toEqual([asset]);
  });

  it('erases no host while another is offline', async () => {
    const { phone, host } = await startWithAsset();
    const offlineHost = await pairPhone(phone, await startHost());
    await offlineHost.setConnectionFault('refuse');

    await eraseEverything(phone.app);

    expect(host.bridge.listDevices()).toMatchObject([{ isPaired: true, mediaCount: 1 }]);
  });

  it('empties the phone despite an offline host once the user accepts the warning', async () => {
    const { phone, host } = await startWithAsset();
    await host.setConnectionFault('refuse');

    await eraseEverything(phone.app, [host]);

    expectPhoneEmpty(phone);
  });

  it('discards a download and a Submit that end afterwards', async () => {
    const { phone, host } = await startPairedPhone();
    await submitJobs(phone);
    await finishJobs(host);
    const releaseResponses = holdResponses(phone, /media|jobs/);
    await refreshPhone(phone);
    const submission = submitJobs(phone, { variationCount: 2 }).catch((error) => error.code);
    await phone.waitUntilIdle();
    await eraseEverything(phone.app);

    await releaseResponses();

    expect(await submission).toBe('unauthorized');
    expectPhoneEmpty(phone);
  });
});
