import type { Hardware } from '@nearbrush/protocol';

const WINDOWS_PC: Hardware = {
  os: 'windows',
  gpuVendor: 'nvidia',
  gpuName: 'NVIDIA GeForce RTX 4090',
  vramGb: 24,
  ramGb: 64,
  freeDiskGb: 412,
};
const MAC: Hardware = { ...WINDOWS_PC, os: 'mac', gpuVendor: 'apple', vramGb: 0 };

export const HARDWARE_PRESETS = {
  'Windows, 24 GB VRAM': WINDOWS_PC,
  'Windows, 8 GB VRAM': { ...WINDOWS_PC, gpuName: 'NVIDIA GeForce RTX 4060', vramGb: 8, ramGb: 32 },
  'Windows, AMD GPU': { ...WINDOWS_PC, gpuVendor: 'amd', gpuName: 'AMD Radeon RX 7900 XTX' },
  'Windows, low disk': { ...WINDOWS_PC, freeDiskGb: 8 },
  'Windows, full disk': { ...WINDOWS_PC, freeDiskGb: 0.5 },
  'Linux, 24 GB VRAM': { ...WINDOWS_PC, os: 'linux' },
  'Mac, 32 GB': { ...MAC, gpuName: 'Apple M2 Pro', ramGb: 32 },
  'Mac, 64 GB': { ...MAC, gpuName: 'Apple M3 Max', ramGb: 64 },
} satisfies Record<string, Hardware>;

/** What the panel has set on the fake host. */
export interface HostSettings {
  hardwarePreset: keyof typeof HARDWARE_PRESETS;
  connectionFault: 'none' | 'refuse' | 'stall';
  workerState: 'running' | 'paused';
}

export const DEFAULT_HOST_SETTINGS: HostSettings = {
  hardwarePreset: 'Windows, 24 GB VRAM',
  connectionFault: 'none',
  workerState: 'running',
};
