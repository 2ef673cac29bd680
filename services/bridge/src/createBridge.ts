import type { AddressInfo } from 'node:net';

import type { FastifyInstance } from 'fastify';

import { type BridgeOptions, createContext } from './context';
import { completeErasure } from './media/erasure';
import { loadCertificate } from './pairing/certificate';
import { removeDevice, transferDevice } from './pairing/devices';
import type { Device } from './pairing/deviceStore';
import { startWorker } from './queue/worker';
import { createServer } from './routes/createServer';

export interface Bridge {
  server: FastifyInstance;
  certificateSha256: string;
  /** Resolves to the bound port. */
  listen(address: { host: string; port: number }): Promise<number>;
  /** Returns the running job to the front of the queue, once the engine has stopped it. */
  close(): Promise<void>;
  listDevices(): Device[];
  removeDevice(deviceId: string, options: { purge: boolean }): Promise<void>;
  transferDevice(sourceDeviceId: string, targetDeviceId: string): Promise<void>;
  hasUnfinishedJobs(): boolean;
}

/** Removes what a crash left behind, starts the worker and builds the server. */
export async function createBridge(options: BridgeOptions): Promise<Bridge> {
  const context = createContext(options);
  const certificate = await loadCertificate(context.database);
  await context.mediaFiles.prepareDirectory(context.mediaStore.listFiles());
  await completeErasure(context);

  const worker = startWorker(context);
  const server = createServer(context, worker, certificate);

  return {
    server,
    certificateSha256: certificate.sha256,
    async listen({ host, port }) {
      await server.listen({ host, port });
      return (server.server.address() as AddressInfo).port;
    },
    async close() {
      await Promise.all([worker.close(), server.close()]);
    },
    listDevices: context.deviceStore.listDevices,
    removeDevice: (deviceId, { purge }) => removeDevice(context, worker, deviceId, { purge }),
    transferDevice: (sourceDeviceId, targetDeviceId) =>
      transferDevice(context, worker, sourceDeviceId, targetDeviceId),
    hasUnfinishedJobs: () => context.jobStore.countUnfinishedJobs() > 0,
  };
}
