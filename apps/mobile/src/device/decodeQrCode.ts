import { decodeQR } from 'qr/decode.js';
import type { RawPixelData } from 'react-native-nitro-image';

const SUPPORTED_PIXEL_FORMATS = ['RGBA', 'RGBX', 'BGRA', 'BGRX', 'RGB'] as const;

/** Hermes has no TextDecoder, and a pairing code is ASCII. */
function decodeAscii(bytes: Uint8Array): string {
  return String.fromCharCode(...bytes);
}

/** Returns undefined when the pixels show no readable QR code. */
export function decodeQrCode(pixels: RawPixelData): string | undefined {
  const { buffer, width, height, pixelFormat } = pixels;
  const format = SUPPORTED_PIXEL_FORMATS.find((candidate) => candidate === pixelFormat);
  if (!format) throw new Error(`Unsupported pixelFormat: ${pixelFormat}`);

  const image = { width, height, data: new Uint8Array(buffer) };
  try {
    return decodeQR(image, { format, textDecoder: decodeAscii });
  } catch {
    return undefined;
  }
}
