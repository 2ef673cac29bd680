import { readFile, rename } from 'node:fs/promises';
import path from 'node:path';

import {
  EngineError,
  type EngineJob,
  type EngineProgress,
  type EngineResult,
  type RunJobOptions,
} from '../engine';
import { buildGenerationSettings } from './generationSettings';
import { isMaskEmpty, writeOpaqueCopy, writeUpscaledImage } from './images';
import type { WangpProcess } from './process';
import { advanceProgress } from './progress';
import type { GalleryItem } from './schemas';
import type { ModelChoice } from './selection';
import { waitForOutput } from './waitForOutput';

export interface JobContext extends RunJobOptions {
  job: EngineJob;
  wangp: Pick<WangpProcess, 'client' | 'outputDirectory'>;
}

export async function runGeneration(
  context: JobContext,
  model: ModelChoice,
  isInstalled: boolean,
): Promise<EngineResult> {
  const { job, wangp } = context;
  const { kind, settings, sourceFilePath, referenceFilePath } = job;
  const source = sourceFilePath && (await copyInput(context, sourceFilePath, 'source'));
  const reference = referenceFilePath && (await copyInput(context, referenceFilePath, 'reference'));
  const maskKeyword = kind === 'edit' && settings.autoMask ? settings.maskKeyword : undefined;
  const mask = source && maskKeyword && (await createMask(context, source, maskKeyword));

  const inputs = { source, reference, mask };
  const wangpSettings = await buildGenerationSettings(wangp.client, job, model, inputs);
  const initialPhase = isInstalled ? 'loading_model' : 'downloading_model';
  const output = await runWangpJob(context, initialPhase, () =>
    wangp.client.submitGeneration(wangpSettings),
  );

  await rename(getFilePath(context, output), job.outputFilePath);
  return kind === 'i2v' ? describeVideo(output) : { type: 'image' };
}

export async function runUpscale(context: JobContext, upscaler?: string): Promise<EngineResult> {
  const { sourceFilePath, outputFilePath } = context.job;
  if (!sourceFilePath) throw new EngineError('engine_error', 'An upscale needs sourceFilePath');

  let upscalerOutput: Buffer | undefined;
  if (upscaler) {
    const source = await copyInput(context, sourceFilePath, 'source');
    const output = await runWangpJob(context, 'generating', () =>
      context.wangp.client.submitUpscale(source, upscaler),
    );
    upscalerOutput = await readFile(getFilePath(context, output));
  }
  await writeUpscaledImage(sourceFilePath, outputFilePath, upscalerOutput);
  return { type: 'image' };
}

async function createMask(context: JobContext, source: string, keyword: string): Promise<string> {
  const output = await runWangpJob(context, 'masking', () =>
    context.wangp.client.submitMask(source, keyword, `${context.job.id}-mask`),
  );
  // WanGP reports success when it finds nothing.
  if (await isMaskEmpty(await readFile(getFilePath(context, output)))) {
    throw new EngineError('mask_empty', 'maskKeyword matched no pixel of the source');
  }
  return output.path;
}

async function runWangpJob(
  { job, wangp, signal, onProgress }: JobContext,
  phase: EngineProgress['phase'],
  submitJob: () => Promise<string>,
): Promise<GalleryItem> {
  signal.throwIfAborted();
  let progress: EngineProgress = { phase, progress: 0, step: 0, stepCount: job.settings.steps };
  onProgress(progress);

  return waitForOutput(wangp.client, await submitJob(), signal, (report) => {
    progress = advanceProgress(progress, report);
    onProgress(progress);
  });
}

async function copyInput({ job, wangp }: JobContext, filePath: string, role: string) {
  const fileName = `${job.id}-${role}.png`;
  await writeOpaqueCopy(filePath, path.join(wangp.outputDirectory, fileName));
  return `@outputs/${fileName}`;
}

function getFilePath({ wangp }: JobContext, output: GalleryItem): string {
  return path.join(wangp.outputDirectory, path.basename(output.path));
}

function describeVideo({ resolution, duration_seconds: durationSec }: GalleryItem): EngineResult {
  const [width, height] = resolution?.split('x').map(Number) ?? [];
  if (width && height && durationSec) return { type: 'video', width, height, durationSec };
  throw new EngineError('engine_error', 'The video lacks resolution or duration_seconds');
}
