import { PassThrough } from 'node:stream';

import { confirm, select } from '@clack/prompts';
import { afterEach, expect, it, vi } from 'vitest';

import { runMenu } from '../menu';

vi.mock('@clack/prompts', () => ({
  confirm: vi.fn(),
  select: vi.fn(),
  isCancel: (answer) => answer === undefined,
}));

const DEVICE = { isPaired: true, pairedAt: '2026-01-01T12:00:00Z', jobCount: 3, mediaCount: 2 };
const OLD_PHONE = { ...DEVICE, id: 'old', name: 'Old\u001b[2J\u202e\r phone', isPaired: false };
const NEW_PHONE = { ...DEVICE, id: 'new', name: 'New phone' };

afterEach(() => vi.restoreAllMocks());

/** Presses `key`, picks the options that start with `answers`, cancels any other, and quits. */
async function runMenuAction(key, answers = []) {
  const stdin = Object.assign(new PassThrough(), { setRawMode: () => stdin });
  vi.spyOn(process, 'stdin', 'get').mockReturnValue(stdin);
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  vi.mocked(confirm).mockImplementation(async () => answers.shift() === 'Yes');
  vi.mocked(select).mockImplementation(async ({ options }) => {
    const answer = answers.shift();
    return options.find(({ label }) => label.startsWith(answer))?.value;
  });
  const bridge = {
    listDevices: () => [OLD_PHONE, NEW_PHONE],
    removeDevice: vi.fn(),
    transferDevice: vi.fn(),
  };

  const menu = runMenu(bridge, () => console.log('pairing code'));
  stdin.emit('keypress', key, { name: key });
  await vi.waitUntil(() => stdin.listenerCount('keypress') > 0, { timeout: 30_000 });
  stdin.write('\u0003');
  await menu;
  return { bridge, output: log.mock.calls.join('\n') };
}

it('shows a pairing code', async () => {
  expect((await runMenuAction('p')).output).toContain('pairing code');
});

it('lists device names without control characters', async () => {
  expect((await runMenuAction('l')).output).toContain('Old phone (removed; jobs: 3, files: 2)');
});

it.each([
  ['Keep', false],
  ['Erase', true],
])('removes a device, answering %s for its data', async (answer, purge) => {
  const { bridge } = await runMenuAction('r', ['New phone', answer]);

  expect(bridge.removeDevice).toHaveBeenCalledExactlyOnceWith('new', { purge });
});

it('removes nothing when a question is cancelled', async () => {
  const { bridge } = await runMenuAction('r', ['New phone']);

  expect(bridge.removeDevice).not.toHaveBeenCalled();
});

it.each([
  ['Yes', [['old', 'new']]],
  ['No', []],
])('transfers only when confirmed: %s', async (answer, expectedCalls) => {
  const { bridge } = await runMenuAction('t', ['Old phone', 'New phone', answer]);

  expect(bridge.transferDevice.mock.calls).toEqual(expectedCalls);
});
