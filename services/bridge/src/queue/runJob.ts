import type { JobErrorCode, Settings } from '@nearbrush/protocol';

import type { BridgeContext } from '../context';
import { EngineError } from '../engine/engine';
import { describeError, isDiskFullError } from '../errors';
import type { StoredFile } from '../media/mediaFiles';
import { generateResult } from './generateResult';
import type { JobRow } from './jobStore';
import type { ProgressTracker } from './progressTracker';

const MAX_INTERRUPTIONS = 3;

/** Runs a queued job and commits its outcome. `signal` aborts on a stop, an erase or a shutdown. */
export async function runJob(
  context: BridgeContext,
  job: JobRow,
  signal: AbortSignal,
  tracker: ProgressTracker,
): Promise<void> {
  const { durationStore, jobStore, mediaFiles, mediaStore } = context;
  jobStore.changeState(job, { state: 'running' });
  const startedAtMs = performance.now();
  let file: StoredFile | undefined;
  try {
    file = await generateResult(context, job, { signal, onProgress: tracker.recordProgress });
    // The job may have been stopped, erased or transferred while it ran.
    const currentJob = jobStore.findJobBySequence(job.sequence);
    if (!currentJob || currentJob.isStopRequested) throw signal.reason;

    const media = { ...file, assetId: job.id };
    const { mode }: Settings = JSON.parse(job.settingsJson);
    const runDurationSec = Math.round(performance.now() - startedAtMs) / 1000;
    jobStore.changeState(currentJob, { state: 'done', runDurationSec }, () => {
      mediaStore.insertMedia(currentJob.deviceId, media);
      if (!tracker.hasDownloadedModel()) {
        durationStore.recordDuration(job.kind, mode, runDurationSec);
      }
    });
  } catch (error) {
    if (file) await mediaFiles.removeFiles([file]);
    const currentJob = jobStore.findJobBySequence(job.sequence);
    if (!currentJob) return;
    if (currentJob.isStopRequested) jobStore.changeState(currentJob, { state: 'stopped' });
    else if (signal.aborted) jobStore.changeState(currentJob, { state: 'queued' });
    else recordFailure(context, currentJob, error);
  }
}

/** Handles a job that was running when the engine or the bridge crashed. */
export function recordInterruption({ jobStore }: BridgeContext, job: JobRow): void {
  const interruptionCount = job.interruptionCount + 1;
  if (job.isStopRequested) {
    jobStore.changeState(job, { state: 'stopped' });
  } else if (interruptionCount < MAX_INTERRUPTIONS) {
    jobStore.changeState(job, { state: 'queued', interruptionCount });
  } else {
    jobStore.changeState(job, { state: 'failed', errorCode: 'interrupted', interruptionCount });
  }
}

function recordFailure(context: BridgeContext, job: JobRow, error: unknown): void {
  const errorCode = getJobErrorCode(error);
  if (errorCode === 'interrupted') return recordInterruption(context, job);
  if (errorCode === 'engine_error') {
    const message = `Job ${job.id} failed: ${describeError(error)}`;
    context.emitEvent({ type: 'internal_error', message });
  }
  context.jobStore.changeState(job, { state: 'failed', errorCode });
}

function getJobErrorCode(error: unknown): JobErrorCode {
  if (error instanceof EngineError) return error.code;
  return isDiskFullError(error) ? 'disk_full' : 'engine_error';
}
