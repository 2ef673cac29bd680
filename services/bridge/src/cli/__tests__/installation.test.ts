import path from 'node:path';

import { expect, it } from 'vitest';

import { findPythonExecutables, getPythonProblem, getWangpDirectoryProblem } from '../installation';
import { createTemporaryDirectory } from './temporaryDirectory';

const formatSource = (version) => `import os\r\nWanGP_version = "${version}"\r\n`;

it.each(['18.18', '18.2', '100.0'])('accepts WanGP %s', (version) => {
  const files = { 'wgp.py': formatSource(version), 'wgp_config.json': '{}' };

  expect(getWangpDirectoryProblem(createTemporaryDirectory(files))).toBeUndefined();
});

it.each([
  [/There is no wgp\.py/, {}],
  [/too old/, { 'wgp.py': formatSource('18.1') }],
  [/Start it once/, { 'wgp.py': formatSource('18.18') }],
])('reports %s', (expectedMessage, files) => {
  expect(getWangpDirectoryProblem(createTemporaryDirectory(files))).toMatch(expectedMessage);
});

it('reports a Python path that is a directory', () => {
  expect(getPythonProblem(createTemporaryDirectory({}))).toMatch(/does not run/);
});

it('suggests the Python of the active environment first', () => {
  const envs = { old: { path: './old' }, current: { path: './current' } };
  const directory = createTemporaryDirectory({
    'envs.json': JSON.stringify({ active: 'current', envs }),
    'old/bin/python': '',
    'current/Scripts/python.exe': '',
  });

  const [firstSuggestion] = findPythonExecutables(directory);

  expect(firstSuggestion).toBe(path.join(directory, 'current/Scripts/python.exe'));
});
