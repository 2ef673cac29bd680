import { type MediaType, VIDEO_MODE_SETTINGS } from '@nearbrush/protocol';

import type { WangpClient } from './client';
import { ignoreToolError } from './errors';
import type { CatalogRow } from './schemas';

export const MAX_VIDEO_STEPS = VIDEO_MODE_SETTINGS.quality.steps;

const IMAGE_CAPABILITIES = ['text_to_image', 'reference_images', 'background_image'];
const CUDA_ONLY_FORMAT_PATTERN = /nvfp4|nunchaku/i;

/** A model that setup can offer. */
export interface Candidate {
  modelType: string;
  name: string;
  family: string;
  steps: number;
  isInstalled: boolean;
  supportsMask: boolean;
}

/** Returns the parameter count in billions, which WanGP gives only as a part of some names. */
export function parseParameterCount(modelName: string): number | undefined {
  const digits = /[\d.]+(?=B\b)/.exec(modelName)?.[0];
  return Number(digits) || undefined;
}

/** Lists the models that can serve the image modes and the video modes, installed ones first. */
export async function listCandidates(
  client: WangpClient,
  platform: NodeJS.Platform,
): Promise<Record<MediaType, Candidate[]>> {
  const image: Candidate[] = [];
  const video: Candidate[] = [];

  for (const row of await client.listCatalogRows()) {
    if (platform === 'darwin' && CUDA_ONLY_FORMAT_PATTERN.test(row.name)) continue;
    const isImageModel =
      row.main_output.join() === 'image' &&
      IMAGE_CAPABILITIES.every((capability) => row.capabilities.includes(capability));
    if (!isImageModel && !row.capabilities.includes('image_to_video')) continue;

    const candidate = await describeModel(client, row).catch(ignoreToolError);
    if (!candidate) continue;
    if (isImageModel) image.push(candidate);
    else if (candidate.steps <= MAX_VIDEO_STEPS) video.push(candidate);
    else if ((await client.listProfileIds(row.model_type)).length > 0) video.push(candidate);
  }

  return { image: image.sort(compareInstalledFirst), video: video.sort(compareInstalledFirst) };
}

/** Lists the profiles that bring a slow video model down to the step count of the video modes. */
export async function listFastProfileIds(client: WangpClient, modelType: string) {
  const fastProfileIds: string[] = [];
  for (const profileId of await client.listProfileIds(modelType)) {
    const { num_inference_steps: steps = Infinity } = await client.getProfile(modelType, profileId);
    if (steps <= MAX_VIDEO_STEPS) fastProfileIds.push(profileId);
  }
  return fastProfileIds;
}

/**
 * Returns a family's smallest model, the next size up, and the largest. Among variants of one size,
 * the first two take the fewest steps and the last takes the most.
 */
export function assignImageModels(family: Candidate[]) {
  const getSize = ({ name }: Candidate) => parseParameterCount(name) ?? 0;
  const sortModels = (direction: 1 | -1) =>
    family.toSorted(
      (a, b) =>
        direction * (getSize(a) - getSize(b) || a.steps - b.steps) || compareInstalledFirst(a, b),
    );

  const small = sortModels(1)[0]!;
  const medium = sortModels(1).find((model) => getSize(model) > getSize(small)) ?? small;
  return { 'image-small': small, 'image-medium': medium, 'image-full': sortModels(-1)[0]! };
}

function compareInstalledFirst(a: Candidate, b: Candidate): number {
  return Number(b.isInstalled) - Number(a.isInstalled);
}

async function describeModel(client: WangpClient, row: CatalogRow): Promise<Candidate | undefined> {
  const isInstalled = await client.isModelInstalled(row.model_type);
  if (isInstalled === undefined) return undefined;

  const { num_inference_steps: steps } = await client.getDefaults(row.model_type);
  if (!steps) return undefined;

  return {
    modelType: row.model_type,
    name: row.name,
    family: row.family_label ?? row.family,
    steps,
    isInstalled,
    supportsMask: row.capabilities.includes('inpainting'),
  };
}
