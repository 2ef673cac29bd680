import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { isFinalState } from '@nearbrush/protocol';
import sharp from 'sharp';

import { createAppContext } from '../../apps/mobile/src/services/context';
import { createHostClient } from '../../apps/mobile/src/services/hostClient';
import { pairHost } from '../../apps/mobile/src/services/pairing';
import { createFakeDevice } from '../../dev/fake-device/fakeDevice';
import { createJobRequest, waitUntil } from './bridgeClient';
import type { BridgeProcess } from './bridgeProcess';

/** Pairs the app's host client with the PIN that `bridge` shows, and uploads a 100×75 source. */
export async function pairWithBridgeProcess(bridge: BridgeProcess, deviceName = 'Phone') {
  const device = createFakeDevice();
  const context = createAppContext({ ...device.deviceServices, deviceName });
  const hostId = await pairHost(context, bridge, await waitUntil(bridge.getPin));
  const hostClient = createHostClient(context, hostId);

  const filePath = path.join(device.sandboxDirectory, 'transfer.png');
  await sharp({ create: { width: 100, height: 75, channels: 3, background: 'red' } }).toFile(
    filePath,
  );
  const source = await hostClient.uploadMedia(randomUUID(), filePath);

  async function enqueueJob(kind, options = {}) {
    const request = createJobRequest({
      kind,
      source: kind === 't2i' ? undefined : source,
      ...options,
    });
    return (await hostClient.enqueueJob(request)).remoteId;
  }

  function waitForFinalJob(remoteId: string) {
    return waitUntil(async () => {
      const { jobs } = await hostClient.getQueuePage(0);
      return jobs.find((job) => job.id === remoteId && isFinalState(job.state));
    });
  }

  return {
    hostClient,
    source,
    token: await context.tokenStore.getToken(hostId),
    enqueueJob,
    waitForFinalJob,
    runJob: (...job: Parameters<typeof enqueueJob>) => enqueueJob(...job).then(waitForFinalJob),

    /** Resolves to the id of a job that stays in its first step until `resumeJobs`. */
    async startPausedJob(settingOverrides = {}) {
      bridge.fakeWangp.pauseJobs();
      const remoteId = await enqueueJob('t2i', settingOverrides);
      await waitUntil(async () => (await hostClient.getQueuePage(0)).runningJob?.step);
      return remoteId;
    },

    async downloadBytes(remotePath: string) {
      await hostClient.downloadMedia(remotePath, filePath);
      return readFile(filePath);
    },

    close: device.close,
  };
}
