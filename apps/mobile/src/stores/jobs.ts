import { isFinalState } from '@nearbrush/protocol';

import { getErrorMessage } from '../i18n/errorText';
import type { AppErrorCode } from '../utils/appError';
import type { Job } from './records';
import type { Stores } from './stores';

export function listHostJobs(stores: Stores, hostId: string | undefined): Job[] {
  return stores.jobs.listRecords().filter((job) => job.hostId === hostId);
}

export function listUnfinishedJobs(stores: Stores, hostId: string | undefined): Job[] {
  return listHostJobs(stores, hostId).filter((job) => !isFinalState(job.state));
}

export function failJob(job: Job, errorCode: AppErrorCode): Job {
  return {
    ...job,
    state: 'failed',
    errorMsg: getErrorMessage(errorCode),
    finishedAt: new Date().toISOString(),
  };
}
