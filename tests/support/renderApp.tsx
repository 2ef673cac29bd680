import { afterEach, expect } from '@jest/globals';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';

import { App } from '../../apps/mobile/src/App';
import { createAppContext } from '../../apps/mobile/src/services/context';
import { importFromLibrary } from '../../apps/mobile/src/services/imageImport';
import { pairHost } from '../../apps/mobile/src/services/pairing';
import { loadLibrary } from '../../apps/mobile/src/services/startup';
import { submitDraft } from '../../apps/mobile/src/services/submission';
import { editDraft } from '../../apps/mobile/src/stores/drafts';
import { updatePreferences } from '../../apps/mobile/src/stores/preferences';
import { filterAssets } from '../../apps/mobile/src/utils/assets';
import { createFakeDevice } from '../../dev/fake-device/fakeDevice';
import { startFakeHost } from '../../dev/fake-host/fakeHost';

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;

const openResources = [];

afterEach(async () => {
  await cleanupAsync();
  for (const resource of openResources.splice(0)) await resource.close();
});

export function closeAfterTest(resource) {
  openResources.push(resource);
  return resource;
}

export async function startHost(options) {
  return closeAfterTest(await startFakeHost({ stepIntervalMs: 0, ...options }));
}

/**
 * Launches the whole app on a new phone, beside a new fake host that takes the remaining options.
 * Before the launch, the app's own services pair the phone, import `photo` and submit `drafts`.
 * Each draft's source is the newest image. With `isPaused`, the jobs stay queued.
 */
export async function renderApp({
  isPaired = true,
  isPaused = false,
  isOffline = false,
  pollIntervalSec = 0.1,
  photo,
  drafts = [],
  ...hostOptions
} = {}) {
  const host = await startHost(hostOptions);
  const device = closeAfterTest(createFakeDevice());
  if (isPaused) host.pause();
  if (isPaired) await seedPhone(device, host, { isPaused, pollIntervalSec, photo, drafts });
  if (isOffline) await host.setConnectionFault('refuse');
  await launchApp(device);
  return { host, device };
}

export async function launchApp(device) {
  render(<App deviceServices={device.deviceServices} />);
  await screen.findAllByRole('heading');
}

export async function waitUntilIdle(host) {
  await waitFor(() => expect(host.bridge.hasUnfinishedJobs()).toBe(false), { interval: 10 });
}

export function listStoredRecords(device, storeName) {
  return Object.values(device.getStoredEntries()[storeName]).map((text) => JSON.parse(text).record);
}

async function seedPhone(device, host, { isPaused, pollIntervalSec, photo, drafts }) {
  const app = createAppContext(device.deviceServices);
  const { stores, poller, downloader } = app;
  await loadLibrary(app);
  updatePreferences(stores, { pollIntervalSec });
  const hostId = await pairHost(app, host, host.pin);

  if (photo) {
    device.setNextImage(await photo.png().toBuffer());
    await importFromLibrary(app);
  }
  for (const { kind = 't2i', ...draft } of drafts) {
    const [source] = filterAssets(stores.assets.listRecords(), { mediaType: 'image' });
    editDraft(stores, kind, { ...draft, sourceAssetId: kind === 't2i' ? undefined : source.id });
    await submitDraft(app, stores.hosts.getRecord(hostId), kind);
    if (!isPaused) await waitUntilIdle(host);
    await poller.pollHost(hostId);
  }

  // No request or write of this context may still be in flight when the app launches.
  await poller.pollHost(hostId);
  await downloader.downloadMissingFiles();
  stores.drafts.clearRecords();
  await stores.flushWrites();
}
