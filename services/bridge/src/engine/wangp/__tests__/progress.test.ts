import { expect, it } from 'vitest';

import { advanceProgress } from '../progress';

const DOWNLOADING = { phase: 'downloading_model', progress: 0, step: 0, stepCount: 4 } as const;

it('stays in downloading_model while WanGP reports loading', () => {
  const progress = advanceProgress(DOWNLOADING, { phase: 'loading_model', progress: 10 });

  expect(progress.phase).toBe('downloading_model');
});

it('does not count encoder layers as steps', () => {
  const report = { phase: 'encoding_text', current_step: 35, total_steps: 36 };

  expect(advanceProgress(DOWNLOADING, report)).toEqual({ ...DOWNLOADING, phase: 'generating' });
});

it('keeps the percentage when WanGP lowers it', () => {
  expect(advanceProgress({ ...DOWNLOADING, progress: 95 }, { progress: 15 }).progress).toBe(95);
});

it.each([
  ['Denoising', 1, undefined],
  ['Denoising | 2.0s / 9.0s', 1, 7],
  ['Denoising | 45.0s / 2m 05s', 1, 80],
  ['Denoising | 10m 00s / 1h 00m 30s', 1, 3030],
  ['Denoising | 12.0s / 9.0s', 1, 0],
  ['Denoising | 2.0s / 9.0s', 2, 16],
])('reads %j in the first of %i windows as an ETA of %s s', (status, windowCount, expected) => {
  const report = { raw_phase: 'Denoising', status, window_index: 1, window_count: windowCount };

  expect(advanceProgress(DOWNLOADING, report).etaSec).toBe(expected);
});
