import type { Asset } from '../../stores/records';
import { compareNewestFirst } from '../../utils/assets';

export interface TreeNode {
  id: string;
  /** Undefined for a deleted source. */
  asset?: Asset;
  depth: number;
  /** The prompt of the nearest ancestor that has one. */
  basePrompt?: string;
  /** The depths, up to this node's own, whose connector continues to a later sibling. */
  continuingDepths: number[];
}

/** Lists the whole tree that contains `assetId`, depth first, with the oldest child first. */
export function buildLineage(assets: Asset[], assetId: string): TreeNode[] {
  const assetsById = new Map<string | undefined, Asset>(assets.map((asset) => [asset.id, asset]));
  const childrenByParentId = groupShownChildren(assets, assetsById);

  // A set iterates over the ids added during the loop, and ends on a cycle.
  const ancestorIds = new Set([assetId]);
  for (const id of ancestorIds) ancestorIds.add(assetsById.get(id)?.parentAssetId ?? id);
  const rootId = [...ancestorIds].pop() ?? assetId;

  const nodes: TreeNode[] = [];
  const stack: TreeNode[] = [{ id: rootId, depth: 0, continuingDepths: [] }];
  for (let node = stack.pop(); node; node = stack.pop()) {
    const asset = assetsById.get(node.id);
    nodes.push({ ...node, asset: asset?.deleted ? undefined : asset });

    const depth = node.depth + 1;
    const basePrompt = asset?.deleted ? undefined : asset?.settings?.prompt || node.basePrompt;
    const children = (childrenByParentId.get(node.id) ?? [])
      .filter(({ id }) => id !== rootId)
      .sort(compareNewestFirst);
    for (const [index, { id }] of children.entries()) {
      const continuingDepths =
        index === 0 ? node.continuingDepths : [...node.continuingDepths, depth];
      stack.push({ id, depth, basePrompt, continuingDepths });
    }
  }
  return nodes;
}

/** Leaves out each deleted asset that has no remaining descendant. */
function groupShownChildren(assets: Asset[], assetsById: Map<string | undefined, Asset>) {
  const shownAssets = new Set(assets.filter((asset) => !asset.deleted));
  const childrenByParentId = new Map<string | undefined, Asset[]>();
  for (const asset of shownAssets) {
    shownAssets.add(assetsById.get(asset.parentAssetId) ?? asset);
    const siblings = childrenByParentId.get(asset.parentAssetId) ?? [];
    siblings.push(asset);
    childrenByParentId.set(asset.parentAssetId, siblings);
  }
  return childrenByParentId;
}
