import { getConnection, getFailureState } from '../stores/connections';
import { listHostJobs } from '../stores/jobs';
import type { Asset, Host } from '../stores/records';
import { ignoreErrorCode } from '../utils/appError';
import type { AppContext } from './context';
import { createHostClient } from './hostClient';
import { activateHost } from './hosts';
import { waitUntilLibraryLoaded } from './lifecycle';
import { hasFile, loadMediaFiles } from './mediaFiles';

/** What the user would lose, or leave behind, by forgetting a host now. */
export interface ForgetWarning {
  lostAssetCount: number;
  isHostUnreachable: boolean;
}

/**
 * Downloads the host's originals, revokes its token and removes it. The Gallery keeps its assets.
 * Unless `isForced` is set, an incomplete step leaves the host paired, and resolves to a warning.
 */
export async function forgetHost(
  context: AppContext,
  hostId: string,
  { shouldPurge, isForced }: { shouldPurge: boolean; isForced: boolean },
): Promise<ForgetWarning | undefined> {
  const isHostUnreachable = !(await checkHostOnline(context, hostId));
  if (!isHostUnreachable) await downloadOriginals(context, listMissingOriginals(context, hostId));

  const lostAssetCount = listMissingOriginals(context, hostId).length;
  if (!isForced && (isHostUnreachable || lostAssetCount > 0))
    return { lostAssetCount, isHostUnreachable };

  const isRevoked = !isHostUnreachable && (await revokeDevice(context, hostId, shouldPurge));
  if (!isForced && !isRevoked) return { lostAssetCount, isHostUnreachable: true };
  await removeHost(context, hostId);
  await context.stores.flushWrites();
  return undefined;
}

/**
 * Erases this phone's data on every host, and then on the phone. Unless `isForced` is set, a host
 * that does not confirm its erasure stops the second step. Resolves to those hosts.
 */
export async function eraseEverything(
  context: AppContext,
  { isForced }: { isForced: boolean },
): Promise<Host[]> {
  const { device, stores } = context;
  await waitUntilLibraryLoaded(context);
  await Promise.all(
    stores.hosts.listRecords().map(async ({ id }) => {
      const isPurged =
        (await checkHostOnline(context, id)) && (await revokeDevice(context, id, true));
      if (isPurged || isForced) await removeHost(context, id);
    }),
  );
  const unreachableHosts = stores.hosts.listRecords();
  if (unreachableHosts.length > 0) return unreachableHosts;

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

async function downloadOriginals({ downloader }: AppContext, assets: Asset[]) {
  for (const asset of assets) {
    try {
      await downloader.ensureOriginal(asset);
    } catch (error) {
      // The caller counts the originals that are still missing.
      if (getFailureState(error)) return;
    }
  }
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
