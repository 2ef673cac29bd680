import { CameraRoll } from '@react-native-camera-roll/camera-roll';

import { formatFileUri } from './fileUri';
import type { PhotoLibrary } from './types';

export const photoLibrary: PhotoLibrary = {
  async saveFile(path, mediaType) {
    // The `album` option would need read access to the whole photo library on iOS.
    await CameraRoll.saveAsset(formatFileUri(path), {
      type: mediaType === 'video' ? 'video' : 'photo',
    });
  },
};
