import { createReadStream } from 'node:fs';
import { buffer } from 'node:stream/consumers';

import type { ImageSize } from '@nearbrush/protocol';
import sharp from 'sharp';

import { RequestError } from '../errors';

const THUMBNAIL_SIDE_PX = 384;
const SIGNATURE_SIZE_BYTES = 12;
const SIGNATURE_PATTERN = /^(\xff\xd8\xff|\x89PNG|RIFF.{4}WEBP)/s;
const ENCODER_OPTIONS = {
  // Optimized Huffman tables would need the coefficients of the whole image in memory.
  jpeg: { quality: 92, optimiseCoding: false },
  png: { adaptiveFiltering: true },
};

// The cache would keep deleted files open and their pixels in memory.
sharp.cache(false);

/** The upright size of an image, and the format in which the bridge stores it. */
export interface ImageInfo extends ImageSize {
  format: keyof typeof ENCODER_OPTIONS;
}

/** Reads the header only. */
export async function inspectImage(filePath: string): Promise<ImageInfo> {
  // Checking the signature first keeps the bytes away from the other decoders of libvips.
  const signature = await buffer(createReadStream(filePath, { end: SIGNATURE_SIZE_BYTES - 1 }));
  if (!SIGNATURE_PATTERN.test(signature.toString('latin1'))) {
    throw new RequestError('unsupported_image', 'Expected a JPEG, PNG or WebP image');
  }
  const header = await sharp(filePath, { limitInputPixels: false }).metadata();
  // WebP is converted, because its encoder needs a gigabyte for the largest images and can fail.
  const format = header.format === 'png' || header.hasAlpha ? 'png' : 'jpeg';
  return { ...header.autoOrient, format };
}

/** Writes the image upright, as 8-bit sRGB. sharp copies no metadata unless it is asked to. */
export async function writeNormalizedImage(
  inputPath: string,
  outputPath: string,
  format: ImageInfo['format'],
): Promise<void> {
  // Many camera files cause decoder warnings, on which sharp fails by default.
  await sharp(inputPath, { autoOrient: true, failOn: 'error' })
    .toFormat(format, ENCODER_OPTIONS[format])
    .toFile(outputPath);
}

export async function writeThumbnail(inputPath: string, outputPath: string): Promise<void> {
  await sharp(inputPath)
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg()
    .toFile(outputPath);
}
