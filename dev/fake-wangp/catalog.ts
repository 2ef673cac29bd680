import { existsSync, readdirSync } from 'node:fs';

import { type Arguments, throwError } from './toolCall';

const PAGE_SIZE = 3;
const EDITING = ['text_to_image', 'reference_images', 'background_image'];
const INPAINTING = [...EDITING, 'inpainting'];

export const UPSCALERS = {
  lanczos: 'Resamples. Call: lanczos(multiplier*: 1.5|2.0|4.0)',
  loupe: 'Adds detail. Call: loupe(multiplier*: 2.0|4.0)',
  'telescope(2.0)': 'Adds much detail. Call: telescope(2.0)(multiplier*: 4.0)',
};

const PROFILES: Record<string, Arguments> = {
  'accelerator_profile:flipbook/Brisk - 4 Steps.json': { num_inference_steps: 4, flow_shift: 5 },
  'accelerator_profile:flipbook/Steady - 8 Steps.json': { num_inference_steps: 8, flow_shift: 3 },
};

function createModel(name: string, steps: number, capabilities: string[]) {
  const [family = ''] = name.split(' ');
  const row = {
    model_type: name.toLowerCase().replaceAll(' ', '_'),
    name,
    family: family.toLowerCase(),
    family_label: family,
    main_output: [capabilities.includes('image_to_video') ? 'video' : 'image'],
    capabilities,
  };
  return { row, steps };
}

/** Every model is invented. */
const MODELS = [
  createModel('Gouache Studio 8B', 30, INPAINTING),
  createModel('Gouache 3B', 4, INPAINTING),
  createModel('Gouache 8B', 4, INPAINTING),
  createModel('Gouache NVFP4 8B', 4, INPAINTING),
  createModel('Charcoal', 20, EDITING),
  createModel('Stencil 2B', 8, ['text_to_image']),
  createModel('Flipbook 12B', 30, ['image_to_video']),
  createModel('Flipbook Quick 12B', 4, ['image_to_video']),
  createModel('Zoetrope 5B', 40, ['image_to_video']),
  createModel('Marionette 5B', 4, ['image_to_video', 'audio_to_video']),
];

export function getModel(modelType: unknown) {
  return (
    MODELS.find(({ row }) => row.model_type === modelType) ?? throwError(`No model ${modelType}`)
  );
}

function isDownloaded(modelType: unknown): boolean {
  return existsSync(`ckpts/${modelType}`);
}

/** Pages are shorter than any `limit`. */
function getPage<Item>(key: string, items: Item[], cursor: unknown) {
  const endIndex = Number(cursor ?? 0) + PAGE_SIZE;
  const nextCursor = endIndex < items.length ? String(endIndex) : null;
  return { [key]: items.slice(endIndex - PAGE_SIZE, endIndex), next_cursor: nextCursor };
}

/** An empty query returns rows without a family or capabilities. */
export function searchModels({ query, cursor }: Arguments) {
  const rows = MODELS.map(({ row }) =>
    query ? row : { model_type: row.model_type, name: row.name },
  );
  return getPage('models', rows, cursor);
}

export function queryModel(modelType: unknown, action: unknown, query: Arguments = {}) {
  const { row, steps } = getModel(modelType);
  switch (action) {
    case 'defaults':
      return { num_inference_steps: steps };
    case 'loras':
      return getPage('loras', row.family === 'gouache' ? readdirSync('loras') : [], query.cursor);
    case 'profiles': {
      if (query.setting_id)
        return { content: PROFILES[`${query.setting_id}`] ?? throwError('No profile') };
      const profileIds = row.family === 'flipbook' ? Object.keys(PROFILES) : [];
      return { profiles: profileIds.map((id) => ({ id })) };
    }
    default:
      if (query.property === 'model_modes') return { model_modes: { default: 0 } };
      return throwError(`No property ${query.property}`);
  }
}

/** A model that needs more than a prompt gives no availability. */
export function validateSettings({ model_type: modelType }: Arguments) {
  if (getModel(modelType).row.capabilities.includes('audio_to_video')) {
    return { valid: false, tasks: [] };
  }
  const status = isDownloaded(modelType) ? 'available' : 'missing';
  return { valid: true, tasks: [{ availability: { status } }] };
}
