import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraRef } from 'react-native-vision-camera';

import { decodeQrCode } from './decodeQrCode';
import type { CodeScannerProps } from './types';

const SCAN_INTERVAL_MS = 200;
const SCAN_SIDE_PX = 640;
/** A snapshot also fails while the preview is starting or stopping. */
const MAX_CONSECUTIVE_FAILURES = 10;

async function scanCenterSquare(camera: CameraRef): Promise<string | undefined> {
  const snapshot = await camera.takeSnapshot();
  const side = Math.min(snapshot.width, snapshot.height);
  const left = Math.floor((snapshot.width - side) / 2);
  const top = Math.floor((snapshot.height - side) / 2);
  const square = await snapshot.cropAsync(left, top, left + side, top + side);
  const resized = await square.resizeAsync(SCAN_SIDE_PX, SCAN_SIDE_PX);
  const pixels = await resized.toRawPixelDataAsync();
  // A crop or resize that changes nothing shares its bitmap, so none is disposed of earlier.
  for (const image of [snapshot, square, resized]) image.dispose();
  return decodeQrCode(pixels);
}

/** Decodes preview snapshots in JavaScript, because the native scanner links ML Kit. */
export function AndroidCodeScanner({ isActive, onCodeScanned, onError }: CodeScannerProps) {
  const cameraRef = useRef<CameraRef>(null);
  const [isPreviewing, setIsPreviewing] = useState(false);
  const reportCode = useEffectEvent(onCodeScanned);
  const reportError = useEffectEvent(onError);

  useEffect(() => {
    if (!isActive || !isPreviewing) return;
    let isCancelled = false;
    let failureCount = 0;

    async function scanUntilCancelled() {
      while (!isCancelled && cameraRef.current) {
        try {
          const text = await scanCenterSquare(cameraRef.current);
          failureCount = 0;
          if (text && !isCancelled) reportCode(text);
        } catch {
          failureCount += 1;
          if (failureCount === MAX_CONSECUTIVE_FAILURES) return reportError();
        }
        await new Promise<void>((resolve) => setTimeout(resolve, SCAN_INTERVAL_MS));
      }
    }

    void scanUntilCancelled();
    return () => {
      isCancelled = true;
    };
  }, [isActive, isPreviewing]);

  return (
    <Camera
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      implementationMode="compatible"
      onPreviewStarted={() => setIsPreviewing(true)}
      onPreviewStopped={() => setIsPreviewing(false)}
      onError={onError}
    />
  );
}
