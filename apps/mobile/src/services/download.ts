import type { Asset, Host } from '../stores/records';
import { AppError, getErrorCode } from '../utils/appError';
import { compareNewestFirst } from '../utils/assets';
import type { CoreContext } from './context';
import { createHostClient } from './hostClient';
import { addFile, createTemporaryFilePath, deleteFiles, hasFile } from './mediaFiles';

/** The original or the thumbnail of an asset. */
export interface AssetFile {
  asset: Asset;
  localUri: string;
}

/** The files to download from `hosts` automatically: thumbnails before originals, and newest first. */
export function listMissingFiles(
  context: CoreContext,
  assets: Asset[],
  hosts: Host[],
): AssetFile[] {
  const hostIds = new Set<string | undefined>(hosts.map((host) => host.id));
  const thumbnails: AssetFile[] = [];
  const originals: AssetFile[] = [];
  for (const asset of assets) {
    const { deleted, downloadPolicy, hostId, localUri, thumbnailUri } = asset;
    if (deleted || downloadPolicy === 'unavailable' || !hostIds.has(hostId)) continue;
    if (thumbnailUri && !hasFile(context, thumbnailUri))
      thumbnails.push({ asset, localUri: thumbnailUri });
    if (downloadPolicy === 'automatic' && !hasFile(context, localUri))
      originals.push({ asset, localUri });
  }
  return [thumbnails, originals].flatMap((files) =>
    files.sort((left, right) => compareNewestFirst(left.asset, right.asset)),
  );
}

/** Downloads to a temporary file, and moves that into the media directory once it is verified. */
export async function downloadAssetFile(context: CoreContext, { asset, localUri }: AssetFile) {
  const { device, stores } = context;
  const host = stores.hosts.getRecord(asset.hostId);
  if (!host || !asset.remotePath)
    throw new AppError('file_unavailable', `Asset ${asset.id} has no paired host`);

  const isOriginal = localUri === asset.localUri;
  const remotePath = isOriginal ? asset.remotePath : `${asset.remotePath}/thumbnail`;
  const temporaryFilePath = createTemporaryFilePath(context);
  try {
    await createHostClient(context, host.id).downloadMedia(remotePath, temporaryFilePath);
    if (isOriginal) await verifyOriginal(context, asset, temporaryFilePath);
    await addFile(context, temporaryFilePath, localUri);
  } catch (error) {
    await device.fileStore.deletePath(temporaryFilePath);
    if (getErrorCode(error) !== 'not_found') throw error;
    stores.assets.updateRecord(asset.id, { downloadPolicy: 'unavailable' });
    throw new AppError('file_unavailable', `Host ${host.id} no longer has ${remotePath}`);
  }

  const wasDeletedMeanwhile = stores.assets.getRecord(asset.id)?.deleted !== false;
  if (wasDeletedMeanwhile) await deleteFiles(context, [localUri]);
}

async function verifyOriginal({ device }: CoreContext, asset: Asset, filePath: string) {
  const sizeBytes = await device.fileStore.getFileSizeBytes(filePath);
  const sha256 = await device.fileStore.getFileSha256(filePath);
  if (sizeBytes !== asset.sizeBytes || sha256 !== asset.sha256) {
    throw new AppError(
      'download_corrupt',
      `Content mismatch for ${asset.remotePath}: expected ${asset.sizeBytes} bytes with sha256 ${asset.sha256}, received ${sizeBytes} bytes with ${sha256}`,
    );
  }
}
