import { describe, expect, it, jest } from '@jest/globals';
import { screen } from '@testing-library/react-native';
import { Image } from 'react-native';
import sharp from 'sharp';

import { createImage } from '../support/bridgeImages';
import { listStoredRecords, renderApp } from '../support/renderApp';
import {
  expectGalleryTitles,
  expectText,
  fillField,
  findControl,
  pressButton,
  pressControl,
  pressSheetButton,
  selectOption,
  selectTab,
} from '../support/renderAppActions';

const FOX = { prompt: 'A red fox' };
const OWL = { prompt: 'A grey owl' };
const VIDEO = { kind: 'i2v', prompt: 'A slow pan', mode: 'ultra', durationSec: 1 };
const MAX_IMPORT_BYTES = 30 * 1024 * 1024;

async function openGallery(drafts) {
  const phone = await renderApp({ drafts });
  await selectTab('Gallery');
  return phone;
}

describe('browsing', () => {
  it('leads from the empty state to Create', async () => {
    await openGallery([]);

    await pressButton('Create');

    expect(await findControl('tab', 'Create')).toBeSelected();
  });

  it('shows only files of this phone, up to the full-screen viewer', async () => {
    const { device } = await openGallery([FOX]);

    await pressButton(FOX.prompt);
    await pressButton('View full screen');

    await findControl('img', FOX.prompt);
    const uris = screen.UNSAFE_getAllByType(Image).map(({ props }) => props.source.uri);
    const { getFileUri, documentDirectory } = device.deviceServices.fileStore;
    expect(uris.filter((uri) => !uri.startsWith(getFileUri(documentDirectory)))).toEqual([]);
  });

  it('filters by images or videos', async () => {
    await openGallery([FOX, VIDEO]);

    await selectTab('Videos');
    await expectGalleryTitles([VIDEO.prompt]);
    await selectTab('Images');
    await expectGalleryTitles([FOX.prompt]);
  });

  it('searches the prompts', async () => {
    await openGallery([FOX, OWL]);

    await pressButton('Search prompts');
    await fillField('Search prompts', 'RED F');

    await expectGalleryTitles([FOX.prompt]);
  });

  it('deletes only the selected assets', async () => {
    await openGallery([FOX, OWL]);
    await pressButton('Select');
    await pressControl('checkbox', FOX.prompt);

    await pressButton('Delete');
    pressSheetButton('Delete');

    await expectGalleryTitles([OWL.prompt]);
  });
});

describe('import', () => {
  /** Pads the file with zeros to `sizeBytes`, if that is given. */
  async function importImage(format, sizeBytes) {
    const { device } = await openGallery([]);
    const bytes = await createImage().toFormat(format).toBuffer();
    device.setNextImage(Buffer.concat([bytes], sizeBytes));
    await pressButton('Import');
    return device;
  }

  it.each([
    { name: 'a JPEG of exactly 30 MB', format: 'jpeg', sizeBytes: MAX_IMPORT_BYTES },
    { name: 'a PNG', format: 'png' },
    { name: 'a WEBP', format: 'webp' },
  ])('accepts $name as an asset without a parent', async ({ format, sizeBytes }) => {
    const device = await importImage(format, sizeBytes);

    await expectGalleryTitles(['Imported image']);
    expect(listStoredRecords(device, 'assets')[0]).not.toHaveProperty('parentAssetId');
  });

  it.each([
    { message: 'GIF images can’t be imported.', format: 'gif' },
    { message: 'This file couldn’t be read as an image.', format: 'raw' },
    { message: 'This image is larger than 30 MB.', format: 'png', sizeBytes: MAX_IMPORT_BYTES + 1 },
  ])('refuses a file with "$message"', async ({ message, format, sizeBytes }) => {
    const device = await importImage(format, sizeBytes);

    await expectText(message);
    expect(listStoredRecords(device, 'assets')).toEqual([]);
  });
});

describe('export', () => {
  async function openExport() {
    const phone = await openGallery([FOX]);
    await pressButton(FOX.prompt);
    await pressButton('Export');
    return phone;
  }

  async function exportAllAssets() {
    for (const name of ['Select', 'Select all', 'Export', 'Save to photo library']) {
      await pressButton(name);
    }
  }

  it('offers the settings and saves nothing without permission (acceptance check 12)', async () => {
    const { device } = await openExport();
    device.setPermission('photoLibrary', 'denied');

    await pressButton('Save to photo library');

    await expectText('Allow Nearbrush to add photos, then try again.');
    await pressButton('Open Settings');
    expect(device.getSettingsOpenedCount()).toBe(1);
    expect(device.exportedFiles).toEqual([]);
  });

  it.each([
    ['Original', 1024],
    ['Upscale 2× first', 2048],
  ])('saves "%s" as one file of %i px', async (option, width) => {
    const { device } = await openExport();

    await selectOption(option);
    await pressButton('Save to photo library');

    await expectText('Saved to your photo library.');
    const files = device.exportedFiles.map(({ bytes }) => sharp(bytes).metadata());
    expect(await Promise.all(files)).toMatchObject([{ width, height: width }]);
  });

  it('keeps the upscale in the Gallery, and saves nothing, when the user leaves', async () => {
    const { host, device } = await openExport();
    host.pause();
    await selectOption('Upscale 2× first');
    await pressButton('Save to photo library');
    await expectText('Upscaling when its turn comes');

    await pressButton('Back');
    host.resume();

    await expectText('2 of 2');
    expect(device.exportedFiles).toEqual([]);
  });

  it('saves the other selected assets when one fails', async () => {
    const { device } = await openGallery([FOX, OWL]);
    jest.spyOn(device.deviceServices.photoLibrary, 'saveFile').mockRejectedValueOnce(new Error());

    await exportAllAssets();

    await expectText('Your photo library didn’t accept the file.');
    expect(device.exportedFiles).toHaveLength(1);
  });

  it('saves every selected asset', async () => {
    const { device } = await openGallery([FOX, VIDEO]);

    await exportAllAssets();

    await expectText('2 items saved to your photo library.');
    expect(device.exportedFiles.map(({ mediaType }) => mediaType)).toEqual(['video', 'image']);
  });
});
