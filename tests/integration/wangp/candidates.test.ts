import path from 'node:path';

import { afterAll, beforeAll, expect, it, vi } from 'vitest';

import { askForModels } from '../../../services/bridge/src/cli/modelQuestions';
import {
  assignImageModels,
  listCandidates,
  listFastProfileIds,
} from '../../../services/bridge/src/engine/wangp/candidates';
import { launchWangp } from '../../../services/bridge/src/engine/wangp/process';
import { createFakeWangp } from '../../support/fakeWangp';

// The owner presses Enter at every question.
vi.mock('@clack/prompts', () => ({
  confirm: async ({ initialValue }) => initialValue,
  select: async ({ options, initialValue }) => initialValue ?? options[0].value,
  multiselect: async () => [],
  isCancel: () => false,
  log: { message: vi.fn(), info: vi.fn() },
}));

const fakeWangp = createFakeWangp();
const listNames = (candidates) => candidates.map(({ name }) => name);
let wangp;
let candidates;

beforeAll(async () => {
  const engineDirectory = path.join(fakeWangp.rootDirectory, 'engine');
  wangp = await launchWangp({ ...fakeWangp, engineDirectory, allowDownloads: false });
  candidates = await listCandidates(wangp.client, 'win32');
});

afterAll(async () => {
  await wangp?.kill();
  fakeWangp.removeFiles();
});

it('offers the image models that can edit, installed ones first', () => {
  expect(listNames(candidates.image)).toEqual([
    'Gouache 3B',
    'Gouache 8B',
    'Gouache Studio 8B',
    'Gouache NVFP4 8B',
    'Charcoal',
  ]);
});

it('offers the video models that validate, and have few steps or a profile', () => {
  expect(listNames(candidates.video)).toEqual(['Flipbook Quick 12B', 'Flipbook 12B']);
});

it('hides formats that need CUDA on a Mac', async () => {
  const { image } = await listCandidates(wangp.client, 'darwin');

  expect(listNames(image)).not.toContain('Gouache NVFP4 8B');
});

it('offers the profiles of at most four steps', async () => {
  expect(await listFastProfileIds(wangp.client, 'flipbook_12b')).toEqual([
    'accelerator_profile:flipbook/Brisk - 4 Steps.json',
  ]);
});

it('assigns the models of a family to the image modes by size and steps', () => {
  const family = candidates.image.filter(({ family }) => family === 'Gouache');

  expect(assignImageModels(family)).toMatchObject({
    'image-small': { name: 'Gouache 3B' },
    'image-medium': { name: 'Gouache 8B' },
    'image-full': { name: 'Gouache Studio 8B' },
  });
});

it('preselects installed models only, even when downloads are allowed', async () => {
  const { models, upscaler } = await askForModels(wangp.client, candidates, true);

  expect(listNames(Object.values(models))).toEqual([
    'Gouache 3B',
    'Gouache 8B',
    'Gouache 8B',
    'Flipbook Quick 12B',
  ]);
  expect(upscaler).toBeUndefined();
});
