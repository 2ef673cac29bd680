import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import Database from 'better-sqlite3';
import { expect, it, onTestFinished, vi } from 'vitest';

import { openKeyValueStore } from '../keyValueStore';

vi.mock('@react-native-async-storage/async-storage', () => ({ createAsyncStorage: vi.fn() }));

const MARKER = 'marker-prompt';
const KEYS = Array.from({ length: 2500 }, (_, index) => `key-${index}`);
const ENTRIES = Object.fromEntries(KEYS.map((key) => [key, `${MARKER} ${key}`.repeat(30)]));

function limitVariables(items) {
  if (items.length > 999) throw new Error(`too many SQL variables: ${items.length}`);
  return items;
}

/** Opens the store on AsyncStorage's table and SQLite options, with Android 11's variable limit. */
function openStoreOnSqlite() {
  const directory = mkdtempSync(path.join(tmpdir(), 'key-value-store-'));
  const database = new Database(path.join(directory, 'records.sqlite'));
  onTestFinished(() => {
    database.close();
    rmSync(directory, { recursive: true });
  });
  database.pragma('auto_vacuum = FULL');
  database.pragma('journal_mode = WAL');
  database.pragma('secure_delete = ON');
  database.exec('CREATE TABLE entries (key TEXT PRIMARY KEY, value TEXT)');
  const insert = database.prepare('INSERT OR REPLACE INTO entries VALUES (?, ?)');
  const select = database.prepare('SELECT key, value FROM entries WHERE key = ?').raw();
  const remove = database.prepare('DELETE FROM entries WHERE key = ?');
  const runForEach = database.transaction((statement, items) =>
    limitVariables(items).forEach((item) => statement.run(item)),
  );
  createAsyncStorage.mockReturnValue({
    getAllKeys: async () => database.prepare('SELECT key FROM entries').pluck().all(),
    getMany: async (keys) => Object.fromEntries(limitVariables(keys).map((key) => select.get(key))),
    setMany: async (entries) => runForEach(insert, Object.entries(entries)),
    removeMany: async (keys) => runForEach(remove, keys),
    clear: async () => database.exec('DELETE FROM entries'),
  });
  return { store: openKeyValueStore('records'), directory };
}

it('writes and reads more keys than one query can bind', async () => {
  const { store } = openStoreOnSqlite();

  await store.setMany(ENTRIES);

  expect(await store.getMany(KEYS)).toEqual(ENTRIES);
});

it('removes more keys than one query can bind', async () => {
  const { store } = openStoreOnSqlite();
  await store.setMany(ENTRIES);

  await store.removeMany(KEYS.slice(1));

  expect(await store.getAllKeys()).toEqual([KEYS[0]]);
});

it('has no key after clear', async () => {
  const { store } = openStoreOnSqlite();
  await store.setMany(ENTRIES);

  await store.clear();

  expect(await store.getAllKeys()).toEqual([]);
});

it('leaves no value in the database file or the write-ahead log after clear', async () => {
  const { store, directory } = openStoreOnSqlite();
  for (let revision = 0; revision < 5; revision += 1) await store.setMany(ENTRIES);

  await store.clear();

  const fileNamesWithMarker = readdirSync(directory).filter((fileName) =>
    readFileSync(path.join(directory, fileName)).includes(MARKER),
  );
  expect(fileNamesWithMarker).toEqual([]);
});
