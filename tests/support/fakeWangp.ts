import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { installFakeWangp } from '../../dev/fake-wangp/installation';

/** Entries of the fake's catalog. The model for `image-full` is not installed. */
export const SELECTION = {
  allowDownloads: true,
  models: {
    'image-small': { modelType: 'gouache_3b', name: 'Gouache 3B', steps: 4 },
    'image-medium': {
      modelType: 'gouache_8b',
      name: 'Gouache 8B',
      steps: 4,
      loras: ['fine-grain.safetensors'],
    },
    'image-full': { modelType: 'gouache_studio_8b', name: 'Gouache Studio 8B', steps: 30 },
    video: { modelType: 'flipbook_quick_12b', name: 'Flipbook Quick 12B' },
  },
  upscaler: 'loupe',
};

/** Installs the fake below a temporary directory, whose name has a space as many real ones do. */
export function createFakeWangp() {
  const rootDirectory = mkdtempSync(path.join(os.tmpdir(), 'nearbrush wangp-'));
  return {
    ...installFakeWangp(path.join(rootDirectory, 'Wan2GP')),
    rootDirectory,
    removeFiles: () => rmSync(rootDirectory, { recursive: true, force: true, maxRetries: 3 }),
  };
}

/** A zombie counts as ended, since a container may have no init process to reap it. */
export function isProcessRunning(pid: number) {
  return /^\s*[^Z\s]/.test(spawnSync('ps', ['-o', 'stat=', '-p', `${pid}`]).stdout.toString());
}
