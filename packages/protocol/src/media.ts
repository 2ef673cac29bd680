import { z } from 'zod';

import { LIMITS } from './limits';

const MEDIA_PATH_PREFIX = '/v1/media/';
const UUID_PATTERN = '[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}';

/** A lowercase UUID. Ids become file names, and file systems may ignore case. */
export const idSchema = z
  .string()
  .regex(new RegExp(`^${UUID_PATTERN}$`), 'Expected a lowercase UUID');
export const sha256Schema = z.string().regex(/^[0-9a-f]{64}$/, 'Expected 64 lowercase hex digits');
export const remotePathSchema = z
  .string()
  .regex(new RegExp(`^${MEDIA_PATH_PREFIX}${UUID_PATTERN}$`), 'Expected /v1/media/<assetId>');

export const mediaTypeSchema = z.enum(['image', 'video']);
export type MediaType = z.infer<typeof mediaTypeSchema>;

export const imageFormatSchema = z.enum(['jpeg', 'png', 'webp']);
export type ImageFormat = z.infer<typeof imageFormatSchema>;

export const mediaRecordSchema = z.object({
  assetId: idSchema,
  remotePath: remotePathSchema,
  type: mediaTypeSchema,
  format: z.enum([...imageFormatSchema.options, 'mp4']),
  width: z.int().positive(),
  height: z.int().positive(),
  durationSec: z.number().positive().optional(),
  sizeBytes: z.int().positive(),
  sha256: sha256Schema,
});
export type MediaRecord = z.infer<typeof mediaRecordSchema>;

export const mediaListSchema = z.object({ assetIds: z.array(idSchema) });

export interface ImageSize {
  width: number;
  height: number;
}

export function formatRemotePath(assetId: string): string {
  return MEDIA_PATH_PREFIX + assetId;
}

export function extractAssetId(remotePath: string): string {
  return remotePath.slice(MEDIA_PATH_PREFIX.length);
}

export function getUpscaledSize({ width, height }: ImageSize): ImageSize {
  return { width: width * 2, height: height * 2 };
}

export function exceedsMaxImageSide({ width, height }: ImageSize): boolean {
  return Math.max(width, height) > LIMITS.maxImageSidePx;
}
