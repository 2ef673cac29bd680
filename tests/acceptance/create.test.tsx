import { describe, expect, it } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { createImage } from '../support/bridgeImages';
import { renderApp, waitUntilIdle } from '../support/renderApp';
import {
  expectRowText,
  expectSettings,
  expectText,
  fillField,
  findControl,
  openAsset,
  openResult,
  pressButton,
  selectOption,
  selectTab,
  submitPrompt,
} from '../support/renderAppActions';

const findOption = (name) => findControl('radio', name);
const findSubmitButton = () => findControl('button', 'Submit');

async function enterSeed(text) {
  await pressButton('Seed');
  await fillField('Seed', text);
}

describe('modes', () => {
  it('allows only Ultra Speed images on a Mac with 32 GB (acceptance check 3)', async () => {
    await renderApp({ hardware: { os: 'mac', gpuVendor: 'apple', ramGb: 32 } });

    expect(await findOption('Ultra Speed')).toBeEnabled();
    expect(await findOption('Ultra Speed')).toBeChecked();
    expect(await findOption('Speed')).toBeDisabled();
    expect(await findOption('Quality')).toBeDisabled();
    await expectText('Speed needs 36 GB RAM on Mac. Quality needs 64 GB RAM on Mac.');

    await selectTab('Image→Video');
    await expectText('Video needs 64 GB RAM on Mac.');
    expect(screen.getAllByRole('radio', { disabled: true }).length).toBe(3);
  });

  it('preselects Speed (acceptance check 4)', async () => {
    await renderApp();

    await selectTab('Text→Image');

    expect(await findOption('Speed')).toBeChecked();
  });

  it.each([
    ['Ultra Speed', 'image-small', 'None'],
    ['Speed', 'image-medium', 'fine-detail.safetensors'],
    ['Quality', 'image-full', 'None'],
  ])('generates in %s with the model %s', async (mode, modelKey, addOnWeights) => {
    await renderApp();

    await selectOption(mode);
    await submitPrompt('A red fox');

    await openResult('A red fox');
    await expectSettings({ Mode: mode, Model: modelKey, 'Add-on weights': addOnWeights });
  });

  it('warns when the model of the selected mode does not fit on the disk', async () => {
    await renderApp({ hardware: { freeDiskGb: 10 } });
    expect(screen.queryByText(/^Model download needs/)).toBeNull();

    await selectOption('Quality');

    await expectText('Model download needs 34 GB.');
  });
});

describe('video', () => {
  it('stores 2 steps and 5 fps for Ultra Speed (acceptance check 9)', async () => {
    await renderApp({ photo: createImage() });
    await openAsset('Imported image');

    await pressButton('Make Video');
    await selectOption('Ultra Speed');
    await submitPrompt('Slow pan');

    await openResult('Slow pan');
    await expectSettings({ Steps: 2, 'Frames per second': 5, Resolution: '256p' });
  });

  it('shows the fixed steps and fps of each mode', async () => {
    await renderApp();

    await selectTab('Image→Video');

    expect(await findOption('Ultra Speed')).toHaveTextContent(/2 steps · 5 fps/);
    expect(await findOption('Speed')).toHaveTextContent(/2 steps · 16 fps/);
    expect(await findOption('Quality')).toHaveTextContent(/4 steps · 16 fps/);
  });
});

describe('prompt and seed', () => {
  it('shows a 2,000-character Chinese prompt with symbols as it was typed', async () => {
    const prompt = '#🦊*/{x}{{y}}' + '山'.repeat(1988);
    await renderApp();

    await submitPrompt(prompt);

    await openResult(/^#🦊/);
    await expectText(prompt);
  });

  it.each([
    ['a blank prompt', ' \n', 'Write a prompt to continue.'],
    ['2,001 characters', '山'.repeat(2001), 'Shorten the prompt to 2,000 characters.'],
  ])('refuses %s and keeps the text', async (_, prompt, message) => {
    await renderApp();

    await fillField('Prompt', prompt);

    await expectText(message);
    expect(await findSubmitButton()).toBeDisabled();
    expect(screen.getByLabelText('Prompt')).toHaveProp('value', prompt);
  });

  it('keeps seed 0', async () => {
    await renderApp();

    await enterSeed('0');
    await pressButton('Done');
    await submitPrompt('A red fox');

    await openResult('A red fox');
    await expectSettings({ Seed: 0 });
  });

  it('refuses a 19-digit seed', async () => {
    await renderApp();

    await enterSeed('9223372036854775807');

    await expectText('Use a whole number from 0 to 2147483647.');
    expect(screen.getByRole('button', { name: 'Done' })).toBeDisabled();
  });
});

describe('Submit', () => {
  it('is disabled below a banner while the host is offline (acceptance check 11)', async () => {
    await renderApp({ isOffline: true });

    await fillField('Prompt', 'A red fox');

    await expectText('Host offline');
    expect(await findSubmitButton()).toBeDisabled();
  });

  it('queues one job for a double tap', async () => {
    const { host } = await renderApp();
    await fillField('Prompt', 'A red fox');
    const submitButton = await findControl('button', 'Submit', { disabled: false });

    // Within one act(), the second tap arrives before the render that the first one causes.
    await act(() => Promise.all([fireEvent.press(submitButton), fireEvent.press(submitButton)]));

    await waitUntilIdle(host);
    expect(host.engine.startedJobs).toHaveLength(1);
  });
});

describe('drafts', () => {
  it('restores the draft of each tab after a restart', async () => {
    const { killApp, launchApp } = await renderApp();
    await fillField('Prompt', 'A red fox');
    await selectOption('16:9');
    await selectTab('Edit Image');
    await fillField('Prompt', 'Add snow');

    await killApp();
    await launchApp();

    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('A red fox');
    expect(await findOption('16:9')).toBeChecked();
    await selectTab('Edit Image');
    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('Add snow');
  });

  it('prefills the original tab from Use these settings', async () => {
    await renderApp({
      drafts: [{ prompt: 'A red fox', mode: 'ultra', imageResolution: '1344x768', seed: 42 }],
    });
    await selectTab('Edit Image');
    await openAsset('A red fox');

    await pressButton('Use these settings');

    expect(await findControl('tab', 'Text→Image')).toBeSelected();
    expect(screen.getByLabelText('Prompt')).toHaveDisplayValue('A red fox');
    expect(await findOption('Ultra Speed')).toBeChecked();
    expect(await findOption('16:9')).toBeChecked();
    await expectRowText('Seed', '42');
  });
});
