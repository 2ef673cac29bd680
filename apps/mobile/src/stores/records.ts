import {
  hostStatusSchema,
  idSchema,
  imageResolutionSchema,
  jobKindSchema,
  mediaTypeSchema,
  modeSchema,
  remoteJobStateSchema,
  remotePathSchema,
  seedSchema,
  settingsSchema,
  sha256Schema,
  videoDurationSchema,
  videoResolutionSchema,
} from '@nearbrush/protocol';
import { z } from 'zod';

export const hostSchema = hostStatusSchema.extend({
  id: idSchema,
  baseUrl: z.string(),
  certificateSha256: sha256Schema,
  tokenHash: sha256Schema,
  /** The queue cursor: every job change up to this revision is stored. */
  revision: z.int(),
  lastSeenAt: z.iso.datetime(),
  isActive: z.boolean(),
});
export type Host = z.infer<typeof hostSchema>;

/** `position` is derived from `sequence`, and `progress` belongs to the connection store. */
export const jobSchema = z.object({
  id: idSchema,
  /** Absent, like `sequence`, until the host accepts the job. */
  remoteId: idSchema.optional(),
  sequence: z.int().optional(),
  hostId: idSchema,
  kind: jobKindSchema,
  state: z.enum(['pending', ...remoteJobStateSchema.options]),
  errorMsg: z.string().optional(),
  settings: settingsSchema,
  sourceAssetId: idSchema.optional(),
  referenceAssetId: idSchema.optional(),
  resultAssetId: idSchema.optional(),
  createdAt: z.iso.datetime(),
  finishedAt: z.iso.datetime().optional(),
  runDurationSec: z.number().optional(),
});
export type Job = z.infer<typeof jobSchema>;

export const assetSchema = z.object({
  id: idSchema,
  /** `hostId`, `remotePath` and `sha256` are absent for an image imported on this phone. */
  hostId: idSchema.optional(),
  remotePath: remotePathSchema.optional(),
  sha256: sha256Schema.optional(),
  type: mediaTypeSchema,
  origin: z.enum(['generated', 'imported', 'upscaled']),
  /** Both URIs omit the document directory, whose path an iOS update can change. */
  localUri: z.string(),
  thumbnailUri: z.string().optional(),
  sizeBytes: z.int(),
  width: z.int(),
  height: z.int(),
  durationSec: z.number().optional(),
  settings: settingsSchema.optional(),
  parentAssetId: idSchema.optional(),
  referenceAssetId: idSchema.optional(),
  createdAt: z.iso.datetime(),
  deleted: z.boolean(),
  /** `on_demand` after Clear local cache, and `unavailable` after the host answers 404. */
  downloadPolicy: z.enum(['automatic', 'on_demand', 'unavailable']),
});
export type Asset = z.infer<typeof assetSchema>;

export const tombstoneSchema = z.object({
  id: idSchema,
  resource: z.enum(['media', 'jobs']),
  /** The hosts that have not confirmed the deletion. */
  pendingHostIds: z.array(idSchema),
});
export type Tombstone = z.infer<typeof tombstoneSchema>;

/** An absent `mode`, `videoResolution`, `seed` or `maskKeyword` means that the app chooses it. */
export const draftSchema = z.object({
  id: jobKindSchema,
  prompt: z.string(),
  mode: modeSchema.optional(),
  imageResolution: imageResolutionSchema,
  videoResolution: videoResolutionSchema.optional(),
  durationSec: videoDurationSchema,
  variationCount: z.int().positive(),
  seed: seedSchema.optional(),
  autoMask: z.boolean(),
  maskKeyword: z.string().optional(),
  sourceAssetId: idSchema.optional(),
  referenceAssetId: idSchema.optional(),
  /** The jobs of a Submit that has unanswered requests. The next Submit sends the same ids. */
  submission: z
    .object({ hostId: idSchema, jobs: z.array(z.object({ id: idSchema, seed: seedSchema })) })
    .optional(),
});
export type Draft = z.infer<typeof draftSchema>;

export const preferencesSchema = z.object({
  id: z.literal('preferences'),
  deviceId: idSchema.optional(),
  hasPaired: z.boolean(),
  pollIntervalSec: z.number().positive(),
  areNotificationsEnabled: z.boolean(),
});
export type Preferences = z.infer<typeof preferencesSchema>;
