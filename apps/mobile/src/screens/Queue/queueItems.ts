import { isFinalState } from '@nearbrush/protocol';

import type { Host, Job } from '../../stores/records';
import { compareDescending } from '../../utils/assets';
import { findAverageDurationSec } from '../../utils/hostModels';

export interface JobItem {
  job: Job;
  /** 1-based, for an unfinished job. */
  position?: number;
  /** The expected duration of the waiting jobs ahead of this one, if each is known. */
  waitSec?: number;
  /** Whether the row starts or ends its card. */
  isFirst: boolean;
  isLast: boolean;
}

export type QueueItem = JobItem | 'upNext' | 'finished';

/** Orders a host's jobs for display: running, then waiting, then finished with the latest first. */
export function buildQueue(host: Host, storedJobs: Job[], pendingJobs: Job[]) {
  const hostJobs = storedJobs.filter((job) => job.hostId === host.id);
  const storedIds = new Set(hostJobs.map((job) => job.id));
  const acceptedJobs = hostJobs.filter((job) => !isFinalState(job.state)).sort(compareSequence);
  const runningJobs = acceptedJobs.filter((job) => job.state === 'running');
  const waitingJobs = [
    ...acceptedJobs.filter((job) => job.state === 'queued'),
    ...pendingJobs.filter((job) => job.hostId === host.id && !storedIds.has(job.id)),
  ];
  const finishedJobs = hostJobs
    .filter((job) => isFinalState(job.state))
    .sort(
      (left, right) =>
        compareDescending(left.finishedAt ?? '', right.finishedAt ?? '') ||
        compareSequence(right, left),
    );

  const items: QueueItem[] = createCardItems(runningJobs).map((item, index) => ({
    ...item,
    position: index + 1,
  }));
  let waitSec: number | undefined = 0;
  if (waitingJobs.length > 0) items.push('upNext');
  for (const [index, item] of createCardItems(waitingJobs).entries()) {
    items.push({ ...item, position: runningJobs.length + index + 1, waitSec });
    waitSec = addDurations(
      waitSec,
      findAverageDurationSec(host, item.job.kind, item.job.settings.mode),
    );
  }
  if (finishedJobs.length > 0) items.push('finished');

  return {
    items: items.concat(createCardItems(finishedJobs)),
    acceptedJobs,
    finishedJobs,
    unfinishedCount: runningJobs.length + waitingJobs.length,
    totalWaitSec: waitSec,
  };
}

/** The sum is unknown when either duration is. */
export function addDurations(
  leftSec: number | undefined,
  rightSec: number | undefined,
): number | undefined {
  return leftSec === undefined || rightSec === undefined ? undefined : leftSec + rightSec;
}

function createCardItems(jobs: Job[]): JobItem[] {
  return jobs.map((job, index) => ({
    job,
    isFirst: index === 0,
    isLast: index === jobs.length - 1,
  }));
}

function compareSequence(left: Job, right: Job): number {
  return (left.sequence ?? 0) - (right.sequence ?? 0);
}
