import { getResultMediaType, mediaRecordSchema } from '@nearbrush/protocol';

import type { BridgeContext } from '../context';
import { EngineError, type EngineJob, type RunJobOptions } from '../engine/engine';
import type { StoredFile } from '../media/mediaFiles';
import { toMediaRecord } from '../media/mediaStore';
import type { JobRow } from './jobStore';

/** Runs the job on the engine, and stores its output durably and without metadata. */
export async function generateResult(
  { engine, mediaFiles, mediaStore }: BridgeContext,
  job: JobRow,
  options: RunJobOptions,
): Promise<StoredFile> {
  function findInputPath(fileId: string | null) {
    const file = fileId === null ? undefined : mediaStore.findFile(fileId);
    return file && mediaFiles.getFilePath(file);
  }

  const extension = getResultMediaType(job.kind) === 'video' ? 'mp4' : 'png';
  const file = await mediaFiles.withTemporaryFile(extension, async (outputFilePath) => {
    const engineJob: EngineJob = {
      id: job.id,
      kind: job.kind,
      settings: JSON.parse(job.settingsJson),
      sourceFilePath: findInputPath(job.sourceFileId),
      referenceFilePath: findInputPath(job.referenceFileId),
      outputFilePath,
    };
    const result = await engine.runJob(engineJob, options);
    return result.type === 'video' && engineJob.sourceFilePath
      ? mediaFiles.storeVideo(outputFilePath, engineJob.sourceFilePath, result)
      : mediaFiles.storeResultImage(outputFilePath);
  });

  // One invalid record would make the phone reject every page that contains it.
  if (!mediaRecordSchema.safeParse(toMediaRecord({ ...file, assetId: job.id })).success) {
    await mediaFiles.removeFiles([file]);
    const { width, height, durationSec, sizeBytes } = file;
    const values = JSON.stringify({ width, height, durationSec, sizeBytes });
    throw new EngineError('engine_error', `Engine returned an invalid result: ${values}`);
  }
  return file;
}
