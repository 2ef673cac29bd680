import type { RemoteJob } from '@nearbrush/protocol';

import { getFailureState } from '../stores/connections';
import type { Draft, Job, Tombstone } from '../stores/records';
import type { Stores } from '../stores/stores';
import { ignoreErrorCode } from '../utils/appError';
import type { AppContext, CoreContext } from './context';
import { createHostClient } from './hostClient';
import { deleteFiles, listAssetUris } from './mediaFiles';

/** Deletes assets on the phone now, and on each paired host at its next successful poll. */
export async function deleteAssets(context: AppContext, assetIds: string[]) {
  const { stores } = context;
  const pendingHostIds = stores.hosts.listRecords().map((host) => host.id);
  const assets = assetIds.flatMap((id) => stores.assets.getRecord(id) ?? []);
  addTombstones(
    context,
    assets.map(({ id }) => ({ id, resource: 'media', pendingHostIds })),
  );
  // On a full disk the tombstones can be stored only after the files are gone.
  await stores.flushWrites().catch(() => undefined);
  await deleteFiles(context, assets.flatMap(listAssetUris));
  await stores.flushWrites();
}

/** Removes finished jobs from the Queue. A done job's result stays; the others leave the host too. */
export async function clearJobs(context: AppContext, jobs: Job[]) {
  const erasedJobs = jobs.filter((job) => job.state !== 'done' && job.remoteId);
  addTombstones(
    context,
    erasedJobs.map(({ id, hostId }) => ({ id, resource: 'jobs', pendingHostIds: [hostId] })),
  );
  context.stores.jobs.deleteRecords(jobs.map((job) => job.id));
  await context.stores.flushWrites();
}

function addTombstones({ stores, poller }: AppContext, tombstones: Tombstone[]) {
  stores.tombstones.saveRecords(tombstones);
  applyTombstones(
    stores,
    tombstones.map(({ id }) => id),
  );
  void poller.refreshHosts();
}

/** Erases what the phone's records hold about `ids`, apart from their lineage. It is idempotent. */
export function applyTombstones(stores: Stores, ids: string[]) {
  const assets = ids
    .flatMap((id) => stores.assets.getRecord(id) ?? [])
    .filter((asset) => !asset.deleted);
  const deletedIds = new Set<string | undefined>(assets.map((asset) => asset.id));
  const erasedPrompts = new Set(assets.map((asset) => asset.settings?.prompt).filter(Boolean));
  // A prompt stays in a draft while another variation or job still has it.
  for (const { id, settings } of [...stores.assets.listRecords(), ...stores.jobs.listRecords()]) {
    if (!deletedIds.has(id)) erasedPrompts.delete(settings?.prompt);
  }

  for (const draft of stores.drafts.listRecords()) {
    const changes: Partial<Draft> = {
      ...(deletedIds.has(draft.sourceAssetId) && { sourceAssetId: undefined }),
      ...(deletedIds.has(draft.referenceAssetId) && { referenceAssetId: undefined }),
      ...(erasedPrompts.has(draft.prompt) && { prompt: '', maskKeyword: undefined }),
    };
    if (Object.keys(changes).length > 0) stores.drafts.updateRecord(draft.id, changes);
  }
  stores.jobs.deleteRecords(ids);
  stores.assets.saveRecords(
    assets.map(({ settings, referenceAssetId, sha256, ...lineage }) => ({
      ...lineage,
      deleted: true,
    })),
  );
}

/** Schedules the deletion again for each job or input that the host lists despite a tombstone. */
export function reopenTombstones(stores: Stores, hostId: string, remoteJobs: RemoteJob[]) {
  stores.tombstones.saveRecords(
    remoteJobs
      .flatMap(({ id, source, reference }) => [id, source?.assetId, reference?.assetId])
      .flatMap((id) => stores.tombstones.getRecord(id) ?? [])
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

/** Rejects on a connection failure. A deletion that the host refuses stays pending. */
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

  for (const tombstone of tombstones) {
    try {
      await createHostClient(context, hostId)
        .deleteResource(tombstone)
        .catch(ignoreErrorCode('not_found'));
    } catch (error) {
      if (getFailureState(error)) throw error;
      continue;
    }
    const { pendingHostIds } = stores.tombstones.getRecord(tombstone.id) ?? tombstone;
    stores.tombstones.updateRecord(tombstone.id, {
      pendingHostIds: pendingHostIds.filter((id) => id !== hostId),
    });
  }
}
