import type { Job } from '../stores/records';
import { getErrorCode } from '../utils/appError';
import type { AppContext } from './context';
import { createHostClient } from './hostClient';

export function stopJob(context: AppContext, job: Job): Promise<void> {
  return requestStop(context, job.hostId, [job], () =>
    createHostClient(context, job.hostId).stopJob(job.id),
  );
}

/** Stops the unfinished jobs that the user saw, and none that the host accepted after them. */
export function stopJobs(context: AppContext, hostId: string, jobs: Job[]): Promise<void> {
  const maxSequence = jobs.reduce((maximum, job) => Math.max(maximum, job.sequence ?? 0), 0);
  return requestStop(context, hostId, jobs, () =>
    createHostClient(context, hostId).stopQueue(maxSequence),
  );
}

/** The jobs show as stopping until the poll that follows the request reports their state. */
async function requestStop(
  { stores, poller }: AppContext,
  hostId: string,
  jobs: Job[],
  sendStop: () => Promise<unknown>,
) {
  const jobIds = new Set(jobs.map((job) => job.id));
  stores.session.setState(({ stoppingJobIds }) => ({
    stoppingJobIds: [...stoppingJobIds, ...jobIds],
  }));
  try {
    await sendStop();
    await poller.pollHost(hostId);
  } catch (error) {
    // Only a listing from revision 0 fails the jobs that the host no longer has.
    if (getErrorCode(error) === 'not_found') stores.hosts.updateRecord(hostId, { revision: 0 });
    void poller.pollHost(hostId);
    throw error;
  } finally {
    stores.session.setState(({ stoppingJobIds }) => ({
      stoppingJobIds: stoppingJobIds.filter((id) => !jobIds.has(id)),
    }));
  }
}
