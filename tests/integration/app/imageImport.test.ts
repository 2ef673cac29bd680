import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { LIMITS } from '@nearbrush/protocol';
import { expect, it } from 'vitest';

import { getErrorText } from '../../../apps/mobile/src/i18n/errorText';
import { importFromLibrary, importImage } from '../../../apps/mobile/src/services/imageImport';
import { createImage } from '../../support/bridgeImages';
import {
  importPhoto,
  listAssets,
  listMediaFiles,
  readOriginal,
  startPhone,
} from '../../support/phone';
import { rejectWithCode } from '../../support/phoneFaults';

const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

async function createPaddedJpeg(sizeBytes) {
  return Buffer.concat([await createImage().jpeg().toBuffer()], sizeBytes);
}

/** Imports the bytes from a file named `.jpg`. */
async function importAsJpg(phone, bytes) {
  const filePath = join(phone.device.sandboxDirectory, 'photo.jpg');
  writeFileSync(filePath, await bytes);
  return importImage(phone.app, { filePath, width: 64, height: 48 });
}

function expectNothingImported(phone) {
  expect([listAssets(phone), listMediaFiles(phone)]).toEqual([[], []]);
  expect(readdirSync(phone.device.sandboxDirectory)).toEqual(['documents']);
}

// The picker converts a HEIC photo to JPEG.
it.each(['jpeg', 'png', 'webp'])(
  'stores %s bytes named .jpg as an asset without a parent',
  async (format) => {
    const phone = await startPhone();
    const bytes = await createImage().toFormat(format).toBuffer();

    const { id } = await importAsJpg(phone, bytes);

    await phone.launchApp();
    const [asset] = listAssets(phone);
    expect(asset).toMatchObject({ origin: 'imported', localUri: `media/${id}.${format}` });
    expect(asset.parentAssetId).toBeUndefined();
    expect(readOriginal(phone, asset)).toEqual(bytes);
  },
);

it.each([
  ['HEIC', () => HEIC_BYTES],
  ['GIF', () => createImage().gif().toBuffer()],
])('refuses %s bytes named .jpg, and names the format', async (format, createBytes) => {
  const phone = await startPhone();

  const { title } = await importAsJpg(phone, createBytes()).catch(getErrorText);

  expect(title).toBe(`${format} images can’t be imported.`);
  expectNothingImported(phone);
});

it.each([
  ['exactly 30 MB', () => createPaddedJpeg(LIMITS.maxImportBytes)],
  ['8192 px on a side', () => createImage(8192, 1).png().toBuffer()],
])('accepts an image of %s', async (_, createBytes) => {
  const phone = await startPhone();

  expect(await importPhoto(phone, createBytes())).toMatchObject({ origin: 'imported' });
});

it.each([
  [
    '30 MB and one byte',
    () => createPaddedJpeg(LIMITS.maxImportBytes + 1),
    'import_file_too_large',
  ],
  [
    'a width of 8193 px',
    () => createImage(8193, 1).png().toBuffer(),
    'import_dimensions_too_large',
  ],
  [
    'a height of 8193 px',
    () => createImage(1, 8193).png().toBuffer(),
    'import_dimensions_too_large',
  ],
  ['a JPEG header alone', () => createPaddedJpeg(12), 'import_unreadable'],
  ['no bytes', () => Buffer.alloc(0), 'import_unreadable'],
])('refuses a file with %s', async (_, createBytes, code) => {
  const phone = await startPhone();

  await expect(importPhoto(phone, createBytes())).rejects.toMatchObject({ code });
  expectNothingImported(phone);
});

it('reports a full disk', async () => {
  const phone = await startPhone();
  phone.interceptors.moveFile = rejectWithCode('ENOSPC');

  await expect(importPhoto(phone)).rejects.toMatchObject({ code: 'file_error' });
  expectNothingImported(phone);
});

it('imports nothing when the user cancels the picker', async () => {
  const phone = await startPhone();

  expect(await importFromLibrary(phone.app)).toBeUndefined();
});
