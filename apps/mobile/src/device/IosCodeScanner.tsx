import { StyleSheet } from 'react-native';
import {
  Camera,
  isScannedCode,
  type ScannedObjectType,
  useObjectOutput,
} from 'react-native-vision-camera';

import type { CodeScannerProps } from './types';

// useObjectOutput reconfigures the camera whenever this array's identity changes.
const SCANNED_TYPES: ScannedObjectType[] = ['qr'];

export function IosCodeScanner({ isActive, onCodeScanned, onError }: CodeScannerProps) {
  const objectOutput = useObjectOutput({
    types: SCANNED_TYPES,
    onObjectsScanned(objects) {
      const text = objects.find(isScannedCode)?.value;
      if (text) onCodeScanned(text);
    },
  });

  return (
    <Camera
      style={StyleSheet.absoluteFill}
      device="back"
      isActive={isActive}
      outputs={[objectOutput]}
      onError={onError}
    />
  );
}
