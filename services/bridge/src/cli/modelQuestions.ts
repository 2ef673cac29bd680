import { confirm, log, multiselect, type Option, select } from '@clack/prompts';
import type { MediaType } from '@nearbrush/protocol';

import {
  assignImageModels,
  type Candidate,
  listFastProfileIds,
  MAX_VIDEO_STEPS,
} from '../engine/wangp/candidates';
import type { WangpClient } from '../engine/wangp/client';
import { estimateDownloadSizeGb } from '../engine/wangp/modelRegistry';
import type { Selection } from '../engine/wangp/selection';
import { getAnswer } from './terminal';

const MAX_VISIBLE_OPTIONS = 10;
const IMAGE_MODES = [
  { key: 'image-small', label: 'Ultra Speed' },
  { key: 'image-medium', label: 'Speed' },
  { key: 'image-full', label: 'Quality' },
] as const;

type Models = Selection['models'];

export async function askForModels(
  client: WangpClient,
  candidates: Record<MediaType, Candidate[]>,
  allowDownloads: boolean,
): Promise<Pick<Selection, 'models' | 'upscaler'>> {
  const isUsable = (candidate: Candidate) => allowDownloads || candidate.isInstalled;
  return {
    models: {
      ...(await askForImageModels(client, candidates.image.filter(isUsable))),
      video: await askForVideoModel(client, candidates.video.filter(isUsable)),
    },
    upscaler: await askForUpscaler(client),
  };
}

async function askForImageModels(client: WangpClient, candidates: Candidate[]): Promise<Models> {
  const family = await askForImageFamily(candidates);
  if (!family) return {};

  const assignment = assignImageModels(family);
  const rows = IMAGE_MODES.map(({ key, label }) => label.padEnd(13) + formatModel(assignment[key]));
  log.message(rows.join('\n'));
  const isAccepted =
    family.length === 1 ||
    (await getAnswer(
      confirm({
        message: 'Use these models?',
        initialValue: Object.values(assignment).every((model) => model.isInstalled),
      }),
    ));

  const installedModels = family.filter((model) => model.isInstalled);
  const initialModels = installedModels.length > 0 ? assignImageModels(installedModels) : undefined;
  const options = family.map(createModelOption);
  const models: Models = {};
  for (const { key, label } of IMAGE_MODES) {
    const { modelType, name, steps } = isAccepted
      ? assignment[key]
      : await askForOption(`Which model for ${label}?`, options, initialModels?.[key]);
    const loras = key === 'image-medium' ? await askForLoras(client, modelType) : undefined;
    models[key] = { modelType, name, steps, loras };
  }
  return models;
}

async function askForImageFamily(candidates: Candidate[]): Promise<Candidate[] | undefined> {
  const options = [...new Set(candidates.map((model) => model.family))].map((name) => {
    const family = candidates.filter((model) => model.family === name);
    const installedCount = family.filter((model) => model.isInstalled).length;
    const maskNote = family.some((model) => model.supportsMask) ? '' : ', no Auto-mask';
    const label = `${name} (${installedCount} of ${family.length} installed${maskNote})`;
    return { value: family, label };
  });
  const initialValue = candidates[0]?.isInstalled ? options[0]?.value : undefined;
  return askForOptionOrNone('Which model family makes images?', options, initialValue);
}

async function askForLoras(client: WangpClient, modelType: string): Promise<string[]> {
  const options = (await client.listLoras(modelType)).map((value) => ({ value }));
  if (options.length === 0) {
    log.info('WanGP has no add-on weights (LoRAs) for Speed’s model, so Speed uses none.');
    return [];
  }
  const message = 'Which add-on weights (LoRAs) should Speed use, if any?';
  return getAnswer(
    multiselect({ message, options, required: false, maxItems: MAX_VISIBLE_OPTIONS }),
  );
}

async function askForVideoModel(
  client: WangpClient,
  candidates: Candidate[],
): Promise<Models['video']> {
  const model = await askForOptionOrNone(
    'Which model makes videos?',
    candidates.map(createModelOption),
    candidates.find((candidate) => candidate.isInstalled),
  );
  if (!model) return undefined;
  const { modelType, name, steps } = model;
  if (steps <= MAX_VIDEO_STEPS) return { modelType, name };

  const profileIds = await listFastProfileIds(client, modelType);
  const profile = await askForOptionOrNone(
    'This model needs a speed-up profile made for image-to-video. Which one?',
    profileIds.map((value) => ({ value, label: value.replace(/^.*[:/]|\.json$/g, '') })),
    undefined,
    'None: choose another model',
  );
  return profile ? { modelType, name, profile } : askForVideoModel(client, candidates);
}

// WanGP does not say which upscalers are installed, so none is preselected.
async function askForUpscaler(client: WangpClient): Promise<string | undefined> {
  const options = (await client.listUpscalers()).map((value) => ({ value }));
  return askForOptionOrNone('Which upscaler?', options, undefined, 'None: plain 2× resize');
}

function askForOption<Value>(message: string, options: Option<Value>[], initialValue?: Value) {
  return getAnswer(select({ message, options, initialValue, maxItems: MAX_VISIBLE_OPTIONS }));
}

/** Without an `initialValue`, the cursor starts on the option that selects nothing. */
function askForOptionOrNone<Value>(
  message: string,
  options: Option<Value>[],
  initialValue?: Value,
  noneLabel = 'None',
) {
  const noneOption = { value: undefined, label: noneLabel };
  const allOptions = initialValue ? [...options, noneOption] : [noneOption, ...options];
  return askForOption<Value | undefined>(message, allOptions, initialValue);
}

function createModelOption(model: Candidate): Option<Candidate> {
  return { value: model, label: formatModel(model) };
}

function formatModel({ name, isInstalled }: Candidate): string {
  if (isInstalled) return `${name} (installed)`;
  const sizeGb = estimateDownloadSizeGb(name);
  return `${name} (${sizeGb ? `about ${sizeGb} GB` : 'unknown size'} to download)`;
}
