import { writeFile } from 'node:fs/promises';

import type { EngineJob, EngineResult } from '@nearbrush/bridge';
import type { ImageSize } from '@nearbrush/protocol';
import sharp from 'sharp';

const MAX_ASPECT_RATIO = 3;
const PAN_FRACTION = 0.2;

/** Encodes an H.264 MP4 that pans across the source image. */
export async function renderVideo(job: EngineJob, signal: AbortSignal): Promise<EngineResult> {
  const { fps = 1, durationSec = 1, resolution, seed } = job.settings;
  const source = sharp(job.sourceFilePath);
  const size = getFrameSize(await source.metadata(), parseInt(resolution, 10));
  const panWidth = Math.round(size.width * PAN_FRACTION);
  const panHeight = Math.round(size.height * PAN_FRACTION);
  const { data, info } = await source
    .resize(size.width + panWidth, size.height + panHeight)
    .flatten({ background: 'white' })
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const raw = { width: info.width, height: info.height, channels: info.channels };

  const frameCount = Math.round(fps * durationSec);
  const encoder = await createEncoder();
  try {
    Object.assign(encoder, size, { frameRate: fps, speed: 10, quantizationParameter: 24 });
    // All encoders of a process share one in-memory file system.
    encoder.outputFilename = `${job.id}.mp4`;
    encoder.initialize();
    for (let frameIndex = 0; frameIndex < frameCount && !signal.aborted; frameIndex += 1) {
      const fraction = frameIndex / frameCount;
      const left = Math.round(panWidth * (seed % 2 === 0 ? fraction : 1 - fraction));
      const region = { ...size, left, top: Math.round(panHeight * (1 - fraction)) };
      encoder.addFrameRgba(await sharp(data, { raw }).extract(region).raw().toBuffer());
    }
    encoder.finalize();
    const bytes = encoder.FS.readFile(encoder.outputFilename);
    encoder.FS.unlink(encoder.outputFilename);
    signal.throwIfAborted();
    await writeFile(job.outputFilePath, bytes);
  } finally {
    encoder.delete();
  }
  return { type: 'video', ...size, durationSec: frameCount / fps };
}

async function createEncoder() {
  const library = await import('h264-mp4-encoder');
  // Node puts the exports of this bundle under `default`, and tsx and Babel do not.
  return (library.default ?? library).createH264MP4Encoder();
}

/** H.264 needs even dimensions. */
function getFrameSize({ width, height }: ImageSize, shortSidePx: number): ImageSize {
  const scaleSide = (side: number) => {
    const ratio = Math.min(side / Math.min(width, height), MAX_ASPECT_RATIO);
    return 2 * Math.round((shortSidePx * ratio) / 2);
  };
  return { width: scaleSide(width), height: scaleSide(height) };
}
