import {
  exceedsMaxImageSide,
  getUpscaledSize,
  maskKeywordSchema,
  promptSchema,
} from '@nearbrush/protocol';

import type { Asset, Draft, Host } from '../../stores/records';
import { getDraftMaskKeyword, getDraftMode } from '../../utils/draftSettings';

/** Returns the first reason why the draft cannot be submitted, or undefined when it can. */
export function findDraftProblem(draft: Draft, host: Host, source: Asset | undefined) {
  if (draft.id === 'upscale') {
    if (!source) return 'source_missing';
    return exceedsMaxImageSide(getUpscaledSize(source)) ? 'upscale_too_large' : undefined;
  }
  if (!getDraftMode(draft, host)) return 'no_mode';
  if (draft.id !== 't2i' && !source) return 'source_missing';
  if (draft.prompt.trim() === '') return 'prompt_missing';
  if (!promptSchema.safeParse(draft.prompt).success) return 'prompt_too_long';

  if (draft.id !== 'edit' || !draft.autoMask) return undefined;
  const maskKeyword = getDraftMaskKeyword(draft);
  if (maskKeyword.trim() === '') return 'mask_keyword_missing';
  return maskKeywordSchema.safeParse(maskKeyword).success ? undefined : 'mask_keyword_too_long';
}
