import { isFinalState } from '@nearbrush/protocol';

import { getConnection, updateConnection } from '../stores/connections';
import { failJob, listUnfinishedJobs } from '../stores/jobs';
import type { Host, Job } from '../stores/records';
import { ignoreErrorCode } from '../utils/appError';
import type { CoreContext } from './context';
import { reopenTombstones } from './hostDeletion';
import { createHostClient } from './hostClient';
import { notifyFinishedJobs } from './notifications';
import { applyQueuePage } from './queuePage';

/**
 * Brings the phone's copy of a host's queue up to date. It also reads the host's status when
 * `isStatusRequested` is set, or the status may have changed.
 */
export async function reconcileHost(
  context: CoreContext,
  hostId: string,
  isStatusRequested: boolean,
) {
  const wasOnline = getConnection(context.stores, hostId).state === 'online';
  const finishedJobs: Job[] = [];
  try {
    await reconcileQueue(context, hostId, (jobs) => finishedJobs.push(...jobs));
  } finally {
    await notifyFinishedJobs(context, finishedJobs);
  }
  if (!isStatusRequested && wasOnline && finishedJobs.length === 0) return;

  // The user may have renamed the host.
  const { name, ...status } = await createHostClient(context, hostId).getStatus();
  context.stores.hosts.updateRecord(hostId, { ...status, lastSeenAt: new Date().toISOString() });
}

async function reconcileQueue(
  context: CoreContext,
  hostId: string,
  onJobsFinished: (jobs: Job[]) => void,
): Promise<void> {
  const { stores } = context;
  const host = stores.hosts.getRecord(hostId);
  if (!host) return;

  const client = createHostClient(context, hostId);
  const listedJobIds = new Set<string>();
  let revision = host.revision;
  let page;
  do {
    page = await client.getQueuePage(revision).catch(ignoreErrorCode('revision_ahead'));
    if (!isSamePairing(context, host)) return;
    if (!page) {
      stores.hosts.updateRecord(hostId, { revision: 0 });
      return reconcileQueue(context, hostId, onJobsFinished);
    }
    const changedJobs = applyQueuePage(stores, hostId, page.jobs);
    onJobsFinished(changedJobs.filter((job) => isFinalState(job.state)));
    reopenTombstones(stores, hostId, page.jobs);
    for (const job of page.jobs) listedJobIds.add(job.id);
    revision = page.revision;
  } while (page.hasMore);

  // Only a listing from revision 0 is complete, so only it shows what the host has lost.
  if (host.revision === 0) {
    const lostJobs = listUnfinishedJobs(stores, hostId).filter((job) => !listedJobIds.has(job.id));
    stores.jobs.saveRecords(lostJobs.map((job) => failJob(job, 'job_lost')));
  }
  if (revision !== host.revision) stores.hosts.updateRecord(hostId, { revision });

  const { runningJob, engineState, otherDeviceJobCount } = page;
  const lastSeenAt = new Date().toISOString();
  updateConnection(stores, hostId, {
    state: 'online',
    errorCode: undefined,
    lastSeenAt,
    runningJob,
    engineState,
    otherDeviceJobCount,
  });
}

/** False once `host` has been forgotten or paired again, which makes its responses obsolete. */
export function isSamePairing({ stores }: CoreContext, host: Host): boolean {
  return stores.hosts.getRecord(host.id)?.tokenHash === host.tokenHash;
}
