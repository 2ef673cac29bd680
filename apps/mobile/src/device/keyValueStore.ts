import { MEGABYTE } from '@nearbrush/protocol';
import { type AsyncStorage, createAsyncStorage } from '@react-native-async-storage/async-storage';

import type { KeyValueStore } from './types';

/** AsyncStorage binds one SQL variable for each key, and SQLite allows 999 before Android 12. */
const MAX_KEYS_PER_QUERY = 999;
/** Twice the size at which SQLite restarts its write-ahead log. */
const PADDING_MEGABYTES = 8;

async function forEachBatch<Item>(items: Item[], runBatch: (batch: Item[]) => Promise<unknown>) {
  for (let index = 0; index < items.length; index += MAX_KEYS_PER_QUERY) {
    await runBatch(items.slice(index, index + MAX_KEYS_PER_QUERY));
  }
}

/**
 * SQLite zeroes a deleted value in the database file, but older copies stay in the write-ahead log,
 * and AsyncStorage cannot truncate it. The first write restarts the log; the second overwrites it.
 */
async function overwriteWriteAheadLog(storage: AsyncStorage): Promise<void> {
  // Android cannot read a row of more than 2 MB.
  const value = '0'.repeat(MEGABYTE);
  const padding = Object.fromEntries(
    Array.from({ length: PADDING_MEGABYTES }, (_, index) => [`padding-${index}`, value]),
  );
  try {
    await storage.setMany(padding);
    await storage.setMany(padding);
  } finally {
    await storage.removeMany(Object.keys(padding));
  }
}

export function openKeyValueStore(name: string): KeyValueStore {
  const storage = createAsyncStorage(name);
  return {
    getAllKeys: () => storage.getAllKeys(),
    async getMany(keys) {
      const values: Record<string, string | null> = {};
      await forEachBatch(keys, async (batch) =>
        Object.assign(values, await storage.getMany(batch)),
      );
      return values;
    },
    setMany: (entries) =>
      forEachBatch(Object.entries(entries), (batch) => storage.setMany(Object.fromEntries(batch))),
    removeMany: (keys) => forEachBatch(keys, (batch) => storage.removeMany(batch)),
    async clear() {
      await storage.clear();
      await overwriteWriteAheadLog(storage);
    },
  };
}
