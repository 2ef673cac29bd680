import { chmodSync, mkdirSync } from 'node:fs';
import { dirname } from 'node:path';

import Sqlite from 'better-sqlite3';

import { MIGRATIONS, PAGE_SIZE_BYTES } from './migrations';

export type Database = Sqlite.Database;

const PRAGMAS = [
  // The connection holds its file lock until it closes or its process ends.
  'locking_mode = EXCLUSIVE',
  `page_size = ${PAGE_SIZE_BYTES}`,
  'journal_mode = WAL',
  'synchronous = FULL',
  'fullfsync = ON',
  'secure_delete = ON',
  // In KiB. The default of 16 MB would duplicate the operating system's file cache.
  'cache_size = -2000',
  'temp_store = MEMORY',
  'foreign_keys = ON',
];

export class DatabaseLockedError extends Error {}
export class DatabaseVersionError extends Error {}

/** Opens, locks and migrates the database. `filePath` can be `:memory:`. */
export function openDatabase(filePath: string): Database {
  mkdirSync(dirname(filePath), { recursive: true, mode: 0o700 });
  const database = new Sqlite(filePath, { timeout: 0 });
  try {
    // SQLite gives the WAL the mode of the database file.
    if (!database.memory) chmodSync(filePath, 0o600);
    for (const pragma of PRAGMAS) database.pragma(pragma);
    database.transaction(migrateDatabase).exclusive(database);
    return database;
  } catch (error) {
    database.close();
    if (error instanceof Sqlite.SqliteError && error.code.startsWith('SQLITE_BUSY')) {
      throw new DatabaseLockedError(`Another bridge has locked ${filePath}`);
    }
    throw error;
  }
}

function migrateDatabase(database: Database) {
  const version = database.pragma('user_version', { simple: true }) as number;
  if (version > MIGRATIONS.length) {
    throw new DatabaseVersionError(
      `${database.name} has schema version ${version}, and this bridge supports up to ` +
        `${MIGRATIONS.length}. Update the bridge.`,
    );
  }
  // Writing nothing lets the bridge start on a full disk.
  if (version === MIGRATIONS.length) return;
  for (const migration of MIGRATIONS.slice(version)) database.exec(migration);
  database.pragma(`user_version = ${MIGRATIONS.length}`);
}
