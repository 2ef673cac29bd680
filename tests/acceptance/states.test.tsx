import { describe, expect, it } from '@jest/globals';

import { setAppState } from '../support/appState';
import { renderApp, waitUntilIdle } from '../support/renderApp';
import {
  expectGalleryTitles,
  expectRowText,
  expectText,
  openAsset,
  pressButton,
  pressSheetButton,
  selectTab,
  submitPrompt,
} from '../support/renderAppActions';

const FOX = { prompt: 'A red fox' };

async function openQueuedJob(options) {
  const phone = await renderApp({ isPaused: true, drafts: [FOX], ...options });
  await selectTab('Queue');
  await expectRowText(FOX.prompt, 'Queued');
  return phone;
}

function rejectRequests(interceptors, code, isAffected = () => true) {
  interceptors.sendRequest = (proceed, request) =>
    isAffected(request) ? Promise.reject({ code }) : proceed(request);
}

describe('host problems', () => {
  it.each([
    ['starting', 'WanGP is starting'],
    ['unavailable', 'WanGP isn’t running'],
  ])('explains the engine state %s', async (state, expectedText) => {
    const { host } = await openQueuedJob();

    host.engine.state = state;

    await expectText(expectedText);
  });

  it('says that the disk of the host is full', async () => {
    const { host } = await openQueuedJob();

    host.setHardware({ freeDiskGb: 0.5 });

    await expectText('The disk on Studio PC is full');
  });

  it('offers to pair again when another certificate answers', async () => {
    const { interceptors } = await openQueuedJob();

    rejectRequests(interceptors, 'certificate_mismatch');

    await expectText('Can’t verify Studio PC');
    await expectText('Pair again');
  });

  it('names a version mismatch when the answers of the host are unreadable', async () => {
    const { interceptors } = await openQueuedJob();

    interceptors.sendRequest = async () => ({ statusCode: 200, bodyText: '{}' });

    await expectText(/^This app and your computer don’t match/);
  });

  it('counts the jobs of a batch that a lost response left unsent', async () => {
    const { host } = await renderApp({ isPaused: true });
    await pressButton('Increase Variations');
    await pressButton('Increase Variations');
    host.dropNextResponse('POST /v1/jobs');

    await submitPrompt(FOX.prompt);

    await expectText('Your computer didn’t confirm 2 jobs.');
  });

  it('says that a stalled job is taking longer than usual', async () => {
    const { host, interceptors } = await openQueuedJob();
    interceptors.sendRequest = async (proceed, request) => {
      const response = await proceed(request);
      return { ...response, bodyText: response.bodyText.replace('"generating"', '"stalled"') };
    };

    host.hangNextJob();
    host.resume();

    await expectRowText(FOX.prompt, 'Taking longer than usual');
  });
});

describe('phone problems', () => {
  it('says that a download waits because the storage is full', async () => {
    const { host, interceptors } = await openQueuedJob();
    rejectRequests(interceptors, 'file_error', (request) => request.responseFilePath);

    host.resume();

    await selectTab('Gallery');
    await expectText('This phone couldn’t save.');
    await expectText('1 download waiting');
  });

  it('says that a deletion waits for an offline host', async () => {
    await renderApp({ drafts: [FOX], isOffline: true });
    await openAsset(FOX.prompt);

    await pressButton('Delete');
    pressSheetButton('Delete');

    await expectText('1 deletion waiting for Studio PC');
  });

  it('offers the settings when the camera is declined', async () => {
    const { device } = await renderApp();
    device.setPermission('camera', 'denied');
    await selectTab('Edit Image');

    for (const name of ['Add source', 'Camera', 'Open Settings']) await pressButton(name);

    expect(device.getSettingsOpenedCount()).toBe(1);
  });
});

describe('finished jobs', () => {
  it('appear when the app returns to the foreground', async () => {
    const { host } = await openQueuedJob({ pollIntervalSec: 3600 });
    setAppState('background');
    host.resume();
    await waitUntilIdle(host);

    setAppState('active');

    await expectRowText(FOX.prompt, 'Done in');
  });

  it('keep their results after Clear', async () => {
    await renderApp({ drafts: [FOX] });
    await selectTab('Queue');

    await pressButton('Clear');

    await expectText('Nothing queued.');
    await selectTab('Gallery');
    await expectGalleryTitles([FOX.prompt]);
  });

  it('can be removed one at a time', async () => {
    const { host } = await openQueuedJob();
    host.failNextJob('engine_error');
    host.resume();
    await expectRowText(FOX.prompt, 'WanGP couldn’t finish');

    await pressButton(FOX.prompt);
    await pressButton('Remove from queue');

    await expectText('Nothing queued.');
  });
});
