import { z } from 'zod';

import type { MediaType } from './media';

export const modeSchema = z.enum(['ultra', 'speed', 'quality']);
export type Mode = z.infer<typeof modeSchema>;
export const MODES = modeSchema.options;

export const modelKeySchema = z.enum(['image-small', 'image-medium', 'image-full', 'video']);
export type ModelKey = z.infer<typeof modelKeySchema>;
export const UPSCALER_MODEL_KEY = 'upscaler';

const IMAGE_MODEL_KEYS: Record<Mode, ModelKey> = {
  ultra: 'image-small',
  speed: 'image-medium',
  quality: 'image-full',
};

export const VIDEO_MODE_SETTINGS: Record<Mode, { steps: number; fps: number }> = {
  ultra: { steps: 2, fps: 5 },
  speed: { steps: 2, fps: 16 },
  quality: { steps: 4, fps: 16 },
};

export const imageResolutionSchema = z.enum([
  '1024x1024',
  '1152x864',
  '864x1152',
  '1344x768',
  '768x1344',
]);
export type ImageResolution = z.infer<typeof imageResolutionSchema>;

export const videoResolutionSchema = z.enum(['256p', '480p', '720p']);
export type VideoResolution = z.infer<typeof videoResolutionSchema>;

export function getModelKey(mediaType: MediaType, mode: Mode): ModelKey {
  return mediaType === 'video' ? 'video' : IMAGE_MODEL_KEYS[mode];
}
