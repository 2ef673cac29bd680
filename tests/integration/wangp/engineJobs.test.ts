import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import sharp from 'sharp';
import { afterAll, afterEach, expect, it } from 'vitest';

import { waitUntil } from '../../support/bridgeClient';
import { findFilesContaining } from '../../support/bridgeHost';
import { createEngineFixture } from './engineFixture';

const { engine, engineDirectory, fakeWangp, startJob, runJob, close } = createEngineFixture();

afterEach(fakeWangp.resumeJobs);
afterAll(close);

async function readFirstPixel(filePath) {
  return [
    ...(await sharp(filePath).extract({ left: 0, top: 0, width: 1, height: 1 }).raw().toBuffer()),
  ];
}

it('reports the step and the remaining time', async () => {
  fakeWangp.pauseJobs();
  const { reports, result } = await startJob('t2i');

  const report = await waitUntil(() => reports.find(({ step }) => step > 0));
  fakeWangp.resumeJobs();
  await result;

  expect(report).toEqual({ phase: 'generating', progress: 36, step: 1, stepCount: 4, etaSec: 3 });
});

it('reports downloading_model for the first job of a missing model only', async () => {
  const initialPhases = [];
  for (let jobCount = 0; jobCount < 2; jobCount++) {
    const { reports, result } = await startJob('t2i', { modelKey: 'image-full' });
    await result;
    initialPhases.push(reports[0].phase);
  }

  expect(initialPhases).toEqual(['downloading_model', 'loading_model']);
  expect(engine.listModels().installedModels).toContain('image-full');
});

it('reports masking before a masked edit', async () => {
  const { reports, result } = await startJob('edit', { autoMask: true, maskKeyword: 'coat' });
  await result;

  expect(reports[0].phase).toBe('masking');
});

it('accepts the next job on the same WanGP as soon as a stopped job rejects', async () => {
  fakeWangp.pauseJobs();
  const { controller, reports, result } = await startJob('t2i');
  await waitUntil(() => reports.length > 0);
  const pid = fakeWangp.getPid();

  controller.abort();
  await expect(result).rejects.toBe(controller.signal.reason);
  fakeWangp.resumeJobs();
  await runJob('t2i');

  expect(fakeWangp.getPid()).toBe(pid);
});

it('gives WanGP white in place of transparent pixels', async () => {
  const negativeFilePath = await runJob('edit', {}, '#ff000000');

  expect(await readFirstPixel(negativeFilePath)).toEqual([0, 0, 0]);
});

it('combines the colors of the upscaler with the transparency of the source', async () => {
  const negativeFilePath = await runJob('upscale', {}, '#ffffff80');

  expect(await readFirstPixel(negativeFilePath)).toEqual([0, 0, 0, 0x80]);
});

it.each(['t2i', 'i2v'])(
  'leaves the prompt of a %s job in no file, its output included',
  async (kind) => {
    await runJob(kind, { prompt: 'zq7marker' });

    expect(findFilesContaining(fakeWangp.rootDirectory, 'zq7marker')).toEqual([]);
  },
);

it('empties the output directory after a failure', async () => {
  fakeWangp.failNextJob('out_of_vram');

  await expect(runJob('edit')).rejects.toMatchObject({ code: 'out_of_memory' });

  expect(readdirSync(path.join(engineDirectory, 'outputs'))).toEqual([]);
});

it('leaves the configuration of the owner unchanged', async () => {
  await runJob('t2i');

  const ownerConfig = readFileSync(path.join(fakeWangp.wangpDirectory, 'wgp_config.json'), 'utf8');
  expect(JSON.parse(ownerConfig)).toMatchObject({
    metadata_type: 'metadata',
    save_path: 'outputs',
  });
});
