import { afterEach, expect, it, vi } from 'vitest';

import { createSleepInhibitor, getInhibitorCommand } from '../sleepInhibitor';

const ES_CONTINUOUS = 0x80000000;
const ES_SYSTEM_REQUIRED = 0x1;

afterEach(() => vi.unstubAllEnvs());

it('requires the system, and not the display, on Windows', () => {
  const script = Buffer.from(getInhibitorCommand('win32').at(-1), 'base64').toString('utf16le');

  expect(script).toContain(`SetThreadExecutionState(${ES_CONTINUOUS + ES_SYSTEM_REQUIRED})`);
});

it('prevents idle sleep, and not display sleep, on macOS', () => {
  expect(getInhibitorCommand('darwin').filter((word) => word.startsWith('-'))).toEqual(['-i']);
});

it('inhibits sleep, and not the idle screen, on Linux', () => {
  expect(getInhibitorCommand('linux')).toContain('--what=sleep');
});

it('reports a missing command', async () => {
  vi.stubEnv('PATH', import.meta.dirname);

  const failure = new Promise((resolve) =>
    createSleepInhibitor(() => resolve(true)).setActive(true),
  );

  await expect(failure).resolves.toBe(true);
});
