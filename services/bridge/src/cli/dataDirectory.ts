import { chmodSync, mkdirSync, readdirSync } from 'node:fs';
import path from 'node:path';

import { DatabaseLockedError, openDatabase } from '../database/openDatabase';
import { UserError } from './userError';

export const CONFIG_FILE_NAME = 'config.json';
const DATABASE_FILE_NAME = 'bridge.sqlite';

/** Makes the directory private, and returns its database, whose lock excludes a second bridge. */
export function openDataDirectory(dataDirectory: string) {
  try {
    mkdirSync(dataDirectory, { recursive: true });
    // The bridge changes the directory's mode, and deletes files there that it does not know.
    const names = readdirSync(dataDirectory).filter((name) => !name.startsWith('.'));
    const isOwnDirectory = names.includes(CONFIG_FILE_NAME) || names.includes(DATABASE_FILE_NAME);
    if (names.length > 0 && !isOwnDirectory) throw new Error('It holds other files.');

    chmodSync(dataDirectory, 0o700);
    return openDatabase(path.join(dataDirectory, DATABASE_FILE_NAME));
  } catch (error) {
    throw new UserError(
      error instanceof DatabaseLockedError
        ? `Another bridge is already using ${dataDirectory}. Stop that one first.`
        : `The bridge cannot use ${dataDirectory}. ${(error as Error).message}\n` +
            'Fix that, or give an empty folder with --data-directory.',
    );
  }
}
