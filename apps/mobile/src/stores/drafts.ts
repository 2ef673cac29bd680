import type { JobKind } from '@nearbrush/protocol';

import type { Draft } from './records';
import type { Stores } from './stores';

export const MAX_VARIATION_COUNT = 12;

export function createDraft(kind: JobKind): Draft {
  return {
    id: kind,
    prompt: '',
    imageResolution: '1024x1024',
    durationSec: 5,
    variationCount: 1,
    autoMask: false,
  };
}

export function getDraft(stores: Stores, kind: JobKind): Draft {
  return stores.drafts.getRecord(kind) ?? createDraft(kind);
}

/** An edit discards the draft's `submission`, so the next Submit uses new job ids. */
export function editDraft(stores: Stores, kind: JobKind, changes: Partial<Draft>) {
  stores.drafts.saveRecords([{ ...getDraft(stores, kind), ...changes, submission: undefined }]);
}
