import type { BridgeContext } from '../context';
import { RequestError } from '../errors';

/** Erases the media and the job that made it. An unfinished job keeps its access to the file. */
export async function eraseMedia(context: BridgeContext, deviceId: string, assetId: string) {
  const { database, jobStore, mediaStore } = context;
  const { fileId } = mediaStore.getMedia(deviceId, assetId);
  database.transaction(() => {
    mediaStore.markMediaDeleted(fileId);
    jobStore.deleteJob(deviceId, assetId);
  })();
  await completeErasure(context);
}

export async function eraseJob(context: BridgeContext, deviceId: string, jobId: string) {
  const { state } = context.jobStore.getJob(deviceId, jobId);
  if (state !== 'failed' && state !== 'stopped') {
    throw new RequestError(
      'job_not_erasable',
      `Job ${jobId} has state ${state}, expected failed or stopped`,
    );
  }
  context.jobStore.deleteJob(deviceId, jobId);
  await completeErasure(context);
}

export async function removeUnusedMedia({ mediaFiles, mediaStore }: BridgeContext): Promise<void> {
  await mediaFiles.removeFiles(mediaStore.deleteUnusedMedia());
}

/** Removes what a committed deletion leaves on disk: its files, and old pages in the WAL. */
export async function completeErasure(context: BridgeContext): Promise<void> {
  try {
    await removeUnusedMedia(context);
  } finally {
    context.database.pragma('wal_checkpoint(TRUNCATE)');
  }
}
