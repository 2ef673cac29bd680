import type { Asset, Host } from '../stores/records';
import type { CoreContext } from './context';
import { createHostClient } from './hostClient';
import { waitUntilLibraryLoaded } from './lifecycle';
import { deleteFiles, hasFile } from './mediaFiles';

/** The assets whose original is on the phone, and came from a paired host. */
export function listCachedAssets(context: CoreContext): Asset[] {
  const { assets, hosts } = context.stores;
  return assets
    .listRecords()
    .filter((asset) => hosts.getRecord(asset.hostId) && hasFile(context, asset.localUri));
}

export function sumSizeBytes(assets: Asset[]): number {
  return assets.reduce((total, asset) => total + asset.sizeBytes, 0);
}

/** Removes only the originals that their host confirms it holds. They download again when opened. */
export async function clearLocalCache(context: CoreContext) {
  const { stores } = context;
  await waitUntilLibraryLoaded(context);
  const unreachableHosts: Host[] = [];
  let freedBytes = 0;

  for (const host of stores.hosts.listRecords()) {
    const listHostAssets = () =>
      listCachedAssets(context).filter((asset) => asset.hostId === host.id);
    if (listHostAssets().length === 0) continue;
    const mediaList = await createHostClient(context, host.id)
      .listMedia()
      .catch(() => undefined);
    if (!mediaList) {
      unreachableHosts.push(host);
      continue;
    }
    const confirmedIds = new Set(mediaList.assetIds);
    const assets = listHostAssets().filter((asset) => confirmedIds.has(asset.id));
    stores.assets.saveRecords(assets.map((asset) => ({ ...asset, downloadPolicy: 'on_demand' })));
    await deleteFiles(
      context,
      assets.map((asset) => asset.localUri),
    );
    freedBytes += sumSizeBytes(assets);
  }
  await stores.flushWrites();
  return { freedBytes, unreachableHosts };
}
