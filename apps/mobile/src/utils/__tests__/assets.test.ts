import { describe, expect, it } from 'vitest';

import { filterAssets, fitSize, getAssetJobKind } from '../assets';
import { buildAsset } from './factories';

describe('filterAssets', () => {
  const assets = [
    buildAsset('fox', { createdAtMs: 2, prompt: 'A fox’s\nCafé (at night)' }),
    buildAsset('photo', { createdAtMs: 1, origin: 'imported', settings: undefined }),
    buildAsset('video', { createdAtMs: 3, type: 'video', prompt: 'The fox runs' }),
    buildAsset('deleted fox', { deleted: true }),
  ];

  it.each([
    ['lists the remaining assets, newest first', {}, ['video', 'fox', 'photo']],
    ['ignores a blank query', { query: '  ' }, ['video', 'fox', 'photo']],
    ['filters by media type', { mediaType: 'image' }, ['fox', 'photo']],
    ['matches a substring in any letter case', { query: 'FO' }, ['video', 'fox']],
    ['matches words in any order', { query: 'café fox' }, ['fox']],
    ['combines the media type and the query', { mediaType: 'video', query: 'fox' }, ['video']],
    ['normalizes apostrophes, spaces and accents', { query: "fox's cafe\u0301" }, ['fox']],
    ['matches pattern characters literally', { query: '(at' }, ['fox']],
  ])('%s', (_, filter, expectedIds) => {
    expect(filterAssets(assets, filter).map(({ id }) => id)).toEqual(expectedIds);
  });

  it('orders assets with the same timestamp independently of the input order', () => {
    const [first, second] = [buildAsset('first'), buildAsset('second')];

    expect(filterAssets([first, second], {})).toEqual(filterAssets([second, first], {}));
  });
});

it.each([
  [undefined, { origin: 'imported' }],
  ['t2i', {}],
  ['edit', { parentAssetId: 'parent' }],
  ['i2v', { parentAssetId: 'parent', type: 'video' }],
  ['upscale', { parentAssetId: 'parent', origin: 'upscaled' }],
])('derives the job kind %s from %j', (expectedKind, fields) => {
  expect(getAssetJobKind(buildAsset('asset', fields))).toBe(expectedKind);
});

it('fits a size within bounds at its own aspect ratio', () => {
  const bounds = { width: 300, height: 200 };

  expect(fitSize({ width: 1200, height: 400 }, bounds)).toEqual({ width: 300, height: 100 });
  expect(fitSize({ width: 10, height: 20 }, bounds)).toEqual({ width: 100, height: 200 });
});
