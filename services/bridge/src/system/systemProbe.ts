import { statfs } from 'node:fs/promises';
import os from 'node:os';

import type { Hardware } from '@nearbrush/protocol';

import { getComputerName, listServerAddresses } from './addresses';
import { listGraphicsAdapters, selectGpu } from './gpu';
import type { HardwareProbe } from './hardwareProbe';

const GIGABYTE = 2 ** 30;
const OS_BY_PLATFORM: Partial<Record<NodeJS.Platform, Hardware['os']>> = {
  win32: 'windows',
  darwin: 'mac',
};

/** Rounds up, because Windows and Linux leave out the memory that the hardware reserves. */
export function convertToRamGb(totalBytes: number): number {
  return Math.ceil(totalBytes / GIGABYTE);
}

/** Measures this computer once, apart from its addresses and the free space on WanGP's disk. */
export async function createSystemProbe(
  listenHost: string,
  wangpDirectory: string,
): Promise<HardwareProbe> {
  const fixedHardware = {
    os: OS_BY_PLATFORM[process.platform] ?? 'linux',
    ramGb: convertToRamGb(os.totalmem()),
    ...selectGpu(await listGraphicsAdapters()),
  };
  let freeDiskGb = 0;

  return {
    getName: getComputerName,
    listAddresses: () => listServerAddresses(listenHost),
    async getHardware() {
      // Status keeps the last measurement while an external disk is disconnected.
      const disk = await statfs(wangpDirectory).catch(() => undefined);
      if (disk) freeDiskGb = Math.floor((disk.bavail * disk.bsize * 10) / GIGABYTE) / 10;
      return { ...fixedHardware, freeDiskGb };
    },
  };
}
