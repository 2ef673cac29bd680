import { describe, expect, it } from 'vitest';

import { editDraft, getDraft } from '../../../apps/mobile/src/stores/drafts';
import { getPreferences, updatePreferences } from '../../../apps/mobile/src/stores/preferences';
import VERSION_1 from '../../fixtures/phoneRecordsV1.json';
import {
  getActiveConnection,
  importPhoto,
  listAssets,
  listMediaFiles,
  pairPhone,
  refreshPhone,
  startPairedPhone,
  startPhone,
  startWithAsset,
} from '../../support/phone';
import { clearFaults, rejectWithCode } from '../../support/phoneFaults';

const STORE_NAMES = Object.keys(VERSION_1);

function writeEntries(phone, storeName, entries) {
  return phone.device.deviceServices.openKeyValueStore(storeName).setMany(entries);
}

describe('the records of version 1', () => {
  it('cover every store', async () => {
    const phone = await startPhone();

    expect(Object.keys(phone.device.getStoredEntries())).toEqual(STORE_NAMES);
  });

  // The fixture never changes. A later schema version has to migrate it.
  it('open with every field', async () => {
    const phone = await startPhone();
    for (const name of STORE_NAMES) {
      for (const [id, entry] of Object.entries(VERSION_1[name])) {
        await writeEntries(phone, name, { [id]: JSON.stringify(entry) });
      }
    }

    await phone.launchApp();

    for (const name of STORE_NAMES) {
      const expectedRecords = Object.values(VERSION_1[name]).map(({ record }) => record);
      expect(new Set(phone.stores[name].listRecords()), name).toEqual(new Set(expectedRecords));
    }
  });
});

describe.each([
  ['is not JSON', () => '{"schemaVersion":1,"rec'],
  ['does not match its schema', (text) => text.replace('"image"', '"hologram"')],
  ['has a later schema version', (text) => text.replace('"schemaVersion":1', '"schemaVersion":2')],
])('a record that %s', (_, alterText) => {
  async function launchWithUnreadableAsset() {
    const { phone, host, asset } = await startWithAsset();
    const photo = await importPhoto(phone);
    const entries = { [asset.id]: alterText(phone.device.getStoredEntries().assets[asset.id]) };
    await writeEntries(phone, 'assets', entries);
    await phone.launchApp();
    return { phone, host, photo, entries };
  }

  it('is skipped, and keeps its files', async () => {
    const { phone, photo } = await launchWithUnreadableAsset();

    expect(listAssets(phone)).toEqual([photo]);
    expect(listMediaFiles(phone)).toHaveLength(3);
  });

  it('is not overwritten when the host lists its id', async () => {
    const { phone, host, entries } = await launchWithUnreadableAsset();

    await pairPhone(phone, host);

    expect(phone.device.getStoredEntries().assets).toMatchObject(entries);
  });
});

it('keeps the token of a host whose record is unreadable', async () => {
  const { phone, host } = await startPairedPhone();
  await writeEntries(phone, 'hosts', { [host.id]: '{}' });

  await phone.launchApp();

  expect(Object.keys(phone.device.getSecrets())).toEqual([host.id]);
});

it('stores no absolute path, because the document directory moves', async () => {
  const { phone } = await startWithAsset();
  await importPhoto(phone);

  expect(JSON.stringify(phone.device.getStoredEntries())).not.toContain(
    phone.device.sandboxDirectory,
  );
});

it('keeps drafts and preferences across a relaunch', async () => {
  const phone = await startPhone();
  editDraft(phone.stores, 'i2v', { prompt: 'Drifting clouds', seed: 0 });
  updatePreferences(phone.stores, { pollIntervalSec: 10 });
  await phone.waitUntilIdle();

  await phone.launchApp();

  expect(getDraft(phone.stores, 'i2v')).toMatchObject({ prompt: 'Drifting clouds', seed: 0 });
  expect(getPreferences(phone.stores).pollIntervalSec).toBe(10);
});

it('reports a failed write, and repeats it once there is space', async () => {
  const { phone } = await startPairedPhone();
  phone.interceptors.setMany = rejectWithCode('ENOSPC');
  editDraft(phone.stores, 't2i', { prompt: 'Typed on a full disk' });
  await refreshPhone(phone);
  expect(phone.stores.session.getState().hasRecordWriteFailed).toBe(true);
  expect(getActiveConnection(phone).state).toBe('online');

  clearFaults(phone);
  await refreshPhone(phone);

  expect(phone.stores.session.getState().hasRecordWriteFailed).toBe(false);
  expect(phone.device.getStoredEntries().drafts.t2i).toContain('Typed on a full disk');
});
