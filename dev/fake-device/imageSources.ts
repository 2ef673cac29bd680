import { createElement, createRef, useImperativeHandle } from 'react';

import type { CodeScannerProps, PhotoCameraProps } from '../../apps/mobile/src/device/types';
import { writePickedImage } from './files';

/** The image picker, the photo camera and the code scanner, with the controls that drive them. */
export function createFakeImageSources(sandboxDirectory: string) {
  const scannerRef = createRef<CodeScannerProps>();
  let nextImageBytes: Uint8Array | undefined;

  async function takeNextImage() {
    const bytes = nextImageBytes;
    nextImageBytes = undefined;
    return bytes && writePickedImage(sandboxDirectory, bytes);
  }

  async function capturePhoto() {
    const image = await takeNextImage();
    if (!image) throw new Error('capturePhoto has no image: setNextImage was not called');
    return image;
  }

  function CodeScanner(props: CodeScannerProps) {
    useImperativeHandle(scannerRef, () => props);
    return createElement('CodeScanner', { testID: 'code-scanner', ...props });
  }

  function PhotoCamera({ ref, ...props }: PhotoCameraProps) {
    useImperativeHandle(ref, () => ({ capturePhoto }));
    return createElement('PhotoCamera', { testID: 'photo-camera', ...props });
  }

  return {
    imageSources: { imagePicker: { pickImage: takeNextImage }, CodeScanner, PhotoCamera },
    /** Supplies one pick or capture. Without it, a pick is cancelled and a capture rejects. */
    setNextImage(bytes: Uint8Array) {
      nextImageBytes = bytes;
    },
    scanCode(text: string) {
      if (!scannerRef.current?.isActive) throw new Error('scanCode requires an active CodeScanner');
      scannerRef.current.onCodeScanned(text);
    },
  };
}
