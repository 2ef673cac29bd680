import type { Asset } from '../stores/records';
import { rethrowWithCode } from '../utils/appError';
import type { AppContext } from './context';

/** Saves the original to the photo library. The caller must hold the `photoLibrary` permission. */
export async function exportAsset({ device, downloader }: AppContext, asset: Asset) {
  const filePath = await downloader.ensureOriginal(asset);
  await device.photoLibrary.saveFile(filePath, asset.type).catch(rethrowWithCode('export_failed'));
}
