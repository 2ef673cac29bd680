import { isFinalState, type MediaRecord, type RemoteJob } from '@nearbrush/protocol';

import { getErrorMessage } from '../i18n/errorText';
import type { Asset, Job } from '../stores/records';
import type { Stores } from '../stores/stores';
import { formatLocalUri } from './mediaFiles';

/** Stores a page's jobs and assets, and returns the jobs that changed. It is idempotent. */
export function applyQueuePage(stores: Stores, hostId: string, remoteJobs: RemoteJob[]): Job[] {
  const liveJobs = remoteJobs.filter(({ id }) => !stores.tombstones.getRecord(id));
  const changedJobs = liveJobs
    .filter((remoteJob) => isJobChanged(stores, remoteJob))
    .map((remoteJob) => createJob(hostId, remoteJob));

  // Results come last, so that they replace the record without `settings` of a child's input.
  const inputAssets = liveJobs.flatMap((remoteJob) => listInputAssets(hostId, remoteJob));
  const resultAssets = liveJobs.flatMap((remoteJob) => listResultAssets(hostId, remoteJob));
  const changedAssets = [...inputAssets, ...resultAssets].filter((asset) =>
    isAssetChanged(stores, asset),
  );

  // Jobs are stored first, because a result without its job means that the user cleared that job.
  stores.jobs.saveRecords(changedJobs);
  stores.assets.saveRecords(changedAssets);
  return changedJobs;
}

function isJobChanged(stores: Stores, remoteJob: RemoteJob): boolean {
  const job = stores.jobs.getRecord(remoteJob.id);
  if (job) return !isFinalState(job.state) && job.state !== remoteJob.state;
  const isCleared = stores.assets.getRecord(remoteJob.id)?.settings !== undefined;
  return !isCleared;
}

function isAssetChanged(stores: Stores, asset: Asset): boolean {
  if (stores.tombstones.getRecord(asset.id)) return false;
  const knownAsset = stores.assets.getRecord(asset.id);
  if (!knownAsset) return true;
  if (knownAsset.settings && !asset.settings) return false;
  return knownAsset.downloadPolicy === 'unavailable' || knownAsset.origin !== asset.origin;
}

function createJob(
  hostId: string,
  { errorCode, source, reference, result, ...fields }: RemoteJob,
): Job {
  return {
    ...fields,
    hostId,
    errorMsg: errorCode && getErrorMessage(errorCode),
    resultAssetId: result?.assetId,
  };
}

function listInputAssets(hostId: string, { source, reference, createdAt }: RemoteJob): Asset[] {
  return [source, reference].flatMap((media) =>
    media ? createAsset(hostId, media, createdAt) : [],
  );
}

function listResultAssets(hostId: string, job: RemoteJob): Asset[] {
  if (!job.result) return [];
  return [
    {
      ...createAsset(hostId, job.result, job.finishedAt ?? job.createdAt),
      origin: job.kind === 'upscale' ? 'upscaled' : 'generated',
      settings: job.settings,
      parentAssetId: job.sourceAssetId,
      referenceAssetId: job.referenceAssetId,
    },
  ];
}

function createAsset(
  hostId: string,
  { assetId, format, ...fields }: MediaRecord,
  createdAt: string,
): Asset {
  return {
    ...fields,
    id: assetId,
    hostId,
    origin: 'imported',
    localUri: formatLocalUri(assetId, format),
    thumbnailUri: formatLocalUri(assetId, 'thumbnail.jpeg'),
    createdAt,
    deleted: false,
    downloadPolicy: 'automatic',
  };
}
