import type { Draft, Job, Tombstone } from '../stores/records';
import type { Stores } from '../stores/stores';
import type { AppContext } from './context';
import { deleteFiles, listAssetUris } from './mediaFiles';

/** Deletes assets on the phone now, and on each paired host at its next successful poll. */
export async function deleteAssets(context: AppContext, assetIds: string[]) {
  const { stores } = context;
  const pendingHostIds = stores.hosts.listRecords().map((host) => host.id);
  const assets = stores.assets.getRecords(assetIds);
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
  const assets = stores.assets.getRecords(ids).filter((asset) => !asset.deleted);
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
