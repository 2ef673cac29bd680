import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { parseJson } from '@nearbrush/protocol';
import { z } from 'zod';

import { WANGP_CONFIG_FILE_NAME } from '../engine/wangp/privateConfig';

// WanGP's versions are decimal numbers: 18.2 comes after 18.18.
const MIN_WANGP_VERSION = 18.18;
const PYTHON_TIMEOUT_MS = 30_000;

const WANGP_DIRECTORY_NAMES = [
  'Wan2GP',
  'WanGP',
  'pinokio/api/wan2gp.git/app',
  'pinokio/api/wan.git/app',
];
const CONDA_DIRECTORY_NAMES = ['miniconda3', 'anaconda3', 'miniforge3', '.conda'];
const PYTHON_SUBPATHS = ['Scripts/python.exe', 'python.exe', 'bin/python'];

/** envs.json, in which WanGP's install script records its Python environments. */
const environmentListSchema = z.object({
  active: z.string().nullable(),
  envs: z.record(z.string(), z.object({ path: z.string() })),
});

export function findWangpDirectories(): string[] {
  const homeDirectory = os.homedir();
  return [path.dirname(process.cwd()), homeDirectory, path.parse(homeDirectory).root]
    .flatMap((parent) => WANGP_DIRECTORY_NAMES.map((name) => path.join(parent, name)))
    .filter((directory) => existsSync(path.join(directory, 'wgp.py')));
}

/** Lists the interpreters of WanGP's usual environments, the active one first. */
export function findPythonExecutables(wangpDirectory: string): string[] {
  const { active, envs = {} } =
    parseJson(readTextFile(wangpDirectory, 'envs.json'), environmentListSchema) ?? {};
  return [
    ...[active ?? '', ...Object.keys(envs)].flatMap((name) => envs[name]?.path ?? []),
    ...['.venv', 'venv', 'env'],
    ...CONDA_DIRECTORY_NAMES.map((name) => path.join(os.homedir(), name, 'envs', 'wan2gp')),
    ...[process.env.VIRTUAL_ENV, process.env.CONDA_PREFIX].flatMap((prefix) => prefix ?? []),
  ]
    .flatMap((prefix) => PYTHON_SUBPATHS.map((file) => path.resolve(wangpDirectory, prefix, file)))
    .filter((filePath) => existsSync(filePath));
}

/** Returns what the owner must do before `directory` is usable, or undefined when it is. */
export function getWangpDirectoryProblem(directory: string): string | undefined {
  const source = readTextFile(directory, 'wgp.py');
  if (!source)
    return `There is no wgp.py in ${directory}. Give the folder where WanGP is installed.`;

  const version = /^WanGP_version *= *["']([\d.]+)/m.exec(source)?.[1] ?? '0';
  if (parseFloat(version) < MIN_WANGP_VERSION) {
    return `The WanGP in ${directory} is too old. Update it to version ${MIN_WANGP_VERSION} or later.`;
  }
  if (!existsSync(path.join(directory, WANGP_CONFIG_FILE_NAME))) {
    return `The WanGP in ${directory} has never run. Start it once, close it, and try again.`;
  }
}

export function getPythonProblem(python: string): string | undefined {
  const options = { timeout: PYTHON_TIMEOUT_MS, windowsHide: true };
  if (python && spawnSync(python, ['--version'], options).status === 0) return undefined;
  return `"${python}" does not run. Give the Python program of WanGP's environment.`;
}

function readTextFile(directory: string, fileName: string): string {
  const filePath = path.join(directory, fileName);
  return existsSync(filePath) ? readFileSync(filePath, 'utf8') : '';
}
