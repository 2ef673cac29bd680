import { expect } from 'vitest';

export const ACTION_TIMEOUT_MS = 90_000;
const SWIPE_DISTANCE_PX = 160;

export function expectPolled(readValue) {
  return expect.poll(readValue, { timeout: ACTION_TIMEOUT_MS });
}

/** A string `name` must match the whole accessible name. */
export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function selectTab(page, name) {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function swipeLeft(locator) {
  const { mouse } = locator.page();
  // Hovering waits until the element has stopped moving.
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE_PX, y + height / 2, { steps: 10 });
  await mouse.up();
}

export async function pairWithHost(page, { port, pin }) {
  await getButton(page, 'Enter address and PIN').click();
  await page.getByRole('textbox', { name: 'Address' }).fill(`127.0.0.1:${port}`);
  await page.getByRole('textbox', { name: 'PIN' }).fill(pin);
  await getButton(page, 'Pair').click();
  await getButton(page, 'Start creating').click();
}

export async function submitPrompt(page, prompt) {
  await page.getByRole('textbox', { name: 'Prompt' }).fill(prompt);
  await getButton(page, /^Submit/).click();
}

/** Opens the result of the job that the Queue lists as `title`, once it is done. */
export function openResult(page, title) {
  return getButton(page, new RegExp(`^${title}.*Done in`)).click();
}
