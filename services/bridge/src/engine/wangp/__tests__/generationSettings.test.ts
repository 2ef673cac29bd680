import { expect, it } from 'vitest';

import { buildGenerationSettings } from '../generationSettings';

const INPUTS = { source: 'source', reference: 'reference' };

function buildSettings(kind, { settings = {}, model = {}, inputs = {}, definition = {} }) {
  const client = {
    getDefinition: async () => definition,
    getProfile: async () => ({ num_inference_steps: 4, activated_loras: ['accelerator'] }),
  };
  const job = { id: 'id', kind, settings: { prompt: 'a boat', seed: 0, steps: 2, ...settings } };
  return buildGenerationSettings(client, job, { modelType: 'gouache', ...model }, inputs);
}

it('keeps seed 0, and turns the prompt enhancer off', async () => {
  expect(await buildSettings('t2i', {})).toMatchObject({ seed: 0, prompt_enhancer: '' });
});

it('uses the LoRAs of the owner, whatever the phone sent', async () => {
  const settings = await buildSettings('t2i', {
    settings: { loras: ['from-phone'] },
    model: { loras: ['a', 'b'] },
  });

  expect(settings).toMatchObject({ activated_loras: ['a', 'b'], loras_multipliers: '1 1' });
});

it('lists the source before the reference in an edit', async () => {
  expect(await buildSettings('edit', { inputs: INPUTS })).toMatchObject({
    video_prompt_type: 'KI',
    image_refs: ['source', 'reference'],
  });
});

it.each([
  [{}, { video_prompt_type: 'VAGI', model_mode: undefined }],
  [
    { inpaint_video_prompt_type: 'VA', model_modes: { default: 2 } },
    { video_prompt_type: 'VAI', model_mode: 2 },
  ],
])('follows the definition %j in a masked edit with a reference', async (definition, expected) => {
  const settings = await buildSettings('edit', { inputs: { ...INPUTS, mask: 'mask' }, definition });

  expect(settings).toMatchObject({
    ...expected,
    image_guide: 'source',
    image_mask: 'mask',
    image_refs: ['reference'],
  });
});

it('applies the settings of a video over its profile', async () => {
  const settings = await buildSettings('i2v', {
    settings: { fps: 5, durationSec: 3, resolution: '480p' },
    model: { profile: 'brisk' },
  });

  expect(settings).toMatchObject({
    activated_loras: ['accelerator'],
    num_inference_steps: 2,
    force_fps: '5',
    video_length: '3s',
    resolution: '832x480',
  });
});
