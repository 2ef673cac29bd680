import { formatSecurityCode } from '@nearbrush/protocol';

import type { FakeDevice } from '../fake-device/fakeDevice';
import type { FakeHost } from '../fake-host/fakeHost';
import { DEFAULT_HOST_SETTINGS, HARDWARE_PRESETS, type HostSettings } from './hostSettings';

/** Everything that the page can call. Arguments and results are JSON values. */
export type Procedures = ReturnType<typeof createDeviceProcedures> &
  ReturnType<typeof createHostProcedures>;

export function createDeviceProcedures(device: FakeDevice) {
  const { transport, secretStore, permissions, fileStore, openKeyValueStore } =
    device.deviceServices;
  const { documentDirectory, getFileUri, ...fileProcedures } = fileStore;

  return {
    ...transport,
    ...secretStore,
    ...permissions,
    ...fileProcedures,
    getPermission: device.getPermission,
    setPermission: device.setPermission,
    getDocumentDirectory: () => documentDirectory,
    readFileHeader: async (path: string, byteCount: number) =>
      Array.from(await fileStore.readFileHeader(path, byteCount)),
    getAllKeys: (name: string) => openKeyValueStore(name).getAllKeys(),
    getMany: (name: string, keys: string[]) => openKeyValueStore(name).getMany(keys),
    setMany: (name: string, entries: Record<string, string>) =>
      openKeyValueStore(name).setMany(entries),
    removeMany: (name: string, keys: string[]) => openKeyValueStore(name).removeMany(keys),
    clear: (name: string) => openKeyValueStore(name).clear(),
  };
}

export function createHostProcedures(fakeHost: FakeHost) {
  const settings = { ...DEFAULT_HOST_SETTINGS };

  return {
    getHostInfo: () => ({
      address: new URL(fakeHost.baseUrl).host,
      pin: fakeHost.pin,
      securityCode: formatSecurityCode(fakeHost.certificateSha256),
      pairingCode: fakeHost.pairingCode,
      settings,
    }),
    async updateHostSettings(changes: Partial<HostSettings>) {
      Object.assign(settings, changes);
      const { hardwarePreset, connectionFault: fault, workerState } = changes;
      if (hardwarePreset) fakeHost.setHardware(HARDWARE_PRESETS[hardwarePreset]);
      if (fault) await fakeHost.setConnectionFault(fault === 'none' ? undefined : fault);
      if (workerState === 'paused') fakeHost.pause();
      if (workerState === 'running') fakeHost.resume();
    },
    failNextJob: fakeHost.failNextJob,
    dropNextResponse: fakeHost.dropNextResponse,
  };
}
