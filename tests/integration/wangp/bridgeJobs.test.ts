import { statSync } from 'node:fs';

import { formatSecurityCode, MODES } from '@nearbrush/protocol';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';

import { waitUntil } from '../../support/bridgeClient';
import { findFilesContaining } from '../../support/bridgeHost';
import { startBridgeProcess } from '../../support/bridgeProcess';
import { pairWithBridgeProcess } from '../../support/bridgeProcessClient';
import { PROMPT_MARKER } from '../privacy/markers';

const PROMPT = { prompt: `${PROMPT_MARKER} at dusk` };
const SPEED = { ...PROMPT, mode: 'speed', modelKey: 'image-medium' };
const VIDEO = { ...PROMPT, durationSec: 3 };
const MASK = { ...PROMPT, autoMask: true, maskKeyword: `${PROMPT_MARKER} coat` };

let bridge;
let phone;

beforeAll(async () => {
  bridge = await startBridgeProcess();
  phone = await pairWithBridgeProcess(bridge, 'Ada\u202e’s\u001b[2J\nphone');
});

afterEach(() => bridge.fakeWangp.resumeJobs());

afterAll(async () => {
  await phone?.close();
  await bridge?.close();
});

function expectMarkerOnlyInDatabase() {
  const filePaths = findFilesContaining(bridge.fakeWangp.rootDirectory, PROMPT_MARKER);
  const ownerPaths = new Set(filePaths.map((filePath) => filePath.replace(/-wal$/, '')));
  expect([...ownerPaths]).toEqual(['data/bridge.sqlite']);
  expect(bridge.getOutput()).not.toContain(PROMPT_MARKER);
}

describe('pairing', () => {
  it('shows the security code of the certificate that it serves', () => {
    expect(bridge.getOutput()).toContain(formatSecurityCode(bridge.certificateSha256));
  });

  it('prints the device name without control characters, and never the token', () => {
    expect(bridge.getOutput()).toContain('Paired with Ada’s [2J phone\n');
    expect(bridge.getOutput()).not.toContain(phone.token);
  });

  it('reports the measured hardware and the selected models', async () => {
    expect(await phone.hostClient.getStatus()).toMatchObject({
      gpuName: 'NVIDIA Test Card',
      vramGb: 12,
      addresses: ['127.0.0.1'],
      installedModels: ['image-small', 'image-medium', 'video'],
      allowedModes: { image: MODES, video: MODES },
      upscalerName: 'loupe',
    });
  });

  it('makes the data directory accessible to its user alone', () => {
    expect(statSync(bridge.dataDirectory).mode & 0o777).toBe(0o700);
  });
});

describe('a job whose prompt may exist only in the database', () => {
  it.each([
    ['text to image', 't2i', SPEED, { type: 'image', width: 1024, height: 1024 }],
    ['an edit', 'edit', PROMPT, { type: 'image', width: 1184, height: 880 }],
    ['a masked edit', 'edit', MASK, { type: 'image', width: 1184, height: 880 }],
    ['a video', 'i2v', VIDEO, { type: 'video', width: 384, height: 288, durationSec: 3.4 }],
    ['an upscale', 'upscale', {}, { type: 'image', width: 200, height: 150 }],
  ])('completes %s', async (_, kind, settings, expectedResult) => {
    const reference = kind === 'edit' ? phone.source : undefined;

    const job = await phone.runJob(kind, { ...settings, reference });

    expect(job).toMatchObject({ state: 'done', result: expectedResult });
    expect((await phone.downloadBytes(job.result.remotePath)).includes(PROMPT_MARKER)).toBe(false);
    expectMarkerOnlyInDatabase();
  });

  it.each([
    ['out_of_memory', 'out_of_vram', PROMPT],
    ['out_of_memory', 'out_of_memory_on_load', PROMPT],
    ['model_download_failed', 'download_failed', PROMPT],
    ['model_download_failed', 'download_failed', MASK],
    ['disk_full', 'disk_full', PROMPT],
    ['engine_error', 'error_quoting_prompt', PROMPT],
    ['engine_error', 'error_quoting_prompt', MASK],
  ])('fails with %s after %s in %j', async (errorCode, fault, settings) => {
    bridge.fakeWangp.failNextJob(fault);

    expect(await phone.runJob('edit', settings)).toMatchObject({ state: 'failed', errorCode });
    expectMarkerOnlyInDatabase();
  });

  it('fails with mask_empty when the keyword matches nothing', async () => {
    const job = await phone.runJob('edit', { ...MASK, maskKeyword: `${PROMPT_MARKER} unicorn` });

    expect(job).toMatchObject({ state: 'failed', errorCode: 'mask_empty' });
    expectMarkerOnlyInDatabase();
  });

  it('stops while it is running', async () => {
    const remoteId = await phone.startPausedJob(PROMPT);

    await phone.hostClient.stopJob(remoteId);

    expect(await phone.waitForFinalJob(remoteId)).toMatchObject({ state: 'stopped' });
    expectMarkerOnlyInDatabase();
  });

  it('runs again on a new WanGP after a crash', async () => {
    const crashedPid = bridge.fakeWangp.getPid();
    bridge.fakeWangp.failNextJob('crash');

    expect(await phone.runJob('t2i', PROMPT)).toMatchObject({ state: 'done' });
    expect(bridge.fakeWangp.getPid()).not.toBe(crashedPid);
    expectMarkerOnlyInDatabase();
  });
});

it.each([
  ['WanGP syntax', '#1 {x} [/b] * / 🎈\n!macro'],
  ['2,000 Chinese characters', '猫'.repeat(2000)],
])('generates from a prompt with %s, and stores it as typed', async (_, prompt) => {
  expect(await phone.runJob('t2i', { prompt })).toMatchObject({
    state: 'done',
    settings: { prompt },
  });
});

it('inhibits sleep only while a job is unfinished', async () => {
  await waitUntil(() => !bridge.isSleepInhibited());
  await phone.startPausedJob();
  await waitUntil(bridge.isSleepInhibited);

  bridge.fakeWangp.resumeJobs();

  await expect(waitUntil(() => !bridge.isSleepInhibited())).resolves.toBe(true);
});
