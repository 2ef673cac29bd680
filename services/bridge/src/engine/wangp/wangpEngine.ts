import { addAbortListener } from 'node:events';
import path from 'node:path';

import { emptyDirectory } from '../../system/emptyDirectory';
import { type Engine, EngineError, type EngineJob, type RunJobOptions } from '../engine';
import { type JobContext, runGeneration, runUpscale } from './jobs';
import { createModelRegistry } from './modelRegistry';
import { type LaunchOptions, launchWangp, type WangpProcess } from './process';
import type { Selection } from './selection';
import { superviseWangp, type SupervisorEvent } from './supervisor';

export type EngineEvent = SupervisorEvent | { type: 'selection_absent'; names: string[] };

export interface WangpEngineOptions extends LaunchOptions, Selection {
  /** A process to adopt, which saves a second start after setup. */
  runningWangp?: WangpProcess;
  /** How long WanGP may take to confirm a stop before it is restarted. */
  stopTimeoutMs: number;
  onEvent(event: EngineEvent): void;
}

export function createWangpEngine(
  options: WangpEngineOptions,
): Engine & { close(): Promise<void> } {
  const { engineDirectory, allowDownloads, stopTimeoutMs, onEvent } = options;
  const registry = createModelRegistry(options, path.join(engineDirectory, 'installed.json'));
  const adoptableProcesses = [options.runningWangp];

  const supervisor = superviseWangp({
    startProcess: async (signal) => adoptableProcesses.pop() ?? launchWangp(options, signal),
    async prepareProcess({ client }) {
      const names = await registry.refreshCatalog(client);
      if (names.length > 0) onEvent({ type: 'selection_absent', names });
    },
    onEvent,
  });

  async function dispatchJob(context: JobContext) {
    const { kind, settings } = context.job;
    if (kind === 'upscale') return runUpscale(context, registry.getCatalog().upscalerName);

    const model = registry.findModel(settings.modelKey);
    if (!model) throw new EngineError('engine_error', `No model for ${settings.modelKey}`);
    if (registry.isInstalled(model)) return runGeneration(context, model, true);
    if (!allowDownloads) throw new EngineError('model_download_failed', 'allowDownloads is false');

    // The download can succeed in a job that then fails, and a failed probe must not lose a result.
    return runGeneration(context, model, false).finally(() =>
      registry.probeModel(context.wangp.client, model.modelType).catch(() => undefined),
    );
  }

  async function runJob(job: EngineJob, { signal, onProgress }: RunJobOptions) {
    const wangp = await supervisor.waitForProcess(signal);
    let stopTimer: ReturnType<typeof setTimeout> | undefined;
    const abortListener = addAbortListener(signal, () => {
      stopTimer = setTimeout(() => wangp.kill(), stopTimeoutMs);
    });

    try {
      return await dispatchJob({ job, wangp, signal, onProgress });
    } catch (error) {
      // After a lost response, only a restart ensures that WanGP is not still running the job.
      if (error instanceof EngineError && error.code === 'interrupted') await wangp.kill();
      throw signal.aborted ? signal.reason : error;
    } finally {
      abortListener[Symbol.dispose]();
      clearTimeout(stopTimer);
      // A restart releases any file that WanGP holds open, and empties the directory again.
      await emptyDirectory(wangp.outputDirectory).catch(wangp.kill);
    }
  }

  return {
    get state() {
      return supervisor.getState();
    },
    async waitUntilReady(signal) {
      await supervisor.waitForProcess(signal);
    },
    listModels: registry.getCatalog,
    runJob,
    close: supervisor.close,
  };
}
