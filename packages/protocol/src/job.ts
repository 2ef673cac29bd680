import { z } from 'zod';

import { jobErrorCodeSchema } from './errors';
import { countCodePoints, LIMITS } from './limits';
import { idSchema, mediaRecordSchema, type MediaType, remotePathSchema } from './media';
import {
  getModelKey,
  imageResolutionSchema,
  modeSchema,
  UPSCALER_MODEL_KEY,
  VIDEO_MODE_SETTINGS,
  videoResolutionSchema,
} from './modes';

export const jobKindSchema = z.enum(['t2i', 'edit', 'i2v', 'upscale']);
export type JobKind = z.infer<typeof jobKindSchema>;

export const remoteJobStateSchema = z.enum(['queued', 'running', 'done', 'failed', 'stopped']);
export type RemoteJobState = z.infer<typeof remoteJobStateSchema>;

function createTextSchema(maxCodePoints: number) {
  return z
    .string()
    .refine((text) => text.trim() !== '', 'Expected text that is not blank')
    .refine(
      (text) => countCodePoints(text) <= maxCodePoints,
      `Expected at most ${maxCodePoints} code points`,
    );
}

export const promptSchema = createTextSchema(LIMITS.maxPromptCodePoints);
export const maskKeywordSchema = createTextSchema(LIMITS.maxMaskKeywordCodePoints);
export const seedSchema = z.int().min(0).max(LIMITS.maxSeed);
export const videoDurationSchema = z
  .number()
  .min(LIMITS.minVideoDurationSec)
  .max(LIMITS.maxVideoDurationSec);

/** The settings of any job kind. `jobRequestSchema` adds the rules of each kind. */
export const settingsSchema = z.object({
  prompt: z.string(),
  mode: modeSchema,
  modelKey: z.string(),
  steps: z.int().min(1).max(1000),
  fps: z.int().positive().optional(),
  resolution: z.string(),
  durationSec: z.number().optional(),
  seed: seedSchema,
  autoMask: z.boolean(),
  maskKeyword: z.string().optional(),
  loras: z.array(z.string()),
});
export type Settings = z.infer<typeof settingsSchema>;

// For an edit, `resolution` is a pixel area: the result keeps the aspect ratio of its source.
const imageSettingsSchema = settingsSchema
  .extend({
    prompt: promptSchema,
    resolution: imageResolutionSchema,
    maskKeyword: maskKeywordSchema.optional(),
  })
  .refine(
    ({ mode, modelKey }) => modelKey === getModelKey('image', mode),
    'modelKey does not match mode',
  )
  .refine(({ autoMask, maskKeyword }) => !autoMask || maskKeyword, 'autoMask requires maskKeyword');

const videoSettingsSchema = settingsSchema
  .extend({
    prompt: promptSchema,
    modelKey: z.literal('video'),
    resolution: videoResolutionSchema,
    durationSec: videoDurationSchema,
  })
  .refine(
    ({ mode, steps, fps }) =>
      steps === VIDEO_MODE_SETTINGS[mode].steps && fps === VIDEO_MODE_SETTINGS[mode].fps,
    'steps and fps do not match mode',
  );

// For an upscale, `resolution` is the size of the result.
const upscaleSettingsSchema = settingsSchema.extend({
  prompt: z.literal(''),
  modelKey: z.literal(UPSCALER_MODEL_KEY),
  resolution: z.string().regex(/^\d+x\d+$/),
});

const sourcedRequestSchema = z.object({
  id: idSchema,
  sourcePath: remotePathSchema,
  referencePath: z.never().optional(),
});

export const jobRequestSchema = z.discriminatedUnion('kind', [
  sourcedRequestSchema.extend({
    kind: z.literal('t2i'),
    settings: imageSettingsSchema,
    sourcePath: z.never().optional(),
  }),
  sourcedRequestSchema.extend({
    kind: z.literal('edit'),
    settings: imageSettingsSchema,
    referencePath: remotePathSchema.optional(),
  }),
  sourcedRequestSchema.extend({ kind: z.literal('i2v'), settings: videoSettingsSchema }),
  sourcedRequestSchema.extend({ kind: z.literal('upscale'), settings: upscaleSettingsSchema }),
]);

export interface JobRequest {
  id: string;
  kind: JobKind;
  settings: Settings;
  sourcePath?: string;
  referencePath?: string;
}

export const enqueueResponseSchema = z.object({ remoteId: idSchema });

export const remoteJobSchema = z.object({
  id: idSchema,
  remoteId: idSchema,
  sequence: z.int().positive(),
  kind: jobKindSchema,
  state: remoteJobStateSchema,
  settings: settingsSchema,
  errorCode: jobErrorCodeSchema.optional(),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().optional(),
  runDurationSec: z.number().nonnegative().optional(),
  /** The two ids outlive their media records, so lineage survives the deletion of an input. */
  sourceAssetId: idSchema.optional(),
  referenceAssetId: idSchema.optional(),
  source: mediaRecordSchema.optional(),
  reference: mediaRecordSchema.optional(),
  result: mediaRecordSchema.optional(),
});
export type RemoteJob = z.infer<typeof remoteJobSchema>;

export function getResultMediaType(kind: JobKind): MediaType {
  return kind === 'i2v' ? 'video' : 'image';
}

export function isFinalState(state: RemoteJobState | 'pending'): boolean {
  return state === 'done' || state === 'failed' || state === 'stopped';
}
