import { z } from 'zod';

import { addressListSchema } from './address';
import { jobKindSchema } from './job';
import { modelKeySchema, modeSchema } from './modes';

export const PROTOCOL_VERSION = 1;

export const hardwareSchema = z.object({
  os: z.enum(['windows', 'mac', 'linux']),
  gpuVendor: z.enum(['nvidia', 'apple', 'amd', 'intel', 'unknown']),
  gpuName: z.string(),
  /** 0 on Apple Silicon, whose GPU shares the RAM. */
  vramGb: z.number().nonnegative(),
  ramGb: z.number().nonnegative(),
  freeDiskGb: z.number().nonnegative(),
});
export type Hardware = z.infer<typeof hardwareSchema>;

const modelSchema = z.object({
  key: modelKeySchema,
  name: z.string(),
  /** Download size, absent when unknown. */
  sizeGb: z.number().positive().optional(),
  steps: z.int().positive(),
  loras: z.array(z.string()),
});
export type Model = z.infer<typeof modelSchema>;

export const hostStatusSchema = hardwareSchema.extend({
  protocolVersion: z.int(),
  name: z.string(),
  addresses: addressListSchema,
  /** Omits a key for which the owner has chosen no model. */
  models: z.array(modelSchema),
  installedModels: z.array(modelKeySchema),
  allowedModes: z.object({ image: z.array(modeSchema), video: z.array(modeSchema) }),
  /** Absent when the bridge upscales by resampling. */
  upscalerName: z.string().optional(),
  averageDurations: z.array(
    z.object({ kind: jobKindSchema, mode: modeSchema, durationSec: z.number().nonnegative() }),
  ),
});
export type HostStatus = z.infer<typeof hostStatusSchema>;
