import { describe, expect, it } from 'vitest';

import { buildGenerationSettings, convertSettingsToDraft, getDraftMode } from '../draftSettings';
import { findMissingModel } from '../hostModels';
import { buildDraft, buildHost } from './factories';

function buildSettings(kind, fields, host = buildHost()) {
  return buildGenerationSettings(buildDraft(kind, fields), host, 7);
}

describe('getDraftMode', () => {
  it.each([
    ['quality', 'quality', ['ultra', 'speed', 'quality']],
    ['speed', undefined, ['ultra', 'speed', 'quality']],
    ['speed', 'quality', ['ultra', 'speed']],
    ['quality', undefined, ['ultra', 'quality']],
    ['ultra', 'speed', ['ultra']],
    [undefined, 'speed', []],
  ])('returns %s when %s is chosen and the host allows %j', (expectedMode, mode, image) => {
    const host = buildHost({ allowedModes: { image } });

    expect(getDraftMode(buildDraft('t2i', { mode }), host)).toBe(expectedMode);
  });
});

describe('buildGenerationSettings', () => {
  it.each([
    ['t2i', 'ultra', { modelKey: 'image-small', steps: 4, loras: [] }],
    ['t2i', 'speed', { modelKey: 'image-medium', steps: 8, loras: ['detail'] }],
    ['edit', 'quality', { modelKey: 'image-full', steps: 30, loras: [] }],
    ['i2v', 'ultra', { modelKey: 'video', steps: 2, fps: 5, resolution: '256p' }],
    ['i2v', 'speed', { modelKey: 'video', steps: 2, fps: 16, resolution: '480p' }],
    ['i2v', 'quality', { modelKey: 'video', steps: 4, fps: 16, resolution: '480p' }],
  ])('maps %s in mode %s to %j', (kind, mode, expectedSettings) => {
    expect(buildSettings(kind, { mode })).toMatchObject(expectedSettings);
  });

  it.each([
    ['the suggested keyword', { autoMask: true }, 'hat'],
    ['the typed keyword, trimmed', { autoMask: true, maskKeyword: ' scarf ' }, 'scarf'],
    ['no keyword when autoMask is off', { maskKeyword: 'scarf' }, undefined],
  ])('masks an edit with %s', (_, fields, expectedKeyword) => {
    const settings = buildSettings('edit', { prompt: 'Remove the hat', ...fields });

    expect(settings.maskKeyword).toBe(expectedKeyword);
  });

  it('throws mode_not_allowed when the host allows no mode', () => {
    const host = buildHost({ allowedModes: { video: [] } });

    expect(() => buildSettings('i2v', {}, host)).toThrow(
      expect.objectContaining({ code: 'mode_not_allowed' }),
    );
  });
});

it.each([
  ['t2i', { prompt: ' An owl\n', mode: 'ultra', imageResolution: '768x1344' }],
  ['edit', { mode: 'quality', autoMask: true, maskKeyword: 'hat' }],
  ['i2v', { mode: 'ultra', videoResolution: '720p', durationSec: 8 }],
])('converts %s settings back to the fields of their draft', (kind, fields) => {
  expect(convertSettingsToDraft(buildSettings(kind, fields))).toMatchObject({ ...fields, seed: 7 });
});

it.each([
  ['t2i', 'ultra', undefined],
  ['t2i', 'speed', 'image-medium'],
  ['i2v', 'ultra', 'video'],
  ['upscale', 'speed', undefined],
])('reports the missing model of %s in mode %s as %s', (kind, mode, expectedKey) => {
  expect(findMissingModel(buildHost(), kind, mode)?.key).toBe(expectedKey);
});
