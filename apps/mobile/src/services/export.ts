import { isFinalState } from '@nearbrush/protocol';

import type { Asset, Host, Job } from '../stores/records';
import { rethrowWithCode } from '../utils/appError';
import { buildUpscaleSettings } from '../utils/draftSettings';
import type { AppContext } from './context';
import { enqueueJobs } from './enqueue';
import { waitForState } from './lifecycle';

/** Saves the original to the photo library. The caller must hold the `photoLibrary` permission. */
export async function exportAsset({ device, downloader }: AppContext, asset: Asset) {
  const filePath = await downloader.ensureOriginal(asset);
  await device.photoLibrary.saveFile(filePath, asset.type).catch(rethrowWithCode('export_failed'));
}

/** Queues a 2× upscale of `source` as job `id`, and resolves to that job once it has finished. */
export async function runUpscale(
  context: AppContext,
  host: Host,
  source: Asset,
  id: string,
): Promise<Job | undefined> {
  const { connections, jobs } = context.stores;
  await enqueueJobs(context, host.id, [
    { id, kind: 'upscale', settings: buildUpscaleSettings(source), sourceAssetId: source.id },
  ]);
  // After a successful poll, only a job that the host refused is not stored under `id`.
  await waitForState(connections, (connectionById) => connectionById[host.id]?.state === 'online');
  await waitForState(jobs, (records) => isFinalState(records.get(id)?.state ?? 'failed'));
  return jobs.getRecord(id);
}
