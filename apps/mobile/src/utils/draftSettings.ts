import {
  getResultMediaType,
  getUpscaledSize,
  imageResolutionSchema,
  type ImageSize,
  type Mode,
  type Settings,
  UPSCALER_MODEL_KEY,
  VIDEO_MODE_SETTINGS,
  type VideoResolution,
  videoResolutionSchema,
} from '@nearbrush/protocol';

import type { Draft, Host } from '../stores/records';
import { AppError } from './appError';
import { findModel } from './hostModels';
import { suggestMaskKeyword } from './maskKeyword';

const MODES_BY_PREFERENCE: Mode[] = ['speed', 'quality', 'ultra'];

/** The chosen mode if the host allows it, else Speed, else the best allowed mode. */
export function getDraftMode(draft: Draft, host: Host): Mode | undefined {
  const allowedModes = host.allowedModes[getResultMediaType(draft.id)];
  return [draft.mode, ...MODES_BY_PREFERENCE].find((mode) => mode && allowedModes.includes(mode));
}

export function getDraftVideoResolution(draft: Draft, host: Host): VideoResolution {
  return draft.videoResolution ?? (getDraftMode(draft, host) === 'ultra' ? '256p' : '480p');
}

export function getDraftMaskKeyword(draft: Draft): string {
  return draft.maskKeyword ?? suggestMaskKeyword(draft.prompt);
}

export function buildGenerationSettings(draft: Draft, host: Host, seed: number): Settings {
  const mode = getDraftMode(draft, host);
  const model = mode && findModel(host, draft.id, mode);
  if (!model)
    throw new AppError('mode_not_allowed', `Host ${host.id} allows no mode for kind ${draft.id}`);

  const { prompt, durationSec } = draft;
  const settings = { prompt, mode, modelKey: model.key, loras: model.loras, seed, autoMask: false };
  if (draft.id === 'i2v') {
    const resolution = getDraftVideoResolution(draft, host);
    return { ...settings, ...VIDEO_MODE_SETTINGS[mode], resolution, durationSec };
  }
  const imageSettings = { ...settings, steps: model.steps, resolution: draft.imageResolution };
  if (draft.id !== 'edit' || !draft.autoMask) return imageSettings;
  return { ...imageSettings, autoMask: true, maskKeyword: getDraftMaskKeyword(draft).trim() };
}

/** An upscale has no prompt, and ignores `mode`, `steps` and `seed`. */
export function buildUpscaleSettings(source: ImageSize): Settings {
  const { width, height } = getUpscaledSize(source);
  return {
    prompt: '',
    mode: 'speed',
    modelKey: UPSCALER_MODEL_KEY,
    steps: 1,
    resolution: `${width}x${height}`,
    seed: 0,
    autoMask: false,
    loras: [],
  };
}

/** The inverse of `buildGenerationSettings`. */
export function convertSettingsToDraft(settings: Settings): Partial<Draft> {
  const { prompt, mode, seed, autoMask, maskKeyword, durationSec, resolution } = settings;
  const imageResolution = imageResolutionSchema.safeParse(resolution).data;
  return {
    prompt,
    mode,
    seed,
    autoMask,
    maskKeyword,
    videoResolution: videoResolutionSchema.safeParse(resolution).data,
    ...(imageResolution && { imageResolution }),
    ...(durationSec && { durationSec }),
  };
}
