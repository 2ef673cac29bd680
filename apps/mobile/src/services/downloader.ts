import { getConnection, getFailureState } from '../stores/connections';
import type { Asset } from '../stores/records';
import { getErrorCode } from '../utils/appError';
import type { CoreContext } from './context';
import { type AssetFile, downloadAssetFile, listMissingFiles } from './download';
import { getFilePath, hasFile } from './mediaFiles';

const WORKER_COUNT = 2;
const INITIAL_BACKOFF_MS = 1000;
const MAX_BACKOFF_MS = 60_000;

export type Downloader = ReturnType<typeof createDownloader>;

/** Schedules downloads two at a time, and repeats a failed one with backoff. */
export function createDownloader(context: CoreContext) {
  const { stores } = context;
  const activeDownloads = new Map<string, Promise<void>>();
  const backoffs = new Map<string, { delayMs: number; retryAtMs: number }>();
  const workers = new Set<Promise<void>>();
  let waitingFiles: AssetFile[] = [];

  /** Replaces the waiting list, and resolves once it is empty. It never rejects. */
  async function downloadMissingFiles() {
    const onlineHosts = stores.hosts
      .listRecords()
      .filter((host) => getConnection(stores, host.id).state === 'online');
    waitingFiles = listMissingFiles(context, stores.assets.listRecords(), onlineHosts).filter(
      ({ localUri }) =>
        !activeDownloads.has(localUri) && (backoffs.get(localUri)?.retryAtMs ?? 0) <= Date.now(),
    );
    while (workers.size < WORKER_COUNT) {
      const worker = runWorker().finally(() => workers.delete(worker));
      workers.add(worker);
    }
    await Promise.all([...workers]);
  }

  async function runWorker() {
    for (let file = waitingFiles.shift(); file; file = waitingFiles.shift()) {
      if (!stores.session.getState().isForeground) return;
      try {
        await ensureFile(file);
        // A small file can fit on a full disk, so only a repeated download shows that there is space.
        if (backoffs.delete(file.localUri)) stores.session.setState({ hasFileWriteFailed: false });
      } catch (error) {
        recordFailure(file, error);
      }
    }
  }

  function recordFailure({ asset, localUri }: AssetFile, error: unknown) {
    const previousDelayMs = backoffs.get(localUri)?.delayMs;
    const delayMs = previousDelayMs
      ? Math.min(previousDelayMs * 2, MAX_BACKOFF_MS)
      : INITIAL_BACKOFF_MS;
    backoffs.set(localUri, { delayMs, retryAtMs: Date.now() + delayMs });

    const isDiskFull = getErrorCode(error) === 'file_error';
    if (isDiskFull) stores.session.setState({ hasFileWriteFailed: true });
    // The host's other files would fail in the same way. The next poll lists them again.
    if (isDiskFull || getFailureState(error)) {
      waitingFiles = waitingFiles.filter((file) => file.asset.hostId !== asset.hostId);
    }
  }

  async function ensureFile(file: AssetFile) {
    const { localUri } = file;
    if (hasFile(context, localUri)) return;
    const download =
      activeDownloads.get(localUri) ??
      downloadAssetFile(context, file).finally(() => activeDownloads.delete(localUri));
    activeDownloads.set(localUri, download);
    await download;
  }

  /** Downloads the original at once if it is missing, and resolves to its absolute path. */
  async function ensureOriginal(asset: Asset): Promise<string> {
    await ensureFile({ asset, localUri: asset.localUri });
    return getFilePath(context, asset.localUri);
  }

  function resetBackoff() {
    backoffs.clear();
    stores.session.setState({ hasFileWriteFailed: false });
  }

  return { downloadMissingFiles, ensureOriginal, resetBackoff };
}
