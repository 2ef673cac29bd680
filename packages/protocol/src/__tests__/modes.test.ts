import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { getAllowedModes, getHardwareWarnings, getModeRestriction } from '../modeGating';
import { getModelKey, modelKeySchema, MODES, VIDEO_MODE_SETTINGS } from '../modes';

const models = modelKeySchema.options.map((key) => ({ key }));
const MAC = { os: 'mac', gpuVendor: 'apple', ramGb: 128, models };
const PC = { os: 'windows', gpuVendor: 'nvidia', ramGb: 32, models };

describe('mode map', () => {
  it.each([
    ['ultra', 'image-small', 2, 5],
    ['speed', 'image-medium', 2, 16],
    ['quality', 'image-full', 4, 16],
  ])('%s uses %s, and video of %i steps at %i fps', (mode, imageModelKey, steps, fps) => {
    expect(getModelKey('image', mode)).toBe(imageModelKey);
    expect(getModelKey('video', mode)).toBe('video');
    expect(VIDEO_MODE_SETTINGS[mode]).toEqual({ steps, fps });
  });
});

describe('mode gating', () => {
  it.each([
    [15, [], []],
    [16, ['ultra'], []],
    [35, ['ultra'], []],
    [36, ['ultra', 'speed'], []],
    [63, ['ultra', 'speed'], []],
    [64, MODES, MODES],
  ])('allows a Mac with %i GB the image modes %j and video modes %j', (ramGb, image, video) => {
    expect(getAllowedModes({ ...MAC, ramGb })).toEqual({ image, video });
  });

  it('names the amount of RAM that lifts the restriction of a Mac', () => {
    const mediaTypes = fc.constantFrom('image', 'video');
    fc.assert(
      fc.property(fc.nat(15), mediaTypes, fc.constantFrom(...MODES), (ramGb, mediaType, mode) => {
        const { requiredRamGb } = getModeRestriction({ ...MAC, ramGb }, mediaType, mode);
        expect(getAllowedModes({ ...MAC, ramGb: requiredRamGb })[mediaType]).toContain(mode);
      }),
    );
  });

  it('allows every mode with an NVIDIA GPU and any amount of memory', () => {
    const hosts = fc.record({
      os: fc.constantFrom('windows', 'linux'),
      ramGb: fc.nat(256),
      vramGb: fc.nat(96),
    });
    fc.assert(
      fc.property(hosts, (host) => {
        expect(getAllowedModes({ ...PC, ...host })).toEqual({ image: MODES, video: MODES });
      }),
    );
  });

  it.each([
    ['windows', 'amd'],
    ['windows', 'intel'],
    ['linux', 'unknown'],
    ['mac', 'intel'],
    ['mac', 'nvidia'],
  ])('refuses %s with gpuVendor %s', (os, gpuVendor) => {
    const restriction = getModeRestriction({ ...MAC, os, gpuVendor }, 'image', 'ultra');
    expect(restriction).toEqual({ reason: 'unsupported_gpu' });
  });

  it('refuses a mode whose model is not configured', () => {
    const restriction = getModeRestriction({ ...PC, models: models.slice(1) }, 'image', 'ultra');
    expect(restriction).toEqual({ reason: 'model_not_configured' });
  });

  it.each([
    ['windows', 12, []],
    ['windows', 11, ['low_vram']],
    ['linux', 8, ['linux', 'low_vram']],
    ['mac', 0, []],
  ])('warns on %s with %i GB of VRAM about %j', (os, vramGb, expectedWarnings) => {
    expect(getHardwareWarnings({ os, vramGb })).toEqual(expectedWarnings);
  });
});
