import { spawn } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { waitUntil } from '../../support/bridgeClient';
import { createFakeWangp, isProcessRunning, SELECTION } from '../../support/fakeWangp';
import { createEngineFixture } from './engineFixture';

function startEngine(optionOverrides?, fakeWangp?) {
  const fixture = createEngineFixture(optionOverrides, fakeWangp);
  onTestFinished(fixture.close);
  return fixture;
}

it('rejects with interrupted when WanGP crashes during a job', async () => {
  const { fakeWangp, events, runJob } = startEngine();
  fakeWangp.failNextJob('crash');

  await expect(runJob('t2i')).rejects.toMatchObject({ code: 'interrupted' });
  expect(events).toContainEqual({ type: 'engine_exited' });
});

it('restarts a WanGP that does not confirm a stop', async () => {
  const { fakeWangp, startJob, runJob } = startEngine({ stopTimeoutMs: 1 });
  fakeWangp.failNextJob('hang');
  const { controller, reports, result } = await startJob('t2i');
  await waitUntil(() => reports.some(({ progress }) => progress > 0));

  controller.abort();

  await expect(result).rejects.toBe(controller.signal.reason);
  await expect(runJob('t2i')).resolves.toBeDefined();
});

it('logs the output of a failed start, and tries again', async () => {
  const fakeWangp = createFakeWangp();
  const entryFilePath = path.join(fakeWangp.wangpDirectory, 'wgp.py');
  const entryScript = readFileSync(entryFilePath);
  writeFileSync(entryFilePath, 'throw "No module named torch"');
  const { events, engineDirectory, waitUntilReady } = startEngine({}, fakeWangp);

  const event = await waitUntil(() => events[0]);
  writeFileSync(entryFilePath, entryScript);
  await waitUntilReady();

  const logFilePath = path.join(engineDirectory, 'startup.log');
  expect(event).toEqual({
    type: 'engine_start_failed',
    reason: expect.stringContaining(logFilePath),
  });
  expect(readFileSync(logFilePath, 'utf8')).toContain('No module named torch');
});

it('does not kill another program that has the recorded pid', async () => {
  const otherProcess = spawn('cat', { detached: true });
  onTestFinished(() => void otherProcess.kill());
  const fakeWangp = createFakeWangp();
  mkdirSync(path.join(fakeWangp.rootDirectory, 'engine'));
  writeFileSync(path.join(fakeWangp.rootDirectory, 'engine/pid'), `${otherProcess.pid}`);

  await startEngine({}, fakeWangp).waitUntilReady();

  expect(isProcessRunning(otherProcess.pid)).toBe(true);
});

it('lists the installed models of the previous run while WanGP starts', async () => {
  const previous = startEngine();
  await previous.waitUntilReady();
  await previous.engine.close();

  const { engine } = startEngine({}, previous.fakeWangp);

  expect(engine.state).toBe('starting');
  expect(engine.listModels().installedModels).toEqual(['image-small', 'image-medium', 'video']);
});

describe('without downloads, and with entries that WanGP lacks', () => {
  let fixture;

  beforeAll(async () => {
    const models = {
      'image-small': { modelType: 'retired', steps: 4 },
      'image-medium': { modelType: 'gouache_8b', steps: 4, sizeGb: 7.5, loras: ['gone.bin'] },
      'image-full': SELECTION.models['image-full'],
    };
    fixture = createEngineFixture({ allowDownloads: false, models, upscaler: 'lost' });
    await fixture.waitUntilReady();
  });

  afterAll(() => fixture.close());

  it('names the absent entries', () => {
    const names = ['retired', 'gone.bin', 'lost'];
    expect(fixture.events).toContainEqual({ type: 'selection_absent', names });
  });

  it('lists the others, with their given or estimated size', () => {
    expect(fixture.engine.listModels()).toEqual({
      models: [
        { key: 'image-medium', name: 'gouache_8b', sizeGb: 7.5, steps: 4, loras: [] },
        { key: 'image-full', name: 'Gouache Studio 8B', sizeGb: 18, steps: 30, loras: [] },
      ],
      installedModels: ['image-medium'],
    });
  });

  it('fails a job whose model is not installed', async () => {
    const result = fixture.runJob('t2i', { modelKey: 'image-full' });

    await expect(result).rejects.toMatchObject({ code: 'model_download_failed' });
  });

  it('upscales by resampling', async () => {
    const metadata = await sharp(await fixture.runJob('upscale', {}, '#ff000080')).metadata();

    expect(metadata).toMatchObject({ format: 'png', width: 200, height: 150, hasAlpha: true });
  });
});
