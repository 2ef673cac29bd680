import { LIMITS, type QueuePage, type RemoteJob } from '@nearbrush/protocol';

import type { BridgeContext } from '../context';
import { RequestError } from '../errors';
import { toMediaRecord } from '../media/mediaStore';
import type { JobRow } from './jobStore';
import type { Worker } from './worker';

export async function getQueuePage(
  context: BridgeContext,
  worker: Worker,
  deviceId: string,
  afterRevision: number,
): Promise<QueuePage> {
  const { jobStore } = context;
  const engineState = await worker.getEngineState();
  if (afterRevision > jobStore.getLatestRevision()) {
    throw new RequestError('revision_ahead', `afterRevision ${afterRevision} is ahead of the host`);
  }

  const changedJobs = jobStore.listChangedJobs(deviceId, afterRevision, LIMITS.maxJobsPerPage + 1);
  const jobs = changedJobs.slice(0, LIMITS.maxJobsPerPage);
  return {
    revision: jobs.at(-1)?.revision ?? afterRevision,
    hasMore: changedJobs.length > jobs.length,
    jobs: jobs.map((job) => toRemoteJob(context, job)),
    runningJob: worker.getRunningJob(deviceId),
    engineState,
    otherDeviceJobCount: jobStore.countUnfinishedJobs({ excludedDeviceId: deviceId }),
  };
}

function toRemoteJob({ mediaStore }: BridgeContext, job: JobRow): RemoteJob {
  function findRecord(assetId: string | null) {
    const media = assetId === null ? undefined : mediaStore.findMedia(job.deviceId, assetId);
    return media && toMediaRecord(media);
  }

  return {
    id: job.id,
    remoteId: job.id,
    sequence: job.sequence,
    kind: job.kind,
    state: job.state,
    settings: JSON.parse(job.settingsJson),
    errorCode: job.errorCode ?? undefined,
    createdAt: job.createdAt,
    finishedAt: job.finishedAt ?? undefined,
    runDurationSec: job.runDurationSec ?? undefined,
    sourceAssetId: job.sourceAssetId ?? undefined,
    referenceAssetId: job.referenceAssetId ?? undefined,
    source: findRecord(job.sourceAssetId),
    reference: findRecord(job.referenceAssetId),
    result: job.state === 'done' ? findRecord(job.id) : undefined,
  };
}
