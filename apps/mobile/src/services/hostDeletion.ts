import type { RemoteJob } from '@nearbrush/protocol';

import { rethrowConnectionFailure } from '../stores/connections';
import type { Tombstone } from '../stores/records';
import type { Stores } from '../stores/stores';
import { ignoreErrorCode } from '../utils/appError';
import type { CoreContext } from './context';
import { createHostClient } from './hostClient';

// The queue is polled between batches, so a large deletion does not hold back progress or a stop.
const DELETION_BATCH_SIZE = 100;

/** Schedules the deletion again for each job or input that the host lists despite a tombstone. */
export function reopenTombstones(stores: Stores, hostId: string, remoteJobs: RemoteJob[]) {
  const listedIds = remoteJobs.flatMap((job) => [
    job.id,
    job.source?.assetId,
    job.reference?.assetId,
  ]);
  stores.tombstones.saveRecords(
    stores.tombstones
      .getRecords(listedIds)
      .filter(({ pendingHostIds }) => !pendingHostIds.includes(hostId))
      .map((tombstone) => ({
        ...tombstone,
        pendingHostIds: [...tombstone.pendingHostIds, hostId],
      })),
  );
}

export function listPendingTombstones(stores: Stores, hostId: string): Tombstone[] {
  return stores.tombstones
    .listRecords()
    .filter(({ pendingHostIds }) => pendingHostIds.includes(hostId));
}

/** Sends one batch, and rejects on a connection failure. A refused deletion stays pending. */
export async function sendPendingDeletions(context: CoreContext, hostId: string) {
  const { stores } = context;
  // An upload in flight would restore the file after its deletion.
  const uploadableIds = stores.session
    .getState()
    .pendingJobs.flatMap((job) => [job.sourceAssetId, job.referenceAssetId]);
  const tombstones = listPendingTombstones(stores, hostId).filter(
    ({ id }) => !uploadableIds.includes(id),
  );
  // The tombstones are stored before the host acts on them, unless the disk is full.
  await stores.flushWrites().catch(() => undefined);

  const client = createHostClient(context, hostId);
  const confirmedIds: string[] = [];
  try {
    for (const tombstone of tombstones) {
      if (confirmedIds.length === DELETION_BATCH_SIZE) return { hasMore: true };
      try {
        await client.deleteResource(tombstone).catch(ignoreErrorCode('not_found'));
        confirmedIds.push(tombstone.id);
      } catch (error) {
        rethrowConnectionFailure(error);
      }
    }
    return { hasMore: false };
  } finally {
    confirmDeletions(stores, hostId, confirmedIds);
  }
}

function confirmDeletions(stores: Stores, hostId: string, ids: string[]) {
  stores.tombstones.saveRecords(
    stores.tombstones.getRecords(ids).map((tombstone) => ({
      ...tombstone,
      pendingHostIds: tombstone.pendingHostIds.filter((id) => id !== hostId),
    })),
  );
}
