import fc from 'fast-check';
import { expect, it } from 'vitest';

import { escapePrompt } from '../escapePrompt';

it.each(['hue #00ff00, wow!', '@maria’s "boat" (misty:1.1) a|b', 'a sign: [OPEN]', '海辺の家 👩‍🎨'])(
  'leaves %j unchanged',
  (prompt) => {
    expect(escapePrompt(prompt)).toBe(prompt);
  },
);

it.each([
  ['a {tall} tower', 'a (tall) tower'],
  ['a tag [ /i]', 'a tag ( /i)'],
  ['a clock at [10:30]', 'a clock at (10:30)'],
  ['a boat\r\n\r\n# at sea', 'a boat # at sea'],
  ['\u001f #1 dad', ', #1 dad'],
  ['!sale', ', !sale'],
  ['@file("notes.txt")', ', @file("notes.txt")'],
])('rewrites %j as %j', (prompt, expected) => {
  expect(escapePrompt(prompt)).toBe(expected);
});

it('never returns WanGP syntax', () => {
  const unit = fc.constantFrom(...'#!{}[]/ \n\u001c\u0085\u2028a', '@file(');
  fc.assert(
    fc.property(fc.string({ unit }), (prompt) => {
      expect(escapePrompt(prompt)).not.toMatch(/^\s*([#!]|@file\()|[{}\p{Cc}\u2028]|\[\s*\//u);
    }),
  );
});
