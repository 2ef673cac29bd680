import type { QueuePage } from '@nearbrush/protocol';
import type { z } from 'zod';
import { createStore } from 'zustand/vanilla';

import type { DeviceServices } from '../device/types';
import type { AppErrorCode } from '../utils/appError';
import {
  assetSchema,
  draftSchema,
  hostSchema,
  jobSchema,
  preferencesSchema,
  tombstoneSchema,
} from './records';
import { createRecordStore } from './recordStore';
import { createSessionStore } from './sessionStore';
import { createWriteQueue } from './writeQueue';

export type ConnectionState =
  'connecting' | 'online' | 'offline' | 'unauthorized' | 'certificate_mismatch';

export interface Connection extends Partial<
  Pick<QueuePage, 'runningJob' | 'engineState' | 'otherDeviceJobCount'>
> {
  state: ConnectionState;
  /** Set while `state` is `offline` although the host answers. */
  errorCode?: AppErrorCode;
  lastSeenAt?: string;
}

export interface RequestLogEntry {
  requestCount: number;
  /** The certificate with which the address last answered. */
  certificateSha256?: string;
}

export type Stores = ReturnType<typeof createStores>;

export function createStores({ openKeyValueStore }: DeviceServices) {
  const session = createSessionStore();
  const writeQueue = createWriteQueue((hasRecordWriteFailed) =>
    session.setState({ hasRecordWriteFailed }),
  );

  function openRecordStore<Value extends { id: string }>(name: string, schema: z.ZodType<Value>) {
    return createRecordStore(openKeyValueStore(name), schema, writeQueue);
  }

  return {
    hosts: openRecordStore('hosts', hostSchema),
    drafts: openRecordStore('drafts', draftSchema),
    preferences: openRecordStore('preferences', preferencesSchema),
    jobs: openRecordStore('jobs', jobSchema),
    assets: openRecordStore('assets', assetSchema),
    tombstones: openRecordStore('tombstones', tombstoneSchema),
    flushWrites: writeQueue.flushWrites,

    session,
    /** By host id. */
    connections: createStore<Record<string, Connection | undefined>>(() => ({})),
    /** By base URL. */
    requestLog: createStore<Record<string, RequestLogEntry>>(() => ({})),
    /** The media files on disk. The set is mutated in place, as a copy for each download is O(n). */
    files: createStore(() => ({ localUris: new Set<string>() })),
  };
}
