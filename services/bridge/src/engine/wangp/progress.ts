import type { EngineProgress } from '../engine';
import type { WangpProgress } from './schemas';

const SECONDS_BY_UNIT: Record<string, number> = { h: 3600, m: 60, s: 1 };

/** Applies one of WanGP's reports to the job's `previous` progress. */
export function advanceProgress(previous: EngineProgress, report: WangpProgress): EngineProgress {
  const isDenoising = report.raw_phase?.startsWith('Denoising');
  // WanGP's reports do not tell a download from loading, so the job's initial phase covers both.
  const phase = isDenoising || report.phase === 'encoding_text' ? 'generating' : previous.phase;
  // The percentage falls back while WanGP saves the file.
  const progress = Math.min(100, Math.max(previous.progress, report.progress ?? 0));

  // Outside denoising, `current_step` counts other things, such as encoder layers.
  if (!isDenoising) return { phase, progress, step: previous.step, stepCount: previous.stepCount };
  return {
    phase,
    progress,
    step: Math.max(0, report.current_step ?? previous.step),
    stepCount: report.total_steps ?? previous.stepCount,
    etaSec: getEtaSec(report),
  };
}

/** `status` ends in the elapsed and the estimated time of one window: `… | 45.0s / 1m 05s`. */
function getEtaSec({ status, window_index, window_count }: WangpProgress): number | undefined {
  const [, elapsedText, totalText] = /\| ([\d.hms ]+) \/ ([\d.hms ]+)$/.exec(status ?? '') ?? [];
  if (!elapsedText || !totalText) return undefined;

  const remainingWindowCount = (window_count ?? 1) - (window_index ?? 1) + 1;
  const etaSec = parseDurationSec(totalText) * remainingWindowCount - parseDurationSec(elapsedText);
  return Math.max(0, Math.round(etaSec));
}

function parseDurationSec(text: string): number {
  return text
    .split(' ')
    .reduce((sum, part) => sum + parseFloat(part) * (SECONDS_BY_UNIT[part.slice(-1)] ?? 0), 0);
}
