import { StyleSheet } from 'react-native';
import Video from 'react-native-video';

import type { VideoPlayerProps } from './types';

const PROGRESS_INTERVAL_MS = 100;

export function VideoPlayer({ uri, isPaused, onProgress, onError }: VideoPlayerProps) {
  return (
    <Video
      style={StyleSheet.absoluteFill}
      source={{ uri }}
      paused={isPaused}
      repeat
      resizeMode="contain"
      allowsExternalPlayback={false}
      // Keeps the audio of other apps playing, on iOS and on Android respectively.
      mixWithOthers="mix"
      disableFocus
      progressUpdateInterval={PROGRESS_INTERVAL_MS}
      onProgress={({ currentTime, seekableDuration }) =>
        onProgress(seekableDuration > 0 ? Math.min(currentTime / seekableDuration, 1) : 0)
      }
      onError={onError}
    />
  );
}
