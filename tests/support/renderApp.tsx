import { afterEach, expect } from '@jest/globals';
import { cleanupAsync, render, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { App } from '../../apps/mobile/src/App';
import { importFromLibrary } from '../../apps/mobile/src/services/imageImport';
import { pairHost } from '../../apps/mobile/src/services/pairing';
import { submitDraft } from '../../apps/mobile/src/services/submission';
import { editDraft } from '../../apps/mobile/src/stores/drafts';
import { updatePreferences } from '../../apps/mobile/src/stores/preferences';
import { filterAssets } from '../../apps/mobile/src/utils/assets';
import { startFakeHost } from '../../dev/fake-host/fakeHost';
import { createPhone } from './phoneRuntime';

// React captures a stack for each element, which is slow at Jest's limit of 100 frames.
Error.stackTraceLimit = 10;
// The preset wraps Date.now in a mock, which would record each of the scheduler's calls.
performance.now = Date.now;
// The preset's fontScale is 2, which selects the layouts for large text.
Dimensions.set({ window: { width: 390, height: 844, scale: 3, fontScale: 1 } });

const openResources = [];

afterEach(async () => {
  await cleanupAsync();
  for (const resource of openResources.splice(0).reverse()) await resource.close();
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
  const phone = closeAfterTest(await createPhone());
  const { device, interceptors } = phone;

  async function launchApp() {
    await phone.launchApp();
    // The phone's wrapped file store is asynchronous, and rendering needs getFileUri at once.
    const { fileStore } = device.deviceServices;
    render(<App deviceServices={{ ...phone.app.device, fileStore }} />);
    await screen.findAllByRole('heading');
  }

  async function killApp() {
    await screen.unmountAsync();
    await phone.killApp();
  }

  if (isPaused) host.pause();
  if (isPaired) await seedPhone(phone, host, { isPaused, pollIntervalSec, photo, drafts });
  if (isOffline) await host.setConnectionFault('refuse');
  await launchApp();
  return { host, device, interceptors, launchApp, killApp };
}

export async function waitUntilIdle(host) {
  await waitFor(() => expect(host.bridge.hasUnfinishedJobs()).toBe(false), { interval: 10 });
}

export function listStoredRecords(device, storeName) {
  return Object.values(device.getStoredEntries()[storeName]).map((text) => JSON.parse(text).record);
}

async function seedPhone({ app, device }, host, { isPaused, pollIntervalSec, photo, drafts }) {
  const { stores, poller, downloader } = app;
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

  await downloader.downloadMissingFiles();
  stores.drafts.clearRecords();
  await stores.flushWrites();
}
