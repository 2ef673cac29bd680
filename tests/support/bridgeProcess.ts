import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { createNodeTransport } from '../../dev/fake-device/nodeTransport';
import { scripts } from '../../package.json';
import { findFreePort } from '../../services/bridge/src/system/findFreePort';
import { killProcessTree } from '../../services/bridge/src/system/processes';
import { createFakeWangp, isProcessRunning, SELECTION } from './fakeWangp';

const REPOSITORY_DIRECTORY = path.join(import.meta.dirname, '../..');
const INHIBITOR_SCRIPT = 'lock="${0%/*}/inhibitor"; : > "$lock"; cat; rm -f "$lock"';

// These precede the real commands on PATH: every computer has a supported GPU, and may sleep.
const SCRIPTS_BY_COMMAND = {
  'nvidia-smi': 'echo "NVIDIA Test Card, 12282"',
  'systemd-inhibit': INHIBITOR_SCRIPT,
  caffeinate: INHIBITOR_SCRIPT,
};

export type BridgeProcess = Awaited<ReturnType<typeof prepareBridgeProcess>>;

/** Runs the command of `npm run bridge` with the fake WanGP, on loopback. Call `close` afterwards. */
export async function startBridgeProcess(configOverrides = {}) {
  const bridge = await prepareBridgeProcess(configOverrides);
  await bridge.start();
  return bridge;
}

/** Writes the files of a configured bridge without starting it. */
export async function prepareBridgeProcess(configOverrides = {}) {
  const fakeWangp = createFakeWangp();
  const { rootDirectory, wangpDirectory, python } = fakeWangp;
  const dataDirectory = path.join(rootDirectory, 'data');
  const commandDirectory = path.join(rootDirectory, 'bin');
  const configFilePath = path.join(dataDirectory, 'config.json');
  const port = await findFreePort();
  const baseUrl = `https://127.0.0.1:${port}`;

  mkdirSync(dataDirectory);
  const config = { wangpDirectory, python, ...SELECTION, ...configOverrides };
  writeFileSync(configFilePath, JSON.stringify(config));
  mkdirSync(commandDirectory);
  for (const [command, script] of Object.entries(SCRIPTS_BY_COMMAND)) {
    writeFileSync(path.join(commandDirectory, command), `#!/bin/sh\n${script}\n`, { mode: 0o755 });
  }

  function spawnBridge(flags: string[]) {
    const [, ...nodeArguments] = scripts.bridge.split(' ');
    const fixedFlags = ['--host=127.0.0.1', `--port=${port}`, `--data-directory=${dataDirectory}`];
    const child = spawn(process.execPath, [...nodeArguments, ...fixedFlags, ...flags], {
      cwd: REPOSITORY_DIRECTORY,
      env: { ...process.env, PATH: commandDirectory + path.delimiter + process.env.PATH },
    });
    const run = { child, output: '', closed: once(child, 'close') };
    for (const stream of [child.stdout, child.stderr]) {
      stream.setEncoding('utf8').on('data', (text) => (run.output += text));
    }
    return run;
  }

  let currentRun: ReturnType<typeof spawnBridge> | undefined;

  const bridge = {
    fakeWangp,
    dataDirectory,
    configFilePath,
    port,
    baseUrl,
    certificateSha256: '',
    getPid: () => currentRun?.child.pid,
    /** Standard output and standard error since the last `start`. */
    getOutput: () => currentRun?.output ?? '',
    getPin: () => /PIN +(\d{6})/.exec(bridge.getOutput())?.[1],
    isSleepInhibited: () => existsSync(path.join(commandDirectory, 'inhibitor')),

    /** Resolves when the bridge and WanGP are ready. After `stop`, it reuses the port and data. */
    async start(flags: string[] = []) {
      const run = (currentRun = spawnBridge(flags));
      while (!run.output.includes('GB free') || !run.output.includes('WanGP is ready')) {
        if (run.child.exitCode !== null || run.child.signalCode) {
          throw new Error(`The bridge exited: ${run.output}`);
        }
        await sleep(10);
      }
      bridge.certificateSha256 = await createNodeTransport().fetchCertificateSha256(
        baseUrl,
        30_000,
      );
    },

    /** Resolves to the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = 'SIGINT') {
      currentRun?.child.kill(signal);
      return (await currentRun?.closed)?.[0];
    },

    /** Runs a separate bridge that is expected to exit by itself. */
    async runToExit(flags: string[] = []) {
      const run = spawnBridge(flags);
      const [exitCode] = await run.closed;
      return { exitCode, output: run.output };
    },

    async close() {
      const mayHaveOrphan = (await bridge.stop()) === null;
      if (mayHaveOrphan && isProcessRunning(fakeWangp.getPid()))
        killProcessTree(fakeWangp.getPid());
      fakeWangp.removeFiles();
    },
  };
  return bridge;
}
