import { EventEmitter, once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

import type { Engine } from '../engine';
import type { WangpProcess } from './process';

const MIN_RESTART_DELAY_MS = 250;
const MAX_RESTART_DELAY_MS = 60_000;

export type SupervisorEvent =
  { type: 'engine_ready' | 'engine_exited' } | { type: 'engine_start_failed'; reason: string };

interface SupervisorOptions {
  startProcess(signal: AbortSignal): Promise<WangpProcess>;
  /** Runs before each new process counts as ready. */
  prepareProcess(wangp: WangpProcess): Promise<void>;
  onEvent(event: SupervisorEvent): void;
}

/** Keeps one WanGP process running until `close`, restarting it with exponential backoff. */
export function superviseWangp({ startProcess, prepareProcess, onEvent }: SupervisorOptions) {
  const closeController = new AbortController();
  const { signal } = closeController;
  const emitter = new EventEmitter();
  let state: Engine['state'] = 'starting';
  let wangp: WangpProcess | undefined;

  async function runProcess(): Promise<SupervisorEvent> {
    try {
      state = 'starting';
      wangp = await startProcess(signal);
      signal.throwIfAborted();
      await prepareProcess(wangp);
      state = 'ready';
      onEvent({ type: 'engine_ready' });
      emitter.emit('ready');
      await wangp.exited;
      return { type: 'engine_exited' };
    } catch (error) {
      await wangp?.kill();
      return { type: 'engine_start_failed', reason: (error as Error).message };
    } finally {
      state = 'unavailable';
    }
  }

  async function runUntilClosed() {
    let delayMs = MIN_RESTART_DELAY_MS;
    while (!signal.aborted) {
      const startTimeMs = performance.now();
      const event = await runProcess();
      if (!signal.aborted) onEvent(event);

      if (performance.now() - startTimeMs > MAX_RESTART_DELAY_MS) delayMs = MIN_RESTART_DELAY_MS;
      await sleep(delayMs, undefined, { signal }).catch(() => undefined);
      delayMs = Math.min(delayMs * 2, MAX_RESTART_DELAY_MS);
    }
  }

  const closed = runUntilClosed();

  return {
    getState: () => state,

    async waitForProcess(waitSignal: AbortSignal): Promise<WangpProcess> {
      while (state !== 'ready' || !wangp) await once(emitter, 'ready', { signal: waitSignal });
      return wangp;
    },

    async close() {
      closeController.abort();
      await Promise.all([wangp?.kill(), closed]);
    },
  };
}
