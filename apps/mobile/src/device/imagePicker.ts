import { LIMITS } from '@nearbrush/protocol';
import { type ImageLibraryOptions, launchImageLibrary } from 'react-native-image-picker';

import { parseFileUri } from './fileUri';
import type { ImagePicker } from './types';

const PICKER_OPTIONS: ImageLibraryOptions = {
  mediaType: 'photo',
  // A quality below 1 re-encodes the image, which drops its location and other metadata.
  quality: 0.9,
  maxWidth: LIMITS.maxImageSidePx,
  maxHeight: LIMITS.maxImageSidePx,
  // Converts HEIC to JPEG.
  assetRepresentationMode: 'compatible',
  // The extra fields need read access to the whole photo library.
  includeExtra: false,
};

export const imagePicker: ImagePicker = {
  async pickImage() {
    const { didCancel, assets, errorCode, errorMessage } = await launchImageLibrary(PICKER_OPTIONS);
    if (didCancel) return undefined;

    const { uri, width = 0, height = 0 } = assets?.[0] ?? {};
    if (!uri) {
      throw new Error(`launchImageLibrary failed with errorCode ${errorCode}: ${errorMessage}`);
    }
    // Android reports -1 × -1 for an undecodable file.
    return { filePath: parseFileUri(uri), width: Math.max(width, 0), height: Math.max(height, 0) };
  },
};
