import { expect, it } from 'vitest';

import { buildAsset } from '../../../utils/__tests__/factories';
import { buildLineage } from '../lineage';

const DELETED = { deleted: true, settings: undefined };

/** Each entry is `[id, parentAssetId, fields]`, in the order of creation. */
function buildAssets(...entries) {
  return entries.map(([id, parentAssetId, fields], createdAtMs) =>
    buildAsset(id, { parentAssetId, createdAtMs, ...fields }),
  );
}

function createIds(length) {
  return Array.from({ length }, (_, index) => `asset ${index}`);
}

it('lists the whole tree of an asset depth first, with the oldest child first', () => {
  const assets = buildAssets(['root'], ['a', 'root'], ['b', 'root'], ['a1', 'a'], ['unrelated']);

  expect(buildLineage(assets, 'b')).toMatchObject([
    { id: 'root', depth: 0, continuingDepths: [] },
    { id: 'a', depth: 1, continuingDepths: [1] },
    { id: 'a1', depth: 2, continuingDepths: [1] },
    { id: 'b', depth: 1, continuingDepths: [] },
  ]);
});

it('lists a chain of 30 levels from an asset in its middle', () => {
  const ids = createIds(30);
  const assets = buildAssets(...ids.map((id, index) => [id, ids[index - 1]]));

  expect(buildLineage(assets, ids[15])).toMatchObject(ids.map((id, depth) => ({ id, depth })));
});

it('lists 500 children in the order of creation', () => {
  const ids = createIds(500);
  const assets = buildAssets(['root'], ...ids.map((id) => [id, 'root'])).reverse();

  expect(buildLineage(assets, 'root').map(({ id }) => id)).toEqual(['root', ...ids]);
});

it('takes basePrompt from the nearest ancestor that has a prompt', () => {
  const assets = buildAssets(['root'], ['upscale', 'root', { prompt: '' }], ['edit', 'upscale']);

  expect(buildLineage(assets, 'edit').at(-1).basePrompt).toBe('root');
});

it('keeps a deleted source between its parent and its child', () => {
  const assets = buildAssets(['root'], ['source', 'root', DELETED], ['child', 'source']);

  expect(buildLineage(assets, 'child')).toMatchObject([
    { id: 'root' },
    { id: 'source', asset: undefined },
    { id: 'child', depth: 2, basePrompt: undefined },
  ]);
});

it('omits deleted assets that have no remaining descendant', () => {
  const assets = buildAssets(['root'], ['a', 'root', DELETED], ['a1', 'a', DELETED]);

  expect(buildLineage(assets, 'root')).toMatchObject([{ id: 'root' }]);
});

it('groups the children of a source that the phone never stored', () => {
  const assets = buildAssets(['a', 'unknown'], ['b', 'unknown']);

  expect(buildLineage(assets, 'a')).toMatchObject([
    { id: 'unknown', asset: undefined },
    { id: 'a' },
    { id: 'b' },
  ]);
});

it('lists each asset of a cycle once', () => {
  expect(buildLineage(buildAssets(['a', 'b'], ['b', 'a']), 'a')).toHaveLength(2);
});
