import { launchImageLibrary } from 'react-native-image-picker';
import { expect, it, vi } from 'vitest';

import { imagePicker } from '../imagePicker';

vi.mock('react-native-image-picker', () => ({ launchImageLibrary: vi.fn() }));

function pickImage(response) {
  launchImageLibrary.mockResolvedValue(response);
  return imagePicker.pickImage();
}

it('requests a re-encoded image without photo library access', async () => {
  await pickImage({ didCancel: true });

  expect(launchImageLibrary).toHaveBeenLastCalledWith({
    mediaType: 'photo',
    quality: 0.9,
    maxWidth: 8192,
    maxHeight: 8192,
    assetRepresentationMode: 'compatible',
    includeExtra: false,
  });
});

it('decodes the URI into a path', async () => {
  const image = await pickImage({ assets: [{ uri: 'file:///a%20b.jpg', width: 3, height: 4 }] });

  expect(image).toEqual({ filePath: '/a b.jpg', width: 3, height: 4 });
});

it('reports 0 × 0 for a file that Android cannot decode', async () => {
  const image = await pickImage({ assets: [{ uri: 'file:///a.jpg', width: -1, height: -1 }] });

  expect(image).toMatchObject({ width: 0, height: 0 });
});

it('resolves to undefined when the user cancels', async () => {
  expect(await pickImage({ didCancel: true })).toBeUndefined();
});

it('rejects when the response has an errorCode', async () => {
  await expect(pickImage({ errorCode: 'others' })).rejects.toThrow('errorCode others');
});
