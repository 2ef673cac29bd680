import { formatRemotePath } from '@nearbrush/protocol';
import { v4 as createUuid } from 'uuid';

import { getFailureState, updateConnection } from '../stores/connections';
import { failJob } from '../stores/jobs';
import type { Job } from '../stores/records';
import { AppError, getErrorCode, ignoreErrorCode } from '../utils/appError';
import type { AppContext } from './context';
import { createHostClient } from './hostClient';
import { waitForState, waitUntilLibraryLoaded } from './lifecycle';

export type NewJob = Pick<Job, 'id' | 'kind' | 'settings' | 'sourceAssetId' | 'referenceAssetId'>;

/**
 * Sends jobs that share their inputs, in order, and resolves to how many were new. Only a poll
 * stores an accepted job. A refusal leaves a failed job. A connection failure rejects, and leaves
 * nothing queued on the phone.
 */
export async function enqueueJobs(
  context: AppContext,
  hostId: string,
  newJobs: NewJob[],
): Promise<number> {
  const { stores, poller } = context;
  const createdAt = new Date().toISOString();
  const jobs = newJobs.map((newJob): Job => ({ ...newJob, hostId, state: 'pending', createdAt }));
  stores.session.setState(({ pendingJobs }) => ({ pendingJobs: [...pendingJobs, ...jobs] }));
  try {
    await waitUntilLibraryLoaded(context);
    // One call at a time sends to a host, which keeps the order and uploads a shared input once.
    await waitForState(
      stores.session,
      ({ pendingJobs }) => pendingJobs.find((job) => job.hostId === hostId) === jobs[0],
    );
    // The job ids are stored before the host sees them, so an exit cannot cause a duplicate.
    await stores.flushWrites();
    const unsentJobs = jobs.filter(
      ({ id }) =>
        ![stores.jobs, stores.assets, stores.tombstones].some((store) => store.getRecord(id)),
    );
    await sendJobs(context, unsentJobs);
    await poller.pollHost(hostId);
    return unsentJobs.length;
  } catch (error) {
    const state = getFailureState(error);
    if (state) {
      // The poll tries the host's other addresses, and finds any job whose response was lost.
      updateConnection(stores, hostId, { state: state === 'unauthorized' ? state : 'offline' });
      void poller.pollHost(hostId);
    }
    throw error;
  } finally {
    stores.session.setState(({ pendingJobs }) => ({
      pendingJobs: pendingJobs.filter((job) => !jobs.includes(job)),
    }));
  }
}

async function sendJobs(context: AppContext, jobs: Job[]) {
  let upload: Promise<void> | undefined;
  for (const job of jobs) {
    try {
      await sendJob(context, job, () => (upload ??= uploadMissingInputs(context, job)));
    } catch (error) {
      if (getFailureState(error) || !context.stores.hosts.getRecord(job.hostId)) throw error;
      // The host may hold the original id from an earlier request, so the failure gets its own.
      context.stores.jobs.saveRecords([failJob({ ...job, id: createUuid() }, getErrorCode(error))]);
    }
  }
}

/** Uploads the inputs only when the host lacks them, so each is sent once. */
async function sendJob(context: AppContext, job: Job, uploadInputs: () => Promise<void>) {
  const { id, hostId, kind, settings, sourceAssetId, referenceAssetId } = job;
  const sourcePath = sourceAssetId && formatRemotePath(sourceAssetId);
  const referencePath = referenceAssetId && formatRemotePath(referenceAssetId);
  // A conflict means that the host accepted this id before its model settings changed.
  const postJob = () =>
    createHostClient(context, hostId)
      .enqueueJob({ id, kind, settings, sourcePath, referencePath })
      .catch(ignoreErrorCode('job_conflict'));
  try {
    await postJob();
  } catch (error) {
    if (getErrorCode(error) !== 'source_missing') throw error;
    await uploadInputs();
    await postJob();
  }
}

async function uploadMissingInputs(context: AppContext, job: Job) {
  const client = createHostClient(context, job.hostId);
  const { assetIds: storedAssetIds } = await client.listMedia();
  for (const assetId of new Set([job.sourceAssetId, job.referenceAssetId])) {
    if (!assetId || storedAssetIds.includes(assetId)) continue;
    const asset = context.stores.assets.getRecord(assetId);
    // The original may be on another host, whose failure says nothing about this one.
    const filePath =
      asset?.deleted === false &&
      (await context.downloader.ensureOriginal(asset).catch(() => undefined));
    if (!filePath)
      throw new AppError('source_missing', `Input ${assetId} of job ${job.id} has no file`);
    await client.uploadMedia(assetId, filePath);
  }
}
