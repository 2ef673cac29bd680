import { copyFile } from 'node:fs/promises';

import { getUpscaledSize } from '@nearbrush/protocol';
import sharp from 'sharp';

/** Puts transparent areas on white. Dropping the alpha channel would expose their hidden colors. */
export async function writeOpaqueCopy(sourceFilePath: string, targetFilePath: string) {
  const { format, hasAlpha } = await sharp(sourceFilePath).metadata();
  if (format === 'png' && !hasAlpha) return copyFile(sourceFilePath, targetFilePath);
  // The GPU is idle while this runs, and the copy lasts for one job, so it is not compressed.
  await sharp(sourceFilePath)
    .flatten({ background: 'white' })
    .png({ compressionLevel: 0 })
    .toFile(targetFilePath);
}

export async function isMaskEmpty(mask: Buffer): Promise<boolean> {
  const { channels } = await sharp(mask).stats();
  return channels[0]?.max === 0;
}

/**
 * Writes a PNG of exactly twice the source's size, with the source's transparency. Its colors come
 * from `upscalerOutput`, whose sides WanGP may have rounded, or else from the source itself.
 */
export async function writeUpscaledImage(
  sourceFilePath: string,
  outputFilePath: string,
  upscalerOutput?: Buffer,
) {
  const metadata = await sharp(sourceFilePath).metadata();
  const resizeImage = (input: string | Buffer) =>
    sharp(input).resize({ ...getUpscaledSize(metadata), fit: 'fill' });

  const image = resizeImage(upscalerOutput ?? sourceFilePath);
  if (upscalerOutput && metadata.hasAlpha) {
    image.joinChannel(await resizeImage(sourceFilePath).extractChannel('alpha').png().toBuffer());
  }
  await image.png().toFile(outputFilePath);
}
