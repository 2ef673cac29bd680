import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { expect, it, onTestFinished } from 'vitest';

import { createHostClient } from '../../../apps/mobile/src/services/hostClient';
import { waitUntil } from '../../support/bridgeClient';
import { startBridgeProcess } from '../../support/bridgeProcess';
import {
  getActiveHost,
  hashOriginal,
  importPhoto,
  listJobs,
  pairPhone,
  pollUntilFinished,
  startPhone,
  submitJobs,
  tapSubmit,
} from '../../support/phone';
import { interceptRequests } from '../../support/phoneFaults';

const KILL_COUNT = Number(process.env.BRIDGE_KILL_COUNT ?? 2);
const TIMEOUT_MS = 60_000 + KILL_COUNT * 30_000;
const VARIATION_COUNT = 4;
// A refused enqueue, the media list and the upload, then an enqueue and two downloads for each job.
const REQUEST_COUNT = 3 + 3 * VARIATION_COUNT;
const KILL_DELAYS_MS = [0, 10, 50];

/** Kills the bridge while the phone submits and polls, and taps Submit again if it failed. */
async function submitAcrossKill(phone, bridge, draftChanges, killIndex) {
  let isKilled = false;
  // The kills are spread over the requests of a batch, whatever the speed of the machine.
  let requestCountUntilKill = Math.round(((killIndex + 0.5) / KILL_COUNT) * (REQUEST_COUNT - 1));

  async function killBridge() {
    await sleep(KILL_DELAYS_MS[killIndex % KILL_DELAYS_MS.length]);
    await bridge.stop('SIGKILL');
    isKilled = true;
  }

  interceptRequests(phone, /jobs|media/, (proceed, request) => {
    if (requestCountUntilKill-- === 0) void killBridge();
    return proceed(request);
  });
  const outcomes = Promise.allSettled([submitJobs(phone, draftChanges)]);
  while (!isKilled) await phone.app.poller.refreshHosts();
  const [{ status }] = await outcomes;

  await bridge.start();
  if (status === 'rejected') await tapSubmit(phone, draftChanges.kind);
  await pollUntilFinished(phone);
}

it(
  `finishes each job once and in order across ${KILL_COUNT} SIGKILLs`,
  { timeout: TIMEOUT_MS },
  async () => {
    const bridge = await startBridgeProcess();
    onTestFinished(bridge.close);
    const phone = await startPhone();
    await pairPhone(phone, { ...bridge, pin: await waitUntil(bridge.getPin) });
    const expectedAssets = [];

    for (let killIndex = 0; killIndex < KILL_COUNT; killIndex += 1) {
      const prompt = `Prompt ${killIndex}`;
      const { id } = await importPhoto(phone);
      const edit = {
        kind: 'edit',
        prompt,
        sourceAssetId: id,
        seed: 0,
        variationCount: VARIATION_COUNT,
      };
      await submitAcrossKill(phone, bridge, edit, killIndex);
      for (let seed = 0; seed < VARIATION_COUNT; seed += 1) {
        expectedAssets.push({ parentAssetId: id, settings: { prompt, seed } });
      }
    }

    // A page lists jobs in the order of their last change, which is the order in which they finished.
    const { jobs } = await createHostClient(phone.app, getActiveHost(phone).id).getQueuePage(0);
    const assets = jobs.map(({ id }) => phone.stores.assets.getRecord(id));
    expect(listJobs(phone)).toMatchObject(jobs.map(({ id }) => ({ id, state: 'done' })));
    expect(assets).toMatchObject(expectedAssets);
    expect(assets.map((asset) => hashOriginal(phone, asset))).toEqual(
      jobs.map(({ result }) => result.sha256),
    );
    // Each source and each result has a file and a thumbnail, and nothing else remains.
    expect(readdirSync(join(bridge.dataDirectory, 'media'))).toHaveLength(
      2 * (KILL_COUNT + jobs.length),
    );
  },
);
