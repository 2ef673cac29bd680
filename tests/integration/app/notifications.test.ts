import { expect, it } from 'vitest';

import { requestNotificationPermission } from '../../../apps/mobile/src/services/notifications';
import { stopJob } from '../../../apps/mobile/src/services/stopping';
import { updatePreferences } from '../../../apps/mobile/src/stores/preferences';
import {
  generateAsset,
  getActiveConnection,
  listJobs,
  pairPhone,
  pollUntilFinished,
  startPairedPhone,
  startPhone,
  submitJobs,
} from '../../support/phone';
import { rejectWithCode } from '../../support/phoneFaults';

async function startNotifiedPhone() {
  const setup = await startPairedPhone();
  await requestNotificationPermission(setup.phone.app);
  return setup;
}

const listTitles = (phone) => phone.device.notifications.map(({ title }) => title);

it('notifies once for a finished job, without its prompt', async () => {
  const { phone, host } = await startNotifiedPhone();

  await generateAsset({ phone, host });
  await phone.launchApp();
  await pairPhone(phone, host);

  expect(phone.device.notifications).toEqual([
    { title: 'Your image is ready', channelName: 'Finished jobs' },
  ]);
});

it.each([
  [3, 0, '3 results are ready'],
  [3, 1, '2 ready, 1 failed'],
  [1, 1, 'A job failed'],
])(
  'notifies once for a poll with %i finished jobs, of which %i failed',
  async (variationCount, failedCount, expectedTitle) => {
    const { phone, host } = await startNotifiedPhone();
    if (failedCount > 0) host.failNextJob('out_of_memory');

    await generateAsset({ phone, host }, { variationCount });

    expect(listTitles(phone)).toEqual([expectedTitle]);
  },
);

it.each([
  [
    'notifications are turned off',
    (phone) => updatePreferences(phone.stores, { areNotificationsEnabled: false }),
  ],
  ['the permission is denied', (phone) => phone.device.setPermission('notifications', 'denied')],
  ['the user stopped the job', (phone) => stopJob(phone.app, listJobs(phone)[0])],
])('does not notify when %s', async (_, arrangePhone) => {
  const { phone, host } = await startNotifiedPhone();
  await submitJobs(phone);
  await arrangePhone(phone);

  host.resume();
  await pollUntilFinished(phone);

  expect(listTitles(phone)).toEqual([]);
});

it('does not ask for the permission while notifications are turned off', async () => {
  const phone = await startPhone();
  updatePreferences(phone.stores, { areNotificationsEnabled: false });

  await requestNotificationPermission(phone.app);

  expect(phone.device.getPermission('notifications')).toBe('undetermined');
});

it('completes the poll when the notification fails', async () => {
  const { phone, host } = await startNotifiedPhone();
  phone.interceptors.showNotification = rejectWithCode('unavailable');

  await generateAsset({ phone, host });

  expect(getActiveConnection(phone).state).toBe('online');
});
