import { CameraRoll } from '@react-native-camera-roll/camera-roll';
import { expect, it, vi } from 'vitest';

import { photoLibrary } from '../photoLibrary';

vi.mock('@react-native-camera-roll/camera-roll', () => ({ CameraRoll: { saveAsset: vi.fn() } }));

it.each([
  ['image', 'photo'],
  ['video', 'video'],
])('saves mediaType %s as type %s, without an album', async (mediaType, expectedType) => {
  await photoLibrary.saveFile('/media/a', mediaType);

  expect(CameraRoll.saveAsset).toHaveBeenLastCalledWith('file:///media/a', { type: expectedType });
});
