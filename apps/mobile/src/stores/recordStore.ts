import { parseJson } from '@nearbrush/protocol';
import { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStore } from '../device/types';
import type { WriteQueue } from './writeQueue';

const SCHEMA_VERSION = 1;
// Parsing in batches lets the UI render while a large gallery loads.
const LOAD_BATCH_SIZE = 250;

export type RecordStore<Value extends { id: string }> = ReturnType<typeof createRecordStore<Value>>;

/** A zustand store of records by id. A change applies at once, and is stored through `writeQueue`. */
export function createRecordStore<Value extends { id: string }>(
  database: KeyValueStore,
  schema: z.ZodType<Value>,
  { enqueueWrite }: WriteQueue,
) {
  const entrySchema = z.object({ schemaVersion: z.literal(SCHEMA_VERSION), record: schema });
  const { getState, getInitialState, setState, subscribe } = createStore<
    ReadonlyMap<string, Value>
  >(() => new Map());
  // An unreadable entry may belong to a later version, so it is never overwritten.
  const unreadableIds = new Set<string>();

  function getRecord(id: string | undefined) {
    return id === undefined ? undefined : getState().get(id);
  }

  async function loadRecords() {
    const ids = await database.getAllKeys();
    const records = new Map<string, Value>();
    for (let index = 0; index < ids.length; index += LOAD_BATCH_SIZE) {
      const entries = await database.getMany(ids.slice(index, index + LOAD_BATCH_SIZE));
      for (const [id, text] of Object.entries(entries)) {
        const entry = parseJson(text ?? '', entrySchema);
        if (entry) records.set(id, entry.record);
        else unreadableIds.add(id);
      }
    }
    setState(records, true);
  }

  function saveRecords(changedRecords: Value[]) {
    if (changedRecords.length === 0) return;
    const records = new Map(getState());
    const entries: Record<string, string> = {};
    for (const record of changedRecords) {
      records.set(record.id, record);
      if (unreadableIds.has(record.id)) continue;
      entries[record.id] = JSON.stringify({ schemaVersion: SCHEMA_VERSION, record });
    }
    enqueueWrite(() => database.setMany(entries));
    setState(records, true);
  }

  /** Does nothing when the record no longer exists. */
  function updateRecord(id: string, changes: Partial<Value>) {
    const record = getState().get(id);
    if (record) saveRecords([{ ...record, ...changes }]);
  }

  function deleteRecords(ids: string[]) {
    const records = new Map(getState());
    const deletedIds = ids.filter((id) => records.delete(id));
    if (deletedIds.length === 0) return;
    enqueueWrite(() => database.removeMany(deletedIds));
    setState(records, true);
  }

  function clearRecords() {
    unreadableIds.clear();
    enqueueWrite(() => database.clear());
    setState(new Map(), true);
  }

  return {
    getState,
    getInitialState,
    subscribe,
    getRecord,
    /** Skips each id that has no record. */
    getRecords: (ids: (string | undefined)[]) => ids.flatMap((id) => getRecord(id) ?? []),
    listRecords: () => [...getState().values()],
    listUnreadableIds: () => [...unreadableIds],
    loadRecords,
    saveRecords,
    updateRecord,
    deleteRecords,
    clearRecords,
  };
}
