import { appendFileSync, mkdirSync } from 'node:fs';
import path from 'node:path';

import type { EngineJob } from '@nearbrush/bridge';
import type { ImageSize } from '@nearbrush/protocol';
import sharp from 'sharp';

import { renderVideo } from '../fake-host/renderVideo';
import { config } from './launchOptions';
import { type Arguments, throwError } from './toolCall';

const BLOCK_SIZE_PX = 16;
const UNMATCHED_KEYWORD_PATTERN = /unicorn/;

function resolveInput(wangpPath: unknown): string {
  const [, fileName] =
    /^@outputs\/(.+)/.exec(`${wangpPath}`) ?? throwError(`Forbidden: ${wangpPath}`);
  return path.join(config.save_path, fileName!);
}

function createCanvas(width: number, height: number, background: string) {
  return sharp({ create: { width, height, channels: 3, background } });
}

function negateImage(filePath: string) {
  return sharp(filePath).removeAlpha().negate();
}

function scaleToBlocks({ width, height }: ImageSize, scale: number): ImageSize {
  const scaleSide = (side: number) =>
    Math.max(1, Math.round((side * scale) / BLOCK_SIZE_PX)) * BLOCK_SIZE_PX;
  return { width: scaleSide(width), height: scaleSide(height) };
}

/** Without a `name` and the private configuration, `text` reaches the disk in three ways. */
async function saveOutput(
  name: unknown,
  extension: string,
  text: string,
  writeMedia: (filePath: string) => Promise<unknown>,
) {
  const fileName = `${name || text.replace(/[^\w -]/g, '').slice(0, 100)}.${extension}`;
  const filePath = path.join(config.save_path, fileName);
  mkdirSync(config.save_path, { recursive: true });
  await writeMedia(filePath);
  appendFileSync('console.txt', `Saved ${fileName}\n`);
  if (config.metadata_type !== 'none') appendFileSync(filePath, text);
  if (config.notification_on_generation) appendFileSync('notifications.txt', text);
  return { path: `@outputs/${fileName}`, role: 'final', description: text };
}

/** An image is a plain color, or the negative of its source. */
export async function renderGeneration(settings: Arguments, prompt: string) {
  const inputFilePaths = ['image_start', 'image_guide', 'image_refs', 'image_mask']
    .flatMap((key) => settings[key] ?? [])
    .map(resolveInput);
  await Promise.all(inputFilePaths.map((filePath) => sharp(filePath).metadata()));
  const [sourceFilePath] = inputFilePaths;

  // With a source, `resolution` is an area, and the source gives the aspect ratio.
  const [areaWidth = 0, areaHeight = 0] = `${settings.resolution}`.split('x').map(Number);
  const image = sourceFilePath
    ? negateImage(sourceFilePath)
    : createCanvas(areaWidth, areaHeight, 'teal');
  const size = await image.metadata();
  const scale = Math.sqrt((areaWidth * areaHeight) / (size.width * size.height));
  const { width, height } = scaleToBlocks(size, scale);

  if (!settings.image_mode)
    return saveVideo(settings, prompt, sourceFilePath, Math.min(width, height));
  return saveOutput(settings.output_filename, 'png', prompt, (filePath) =>
    image.resize(width, height).toFile(filePath),
  );
}

/** The frame count is rounded up to 4n + 1, so a video can be longer than requested. */
async function saveVideo(
  { force_fps, video_length, output_filename }: Arguments,
  prompt: string,
  sourceFilePath: string | undefined,
  shortSidePx: number,
) {
  const fps = Number(force_fps);
  const frameCount = Math.ceil((Math.round(parseFloat(`${video_length}`) * fps) - 1) / 4) * 4 + 1;
  const settings = { fps, durationSec: frameCount / fps, resolution: `${shortSidePx}p`, seed: 0 };
  let resolution = '';
  const output = await saveOutput(output_filename, 'mp4', prompt, async (outputFilePath) => {
    const job = { id: 'video', settings, sourceFilePath, outputFilePath } as EngineJob;
    const video = await renderVideo(job, new AbortController().signal);
    if (video.type === 'video') resolution = `${video.width}x${video.height}`;
  });
  return { ...output, resolution, duration_seconds: settings.durationSec };
}

/** A keyword that matches nothing gives a black mask, and no error. */
export async function renderMask({ media_id: sourcePath, keywords, name }: Arguments) {
  const { width, height } = await sharp(resolveInput(sourcePath)).metadata();
  const color = UNMATCHED_KEYWORD_PATTERN.test(`${keywords}`) ? 'black' : 'white';
  const mask = createCanvas(width, height, color);
  return saveOutput(name, 'png', `${keywords}`, (filePath) => mask.toFile(filePath));
}

/** The sides are rounded, so the result is not always exactly twice the source. */
export async function renderUpscale(sourcePath: unknown) {
  const image = negateImage(resolveInput(sourcePath));
  image.resize(scaleToBlocks(await image.metadata(), 2));
  const name = `${path.parse(`${sourcePath}`).name}_post`;
  return saveOutput(name, 'png', '', (filePath) => image.toFile(filePath));
}
