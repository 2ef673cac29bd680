import fc from 'fast-check';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { detectImageFormat, IMAGE_HEADER_BYTE_COUNT } from '../imageFormat';

async function createHeader(format) {
  const image = sharp({ create: { width: 2, height: 2, channels: 3, background: 'teal' } });
  return (await image.toFormat(format).toBuffer()).subarray(0, IMAGE_HEADER_BYTE_COUNT);
}

it.each(['jpeg', 'png', 'webp', 'gif', 'avif', 'tiff'])(
  'detects an encoded %s from its header, whatever follows',
  async (format) => {
    const header = await createHeader(format);

    fc.assert(
      fc.property(fc.uint8Array(), (body) => {
        expect(detectImageFormat(Buffer.concat([header, body]))).toBe(format);
      }),
    );
  },
);

it.each([
  ['\0\0\0\x18ftypheic', 'heic'],
  ['\0\0\0\x18ftypmif1', 'heic'],
  ['BM\x46\0\0\0\0\0\0\0\x36\0', 'bmp'],
  ['\0\0\0\x18ftypmp42', undefined],
  ['RIFF\x24\0\0\0WAVE', undefined],
  ['BMW service', undefined],
  ['', undefined],
])('detects the header %j as %s', (header, expectedFormat) => {
  expect(detectImageFormat(Buffer.from(header, 'latin1'))).toBe(expectedFormat);
});

describe.each([
  ['jpeg', [0, 1, 2]],
  ['png', [0, 1, 2, 3, 4, 5, 6, 7]],
  ['webp', [0, 1, 2, 3, 8, 9, 10, 11]],
])('the %s signature', (format, signatureIndexes) => {
  const anySignatureIndex = fc.constantFrom(...signatureIndexes);

  it('does not match when any of its bytes differs', async () => {
    const header = await createHeader(format);

    fc.assert(
      fc.property(anySignatureIndex, fc.integer({ min: 1, max: 255 }), (index, bitMask) => {
        expect(detectImageFormat(header.with(index, header[index] ^ bitMask))).toBeUndefined();
      }),
    );
  });

  it('does not match when it is truncated', async () => {
    const header = await createHeader(format);

    fc.assert(
      fc.property(anySignatureIndex, (byteCount) => {
        expect(detectImageFormat(header.subarray(0, byteCount))).toBeUndefined();
      }),
    );
  });
});
