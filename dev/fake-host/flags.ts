import { parseArgs } from 'node:util';

import { DEFAULT_PORT, hardwareSchema, parseHostAddress } from '@nearbrush/protocol';
import { z } from 'zod';

import { listServerAddresses, WILDCARD_HOSTS } from '../../services/bridge/src/system/addresses';
import { selectGpu } from '../../services/bridge/src/system/gpu';
import { DEFAULT_HARDWARE, type FakeHostOptions } from './fakeHost';

const MAC_GPU_NAME = 'Apple M3 Max';

const amountSchema = z.coerce.number('Expected a number').nonnegative();
const flagsSchema = z.object({
  host: z
    .string()
    .refine(
      (host) => WILDCARD_HOSTS.includes(host) || parseHostAddress(host).isValid,
      'Expected 0.0.0.0 or a local address of this computer',
    )
    .default('127.0.0.1'),
  port: amountSchema.int().max(65535).default(DEFAULT_PORT),
  os: hardwareSchema.shape.os.default(DEFAULT_HARDWARE.os),
  gpu: z.string().min(1).optional(),
  'ram-gb': amountSchema.default(DEFAULT_HARDWARE.ramGb),
  'vram-gb': amountSchema.default(DEFAULT_HARDWARE.vramGb),
  'free-disk-gb': amountSchema.default(DEFAULT_HARDWARE.freeDiskGb),
  'step-interval-ms': amountSchema.int().max(3_600_000).default(400),
  'data-directory': z.string().min(1).optional(),
});

export function parseFlags(args: string[]): FakeHostOptions & { addresses: string[] } {
  const options = Object.fromEntries(
    Object.keys(flagsSchema.shape).map((name) => [name, { type: 'string' } as const]),
  );
  const { data: flags, error } = flagsSchema.safeParse(parseArgs({ args, options }).values);
  if (error) {
    const lines = error.issues.map(({ path, message }) => `--${path.join()}: ${message}`);
    throw new Error(lines.join('\n'));
  }

  const { host, port, os } = flags;
  const gpuName = flags.gpu ?? (os === 'mac' ? MAC_GPU_NAME : DEFAULT_HARDWARE.gpuName);
  return {
    host,
    port,
    addresses: listServerAddresses(host),
    hardware: {
      os,
      ...selectGpu([{ vendor: '', model: gpuName, vram: flags['vram-gb'] * 1024 }]),
      ramGb: flags['ram-gb'],
      freeDiskGb: flags['free-disk-gb'],
    },
    stepIntervalMs: flags['step-interval-ms'],
    dataDirectory: flags['data-directory'],
  };
}
