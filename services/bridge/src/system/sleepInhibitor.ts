import { type ChildProcess, spawn } from 'node:child_process';

// 2147483649 is ES_CONTINUOUS | ES_SYSTEM_REQUIRED. PowerShell reads its hex form as negative.
const WINDOWS_SCRIPT = `
Add-Type -Namespace Nearbrush -Name Power -MemberDefinition '[DllImport("kernel32.dll")] public static extern uint SetThreadExecutionState(uint flags);'
[Nearbrush.Power]::SetThreadExecutionState(2147483649)
[Console]::In.ReadToEnd()`;

/**
 * Returns a command that blocks system sleep, but not display sleep, until its standard input
 * closes. The operating system closes that pipe however the bridge ends.
 */
export function getInhibitorCommand(platform: NodeJS.Platform): [string, ...string[]] {
  if (platform === 'darwin') return ['caffeinate', '-i', 'cat'];
  if (platform === 'win32') {
    const encodedScript = Buffer.from(WINDOWS_SCRIPT, 'utf16le').toString('base64');
    return ['powershell.exe', '-NoProfile', '-NonInteractive', '-EncodedCommand', encodedScript];
  }
  return ['systemd-inhibit', '--what=sleep', '--who=Nearbrush', '--why=Jobs are unfinished', 'cat'];
}

/** Calls `onFailure` at most once, when the command is missing or ends by itself. */
export function createSleepInhibitor(onFailure: () => void) {
  const [command, ...commandArguments] = getInhibitorCommand(process.platform);
  let activeChild: ChildProcess | undefined;
  let hasFailed = false;

  function startChild(): ChildProcess {
    const child = spawn(command, commandArguments, {
      stdio: ['pipe', 'ignore', 'ignore'],
      detached: process.platform !== 'win32',
      windowsHide: true,
    });
    function reportFailure() {
      if (child !== activeChild || hasFailed) return;
      hasFailed = true;
      onFailure();
    }
    return child.on('error', reportFailure).on('exit', reportFailure);
  }

  return {
    setActive(isActive: boolean) {
      if (isActive) {
        activeChild ??= startChild();
      } else {
        activeChild?.stdin?.destroy();
        activeChild = undefined;
      }
    },
  };
}
