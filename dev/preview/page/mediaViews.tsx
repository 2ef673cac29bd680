import encodeQR from 'qr';
import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';

import type {
  CodeScannerProps,
  PhotoCameraProps,
  VideoPlayerProps,
} from '../../../apps/mobile/src/device/types';
import { fetchBlob, getSampleUrl, rpc, uploadPickedImage } from './apiClient';

const SCAN_INTERVAL_MS = 1500;
const PHOTO_SIZE = { width: 1200, height: 1600 };
const CAMERA_SCENES = { back: 'Green forest hills', front: 'Sunset over the ridge' };

const { pairingCode } = await rpc.getHostInfo();
const pairingCodeUrl = `data:image/svg+xml,${encodeURIComponent(encodeQR(pairingCode, 'svg'))}`;

export function CodeScanner({ isActive, onCodeScanned }: CodeScannerProps) {
  const reportCode = useEffectEvent(() => onCodeScanned(pairingCode));
  useEffect(() => {
    if (!isActive) return;
    const timer = setInterval(() => reportCode(), SCAN_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isActive]);

  return (
    <div className="media-view scanner">
      <img src={pairingCodeUrl} alt="The fake host's pairing code" />
    </div>
  );
}

export function PhotoCamera({ ref, position }: PhotoCameraProps) {
  const sceneUrl = getSampleUrl(CAMERA_SCENES[position], PHOTO_SIZE);
  useImperativeHandle(ref, () => ({
    capturePhoto: async () => uploadPickedImage(await fetchBlob(sceneUrl)),
  }));
  return <img className="media-view" src={sceneUrl} alt="Camera view" />;
}

export function VideoPlayer({ uri, isPaused, onProgress, onError }: VideoPlayerProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  useEffect(() => {
    if (isPaused) videoRef.current?.pause();
    // play() rejects when pause() interrupts it. The error event reports real failures.
    else videoRef.current?.play().catch(() => {});
  }, [isPaused, uri]);

  return (
    <video
      ref={videoRef}
      className="media-view"
      src={uri}
      muted
      loop
      playsInline
      onTimeUpdate={({ currentTarget: video }) =>
        onProgress(video.currentTime / video.duration || 0)
      }
      onError={() => onError()}
    />
  );
}
