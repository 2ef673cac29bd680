import { describe, expect, it } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp, waitUntilIdle } from '../support/renderApp';
import {
  expectGalleryTitles,
  expectRowText,
  expectText,
  findControl,
  pressButton,
  pressControl,
  pressSheetButton,
  pullToRefresh,
  selectTab,
  submitPrompt,
} from '../support/renderAppActions';

const FOX = { prompt: 'A red fox' };
const OWL = { prompt: 'A grey owl' };
const ELK = { prompt: 'A tall elk' };

/** Opens the Queue of a paused host. */
async function openQueue(drafts, options) {
  const phone = await renderApp({ isPaused: true, drafts, ...options });
  await selectTab('Queue');
  await expectText(/^Queued/, drafts.length);
  return phone;
}

/** Starts a job that advances one step for each pull to refresh, and at no other time. */
async function startManuallyPolledJob(draft) {
  const { host } = await openQueue([draft], { pollIntervalSec: 3600, stepIntervalMs: undefined });
  // Completes the polls that the launch started.
  await pullToRefresh();
  host.resume();
  await waitFor(() => expect(host.engine.startedJobs).toHaveLength(1));
}

/** A row cannot be swiped in Jest, so this uses its equivalent accessibility action. */
function stopJob({ prompt }) {
  fireEvent(screen.getByRole('button', { name: prompt }), 'accessibilityAction', {
    nativeEvent: { actionName: 'stop' },
  });
}

describe('queueing', () => {
  it('lists 12 submitted jobs as queued at positions 1 to 12 (acceptance check 5)', async () => {
    await openQueue([]);
    await expectText('Nothing queued.');
    await pressButton('Create');
    const increaseButton = screen.getByLabelText('Increase Variations');

    for (let count = 1; count < 12; count += 1) fireEvent.press(increaseButton);
    await submitPrompt(FOX.prompt);

    await expectText(/^Queued/, 12);
    const positions = screen.getAllByLabelText(/^Position/).map(({ props }) => props.children);
    expect(positions.join(' ')).toBe('1 2 3 4 5 6 7 8 9 10 11 12');
  });

  it('shows jobs that finished while the app was closed (acceptance check 6)', async () => {
    const { host, killApp, launchApp } = await openQueue([FOX, OWL, ELK]);

    await killApp();
    host.resume();
    await waitUntilIdle(host);
    await launchApp();

    await selectTab('Queue');
    await expectText(/^Done in/, 3);
    await selectTab('Gallery');
    await expectGalleryTitles([ELK.prompt, OWL.prompt, FOX.prompt]);
  });

  it('shows the progress, step and ETA of a running job after pull to refresh', async () => {
    await startManuallyPolledJob(FOX);

    await pullToRefresh();
    await pullToRefresh();

    await expectRowText(FOX.prompt, /Running.*13% · step 1 of 8.*21 s left/);
  });

  it('shows "Downloading model" on the first run of a missing model', async () => {
    await startManuallyPolledJob({ ...FOX, mode: 'quality' });

    await pullToRefresh();

    await expectRowText(FOX.prompt, 'Downloading model');
  });

  it('explains an out-of-memory failure, and runs the job again on Retry', async () => {
    const { host } = await openQueue([FOX]);
    host.failNextJob('out_of_memory');
    host.resume();
    await expectText('Ran out of memory — try a faster mode or lower resolution.');

    await pressButton('Retry');

    await expectRowText(FOX.prompt, 'Done in');
  });
});

describe('stopping', () => {
  it('stops a queued job, which never runs (acceptance check 7)', async () => {
    const { host } = await openQueue([FOX, OWL]);

    stopJob(FOX);

    await expectRowText(FOX.prompt, 'Stopped');
    host.resume();
    await expectRowText(OWL.prompt, 'Done in');
    expect(host.engine.startedJobs).toMatchObject([{ settings: OWL }]);
  });

  it('shows a running job as stopped only after the host confirms', async () => {
    const { host } = await openQueue([FOX]);
    let confirmStop;
    host.engine.runJob = (_, { signal }) =>
      new Promise((_, reject) => {
        signal.onabort = () => (confirmStop = () => reject(signal.reason));
      });
    host.resume();
    await findControl('progressbar', 'Progress');

    await pressButton(FOX.prompt);
    pressSheetButton('Stop');

    await waitFor(() => expect(confirmStop).toBeDefined());
    await pullToRefresh();
    await expectRowText(FOX.prompt, 'Stopping');
    confirmStop();
    await expectRowText(FOX.prompt, 'Stopped');
  });

  it('stops the running job and the queued jobs with Stop all', async () => {
    const { host } = await openQueue([FOX, OWL, ELK]);
    host.hangNextJob();
    host.resume();
    await expectRowText(FOX.prompt, 'Running');

    await pressButton('Stop all');
    await pressButton('Stop 3 jobs');

    await expectText('Stopped', 3);
  });
});

describe('offline host', () => {
  it('shows the cached Queue and Gallery below a banner', async () => {
    await renderApp({ drafts: [FOX], isOffline: true });

    for (const tabName of ['Queue', 'Gallery']) {
      await selectTab(tabName);
      await expectText('Host offline');
      expect(await findControl('button', FOX.prompt)).toBeOnTheScreen();
    }
  });

  it('reconciles and removes the banner when the host returns', async () => {
    const { host } = await openQueue([FOX], { isOffline: true });
    await expectText('Host offline');
    host.resume();

    await host.setConnectionFault(undefined);

    await expectRowText(FOX.prompt, 'Done in');
    await expectText('Host offline', 0);
  });
});

describe('notifications', () => {
  async function finishJob({ host, device }, permissionState) {
    device.setPermission('notifications', permissionState);
    host.resume();
    await expectRowText(FOX.prompt, 'Done in');
    await pullToRefresh();
    return device.notifications.map(({ title }) => title);
  }

  it('notifies once when a polled job finishes', async () => {
    const phone = await openQueue([FOX]);

    expect(await finishJob(phone, 'granted')).toEqual(['Your image is ready']);
  });

  it('does not notify without the permission', async () => {
    const phone = await openQueue([FOX]);

    expect(await finishJob(phone, 'denied')).toEqual([]);
  });

  it('does not notify after notifications are turned off in Settings', async () => {
    const phone = await openQueue([FOX]);
    await selectTab('Settings');
    await pressControl('switch', 'Notifications');
    await selectTab('Queue');

    expect(await finishJob(phone, 'granted')).toEqual([]);
  });
});
