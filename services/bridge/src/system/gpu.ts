import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import type { Hardware } from '@nearbrush/protocol';
import { gpu } from 'systeminformation';

const NVIDIA_SMI_TIMEOUT_MS = 10_000;
const VENDORS_BY_PREFERENCE: [Hardware['gpuVendor'], RegExp][] = [
  ['nvidia', /nvidia/i],
  ['apple', /apple/i],
  ['amd', /amd|radeon|advanced micro/i],
  ['intel', /intel/i],
];

interface GraphicsAdapter {
  vendor: string;
  model: string;
  /** In MiB. */
  vram: number | null;
}

export async function listGraphicsAdapters(): Promise<GraphicsAdapter[]> {
  // On Linux, systeminformation finds cards through lspci, which sees none in WSL or a container.
  return listNvidiaAdapters().catch(async () => (await gpu()) ?? []);
}

/** Describes the adapter that WanGP can use, or else the most capable one. */
export function selectGpu(
  adapters: GraphicsAdapter[],
): Pick<Hardware, 'gpuVendor' | 'gpuName' | 'vramGb'> {
  const largestFirst = adapters.toSorted((a, b) => (b.vram ?? 0) - (a.vram ?? 0));
  for (const [gpuVendor, pattern] of VENDORS_BY_PREFERENCE) {
    const adapter = largestFirst.find(({ vendor, model }) => pattern.test(`${vendor} ${model}`));
    if (!adapter) continue;
    const vramGb = gpuVendor === 'apple' ? 0 : Math.round((adapter.vram ?? 0) / 1024);
    return { gpuVendor, gpuName: adapter.model, vramGb };
  }
  return { gpuVendor: 'unknown', gpuName: largestFirst[0]?.model ?? 'Unknown GPU', vramGb: 0 };
}

async function listNvidiaAdapters(): Promise<GraphicsAdapter[]> {
  const { stdout } = await promisify(execFile)(
    'nvidia-smi',
    ['--query-gpu=name,memory.total', '--format=csv,noheader,nounits'],
    { timeout: NVIDIA_SMI_TIMEOUT_MS, windowsHide: true },
  );
  return stdout
    .trim()
    .split('\n')
    .map((line) => line.split(','))
    .map(([model = '', vram]) => ({ vendor: 'NVIDIA', model, vram: Number(vram) || null }));
}
