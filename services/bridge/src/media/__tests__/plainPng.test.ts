import sharp from 'sharp';
import { expect, it } from 'vitest';

import { isPlainPng } from '../plainPng';

const createImage = () =>
  sharp({ create: { width: 8, height: 8, channels: 3, background: 'red' } });

it.each([
  [true, 'RGB', createImage().png()],
  [true, 'RGBA', createImage().ensureAlpha(0.5).png()],
  [false, 'EXIF', createImage().withExif({}).png()],
  [false, 'XMP', createImage().withXmp('<prompt/>').png()],
  [false, 'a color profile', createImage().withIccProfile('p3').png()],
  [false, 'a palette', createImage().png({ palette: true })],
  [false, 'greyscale', createImage().toColourspace('b-w').png()],
  [false, '16 bits', createImage().toColourspace('rgb16').png()],
  [false, 'a JPEG', createImage().jpeg()],
])('returns %s for %s', async (expected, _name, image) => {
  expect(isPlainPng(await image.toBuffer())).toBe(expected);
});

it('returns false when bytes are missing or appended', async () => {
  const bytes = await createImage().png().toBuffer();
  const variants = Array.from(bytes, (_, length) => bytes.subarray(0, length));
  variants.push(Buffer.concat([bytes, Buffer.from('prompt')]));
  expect(variants.filter(isPlainPng)).toEqual([]);
});
