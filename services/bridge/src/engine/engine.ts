import type {
  EngineState,
  HostStatus,
  ImageSize,
  JobErrorCode,
  JobKind,
  RunningJob,
  Settings,
} from '@nearbrush/protocol';

export interface EngineJob {
  id: string;
  kind: JobKind;
  settings: Settings;
  /** Upright sRGB images without metadata. The engine must not modify them. */
  sourceFilePath?: string;
  referenceFilePath?: string;
  /** Where the engine writes its PNG or MP4. The worker removes it if the job does not succeed. */
  outputFilePath: string;
}

/** The worker derives the `stalled` and `stopping` phases, and keeps `progress` monotonic. */
export interface EngineProgress extends Omit<RunningJob, 'remoteId' | 'phase'> {
  phase: Exclude<RunningJob['phase'], 'stalled' | 'stopping'>;
}

export interface RunJobOptions {
  /** On abort, `runJob` rejects once the engine has stopped working on the job. */
  signal: AbortSignal;
  onProgress(progress: EngineProgress): void;
}

/** The bridge measures an image itself, and has no video decoder. */
export type EngineResult = { type: 'image' } | ({ type: 'video'; durationSec: number } & ImageSize);

export type ModelCatalog = Pick<HostStatus, 'models' | 'installedModels' | 'upscalerName'>;

export interface Engine {
  readonly state: Exclude<EngineState, 'disk_full'>;
  /** The worker awaits this before it claims each job. Rejects when `signal` aborts. */
  waitUntilReady(signal: AbortSignal): Promise<void>;
  /** Answers from memory in every state. */
  listModels(): ModelCatalog;
  runJob(job: EngineJob, options: RunJobOptions): Promise<EngineResult>;
}

/**
 * A job failure with a known cause. `message` never contains the prompt.
 * On `interrupted`, the worker runs the job again until it reaches the interruption limit.
 */
export class EngineError extends Error {
  constructor(
    readonly code: JobErrorCode,
    message: string,
  ) {
    super(message);
  }
}
