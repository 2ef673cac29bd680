import type { Database } from 'better-sqlite3';

import type { KeyValueStore, SecretStore } from '../../apps/mobile/src/device/types';

export type KeyValueTable = ReturnType<typeof openKeyValueTable>;

/** Synchronous access to the entries of one `namespace`. */
export function openKeyValueTable(database: Database, namespace: string) {
  database.exec(
    'CREATE TABLE IF NOT EXISTS entries (namespace, key, value, PRIMARY KEY (namespace, key))',
  );
  const prepare = (sql: string) => database.prepare<string[], string>(sql);
  const selectKeys = prepare('SELECT key FROM entries WHERE namespace = ?').pluck();
  const selectValue = prepare('SELECT value FROM entries WHERE namespace = ? AND key = ?').pluck();
  const replaceEntry = prepare('REPLACE INTO entries VALUES (?, ?, ?)');
  const deleteEntry = prepare('DELETE FROM entries WHERE namespace = ? AND key = ?');

  return {
    getKeys: () => [...selectKeys.all(namespace)],
    getValue: (key: string) => selectValue.get(namespace, key),
    setEntries: database.transaction((entries: Record<string, string>) => {
      for (const [key, value] of Object.entries(entries)) replaceEntry.run(namespace, key, value);
    }),
    deleteKeys: database.transaction((keys: string[]) => {
      for (const key of keys) deleteEntry.run(namespace, key);
    }),
  };
}

export function readEntries(table: KeyValueTable, keys = table.getKeys()) {
  return Object.fromEntries(keys.map((key) => [key, table.getValue(key) ?? null]));
}

export function createKeyValueStore(table: KeyValueTable): KeyValueStore {
  return {
    getAllKeys: async () => table.getKeys(),
    getMany: async (keys) => readEntries(table, keys),
    setMany: async (entries) => table.setEntries(entries),
    removeMany: async (keys) => table.deleteKeys(keys),
    clear: async () => table.deleteKeys(table.getKeys()),
  };
}

export function createSecretStore(table: KeyValueTable): SecretStore {
  return {
    getSecret: async (key) => table.getValue(key),
    setSecret: async (key, secret) => table.setEntries({ [key]: secret }),
    deleteSecret: async (key) => table.deleteKeys([key]),
    deleteAllSecrets: async () => table.deleteKeys(table.getKeys()),
  };
}
