import { readdirSync } from 'node:fs';

import { expect, it } from 'vitest';

import { openDataDirectory } from '../dataDirectory';
import { createTemporaryDirectory } from './temporaryDirectory';

it('refuses a directory that holds unrelated files', () => {
  const directory = createTemporaryDirectory({ 'media/holiday.jpg': '' });

  expect(() => openDataDirectory(directory)).toThrow(/holds other files.*--data-directory/s);
  expect(readdirSync(directory)).toEqual(['media']);
});
