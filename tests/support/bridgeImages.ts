import sharp from 'sharp';

export function createImage(width = 64, height = 48, background = 'teal') {
  return sharp({ create: { width, height, channels: 3, background } });
}

/** Returns the brightness of the four quadrants in reading order, each from 0 to 3. */
export async function readQuadrants(input) {
  const image = sharp(input).resize(2, 2, { fit: 'fill', kernel: 'nearest' });
  return Array.from(await image.greyscale().raw().toBuffer(), (value) => Math.round(value / 85));
}

// For each EXIF orientation, the stored quadrants that a viewer displays as 0, 1, 2, 3.
const STORED_QUADRANTS = {
  1: [0, 1, 2, 3],
  2: [1, 0, 3, 2],
  3: [3, 2, 1, 0],
  4: [2, 3, 0, 1],
  5: [0, 2, 1, 3],
  6: [1, 3, 0, 2],
  7: [3, 1, 2, 0],
  8: [2, 0, 3, 1],
};

/** A JPEG that is 64x32 with the quadrants 0, 1, 2, 3 once `orientation` is applied. */
export function createOrientedPhoto(orientation) {
  const pixels = Buffer.from(STORED_QUADRANTS[orientation].map((value) => value * 85));
  const [width, height] = orientation < 5 ? [64, 32] : [32, 64];
  return sharp(pixels, { raw: { width: 2, height: 2, channels: 1 } })
    .resize(width, height, { fit: 'fill', kernel: 'nearest' })
    .withMetadata({ orientation })
    .jpeg();
}
