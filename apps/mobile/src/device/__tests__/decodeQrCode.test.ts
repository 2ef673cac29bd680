import { formatPairingCode } from '@nearbrush/protocol';
import { encodeQR } from 'qr';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';

import { decodeQrCode } from '../decodeQrCode';

const SIDE_PX = 640;
const PAIRING_CODE = formatPairingCode({
  addresses: ['192.168.1.20', '100.101.102.103', 'fd7a:115c:a1e0::1', 'studio-pc.local'],
  port: 47810,
  certificateSha256: '7f3a91c20b44e8d1'.repeat(4),
  pin: '482913',
});

/** The code at half of the frame's width: rotated, blurred and low in contrast. */
async function renderFrame() {
  const code = await sharp(Buffer.from(encodeQR(PAIRING_CODE, 'svg', { border: 4 })))
    .resize(SIDE_PX / 2)
    .rotate(12, { background: 'transparent' })
    .toBuffer();
  const frame = await sharp({
    create: { width: SIDE_PX, height: SIDE_PX, channels: 4, background: '#bbb' },
  })
    .composite([{ input: code }])
    .png()
    .toBuffer();
  return sharp(frame).blur(0.8);
}

async function readPixels(image, pixelFormat = 'RGBA') {
  const { buffer } = Uint8Array.from(await image.raw().toBuffer());
  return { buffer, width: SIDE_PX, height: SIDE_PX, pixelFormat };
}

it('decodes a pairing code from RGBA pixels', async () => {
  expect(decodeQrCode(await readPixels(await renderFrame()))).toBe(PAIRING_CODE);
});

it('decodes a pairing code from RGB pixels', async () => {
  const frame = await renderFrame();

  expect(decodeQrCode(await readPixels(frame.removeAlpha(), 'RGB'))).toBe(PAIRING_CODE);
});

it('decodes a light code on a dark background', async () => {
  const frame = await renderFrame();

  expect(decodeQrCode(await readPixels(frame.negate({ alpha: false })))).toBe(PAIRING_CODE);
});

it('decodes without TextDecoder, which Hermes lacks', async () => {
  const pixels = await readPixels(await renderFrame());
  const decodeSpy = vi.spyOn(TextDecoder.prototype, 'decode');
  onTestFinished(() => decodeSpy.mockRestore());

  decodeQrCode(pixels);

  expect(decodeSpy).not.toHaveBeenCalled();
});

it('returns undefined for an unreadable code', async () => {
  const frame = await renderFrame();

  expect(decodeQrCode(await readPixels(frame.blur(20)))).toBeUndefined();
});

it('throws for an unsupported pixelFormat', () => {
  expect(() => decodeQrCode({ pixelFormat: 'unknown' })).toThrow('pixelFormat: unknown');
});
