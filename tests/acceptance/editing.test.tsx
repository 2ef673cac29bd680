import { describe, expect, it } from '@jest/globals';
import { screen } from '@testing-library/react-native';

import { createImage } from '../support/bridgeImages';
import { listStoredRecords, renderApp } from '../support/renderApp';
import {
  expectRowText,
  expectSettings,
  expectText,
  fillField,
  findControl,
  openAsset,
  openResult,
  pressButton,
  pressControl,
  pressSheetButton,
  selectTab,
  submitPrompt,
} from '../support/renderAppActions';

const ORIGINAL = { prompt: 'A red fox' };
const EDIT = { kind: 'edit', prompt: 'A white fox' };

async function openSourcePicker() {
  await selectTab('Edit Image');
  await pressButton('Add source');
}

async function startEditingPhoto() {
  const phone = await renderApp({ photo: createImage() });
  await openSourcePicker();
  await pressButton('Imported image');
  return phone;
}

describe('Edit Image', () => {
  it('prefills the area to change from the prompt, and stores it with the result', async () => {
    const prompt = 'Replace the jacket with a red coat';
    await startEditingPhoto();

    await fillField('Prompt', prompt);
    await pressControl('switch', 'Auto-mask');

    expect(screen.getByLabelText('Area to change')).toHaveDisplayValue('jacket');
    await pressButton('Submit');
    await openResult(prompt);
    await expectSettings({ 'Auto-mask': 'jacket' });
  });

  it('runs the prompt "upscale" as an ordinary edit', async () => {
    await startEditingPhoto();

    await submitPrompt('upscale');

    await openResult('upscale');
    await expectText('Edited from “Imported image”');
    await expectSettings({ Model: 'image-medium' });
  });

  it('uploads an imported image once, when it is first used', async () => {
    const { device } = await startEditingPhoto();
    const listUploads = () => device.transportRequests.filter(({ method }) => method === 'PUT');
    expect(listUploads()).toHaveLength(0);

    await pressButton('Increase Variations');
    await submitPrompt('Add snow');

    await expectText(/^Done in/, 2);
    expect(listUploads()).toHaveLength(1);
  });

  it('takes the source from the camera', async () => {
    const { device } = await renderApp();
    device.setNextImage(await createImage().jpeg().toBuffer());
    await openSourcePicker();

    await pressButton('Camera');
    await screen.findByTestId('photo-camera');
    await pressButton('Take photo');

    expect(await findControl('button', 'Change source')).toBeOnTheScreen();
    expect(listStoredRecords(device, 'assets')).toMatchObject([{ origin: 'imported' }]);
  });
});

describe('Upscale 2×', () => {
  async function openUpscaleTab(width, height) {
    const phone = await renderApp({ photo: createImage(width, height) });
    await openAsset('Imported image');
    await pressButton('Upscale 2×');
    return phone;
  }

  it('turns 1024 × 1024 into an upscaled 2048 × 2048 (acceptance check 10)', async () => {
    const { device } = await openUpscaleTab(1024, 1024);

    await pressButton('Submit');

    await openResult('Upscale to 2048 × 2048');
    await expectSettings({ Size: '2048 × 2048' });
    expect(listStoredRecords(device, 'assets')).toContainEqual(
      expect.objectContaining({ origin: 'upscaled', width: 2048, height: 2048 }),
    );
  });

  it('refuses a result above 8192 px', async () => {
    await openUpscaleTab(8, 4097);

    await expectText('Too large to upscale: the limit is 8192 px a side.');
    expect(await findControl('button', 'Submit')).toBeDisabled();
  });

  it('is not offered for a video', async () => {
    const video = { kind: 'i2v', prompt: 'Slow pan', mode: 'ultra', durationSec: 1 };
    await renderApp({ photo: createImage(), drafts: [video] });

    await openAsset('Slow pan');

    await expectText('Animated from “Imported image”');
    expect(screen.queryByRole('button', { name: 'Upscale 2×' })).toBeNull();
  });
});

describe('lineage', () => {
  it('makes the original the parent of an iteration (acceptance check 8)', async () => {
    await renderApp({ drafts: [ORIGINAL] });
    await openAsset(ORIGINAL.prompt);

    await pressButton('Iterate');
    expect(await screen.findByLabelText('Prompt')).toHaveDisplayValue(ORIGINAL.prompt);
    await submitPrompt(EDIT.prompt);

    await openResult(EDIT.prompt);
    await expectText('Edited from “A red fox”');
    await pressButton('View tree');
    await expectRowText('A red fox', 'Image · Speed');
    await expectRowText('A red white fox', 'Edit · Speed · this image');
  });

  it('keeps the child of a deleted parent, and shows "source deleted"', async () => {
    await renderApp({ drafts: [ORIGINAL, EDIT] });
    await openAsset(ORIGINAL.prompt);

    await pressButton('Delete');
    pressSheetButton('Delete');

    await expectText(EDIT.prompt);
    await expectText('source deleted');
    await pressButton('View tree');
    await expectRowText('source deleted', 'Its iterations are kept');
  });
});
