import type { EngineJob } from '@nearbrush/bridge';
import { getUpscaledSize, type ImageSize, LIMITS } from '@nearbrush/protocol';
import sharp, { type Sharp } from 'sharp';

import { drawLandscapeSvg, selectPalette } from './landscape';

const CHANNEL_COUNT = 3;
const REFERENCE_SCALE = 0.3;

export async function renderImage(job: EngineJob): Promise<void> {
  const image = await createImage(job);
  await image.png({ compressionLevel: 1 }).toFile(job.outputFilePath);
}

async function createImage(job: EngineJob): Promise<Sharp> {
  const { prompt, seed, resolution } = job.settings;
  const [width = 1, height = 1] = resolution.split('x').map(Number);
  if (job.kind === 't2i') {
    return sharp(Buffer.from(drawLandscapeSvg({ prompt, seed, width, height }))).removeAlpha();
  }

  const source = sharp(job.sourceFilePath);
  const sourceSize = await source.metadata();
  if (job.kind === 'upscale') return source.resize(getUpscaledSize(sourceSize));
  return editImage(source, scaleToArea(sourceSize, width * height), job);
}

function scaleToArea({ width, height }: ImageSize, area: number): ImageSize {
  const scale = Math.sqrt(area / (width * height));
  const scaleSide = (side: number) => Math.min(Math.round(side * scale), LIMITS.maxImageSidePx);
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Keeps the shapes of the source in the colours of the prompt, and insets the reference. */
async function editImage(source: Sharp, size: ImageSize, job: EngineJob): Promise<Sharp> {
  const { ridge, horizon, zenith, sun } = selectPalette(job.settings.prompt);
  const colourMap = createColourMap([ridge, horizon, zenith, sun], job.settings.seed);
  const luminances = await source
    .resize({ ...size, fit: 'fill' })
    .flatten({ background: 'white' })
    .greyscale()
    .normalise()
    .raw()
    .toBuffer();
  const pixels = Buffer.alloc(luminances.length * CHANNEL_COUNT);
  luminances.forEach((luminance, index) => {
    pixels.writeUIntBE(colourMap[luminance] ?? 0, index * CHANNEL_COUNT, CHANNEL_COUNT);
  });

  const image = sharp(pixels, { raw: { ...size, channels: CHANNEL_COUNT } });
  if (!job.referenceFilePath) return image;
  const insetSide = Math.ceil(Math.min(size.width, size.height) * REFERENCE_SCALE);
  const inset = await sharp(job.referenceFilePath).resize(insetSide, insetSide).toBuffer();
  return image.composite([{ input: inset, gravity: 'southeast' }]);
}

/** Maps each luminance to 0xRRGGBB on a gradient from the darkest colour to the lightest. */
function createColourMap(hexColours: string[], seed: number): number[] {
  const sumChannels = (colour: Buffer) => colour.reduce((sum, value) => sum + value);
  const stops = hexColours
    .map((colour) => Buffer.from(colour.slice(1), 'hex'))
    .sort((first, second) => sumChannels(first) - sumChannels(second));
  const gamma = 0.9 + (seed % 7) / 10;

  return Array.from({ length: 256 }, (_, luminance) => {
    const position = (luminance / 255) ** gamma * (stops.length - 1);
    const blendChannel = (channel: number) =>
      stops.reduce((sum, stop, index) => {
        const weight = Math.max(0, 1 - Math.abs(position - index));
        return sum + weight * stop.readUInt8(channel);
      }, 0);
    return (blendChannel(0) << 16) | (blendChannel(1) << 8) | blendChannel(2);
  });
}
