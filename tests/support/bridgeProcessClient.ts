import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { isFinalState } from '@nearbrush/protocol';
import sharp from 'sharp';

import { createAppContext } from '../../apps/mobile/src/services/context';
import { createHostClient } from '../../apps/mobile/src/services/hostClient';
import { pairHost } from '../../apps/mobile/src/services/pairing';
import { createFakeDevice } from '../../dev/fake-device/fakeDevice';
import type { BridgeProcess } from './bridgeProcess';
import { createWangpJobSettings, waitUntil } from './fakeWangp';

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
  const { remotePath: sourcePath } = await hostClient.uploadMedia(randomUUID(), filePath);

  async function enqueueJob(kind, settingOverrides = {}, requestOverrides = {}) {
    const { remoteId } = await hostClient.enqueueJob({
      id: randomUUID(),
      kind,
      settings: createWangpJobSettings(kind, settingOverrides),
      sourcePath: kind === 't2i' ? undefined : sourcePath,
      ...requestOverrides,
    });
    return remoteId;
  }

  function waitForFinalJob(remoteId: string) {
    return waitUntil(async () => {
      const { jobs } = await hostClient.getQueuePage(0);
      return jobs.find((job) => job.id === remoteId && isFinalState(job.state));
    });
  }

  return {
    hostClient,
    sourcePath,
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
