import { expect } from '@jest/globals';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import assert from 'node:assert';
import { setTimeout } from 'node:timers/promises';
import { Modal, RefreshControl } from 'react-native';

import { AssetGrid } from '../../apps/mobile/src/components/AssetGrid';

const RETRY_DELAY_MS = 30;

/**
 * Like `waitFor`, but the delay starts when an attempt ends. A query of the whole app can outlast
 * a fixed interval, which would leave the fake host no time on the event loop.
 */
function waitUntil(check) {
  async function runAttempt() {
    try {
      return check();
    } catch (error) {
      await setTimeout(RETRY_DELAY_MS);
      throw error;
    }
  }
  return waitFor(runAttempt, { interval: 1, timeout: 30_000, onTimeout: appendVisibleText });
}

function appendVisibleText(error) {
  const texts = screen.queryAllByText(/\w/).map(({ children }) => children.join(''));
  return new Error(`${error.message}\n\nVisible text: ${texts.join(' | ')}`);
}

/** Jest renders as iOS, where a tab is a button that has a selected state. */
export function findControl(role, name, state) {
  const isTabExpected = role === 'tab';
  const isTab = ({ props }) => props.accessibilityState?.selected !== undefined;
  return waitUntil(() => {
    const controls = screen
      .queryAllByRole(isTabExpected ? 'button' : role, { name, ...state })
      .filter((control) => isTab(control) === isTabExpected);
    assert.equal(controls.length, 1, `Expected 1 ${role} named ${name}, found ${controls.length}`);
    return controls[0];
  });
}

/** Waits until the control is enabled, and presses it. */
export async function pressControl(role, name) {
  fireEvent.press(await findControl(role, name, { disabled: false }));
}

export const pressButton = (name) => pressControl('button', name);
export const selectTab = (name) => pressControl('tab', name);
export const selectOption = (name) => pressControl('radio', name);

/** For a button that has the same name as one behind the open sheet. */
export function pressSheetButton(name) {
  fireEvent.press(within(screen.UNSAFE_getByType(Modal)).getByRole('button', { name }));
}

export async function fillField(label, text) {
  const field = await screen.findByLabelText(label);
  fireEvent.changeText(field, text);
  fireEvent(field, 'blur');
}

/** Resolves once the refresh has finished. */
export async function pullToRefresh() {
  await fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh');
}

/** Waits until exactly `expectedCount` visible elements have the text. */
export function expectText(text, expectedCount = 1) {
  return waitUntil(() => {
    const count = screen.queryAllByText(text).length;
    assert.equal(count, expectedCount, `Expected ${expectedCount} of "${text}", found ${count}`);
  });
}

/** Waits until the button named `name`, such as a row of the Queue, also shows `text`. */
export function expectRowText(name, text) {
  return waitUntil(() => {
    const row = screen.queryByRole('button', { name });
    expect(row).toHaveTextContent(text, { exact: false });
    return row;
  });
}

/** Checks rows of the settings table in Asset Detail, by their labels. */
export async function expectSettings(expectedValues) {
  for (const [label, value] of Object.entries(expectedValues)) {
    expect(await findControl('none', label)).toHaveTextContent(`${label}${value}`);
  }
}

export function expectGalleryTitles(expectedTitles) {
  return waitUntil(() => {
    const cells = within(screen.UNSAFE_getByType(AssetGrid)).queryAllByRole('button');
    expect(cells.map(({ props }) => props.accessibilityLabel)).toEqual(expectedTitles);
  });
}

export async function scanCode(device, text) {
  await pressButton('Scan pairing code');
  await screen.findByTestId('code-scanner');
  act(() => device.scanCode(text));
}

export async function submitPrompt(prompt) {
  await fillField('Prompt', prompt);
  await pressButton(/^Submit/);
}

/** Opens the result of the job that the Queue lists as `title`, once it is done. */
export async function openResult(title) {
  fireEvent.press(await expectRowText(title, 'Done in'));
}

export async function openAsset(title) {
  await selectTab('Gallery');
  await pressButton(title);
}
