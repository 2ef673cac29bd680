import { getAllowedModes, type HostStatus, LIMITS, PROTOCOL_VERSION } from '@nearbrush/protocol';

import type { BridgeContext } from '../context';

export async function getHostStatus(context: BridgeContext): Promise<HostStatus> {
  const { durationStore, engine, hardwareProbe } = context;
  const capabilities = { ...(await hardwareProbe.getHardware()), ...engine.listModels() };
  return {
    ...capabilities,
    protocolVersion: PROTOCOL_VERSION,
    name: hardwareProbe.getName(),
    addresses: hardwareProbe.listAddresses().slice(0, LIMITS.maxAddressCount),
    allowedModes: getAllowedModes(capabilities),
    averageDurations: durationStore.listAverages(),
  };
}
