import type { JobKind } from '@nearbrush/protocol';

import type { Asset } from '../stores/records';

/** ISO timestamps sort by code unit. `localeCompare` calls into the platform on Hermes, and is slow. */
export function compareDescending(left: string, right: string): number {
  return Number(left < right) - Number(left > right);
}

export function compareNewestFirst(left: Asset, right: Asset): number {
  return compareDescending(left.createdAt, right.createdAt) || compareDescending(left.id, right.id);
}

/** The kind of the job that made `asset`, or undefined for an import. */
export function getAssetJobKind(asset: Asset): JobKind | undefined {
  if (asset.origin === 'imported') return undefined;
  if (asset.origin === 'upscaled') return 'upscale';
  if (asset.type === 'video') return 'i2v';
  return asset.parentAssetId ? 'edit' : 't2i';
}
