import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import fc from 'fast-check';
import { beforeEach, expect, it, onTestFinished } from 'vitest';

import { DatabaseLockedError, DatabaseVersionError, openDatabase } from '../openDatabase';

let filePath;

beforeEach(() => {
  const directory = mkdtempSync(join(tmpdir(), 'nearbrush-database-test-'));
  filePath = join(directory, 'bridge.db');
  onTestFinished(() => rmSync(directory, { recursive: true }));
});

function openTestDatabase() {
  const database = openDatabase(filePath);
  onTestFinished(() => void database.close());
  return database;
}

it('syncs its WAL on every commit', () => {
  const database = openTestDatabase();
  const readPragma = (name) => database.pragma(name, { simple: true });
  expect(['journal_mode', 'synchronous'].map(readPragma)).toEqual(['wal', 2]);
});

it('locks an existing database until it is closed', () => {
  openTestDatabase().close();
  const database = openTestDatabase();
  expect(openTestDatabase).toThrow(DatabaseLockedError);
  database.close();
  expect(openTestDatabase().open).toBe(true);
});

it('refuses a newer schema version and leaves the file unchanged', () => {
  openTestDatabase().exec('PRAGMA user_version = 99').close();
  const expectedBytes = readFileSync(filePath);
  expect(openTestDatabase).toThrow(DatabaseVersionError);
  expect(openTestDatabase).toThrow('schema version 99');
  expect(readFileSync(filePath).equals(expectedBytes)).toBe(true);
});

it('keeps no copy of deleted settings when the table is rebalanced', () => {
  const database = openDatabase(':memory:');
  database.exec(`INSERT INTO devices VALUES ('phone', '', NULL, '', 0)`);
  const insertJob = database.prepare(
    `INSERT INTO jobs (deviceId, id, kind, createdAt, settingsJson) VALUES ('phone', ?, '', '', ?)`,
  );
  const finishJob = database.prepare('UPDATE jobs SET finishedAt = hex(zeroblob(20)) WHERE id = ?');
  const deleteJob = database.prepare('DELETE FROM jobs WHERE id = ?');
  const jobIds = Array.from({ length: 400 }, (_, index) => `job${index}`);
  const permutations = fc.shuffledSubarray(jobIds, { minLength: jobIds.length });
  // Without the padding column, this seed leaves copies of several rows.
  const [finishOrder, deletionOrder] = fc.sample(permutations, { seed: 18, numRuns: 2 });

  jobIds.forEach((id, index) => insertJob.run(id, `<${id}>`.repeat(1 + ((index * 7) % 40))));
  finishOrder.forEach((id) => finishJob.run(id));
  const leakedIds = deletionOrder.filter((id) => {
    deleteJob.run(id);
    return database.serialize().includes(`<${id}>`);
  });
  expect(leakedIds).toEqual([]);
});
