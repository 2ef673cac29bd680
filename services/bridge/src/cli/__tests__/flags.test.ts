import os from 'node:os';

import { expect, it } from 'vitest';

import { parseFlags } from '../flags';

it.each([
  ['"/opt/My WanGP"', '/opt/My WanGP'],
  ["'/opt/My WanGP' ", '/opt/My WanGP'],
  ['/opt/My\\ WanGP\\ \\(2\\)/ ', '/opt/My WanGP (2)'],
  ['~/Wan2GP', `${os.homedir()}/Wan2GP`],
])('reads the path %j', (text, expected) => {
  expect(parseFlags(['--wangp-directory', text]).wangpDirectory).toBe(expected);
});

it('leaves a bare Python command to PATH', () => {
  expect(parseFlags(['--python', 'python3']).python).toBe('python3');
});

it.each([
  ['--port=70000', /--port must be a number/],
  ['--data-directory=', /--data-directory needs a value/],
  ['--colour', /Unknown option '--colour'\s+Usage/],
  ['setup', /Unknown command "setup"/],
])('refuses %s', (argument, expectedMessage) => {
  expect(() => parseFlags([argument])).toThrow(expectedMessage);
});
