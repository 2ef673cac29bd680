import { describe, expect, it } from 'vitest';

import { deleteAssets } from '../../../apps/mobile/src/services/deletion';
import { updatePreferences } from '../../../apps/mobile/src/stores/preferences';
import {
  generateAsset,
  importPhoto,
  listRequests,
  pairPhone,
  startHost,
  startPairedPhone,
  submitJobs,
} from '../../support/phone';
import {
  holdResponses,
  installFakeClock,
  interceptRequests,
  rejectWithCode,
} from '../../support/phoneFaults';

const IDLE_INTERVAL_MS = 15_000;

const countPolls = (phone, host) =>
  listRequests(phone, new RegExp(`${host.baseUrl}/v1/queue`)).length;

/** Brings the app to the foreground. The returned function counts the polls of the next period. */
async function startPolling({ phone, host }) {
  const advanceClock = installFakeClock(phone);
  phone.app.poller.setForeground(true);
  await phone.waitUntilIdle();
  return async function countPollsDuring(durationMs) {
    const initialCount = countPolls(phone, host);
    await advanceClock(durationMs);
    return countPolls(phone, host) - initialCount;
  };
}

async function expectPollInterval(setup, expectedIntervalMs) {
  const countPollsDuring = await startPolling(setup);
  const pollCounts = [];
  for (const durationMs of [expectedIntervalMs - 1, 1, expectedIntervalMs - 1, 1]) {
    pollCounts.push(await countPollsDuring(durationMs));
  }
  expect(pollCounts).toEqual([0, 1, 0, 1]);
}

describe('the active host', () => {
  it('is polled every 15 s while nothing is unfinished', async () => {
    await expectPollInterval(await startPairedPhone(), IDLE_INTERVAL_MS);
  });

  it('is polled every 3 s while Queue is open', async () => {
    const setup = await startPairedPhone();
    setup.phone.stores.session.setState({ isQueueVisible: true });

    await expectPollInterval(setup, 3000);
  });

  it.each([1, 30])(
    'is polled at a chosen %i s while a job is unfinished',
    async (pollIntervalSec) => {
      const setup = await startPairedPhone();
      updatePreferences(setup.phone.stores, { pollIntervalSec });
      await submitJobs(setup.phone);

      await expectPollInterval(setup, pollIntervalSec * 1000);
    },
  );

  it('is still polled while it is offline', async () => {
    const setup = await startPairedPhone();
    await setup.host.setConnectionFault('refuse');

    await expectPollInterval(setup, IDLE_INTERVAL_MS);
  });

  it('is polled at once when the app enters the foreground', async () => {
    const { phone, host } = await startPairedPhone();
    const initialCount = countPolls(phone, host);

    await startPolling({ phone, host });

    expect(countPolls(phone, host)).toBe(initialCount + 1);
  });

  it('is never polled in the background', async () => {
    const { phone, host } = await startPairedPhone();
    const countPollsDuring = await startPolling({ phone, host });

    phone.app.poller.setForeground(false);
    void phone.app.poller.pollHost(host.id);

    expect(await countPollsDuring(600_000)).toBe(0);
  });

  it('has one poll in flight, and one more for all the calls made meanwhile', async () => {
    const { phone, host } = await startPairedPhone();
    const initialCount = countPolls(phone, host);
    const releaseResponses = holdResponses(phone, /queue/);

    for (let callCount = 0; callCount < 4; callCount += 1) {
      void phone.app.poller.pollHost(host.id);
      await phone.waitUntilIdle();
    }

    expect(countPolls(phone, host)).toBe(initialCount + 1);
    await releaseResponses();
    expect(countPolls(phone, host)).toBe(initialCount + 2);
  });
});

describe('an inactive host', () => {
  async function createPendingDownload({ phone, host }) {
    interceptRequests(phone, /media/, rejectWithCode('timeout'));
    await generateAsset({ phone, host });
  }

  async function createPendingDeletion({ phone }) {
    interceptRequests(phone, /DELETE/, rejectWithCode('timeout'));
    await deleteAssets(phone.app, [(await importPhoto(phone)).id]);
  }

  async function createUnansweredSubmit({ phone, host }) {
    await host.setConnectionFault('refuse');
    await expect(submitJobs(phone)).rejects.toMatchObject({ code: 'unreachable' });
  }

  async function reconnectAfterSubmit({ phone, host }) {
    await createUnansweredSubmit({ phone, host });
    await host.setConnectionFault(undefined);
  }

  it.each([
    ['is polled while it has an unfinished job', ({ phone }) => submitJobs(phone), 1],
    ['is polled while it has a download', createPendingDownload, 1],
    ['is polled while it has a deletion', createPendingDeletion, 1],
    ['is polled while the outcome of a Submit is unknown', createUnansweredSubmit, 1],
    ['is not polled once a poll has shown that outcome', reconnectAfterSubmit, 0],
    ['is not polled once its results are on the phone', generateAsset, 0],
  ])('%s', async (_, arrangeHost, expectedPollCount) => {
    const setup = await startPairedPhone();
    await arrangeHost(setup);
    await pairPhone(setup.phone, await startHost());

    const countPollsDuring = await startPolling(setup);

    expect(await countPollsDuring(IDLE_INTERVAL_MS)).toBe(expectedPollCount);
  });
});
