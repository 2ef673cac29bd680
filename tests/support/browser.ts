import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { type Browser, type BrowserContextOptions, chromium } from 'playwright-core';

import type { Preview } from '../../dev/preview/preview';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome.exe'];
const CHROMIUM_FLAGS = [
  '--disable-gpu',
  '--disable-quic',
  '--no-first-run',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];

function findChromiumPath() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    process.env.PATH?.split(delimiter)
      .flatMap((directory) => EXECUTABLE_NAMES.map((name) => join(directory, name)))
      .find(existsSync);
  if (!executablePath) throw new Error('Chromium is not on PATH, and CHROMIUM_PATH is not set');
  return executablePath;
}

export function launchBrowser() {
  return chromium.launch({ executablePath: findChromiumPath(), args: CHROMIUM_FLAGS });
}

/**
 * Opens `path` of `preview` in a new browser profile, which is a new phone. `consoleErrors`
 * (warnings and uncaught errors included) and `externalRequests`, which are aborted, cover every
 * page of that profile. `openPage` launches the app again after `page.close()`.
 */
export async function openPhone(
  browser: Browser,
  preview: Preview,
  { path = '/phone.html?insets=47,34', ...options }: BrowserContextOptions & { path?: string } = {},
) {
  const { origin, hostname, href } = new URL(path, preview.url);
  const phoneId = randomUUID();
  const localStorage = [{ name: 'phoneId', value: phoneId }];
  const context = await browser.newContext({
    viewport: { width: 390, height: 844 },
    storageState: { cookies: [], origins: [{ origin, localStorage }] },
    ...options,
  });

  const consoleErrors: string[] = [];
  context.on('console', (message) => {
    if (['error', 'warning'].includes(message.type())) consoleErrors.push(message.text());
  });
  context.on('weberror', (event) => consoleErrors.push(event.error().stack || `${event.error()}`));

  const externalRequests: string[] = [];
  await context.route(
    (url) => url.hostname !== hostname,
    (route) => {
      externalRequests.push(route.request().url());
      return route.abort();
    },
  );

  async function openPage() {
    const page = await context.newPage();
    // The first load waits until Vite has bundled the dependencies.
    await page.goto(href, { timeout: 120_000 });
    return page;
  }

  const device = preview.getDevice(phoneId);
  return { page: await openPage(), openPage, context, device, consoleErrors, externalRequests };
}
