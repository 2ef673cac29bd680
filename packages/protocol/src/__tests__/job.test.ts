import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { jobRequestSchema, promptSchema, seedSchema } from '../job';
import { extractAssetId, formatRemotePath, remotePathSchema } from '../media';

const ID = '3f2b8c1e-5d4a-4e6f-9a7b-0c1d2e3f4a5b';
const PATH = formatRemotePath(ID);
const COMMON_SETTINGS = { prompt: 'Hills', mode: 'speed', seed: 0, autoMask: false, loras: [] };
const IMAGE_SETTINGS = { modelKey: 'image-medium', steps: 8, resolution: '1024x1024' };
const SETTINGS_BY_KIND = {
  t2i: IMAGE_SETTINGS,
  edit: IMAGE_SETTINGS,
  i2v: { modelKey: 'video', steps: 2, fps: 16, resolution: '480p', durationSec: 5 },
  upscale: { prompt: '', modelKey: 'upscaler', steps: 1, resolution: '2048x2048' },
};

function createRequest(kind, { id = ID, paths, ...settings } = {}) {
  return {
    id,
    kind,
    settings: { ...COMMON_SETTINGS, ...SETTINGS_BY_KIND[kind], ...settings },
    ...(paths ?? (kind === 't2i' ? {} : { sourcePath: PATH })),
  };
}

describe('jobRequestSchema', () => {
  it.each([
    ['t2i', { prompt: '  spaces are kept ' }],
    ['edit', { paths: { sourcePath: PATH, referencePath: PATH } }],
    ['edit', { autoMask: true, maskKeyword: 'jacket' }],
    ['i2v', { mode: 'ultra', fps: 5 }],
    ['upscale', {}],
  ])('accepts %s with %j unchanged', (kind, changes) => {
    const request = createRequest(kind, changes);
    expect(jobRequestSchema.parse(request)).toEqual(request);
  });

  it.each([
    ['t2i', { id: ID.toUpperCase() }],
    ['t2i', { prompt: ' \n' }],
    ['t2i', { modelKey: 'image-full' }],
    ['t2i', { resolution: '8192x8192' }],
    ['t2i', { steps: 0 }],
    ['t2i', { paths: { sourcePath: PATH } }],
    ['edit', { paths: {} }],
    ['edit', { autoMask: true }],
    ['i2v', { fps: 5 }],
    ['i2v', { steps: 4 }],
    ['i2v', { resolution: '1080p' }],
    ['i2v', { paths: { sourcePath: PATH, referencePath: PATH } }],
    ['upscale', { prompt: 'Hills' }],
    ['upscale', { modelKey: 'video' }],
  ])('refuses %s with %j', (kind, changes) => {
    expect(jobRequestSchema.safeParse(createRequest(kind, changes)).error?.issues).toHaveLength(1);
  });
});

it('promptSchema counts code points, not UTF-16 units', () => {
  const characters = fc.constantFrom('a', '山', '🌄');
  fc.assert(
    fc.property(characters, fc.integer({ min: 1995, max: 2005 }), (character, count) => {
      expect(promptSchema.safeParse(character.repeat(count)).success).toBe(count <= 2000);
    }),
  );
});

it('seedSchema keeps a seed exactly or refuses it', () => {
  const seeds = fc.oneof(fc.bigInt(-5n, 2n ** 32n), fc.bigInt(0n, 10n ** 19n));
  fc.assert(
    fc.property(seeds, (seed) => {
      const expectedText = seed >= 0n && seed < 2n ** 31n ? String(seed) : undefined;
      expect(seedSchema.safeParse(Number(seed)).data?.toString()).toBe(expectedText);
    }),
  );
});

describe('remotePathSchema', () => {
  it('accepts the path of any asset id', () => {
    fc.assert(
      fc.property(fc.uuid(), (assetId) => {
        expect(extractAssetId(remotePathSchema.parse(formatRemotePath(assetId)))).toBe(assetId);
      }),
    );
  });

  it.each([`https://example.com${PATH}`, `@example.com${PATH}`, `${PATH}/../x`, `${PATH}\n`])(
    'refuses %j',
    (path) => expect(remotePathSchema.safeParse(path).success).toBe(false),
  );
});
