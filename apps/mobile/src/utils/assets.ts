import type { ImageSize, JobKind, MediaType } from '@nearbrush/protocol';

import { t } from '../i18n';
import type { Asset } from '../stores/records';
import { formatImageSize, formatPromptTitle } from './format';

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

export function getAssetTitle(asset: Asset): string {
  if (asset.origin === 'upscaled') return t('common.upscaledTo', { size: formatImageSize(asset) });
  return asset.settings ? formatPromptTitle(asset.settings.prompt) : t('common.importedImage');
}

export interface AssetFilter {
  mediaType?: MediaType;
  /** Each of its words must be a substring of the prompt, in any letter case. */
  query?: string;
}

/** The assets that the Gallery shows, newest first. */
export function filterAssets(assets: Asset[], { mediaType, query = '' }: AssetFilter): Asset[] {
  const words = normalizeSearchText(query).split(' ').filter(Boolean);
  function matchesQuery({ settings }: Asset) {
    const prompt = normalizeSearchText(settings?.prompt ?? '');
    return words.every((word) => prompt.includes(word));
  }
  return assets
    .filter((asset) => !asset.deleted && (!mediaType || asset.type === mediaType))
    .filter((asset) => words.length === 0 || matchesQuery(asset))
    .sort(compareNewestFirst);
}

/** The largest size within `bounds` that has the aspect ratio of `size`. */
export function fitSize(size: ImageSize, bounds: ImageSize): ImageSize {
  const scale = Math.min(bounds.width / size.width, bounds.height / size.height);
  return { width: size.width * scale, height: size.height * scale };
}

// Keyboards differ in the apostrophes, spaces and Unicode forms that they produce.
function normalizeSearchText(text: string): string {
  return text.normalize('NFKC').replace(/[‘’]/g, "'").replace(/\s+/g, ' ').trim().toLowerCase();
}
