import {
  exceedsMaxImageSide,
  extractAssetId,
  getModeRestriction,
  getResultMediaType,
  getUpscaledSize,
  type Hardware,
  type JobRequest,
  LIMITS,
} from '@nearbrush/protocol';

import type { BridgeContext } from '../context';
import { RequestError } from '../errors';
import type { MediaRow } from '../media/mediaStore';

const REQUEST_COLUMNS = ['kind', 'settingsJson', 'sourceAssetId', 'referenceAssetId'] as const;

/** Commits the job. Repeating a request succeeds even if the job could no longer be accepted. */
export async function enqueueJob(context: BridgeContext, deviceId: string, request: JobRequest) {
  const { hardwareProbe, jobStore, mediaStore } = context;
  // Nothing is awaited after this, so no other request runs between the checks and the insert.
  const hardware = await hardwareProbe.getHardware();
  const { id, kind, settings, sourcePath, referencePath } = request;
  const job = {
    deviceId,
    id,
    kind,
    // The schema has put the keys in its own order, so equal settings have equal JSON.
    settingsJson: JSON.stringify(settings),
    sourceAssetId: sourcePath ? extractAssetId(sourcePath) : null,
    referenceAssetId: referencePath ? extractAssetId(referencePath) : null,
  };

  const storedJob = jobStore.findJob(deviceId, id);
  if (storedJob && REQUEST_COLUMNS.every((column) => storedJob[column] === job[column])) return;
  if (storedJob || mediaStore.findMedia(deviceId, id)) {
    throw new RequestError('job_conflict', `id ${id} belongs to a different job or to an upload`);
  }

  if (kind !== 'upscale') assertModeAllowed(context, hardware, request);
  const source = getInputImage(context, deviceId, job.sourceAssetId);
  const reference = getInputImage(context, deviceId, job.referenceAssetId);
  if (kind === 'upscale' && source && exceedsMaxImageSide(getUpscaledSize(source))) {
    throw new RequestError(
      'upscale_too_large',
      `Twice ${source.width}x${source.height} exceeds ${LIMITS.maxImageSidePx} px on a side`,
    );
  }
  if (jobStore.countUnfinishedJobs() >= LIMITS.maxUnfinishedJobs) {
    throw new RequestError('queue_full', `${LIMITS.maxUnfinishedJobs} jobs are unfinished`);
  }

  jobStore.insertJob({
    ...job,
    sourceFileId: source?.fileId ?? null,
    referenceFileId: reference?.fileId ?? null,
  });
}

function assertModeAllowed({ engine }: BridgeContext, hardware: Hardware, request: JobRequest) {
  const { mode } = request.settings;
  const host = { ...hardware, ...engine.listModels() };
  const restriction = getModeRestriction(host, getResultMediaType(request.kind), mode);
  if (restriction) {
    throw new RequestError(
      'mode_not_allowed',
      `mode ${mode} is not allowed for kind ${request.kind}: ${restriction.reason}`,
    );
  }
}

function getInputImage(
  { mediaStore }: BridgeContext,
  deviceId: string,
  assetId: string | null,
): MediaRow | undefined {
  if (assetId === null) return undefined;
  const media = mediaStore.findMedia(deviceId, assetId);
  if (!media) throw new RequestError('source_missing', `Input ${assetId} is not on this host`);
  if (media.format === 'mp4') {
    throw new RequestError('invalid_request', `Input ${assetId} is a video, expected an image`);
  }
  return media;
}
