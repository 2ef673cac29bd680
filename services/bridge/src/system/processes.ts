import { spawnSync } from 'node:child_process';

import { processes } from 'systeminformation';

/** Ends `pid` and its descendants. Outside Windows, `pid` must lead its own process group. */
export function killProcessTree(pid: number): void {
  if (process.platform === 'win32') {
    spawnSync('taskkill', ['/pid', String(pid), '/t', '/f'], { windowsHide: true });
  } else {
    sendSignal(-pid, 'SIGKILL');
  }
}

/** Returns an empty string when this user has no process with that `pid`. */
export async function getCommandLine(pid: number): Promise<string> {
  if (!sendSignal(pid, 0)) return '';
  const entry = (await processes())?.list.find((candidate) => candidate.pid === pid);
  return entry ? `${entry.path}/${entry.command} ${entry.params}` : '';
}

function sendSignal(pid: number, signal: NodeJS.Signals | 0): boolean {
  try {
    return process.kill(pid, signal);
  } catch {
    return false;
  }
}
