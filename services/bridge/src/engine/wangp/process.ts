import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

import { emptyDirectory } from '../../system/emptyDirectory';
import { findFreePort } from '../../system/findFreePort';
import { getCommandLine, killProcessTree } from '../../system/processes';
import { connectMcpClient, createWangpClient, type WangpClient } from './client';
import { getPrivateEnvironment, writePrivateConfig } from './privateConfig';

const STARTUP_TIMEOUT_MS = 10 * 60_000;
const CONNECT_INTERVAL_MS = 100;
const SERVER_ARGUMENTS = [
  ...['--mcp', '--mcp-async', '--mcp-api-version', '2.1'],
  ...['--mcp-transport', 'streamable-http', '--mcp-host', '127.0.0.1'],
];

export interface LaunchOptions {
  wangpDirectory: string;
  python: string;
  allowDownloads: boolean;
  /** The bridge's own directory for WanGP's configuration, process id and outputs. */
  engineDirectory: string;
}

export interface WangpProcess {
  client: WangpClient;
  /** The directory that WanGP calls `@outputs`. */
  outputDirectory: string;
  exited: Promise<unknown>;
  kill(): Promise<unknown>;
}

/** Starts WanGP on a free loopback port, and resolves when it answers. */
export async function launchWangp(
  { wangpDirectory, python, allowDownloads, engineDirectory }: LaunchOptions,
  signal?: AbortSignal,
): Promise<WangpProcess> {
  const outputDirectory = path.join(engineDirectory, 'outputs');
  const pidFilePath = path.join(engineDirectory, 'pid');
  await mkdir(outputDirectory, { recursive: true });
  await killOrphan(pidFilePath, engineDirectory);
  await emptyDirectory(outputDirectory);
  await writePrivateConfig(wangpDirectory, engineDirectory, outputDirectory);

  const port = await findFreePort();
  const launchArguments = ['--mcp-port', String(port), '--config', engineDirectory];
  const child = spawn(python, ['wgp.py', ...launchArguments, ...SERVER_ARGUMENTS], {
    cwd: wangpDirectory,
    env: getPrivateEnvironment(allowDownloads),
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: process.platform !== 'win32',
    windowsHide: true,
  });
  await once(child, 'spawn');

  const isRunning = () => child.exitCode === null && child.signalCode === null;
  const exited = once(child, 'exit').finally(() => process.off('exit', kill));
  function kill() {
    if (isRunning()) killProcessTree(child.pid!);
    return exited;
  }
  process.on('exit', kill);

  // Output is kept only until WanGP is ready, because later output can quote a prompt.
  let startupOutput: Buffer[] | undefined = [];
  for (const stream of [child.stdout, child.stderr]) {
    stream.on('data', (chunk: Buffer) => startupOutput?.push(chunk));
  }

  try {
    await writeFile(pidFilePath, String(child.pid));
    const mcpClient = await waitForServer(port, () => isRunning() && !signal?.aborted);
    if (!mcpClient) {
      const logFilePath = path.join(engineDirectory, 'startup.log');
      await writeFile(logFilePath, startupOutput);
      throw new Error(`WanGP's output is in ${logFilePath}`);
    }
    startupOutput = undefined;
    void exited.then(() => mcpClient.close());
    return { client: createWangpClient(mcpClient), outputDirectory, exited, kill };
  } catch (error) {
    await kill();
    throw error;
  }
}

/** Returns undefined when the server does not answer in time. */
async function waitForServer(port: number, shouldRetry: () => boolean) {
  const deadlineMs = performance.now() + STARTUP_TIMEOUT_MS;
  while (shouldRetry() && performance.now() < deadlineMs) {
    const mcpClient = await connectMcpClient(port).catch(() => sleep(CONNECT_INTERVAL_MS));
    if (mcpClient) return mcpClient;
  }
}

/** Ends the WanGP of a killed bridge. The command line proves that the pid was not reused. */
async function killOrphan(pidFilePath: string, engineDirectory: string) {
  const pid = Number(await readFile(pidFilePath, 'utf8').catch(() => ''));
  const commandLine = pid > 0 ? await getCommandLine(pid) : '';
  const isOrphan = commandLine.includes('wgp.py') && commandLine.includes(engineDirectory);
  if (isOrphan) killProcessTree(pid);
}
