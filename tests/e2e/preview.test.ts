import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import sharp from 'sharp';
import { beforeAll, expect, it, onTestFinished, vi } from 'vitest';

import { startPreview } from '../../dev/preview/preview';
import { launchBrowser, openPhone } from '../support/browser';
import {
  ACTION_TIMEOUT_MS,
  getButton,
  openResult,
  pairWithHost,
  expectPolled,
  selectTab,
  submitPrompt,
  swipeLeft,
} from '../support/pageActions';

vi.setConfig({ testTimeout: 300_000 });

let preview;
let browser;

// The tests share one preview, because Vite bundles the dependencies again for each new one.
beforeAll(async () => {
  const dataDirectory = await mkdtemp(join(tmpdir(), 'nearbrush-preview-'));
  preview = await startPreview({ dataDirectory, stepIntervalMs: 0 });
  browser = await launchBrowser();
  return async () => {
    await browser.close();
    await preview.close();
    await rm(dataDirectory, { recursive: true, maxRetries: 3 });
  };
});

/** Fails the test on any console error or external request. */
async function pairNewPhone() {
  const phone = await openPhone(browser, preview);
  phone.context.setDefaultTimeout(ACTION_TIMEOUT_MS);
  onTestFinished(async () => {
    preview.fakeHost.resume();
    await phone.context.close();
    expect(phone.consoleErrors).toEqual([]);
    expect(phone.externalRequests).toEqual([]);
  });
  await pairWithHost(phone.page, preview.fakeHost);
  return phone;
}

async function importSample(page, name) {
  await selectTab(page, 'Gallery');
  await getButton(page, 'Import').click();
  await getButton(page, name).click();
}

function countLoadedPictures(cells) {
  return cells.evaluateAll(
    (elements) => elements.filter((cell) => cell.querySelector('img')?.naturalWidth > 0).length,
  );
}

it('finishes 11 of 12 jobs while the page is closed, after a swipe stops one', async () => {
  const { fakeHost } = preview;
  const prompt = 'A lighthouse at dusk';
  const { page, openPage, device } = await pairNewPhone();
  fakeHost.pause();

  await getButton(page, 'Increase Variations').click({ clickCount: 11 });
  await submitPrompt(page, prompt);
  await expectPolled(() => Object.keys(device.getStoredEntries().jobs)).toHaveLength(12);
  await expectPolled(() => page.getByText(/^Sending/).count()).toBe(0);
  await swipeLeft(getButton(page, /Queued/).first());
  await getButton(page, 'Stop').first().click();
  await page.getByText(/^11 jobs/).waitFor();

  await page.close();
  fakeHost.resume();
  await expectPolled(fakeHost.bridge.hasUnfinishedJobs).toBe(false);
  const reopenedPage = await openPage();
  await selectTab(reopenedPage, 'Gallery');

  const cells = getButton(reopenedPage, prompt);
  await expectPolled(() => countLoadedPictures(cells)).toBe(11);
  expect(await cells.count()).toBe(11);
});

it('takes a photo through edits, the tree, a video, an upscale and an export', async () => {
  const { page } = await pairNewPhone();
  await selectTab(page, 'Settings');
  await getButton(page, /^Refresh queue/).click();
  await page.getByRole('radio', { name: '1 s' }).click();

  await importSample(page, 'Snow peaks');
  await getButton(page, 'Imported image').click();
  await getButton(page, 'Iterate').click();
  await getButton(page, /^Add reference/).click();
  await getButton(page, 'Photo library').click();
  await getButton(page, 'Moon at night').click();
  await submitPrompt(page, 'Add a pale moon');
  await openResult(page, 'Add a pale moon');
  await getButton(page, 'Reference image').waitFor();

  for (const prompt of ['Add a red moon', 'Add a red sun']) {
    await getButton(page, 'Iterate').click();
    await submitPrompt(page, prompt);
    await openResult(page, prompt);
  }
  await getButton(page, 'View tree').click();
  await expectPolled(() => getButton(page, /^(Imported|Add a)/).allInnerTexts()).toEqual(
    ['Imported image', 'Add a pale moon', 'Add a pale red moon', 'Add a red moon sun'].map((text) =>
      expect.stringContaining(text),
    ),
  );

  await getButton(page, /this image/).click();
  await getButton(page, 'Make Video').click();
  await page.getByRole('radio', { name: 'Ultra Speed' }).click();
  await submitPrompt(page, 'Clouds drift');
  await openResult(page, 'Clouds drift');
  const readCurrentTime = () => page.locator('video').evaluate((video) => video.currentTime);
  await expectPolled(readCurrentTime).toBeGreaterThan(0.3);

  await getButton(page, 'Animated from “Add a red sun”').click();
  await getButton(page, 'Upscale 2×').click();
  await getButton(page, 'Submit').click();
  await openResult(page, 'Upscale to 2048 × 2048');
  await getButton(page, 'Export').click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Save to photo library').click(),
  ]);

  await page.getByText('Saved to your photo library.').waitFor();
  const exportedImage = await sharp(await download.path()).metadata();
  expect(exportedImage).toMatchObject({ width: 2048, height: 2048 });
});

it('swipes from an asset to the next one', async () => {
  const { page } = await pairNewPhone();
  await importSample(page, 'Lake at dawn');
  await importSample(page, 'Snow peaks');
  const cells = getButton(page, 'Imported image');
  await expectPolled(() => cells.count()).toBe(2);
  await cells.first().click();

  await swipeLeft(getButton(page, 'View full screen'));

  await page.getByRole('heading', { name: '2 of 2' }).waitFor();
  expect(await page.getByText('1600 × 1200').isVisible()).toBe(true);
});
