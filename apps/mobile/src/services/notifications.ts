import { getResultMediaType } from '@nearbrush/protocol';

import { t } from '../i18n';
import { getPreferences } from '../stores/preferences';
import type { Job } from '../stores/records';
import type { CoreContext } from './context';

/** Shows one notification for the jobs of a poll. Its text never depends on a prompt. */
export async function notifyFinishedJobs({ device, stores }: CoreContext, jobs: Job[]) {
  const title = getNotificationTitle(jobs);
  if (!title || !getPreferences(stores).areNotificationsEnabled) return;
  try {
    if (!(await device.permissions.hasPermission('notifications'))) return;
    await device.notifier.showNotification({ title, channelName: t('notifications.channel') });
  } catch {
    // The Queue shows the same job states, and a notification failure must not fail the poll.
  }
}

export async function requestNotificationPermission({ device, stores }: CoreContext) {
  if (getPreferences(stores).areNotificationsEnabled) {
    await device.permissions.requestPermission('notifications');
  }
}

function getNotificationTitle(jobs: Job[]): string | undefined {
  const doneJobs = jobs.filter((job) => job.state === 'done');
  const failedCount = jobs.filter((job) => job.state === 'failed').length;
  const [firstDoneJob] = doneJobs;

  if (!firstDoneJob)
    return failedCount > 0 ? t('notifications.failed', { count: failedCount }) : undefined;
  if (failedCount > 0) return t('notifications.mixed', { doneCount: doneJobs.length, failedCount });
  if (doneJobs.length > 1) return t('notifications.batch', { doneCount: doneJobs.length });
  return t(`notifications.${getResultMediaType(firstDoneJob.kind)}`);
}
