import { getConnection, rethrowConnectionFailure } from '../stores/connections';
import { listHostJobs } from '../stores/jobs';
import type { Asset, Host } from '../stores/records';
import { ignoreErrorCode } from '../utils/appError';
import type { AppContext } from './context';
import { createHostClient } from './hostClient';
import { listPendingTombstones, sendPendingDeletions } from './hostDeletion';
import { activateHost } from './hosts';
import { waitUntilLibraryLoaded } from './lifecycle';
import { hasFile, loadMediaFiles } from './mediaFiles';

/** What the user would lose, or leave behind, by forgetting a host now. */
export interface ForgetWarning {
  lostAssetCount: number;
  isHostUnreachable: boolean;
}

const NO_WARNING: ForgetWarning = { lostAssetCount: 0, isHostUnreachable: false };

/**
 * Completes the host's downloads and deletions, revokes its token and removes it. The Gallery keeps
 * its assets. A loss that `acceptedWarning` does not cover leaves the host paired, and is returned.
 */
export async function forgetHost(
  context: AppContext,
  hostId: string,
  {
    shouldPurge,
    acceptedWarning = NO_WARNING,
  }: { shouldPurge: boolean; acceptedWarning?: ForgetWarning },
): Promise<ForgetWarning | undefined> {
  const isReachable =
    (await checkHostOnline(context, hostId)) && (await completeTransfers(context, hostId));
  const lostAssetCount = listMissingOriginals(context, hostId).length;
  if (lostAssetCount > acceptedWarning.lostAssetCount) {
    return { lostAssetCount, isHostUnreachable: !isReachable };
  }

  const isRevoked = isReachable && (await revokeDevice(context, hostId, shouldPurge));
  if (!isRevoked && !acceptedWarning.isHostUnreachable) {
    return { lostAssetCount, isHostUnreachable: true };
  }
  await removeHost(context, hostId);
  await context.stores.flushWrites();
  return undefined;
}

/**
 * Erases this phone's data on every host, and then on the phone. It stops when a host outside
 * `acceptedHosts` cannot be erased, and then resolves to all the hosts that could not.
 */
export async function eraseEverything(
  context: AppContext,
  acceptedHosts: Pick<Host, 'id'>[] = [],
): Promise<Host[]> {
  const { device, stores } = context;
  const isAccepted = (host: Host) => acceptedHosts.some(({ id }) => id === host.id);
  await waitUntilLibraryLoaded(context);

  const pairedHosts = stores.hosts.listRecords();
  const onlineFlags = await Promise.all(pairedHosts.map(({ id }) => checkHostOnline(context, id)));
  const offlineHosts = pairedHosts.filter((_, index) => !onlineFlags[index]);
  if (!offlineHosts.every(isAccepted)) return offlineHosts;

  for (const { id } of pairedHosts.filter((_, index) => onlineFlags[index])) {
    if (await revokeDevice(context, id, true)) await removeHost(context, id);
  }
  const remainingHosts = stores.hosts.listRecords();
  if (!remainingHosts.every(isAccepted)) return remainingHosts;
  for (const { id } of remainingHosts) await removeHost(context, id);

  // Preferences go last: until then a relaunch still offers Settings, where the user can repeat this.
  const { drafts, jobs, assets, tombstones, hosts, preferences } = stores;
  for (const store of [drafts, jobs, assets, tombstones, hosts, preferences]) store.clearRecords();
  stores.requestLog.setState({}, true);
  // No file belongs to an asset any more, so indexing the directory empties it.
  await loadMediaFiles(context);
  await device.secretStore.deleteAllSecrets();
  await stores.flushWrites();
  return [];
}

function listMissingOriginals(context: AppContext, hostId: string): Asset[] {
  return context.stores.assets
    .listRecords()
    .filter(
      (asset) =>
        asset.hostId === hostId && !asset.deleted && asset.downloadPolicy !== 'unavailable',
    )
    .filter((asset) => !hasFile(context, asset.localUri));
}

/** Resolves to whether the host has confirmed every deletion. */
async function completeTransfers(context: AppContext, hostId: string): Promise<boolean> {
  try {
    let hasMore = true;
    while (hasMore) ({ hasMore } = await sendPendingDeletions(context, hostId));
    for (const asset of listMissingOriginals(context, hostId)) {
      await context.downloader.ensureOriginal(asset).catch(rethrowConnectionFailure);
    }
  } catch {
    // The connection failed. The caller counts the originals that are still missing.
  }
  return listPendingTombstones(context.stores, hostId).length === 0;
}

async function checkHostOnline({ poller, stores }: AppContext, hostId: string): Promise<boolean> {
  await poller.pollHost(hostId);
  return getConnection(stores, hostId).state === 'online';
}

/**
 * Resolves to whether the host confirmed it. The token has just worked, so `unauthorized` means
 * that the transport repeated a request that had succeeded.
 */
function revokeDevice(context: AppContext, hostId: string, shouldPurge: boolean): Promise<boolean> {
  return createHostClient(context, hostId)
    .revokeDevice(shouldPurge)
    .catch(ignoreErrorCode('unauthorized'))
    .then(
      () => true,
      () => false,
    );
}

async function removeHost(context: AppContext, hostId: string) {
  const { stores, tokenStore } = context;
  const nextHost = stores.hosts.listRecords().find((host) => host.id !== hostId);
  if (nextHost && stores.hosts.getRecord(hostId)?.isActive) activateHost(context, nextHost.id);
  // If the app exits between these writes, the reset cursor restores the host's jobs.
  stores.hosts.updateRecord(hostId, { revision: 0 });
  stores.jobs.deleteRecords(listHostJobs(stores, hostId).map((job) => job.id));
  stores.hosts.deleteRecords([hostId]);
  stores.connections.setState({ [hostId]: undefined });
  await tokenStore.deleteToken(hostId);
}
