import { randomUUID } from 'node:crypto';
import path from 'node:path';

import sharp from 'sharp';

import { createWangpEngine } from '../../../services/bridge/src/engine/wangp/wangpEngine';
import { createJobRequest } from '../../support/bridgeClient';
import { createFakeWangp, SELECTION } from '../../support/fakeWangp';

export function createEngineFixture(optionOverrides = {}, fakeWangp = createFakeWangp()) {
  const { rootDirectory, wangpDirectory, python } = fakeWangp;
  const engineDirectory = path.join(rootDirectory, 'engine');
  const events = [];
  const engine = createWangpEngine({
    ...SELECTION,
    wangpDirectory,
    python,
    engineDirectory,
    stopTimeoutMs: 30_000,
    onEvent: (event) => events.push(event),
    ...optionOverrides,
  });

  /** The source is 100×75 and of one `sourceColor`. */
  async function startJob(kind, settingOverrides = {}, sourceColor = '#ff0000') {
    const id = randomUUID();
    const sourceFilePath = path.join(rootDirectory, `${id}-input.png`);
    const create = { width: 100, height: 75, channels: 4, background: sourceColor };
    await sharp({ create }).toFile(sourceFilePath);

    const job = {
      ...createJobRequest({ id, kind, ...settingOverrides }),
      sourceFilePath: kind === 't2i' ? undefined : sourceFilePath,
      outputFilePath: path.join(rootDirectory, `${id}-output`),
    };
    const controller = new AbortController();
    const reports = [];
    const onProgress = (report) => reports.push(report);
    const result = engine.runJob(job, { signal: controller.signal, onProgress });
    return { ...job, controller, reports, result };
  }

  return {
    engine,
    engineDirectory,
    events,
    fakeWangp,
    startJob,
    waitUntilReady: () => engine.waitUntilReady(new AbortController().signal),

    /** Resolves to the path of the output. */
    async runJob(...parameters: Parameters<typeof startJob>) {
      const { result, outputFilePath } = await startJob(...parameters);
      await result;
      return outputFilePath;
    },

    async close() {
      await engine.close();
      fakeWangp.removeFiles();
    },
  };
}
