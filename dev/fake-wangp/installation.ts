import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

export type PausePoint = 'loading' | 'denoising';
export type Fault =
  | 'out_of_vram'
  | 'out_of_memory_on_load'
  | 'download_failed'
  | 'disk_full'
  | 'error_quoting_prompt'
  | 'crash'
  | 'hang';

const TSX_LOADER_PATH = createRequire(import.meta.url).resolve('tsx');
const SERVER_URL = new URL('main.ts', import.meta.url);

// Node runs this file as CommonJS when it is started in place of Python.
const ENTRY_SCRIPT = `WanGP_version = "18.18"
import(${JSON.stringify(pathToFileURL(TSX_LOADER_PATH))}).then(() => import(${JSON.stringify(SERVER_URL)}));
`;

/** Creates a WanGP directory, and returns controls that reach its server through files there. */
export function installFakeWangp(wangpDirectory: string) {
  const resolveFile = (fileName: string) => path.join(wangpDirectory, fileName);
  function writeFile(fileName: string, text = '') {
    mkdirSync(path.dirname(resolveFile(fileName)), { recursive: true });
    writeFileSync(resolveFile(fileName), text);
  }

  writeFile('wgp.py', ENTRY_SCRIPT);
  writeFile(
    'wgp_config.json',
    JSON.stringify({
      attention_mode: 'auto',
      save_path: 'outputs',
      metadata_type: 'metadata',
      notification_on_generation: true,
    }),
  );
  writeFile('loras/fine-grain.safetensors');
  for (const modelType of ['gouache_3b', 'gouache_8b', 'flipbook_quick_12b']) {
    writeFile(`ckpts/${modelType}`);
  }

  return {
    wangpDirectory,
    python: process.execPath,
    /** The process id of the most recently started server. */
    getPid: () => Number(readFileSync(resolveFile('pid'), 'utf8')),
    failNextJob: (fault: Fault) => writeFile('fault', fault),
    pauseJobs: (point: PausePoint = 'denoising') => writeFile(`pause/${point}`),
    resumeJobs: () => rmSync(resolveFile('pause'), { recursive: true, force: true }),
  };
}
