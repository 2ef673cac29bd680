import os from 'node:os';
import path from 'node:path';

// `npm run` changes to the repository's root, and records the user's directory in INIT_CWD.
const WORKING_DIRECTORY = process.env.INIT_CWD ?? process.cwd();

/** Resolves a path that was typed, copied with its quotes, or dragged into a terminal. */
export function resolveUserPath(text: string, baseDirectory = WORKING_DIRECTORY): string {
  const unquoted = text.trim().replace(/^(["'])(.*)\1$/, '$2');
  const unescaped = path.sep === '/' ? unquoted.replace(/\\(\W)/g, '$1') : unquoted;
  return path.resolve(
    baseDirectory,
    unescaped.replace(/^~(?=$|[\\/])/, () => os.homedir()),
  );
}

/** Leaves a bare command such as `python3` to be found on PATH. */
export function resolveUserCommand(text: string, baseDirectory?: string): string {
  return /[\\/]/.test(text) ? resolveUserPath(text, baseDirectory) : text.trim();
}
