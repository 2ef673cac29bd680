import { setTimeout as sleep } from 'node:timers/promises';

import type { EngineState, RunningJob } from '@nearbrush/protocol';

import type { BridgeContext } from '../context';
import { describeError } from '../errors';
import { removeUnusedMedia } from '../media/erasure';
import { createProgressTracker, type ProgressTracker } from './progressTracker';
import { recordInterruption, runJob } from './runJob';

const MIN_FREE_DISK_GB = 1;
const RETRY_DELAY_MS = 1000;

interface ActiveRun {
  sequence: number;
  controller: AbortController;
  tracker: ProgressTracker;
}

export type Worker = ReturnType<typeof startWorker>;

/** Runs the jobs of all devices, one at a time, in the order in which they were accepted. */
export function startWorker(context: BridgeContext) {
  const { engine, hardwareProbe, jobStore } = context;
  const shutdownController = new AbortController();
  const { signal } = shutdownController;
  let activeRun: ActiveRun | undefined;
  let resumeLoop = () => {};

  const isDiskFull = async () => (await hardwareProbe.getHardware()).freeDiskGb < MIN_FREE_DISK_GB;
  const waitBeforeRetry = () => sleep(RETRY_DELAY_MS, undefined, { signal }).catch(() => {});

  async function runNextJob() {
    await engine.waitUntilReady(signal);
    if (await isDiskFull()) return waitBeforeRetry();
    const job = jobStore.findFirstUnfinishedJob();
    if (!job || signal.aborted) return;

    const controller = new AbortController();
    const tracker = createProgressTracker();
    activeRun = { sequence: job.sequence, controller, tracker };
    try {
      await runJob(context, job, controller.signal, tracker);
    } finally {
      activeRun = undefined;
    }
  }

  async function runLoop() {
    while (!signal.aborted) {
      try {
        const job = jobStore.findFirstUnfinishedJob();
        if (!job) {
          await new Promise<void>((resolve) => (resumeLoop = resolve));
          continue;
        }
        // Between runs, a job has this state only after a crash or a failed commit.
        if (job.state === 'running') recordInterruption(context, job);
        else await runNextJob();
        await removeUnusedMedia(context);
      } catch (error) {
        if (signal.aborted) return;
        const message = `Worker failed: ${describeError(error)}`;
        context.emitEvent({ type: 'internal_error', message });
        await waitBeforeRetry();
      }
    }
  }
  const loopCompletion = runLoop();

  return {
    /** Call after a commit that added, stopped or erased jobs. */
    notifyQueueChanged(): void {
      resumeLoop();
      if (!activeRun) return;
      const job = jobStore.findJobBySequence(activeRun.sequence);
      if (!job || job.isStopRequested) activeRun.controller.abort();
    },

    getEngineState: async (): Promise<EngineState> =>
      (await isDiskFull()) ? 'disk_full' : engine.state,

    getRunningJob(deviceId: string): RunningJob | undefined {
      if (!activeRun) return undefined;
      const job = jobStore.findJobBySequence(activeRun.sequence);
      if (job?.deviceId !== deviceId || job.state !== 'running') return undefined;
      const runningJob = { remoteId: job.id, ...activeRun.tracker.getProgress() };
      return job.isStopRequested
        ? { ...runningJob, phase: 'stopping', etaSec: undefined }
        : runningJob;
    },

    async close(): Promise<void> {
      shutdownController.abort();
      activeRun?.controller.abort();
      resumeLoop();
      await loopCompletion;
    },
  };
}
