import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';

import { onTestFinished } from 'vitest';

import { importFromLibrary } from '../../apps/mobile/src/services/imageImport';
import { getFilePath } from '../../apps/mobile/src/services/mediaFiles';
import { pairHost } from '../../apps/mobile/src/services/pairing';
import { submitDraft } from '../../apps/mobile/src/services/submission';
import { getConnection } from '../../apps/mobile/src/stores/connections';
import { editDraft } from '../../apps/mobile/src/stores/drafts';
import { listUnfinishedJobs } from '../../apps/mobile/src/stores/jobs';
import { startFakeHost } from '../../dev/fake-host/fakeHost';
import { waitUntil } from './bridgeClient';
import { createImage } from './bridgeImages';
import { createPhone } from './phoneRuntime';

/** Starts a paused fake host: its jobs stay queued until `finishJobs` or `resume`. */
export async function startHost(options = {}) {
  const host = await startFakeHost({ stepIntervalMs: 0, ...options });
  onTestFinished(host.close);
  host.pause();
  const { runJob } = host.engine;
  host.engine.runJob = (job, runOptions) =>
    runJob({ ...job, settings: { ...job.settings, resolution: '64x64' } }, runOptions);
  return host;
}

export async function startPhone() {
  const phone = await createPhone();
  onTestFinished(phone.close);
  return phone;
}

/** Pairs `phone` with `host`, and sets `host.id` to the id of its record. */
export async function pairPhone(phone, host) {
  host.id = await pairHost(phone.app, host, host.pin);
  await phone.waitUntilIdle();
  return host;
}

export async function startPairedPhone(hostOptions?) {
  const host = await startHost(hostOptions);
  const phone = await startPhone();
  return { phone, host: await pairPhone(phone, host) };
}

export const getActiveHost = (phone) =>
  phone.stores.hosts.listRecords().find(({ isActive }) => isActive);
export const getActiveConnection = (phone) => getConnection(phone.stores, getActiveHost(phone).id);
/** In the order of the queue, after any jobs that the host refused. */
export const listJobs = (phone) =>
  phone.stores.jobs
    .listRecords()
    .sort((left, right) => (left.sequence ?? 0) - (right.sequence ?? 0));
export const listJobStates = (phone) => listJobs(phone).map(({ state }) => state);
export const listAssets = (phone) => phone.stores.assets.listRecords();
export const listMediaFiles = (phone) => readdirSync(getFilePath(phone.app, 'media'));
export const readOriginal = (phone, asset) => readFileSync(getFilePath(phone.app, asset.localUri));
export const hashOriginal = (phone, asset) =>
  createHash('sha256').update(readOriginal(phone, asset)).digest('hex');
export const listRemoteJobIds = (host) =>
  host.database.prepare('SELECT id FROM jobs').pluck().all();

/** The requests that the phone has sent, each as its method and URL. */
export function listRequests(phone, pattern = /./) {
  return phone.device.transportRequests
    .map(({ method, url }) => `${method} ${url}`)
    .filter((request) => pattern.test(request));
}

/** Reconciles as launch, foreground and pull-to-refresh do, and waits for the downloads. */
export async function refreshPhone(phone) {
  await phone.app.poller.refreshHosts();
  await phone.waitUntilIdle();
}

export const tapSubmit = (phone, kind = 't2i') =>
  submitDraft(phone.app, getActiveHost(phone), kind);

export function submitJobs(phone, { kind = 't2i', ...changes } = {}) {
  editDraft(phone.stores, kind, { prompt: 'Hills at dawn', ...changes });
  return tapSubmit(phone, kind);
}

/** Runs the host's queue to its end while the phone does not poll. */
export async function finishJobs(host) {
  host.resume();
  await waitUntil(() => !host.bridge.hasUnfinishedJobs());
  host.pause();
}

export async function pollUntilFinished(phone) {
  await waitUntil(async () => {
    await refreshPhone(phone);
    const isOnline = getActiveConnection(phone).state === 'online';
    return isOnline && listUnfinishedJobs(phone.stores, getActiveHost(phone).id).length === 0;
  });
}

/** Runs one Submit to its end, and returns the newest asset. */
export async function generateAsset({ phone, host }, draftChanges?) {
  await submitJobs(phone, draftChanges);
  await finishJobs(host);
  await refreshPhone(phone);
  return listAssets(phone).at(-1);
}

export async function importPhoto(phone, bytes = createImage().jpeg().toBuffer()) {
  phone.device.setNextImage(await bytes);
  return importFromLibrary(phone.app);
}

export async function revokePhone(host, { purge = false } = {}) {
  await host.bridge.removeDevice(host.bridge.listDevices()[0].id, { purge });
}

/** Pairs a second phone, to which the bridge then transfers the jobs and media of the first. */
export async function transferToNewPhone(host) {
  const newPhone = await startPhone();
  await pairPhone(newPhone, host);
  await host.bridge.transferDevice(...host.bridge.listDevices().map(({ id }) => id));
  return newPhone;
}

export async function startWithAsset() {
  const setup = await startPairedPhone();
  return { ...setup, asset: await generateAsset(setup) };
}
