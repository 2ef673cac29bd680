import { expect, it } from 'vitest';

import { suggestMaskKeyword } from '../maskKeyword';

it.each([
  ['replace the jacket with a red coat', 'jacket'],
  ['Please SWAP her\nblue  scarf for a tie', 'blue scarf'],
  ['change sky to a sunset', 'sky'],
  ['cover the roof in snow', 'roof'],
  ['remove the power lines from the sky', 'power lines'],
  ['erase that car.', 'car'],
  ['make the door green', 'door'],
  ['remove theatre', 'theatre'],
])('suggests from %j the keyword %j', (prompt, expectedKeyword) => {
  expect(suggestMaskKeyword(prompt)).toBe(expectedKeyword);
});

it.each(['', 'upscale', 'make it 4k', 'turn it into a sketch', 'remove the', '把夹克换成外套'])(
  'suggests no keyword for %j',
  (prompt) => {
    expect(suggestMaskKeyword(prompt)).toBe('');
  },
);
