import { EventEmitter, once } from 'node:events';

import {
  type Engine,
  EngineError,
  type EngineJob,
  type EngineProgress,
  type RunJobOptions,
} from '@nearbrush/bridge';
import type { JobErrorCode, Model, ModelKey } from '@nearbrush/protocol';

import { renderImage } from './renderImage';
import { renderVideo } from './renderVideo';

const DOWNLOAD_STEP_COUNT = 4;
// Without a timer, a step takes one default polling interval.
const POLLED_STEP_DURATION_MS = 3000;

const MODELS: Model[] = [
  { key: 'image-small', name: 'Small image model', sizeGb: 8, steps: 4, loras: [] },
  {
    key: 'image-medium',
    name: 'Medium image model',
    sizeGb: 18,
    steps: 8,
    loras: ['fine-detail.safetensors'],
  },
  { key: 'image-full', name: 'Full image model', sizeGb: 34, steps: 30, loras: [] },
  { key: 'video', name: 'Video model', sizeGb: 29, steps: 4, loras: [] },
];

export interface FakeEngine extends Engine {
  startedJobs: EngineJob[];
  advanceStep(): void;
  failNextJob(errorCode: JobErrorCode): void;
  /** The next job makes no progress until it is stopped. */
  hangNextJob(): void;
  /** Holds the worker before it claims a job. A running job continues. */
  pause(): void;
  resume(): void;
}

/** A job takes one step for each `advanceStep` call, and one every `stepIntervalMs` if given. */
export function createFakeEngine(stepIntervalMs?: number): FakeEngine {
  const emitter = new EventEmitter();
  const installedModels = new Set<ModelKey>(['image-small', 'image-medium']);
  const pendingFaults: (JobErrorCode | 'hang')[] = [];
  const startedJobs: EngineJob[] = [];
  let isPaused = false;

  const advanceStep = () => void emitter.emit('step');

  async function simulateSteps({ settings }: EngineJob, { signal, onProgress }: RunJobOptions) {
    const stepCount = settings.steps;
    const stepDurationSec = (stepIntervalMs ?? POLLED_STEP_DURATION_MS) / 1000;

    async function runStep(phase: EngineProgress['phase'], step = 0) {
      const etaSec = phase === 'generating' ? (stepCount - step) * stepDurationSec : undefined;
      onProgress({ phase, progress: (100 * step) / stepCount, step, stepCount, etaSec });
      const timer =
        stepIntervalMs === undefined ? undefined : setTimeout(advanceStep, stepIntervalMs);
      await once(emitter, 'step', { signal }).finally(() => clearTimeout(timer));
    }

    const fault = pendingFaults.shift();
    while (fault === 'hang') await runStep('generating');
    if (fault) throw new EngineError(fault, `Injected job failure ${fault}`);

    const model = MODELS.find(({ key }) => key === settings.modelKey);
    if (model && !installedModels.has(model.key)) {
      for (let step = 0; step < DOWNLOAD_STEP_COUNT; step += 1) await runStep('downloading_model');
      installedModels.add(model.key);
    }
    if (settings.autoMask) await runStep('masking');
    for (let step = 0; step < stepCount; step += 1) await runStep('generating', step);
    onProgress({ phase: 'generating', progress: 100, step: stepCount, stepCount, etaSec: 0 });
  }

  return {
    state: 'ready',
    async waitUntilReady(signal) {
      while (isPaused) await once(emitter, 'resume', { signal });
    },
    listModels: () => ({
      models: MODELS,
      installedModels: Array.from(installedModels),
      upscalerName: 'Detail upscaler',
    }),
    async runJob(job, options) {
      startedJobs.push(job);
      await simulateSteps(job, options);
      if (job.kind === 'i2v') return renderVideo(job, options.signal);
      await renderImage(job);
      return { type: 'image' };
    },

    startedJobs,
    advanceStep,
    failNextJob: (errorCode) => void pendingFaults.push(errorCode),
    hangNextJob: () => void pendingFaults.push('hang'),
    pause() {
      isPaused = true;
    },
    resume() {
      isPaused = false;
      emitter.emit('resume');
    },
  };
}
