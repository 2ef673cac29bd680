import { expect, it, vi } from 'vitest';

import { VideoPlayer } from '../VideoPlayer';

vi.mock('react-native', () => ({ StyleSheet: {} }));
vi.mock('react-native-video', () => ({ default: 'Video' }));

it('disables playback on external devices', () => {
  expect(VideoPlayer({}).props.allowsExternalPlayback).toBe(false);
});

it.each([
  [1, 4, 0.25],
  [4.1, 4, 1],
  [0, 0, 0],
])('reports %d s of %d s as the fraction %d', (currentTime, seekableDuration, expectedFraction) => {
  const onProgress = vi.fn();

  VideoPlayer({ onProgress }).props.onProgress({ currentTime, seekableDuration });

  expect(onProgress).toHaveBeenCalledWith(expectedFraction);
});
