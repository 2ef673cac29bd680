import type { Hardware } from '@nearbrush/protocol';

export interface HardwareProbe {
  getName(): string;
  /** Hostnames without a port, the most likely to be reachable first. */
  listAddresses(): string[];
  /** Called on every poll, so it measures only the free disk space anew. */
  getHardware(): Promise<Hardware>;
}
