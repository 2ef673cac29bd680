import { expect, it } from 'vitest';

import { buildAsset, buildDraft, buildHost } from '../../../utils/__tests__/factories';
import { findDraftProblem } from '../draftProblem';

it.each([
  [undefined, '2,000 emoji', { prompt: '🦊'.repeat(2000) }],
  ['prompt_too_long', '2,001 characters', { prompt: 'a'.repeat(2001) }],
  ['prompt_missing', 'a blank prompt', { prompt: ' \n' }],
  [undefined, 'a suggested mask keyword', { autoMask: true, prompt: 'Remove the hat' }],
  ['mask_keyword_missing', 'autoMask without a keyword', { autoMask: true }],
  ['mask_keyword_too_long', 'a long keyword', { autoMask: true, maskKeyword: 'a'.repeat(101) }],
])('returns %s for an edit with %s', (expectedProblem, _, fields) => {
  const draft = buildDraft('edit', fields);

  expect(findDraftProblem(draft, buildHost(), buildAsset('source'))).toBe(expectedProblem);
});

it.each([
  [undefined, 't2i', undefined],
  ['source_missing', 'edit', undefined],
  ['source_missing', 'i2v', undefined],
  ['source_missing', 'upscale', undefined],
  [undefined, 'upscale', { width: 4096, height: 4096 }],
  ['upscale_too_large', 'upscale', { width: 4097, height: 1 }],
  ['upscale_too_large', 'upscale', { width: 1, height: 4097 }],
])('returns %s for %s with the source %j', (expectedProblem, kind, source) => {
  expect(findDraftProblem(buildDraft(kind), buildHost(), source)).toBe(expectedProblem);
});

it.each([
  ['no_mode', 'i2v'],
  [undefined, 'upscale'],
])('returns %s for %s without a prompt on a host that allows no mode', (expectedProblem, kind) => {
  const host = buildHost({ allowedModes: { image: [], video: [] } });
  const draft = buildDraft(kind, { prompt: '' });

  expect(findDraftProblem(draft, host, buildAsset('source'))).toBe(expectedProblem);
});
