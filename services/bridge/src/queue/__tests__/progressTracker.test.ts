import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { createProgressTracker } from '../progressTracker';

const MINUTE_MS = 60_000;

/** Records each report, and then advances the clock by its `delayMs`. */
function getProgressAfter(...reports) {
  const tracker = createProgressTracker();
  for (const { delayMs = 0, ...report } of reports) {
    tracker.recordProgress({ phase: 'generating', progress: 0, step: 0, stepCount: 8, ...report });
    vi.advanceTimersByTime(delayMs);
  }
  return tracker.getProgress();
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

it.each([
  [[90, 15], 90],
  [[140], 100],
  [[33.4, NaN], 33],
])('turns the progress reports %j into %i', (values, expectedProgress) => {
  const reports = values.map((progress) => ({ progress }));
  expect(getProgressAfter(...reports).progress).toBe(expectedProgress);
});

it('is not stalled just before 10 minutes', () => {
  expect(getProgressAfter({ delayMs: 10 * MINUTE_MS - 1 }).phase).toBe('generating');
});

it('is stalled, without an ETA, after 10 minutes of identical reports', () => {
  const report = { etaSec: 30, delayMs: 5 * MINUTE_MS };
  expect(getProgressAfter(report, report)).toMatchObject({ phase: 'stalled', etaSec: undefined });
});

it('is no longer stalled after a new step', () => {
  expect(getProgressAfter({ delayMs: 20 * MINUTE_MS }, { step: 1 }).phase).toBe('generating');
});

it('is never stalled during a download', () => {
  const phase = 'downloading_model';
  expect(getProgressAfter({ phase, delayMs: 90 * MINUTE_MS }).phase).toBe(phase);
});
