import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { onTestFinished, vi } from 'vitest';

import { startFakeHost } from '../../dev/fake-host/fakeHost';
import { createJobRequest, pairClient } from './bridgeClient';
import { createImage } from './bridgeImages';
import { readPeakMemoryMb } from './peakMemory';

const MEMORY_CAP_MB = 500;

export function createDataDirectory() {
  const dataDirectory = mkdtempSync(join(tmpdir(), 'nearbrush-bridge-test-'));
  onTestFinished(() => rmSync(dataDirectory, { recursive: true }));
  return dataDirectory;
}

/** Starts a fake host for the current test, and pairs one device with it. */
export async function startPairedHost({ deviceId, isPaused, ...options } = {}) {
  const events = [];
  const onEvent = (event) => events.push(event);
  const host = await startFakeHost({ stepIntervalMs: 0, onEvent, ...options });
  onTestFinished(host.close);
  if (isPaused) host.pause();

  // Rendering full-size images would take most of the time of these tests.
  const { runJob } = host.engine;
  host.engine.runJob = (job, runOptions) => {
    const resolution = job.settings.resolution.replace('1024x1024', '64x64');
    return runJob({ ...job, settings: { ...job.settings, resolution } }, runOptions);
  };
  return { host, events, client: await pairClient(host, deviceId) };
}

/** Kills `child` above the cap. `ulimit` would also count the address space that V8 reserves. */
function enforceMemoryCap(child) {
  const timer = setInterval(
    () => readPeakMemoryMb(child.pid) > MEMORY_CAP_MB && child.kill('SIGKILL'),
    10,
  );
  child.on('exit', () => clearInterval(timer));
}

/** Runs the fake host as a separate process, under a memory cap on Linux. */
export async function spawnHost(flags = []) {
  const args = ['--import', 'tsx', 'dev/fake-host/main.ts', '--port', '0', ...flags];
  const child = spawn(process.execPath, args, { stdio: ['ignore', 'pipe', 'inherit'] });
  const exit = once(child, 'exit');
  if (process.platform === 'linux') enforceMemoryCap(child);

  async function kill(signal) {
    child.kill(signal);
    await exit;
  }

  let output = '';
  for await (const line of createInterface(child.stdout)) {
    output += line;
    const [, port, pin] = /Port +(\d+) +PIN +(\d+)/.exec(output) ?? [];
    if (pin) return { baseUrl: `https://127.0.0.1:${port}`, pin, kill };
  }
  throw new Error(`The fake host exited without printing its port and PIN: ${output}`);
}

/** Enqueues a job that runs until it is stopped, and waits until it has started. */
export async function startHangingJob({ host, client }, options?) {
  host.hangNextJob();
  const jobId = await client.enqueueJob(options);
  await client.waitUntilRunning(jobId);
  return jobId;
}

/** Starts a job that ignores a stop request, and succeeds when `finishJob` is called. */
export async function startControlledJob({ host, client }) {
  let finishJob;
  const completion = new Promise((resolve) => (finishJob = resolve));
  onTestFinished(() => finishJob());
  vi.spyOn(host.engine, 'runJob').mockImplementationOnce(async ({ outputFilePath }) => {
    await createImage().toFile(outputFilePath);
    await completion;
    return { type: 'image' };
  });
  const jobId = await client.enqueueJob();
  await client.waitUntilRunning(jobId);
  return { jobId, finishJob };
}

/** Inserts queued jobs in one statement, where a request for each would take too long. */
export function insertQueuedJobs({ host, client }, jobCount) {
  const sql = `
    WITH RECURSIVE numbers (value) AS (SELECT 1 UNION ALL SELECT value + 1 FROM numbers LIMIT ?)
    INSERT INTO jobs (deviceId, id, kind, createdAt, padding, settingsJson)
    SELECT ?, printf('%08x-0000-4000-8000-000000000000', value), 't2i', ?, x'', ? FROM numbers`;
  const settingsJson = JSON.stringify(createJobRequest().settings);
  host.database.prepare(sql).run(jobCount, client.deviceId, new Date().toISOString(), settingsJson);
}

export function listStartedJobIds(host) {
  return host.engine.startedJobs.map(({ id }) => id);
}

export function findFilesContaining(directory, text) {
  return readdirSync(directory, { recursive: true }).filter((name) => {
    try {
      return readFileSync(join(directory, name)).includes(text);
    } catch (error) {
      // The entry is a directory, or a running process has removed it.
      if (['EISDIR', 'ENOENT'].includes(error.code)) return false;
      throw error;
    }
  });
}
