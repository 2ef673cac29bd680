import { type HandshakeRequest, isGpuSupported } from '@nearbrush/protocol';

import type { BridgeContext } from '../context';
import { RequestError } from '../errors';
import { completeErasure } from '../media/erasure';
import type { Worker } from '../queue/worker';
import type { Device } from './deviceStore';
import { getHostStatus } from './hostStatus';

export async function pairDevice(context: BridgeContext, request: HandshakeRequest) {
  const { pin, deviceId } = request;
  const pinResult = context.pinProvider.verifyPin(pin, deviceId);
  if (pinResult !== 'accepted') {
    context.emitEvent({ type: 'pin_rejected', reason: pinResult });
    throw new RequestError(`pin_${pinResult}`, `PIN ${pinResult}.`);
  }

  const hostStatus = await getHostStatus(context);
  if (!isGpuSupported(hostStatus)) {
    const { gpuVendor, os } = hostStatus;
    throw new RequestError('unsupported_gpu', `gpuVendor ${gpuVendor} is not supported on ${os}`);
  }

  // The name is printed in a terminal, which would execute control characters.
  const deviceName = request.deviceName.replace(/\p{Cc}/gu, ' ');
  const token = context.deviceStore.issueToken(deviceId, deviceName);
  context.emitEvent({ type: 'device_paired', deviceId, deviceName });
  return { token, hostStatus };
}

/** Revokes the token. Without `purge`, the device's jobs and media wait for it to pair again. */
export async function removeDevice(
  context: BridgeContext,
  worker: Worker,
  deviceId: string,
  { purge }: { purge: boolean },
): Promise<void> {
  const { name: deviceName } = getDevice(context, deviceId);
  await commitDeviceChange(context, worker, () => {
    context.deviceStore.revokeToken(deviceId);
    if (purge) deleteDeviceData(context, deviceId);
  });
  context.emitEvent({ type: 'device_removed', deviceId, deviceName, isPurged: purge });
}

/** Moves all jobs and media. Where both devices have the same id, the target keeps its own. */
export async function transferDevice(
  context: BridgeContext,
  worker: Worker,
  sourceDeviceId: string,
  targetDeviceId: string,
): Promise<void> {
  if (getDevice(context, sourceDeviceId).id === getDevice(context, targetDeviceId).id) {
    throw new Error(`sourceDeviceId and targetDeviceId are both ${sourceDeviceId}`);
  }
  await commitDeviceChange(context, worker, () => {
    context.mediaStore.transferMedia(sourceDeviceId, targetDeviceId);
    context.jobStore.transferJobs(sourceDeviceId, targetDeviceId);
    deleteDeviceData(context, sourceDeviceId);
  });
}

function getDevice({ deviceStore }: BridgeContext, deviceId: string): Device {
  const device = deviceStore.listDevices().find(({ id }) => id === deviceId);
  if (!device) throw new RequestError('not_found', `No device has id ${deviceId}`);
  return device;
}

function deleteDeviceData({ jobStore, mediaStore }: BridgeContext, deviceId: string) {
  jobStore.deleteDeviceJobs(deviceId);
  mediaStore.markDeviceMediaDeleted(deviceId);
}

async function commitDeviceChange(context: BridgeContext, worker: Worker, applyChange: () => void) {
  context.database.transaction(() => {
    applyChange();
    context.deviceStore.deleteUnusedDevices();
  })();
  worker.notifyQueueChanged();
  await completeErasure(context);
}
