import { v4 as createUuid } from 'uuid';

import type { Asset } from '../stores/records';
import { rethrowWithCode } from '../utils/appError';
import type { CoreContext } from './context';

const MEDIA_DIRECTORY = 'media';

export function formatLocalUri(assetId: string, extension: string): string {
  return `${MEDIA_DIRECTORY}/${assetId}.${extension}`;
}

export function getFilePath({ device }: CoreContext, localUri: string): string {
  return `${device.fileStore.documentDirectory}/${localUri}`;
}

export function createTemporaryFilePath(context: CoreContext): string {
  return getFilePath(context, formatLocalUri(createUuid(), 'part'));
}

export function hasFile({ stores }: CoreContext, localUri: string | undefined): boolean {
  return localUri !== undefined && stores.files.getState().localUris.has(localUri);
}

export function listAssetUris({ localUri, thumbnailUri }: Asset): string[] {
  return thumbnailUri ? [localUri, thumbnailUri] : [localUri];
}

/** Indexes the media directory, and deletes each file that belongs to no asset. */
export async function loadMediaFiles(context: CoreContext) {
  const { fileStore } = context.device;
  const { assets, files } = context.stores;
  const directoryPath = getFilePath(context, MEDIA_DIRECTORY);
  await fileStore.createDirectory(directoryPath);

  const unreadableAssetIds = new Set(assets.listUnreadableIds());
  const localUris = new Set<string>();
  for (const fileName of await fileStore.listFileNames(directoryPath)) {
    const [assetId = ''] = fileName.split('.');
    const hasOwner =
      assets.getRecord(assetId)?.deleted === false || unreadableAssetIds.has(assetId);
    if (hasOwner) localUris.add(`${MEDIA_DIRECTORY}/${fileName}`);
    else await fileStore.deletePath(`${directoryPath}/${fileName}`);
  }
  files.setState({ localUris });
}

/** Moves a complete file into the media directory. */
export async function addFile(context: CoreContext, sourcePath: string, localUri: string) {
  const { device, stores } = context;
  await device.fileStore
    .moveFile(sourcePath, getFilePath(context, localUri))
    .catch(rethrowWithCode('file_error'));
  stores.files.setState(({ localUris }) => ({ localUris: localUris.add(localUri) }));
}

export async function deleteFiles(context: CoreContext, deletedUris: string[]) {
  const { device, stores } = context;
  const { localUris } = stores.files.getState();
  for (const localUri of deletedUris) localUris.delete(localUri);
  stores.files.setState({ localUris });
  await Promise.all(
    deletedUris.map((localUri) => device.fileStore.deletePath(getFilePath(context, localUri))),
  );
}
