import type { RunningJob } from '@nearbrush/protocol';

import type { EngineProgress } from '../engine/engine';

const STALL_TIMEOUT_MS = 10 * 60_000;

export type ProgressTracker = ReturnType<typeof createProgressTracker>;

/** Holds the progress of one run, in memory only. */
export function createProgressTracker() {
  let latest: EngineProgress = { phase: 'loading_model', progress: 0, step: 0, stepCount: 0 };
  let maxProgress = 0;
  let changedAtMs = Date.now();
  let hasDownloadedModel = false;

  return {
    recordProgress(report: EngineProgress): void {
      // An engine that polls repeats its last report while the job is stalled.
      const fields = ['phase', 'progress', 'step'] as const;
      if (fields.some((field) => report[field] !== latest[field])) changedAtMs = Date.now();
      if (report.progress > maxProgress) maxProgress = Math.min(report.progress, 100);
      hasDownloadedModel ||= report.phase === 'downloading_model';
      latest = report;
    },

    getProgress(): Omit<RunningJob, 'remoteId'> {
      const { phase, step, stepCount, etaSec } = latest;
      const isStalled =
        phase !== 'downloading_model' && Date.now() - changedAtMs >= STALL_TIMEOUT_MS;
      return {
        phase: isStalled ? 'stalled' : phase,
        progress: Math.round(maxProgress),
        step,
        stepCount,
        etaSec: isStalled || etaSec === undefined ? undefined : Math.max(0, Math.ceil(etaSec)),
      };
    },

    hasDownloadedModel: () => hasDownloadedModel,
  };
}
