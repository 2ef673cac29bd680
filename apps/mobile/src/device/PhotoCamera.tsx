import { useImperativeHandle } from 'react';
import { StyleSheet } from 'react-native';
import { Camera, type CameraPhotoOutput, usePhotoOutput } from 'react-native-vision-camera';

import type { PhotoCameraProps, PickedImage } from './types';

const JPEG_QUALITY_PERCENT = 90;

async function capturePhoto(photoOutput: CameraPhotoOutput): Promise<PickedImage> {
  const photo = await photoOutput.capturePhoto({}, {});
  // A Photo has the sensor's size and the camera's metadata. An Image is upright and has none.
  const image = await photo.toImageAsync().finally(() => photo.dispose());
  try {
    const filePath = await image.saveToTemporaryFileAsync('jpg', JPEG_QUALITY_PERCENT);
    return { filePath, width: image.width, height: image.height };
  } finally {
    image.dispose();
  }
}

export function PhotoCamera({ ref, isActive, position, onError }: PhotoCameraProps) {
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  useImperativeHandle(ref, () => ({ capturePhoto: () => capturePhoto(photoOutput) }));

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device={position}
      isActive={isActive}
      outputs={[photoOutput]}
      implementationMode="compatible"
      enableNativeTapToFocusGesture
      onError={onError}
    />
  );
}
