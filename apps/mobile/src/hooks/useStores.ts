import type { JobKind } from '@nearbrush/protocol';
import { useMemo } from 'react';
import { useStore } from 'zustand';

import { getConnection } from '../stores/connections';
import { createDraft, editDraft } from '../stores/drafts';
import { getPreferences } from '../stores/preferences';
import type { Draft, Host, Job } from '../stores/records';
import type { RecordStore } from '../stores/recordStore';
import type { Session } from '../stores/sessionStore';
import type { Connection } from '../stores/stores';
import { formatTimeAgo } from '../utils/format';
import { useApp } from './useApp';

export function useRecords<Value extends { id: string }>(store: RecordStore<Value>): Value[] {
  const records = useStore(store);
  return useMemo(() => [...records.values()], [records]);
}

export function useRecord<Value extends { id: string }>(
  store: RecordStore<Value>,
  id: string | undefined,
) {
  return useStore(store, () => store.getRecord(id));
}

export function useHost(hostId: string | undefined) {
  return useRecord(useApp().stores.hosts, hostId);
}

export function useActiveHost() {
  return useRecords(useApp().stores.hosts).find((host) => host.isActive);
}

/** Undefined for a deleted asset. */
export function useAsset(assetId: string | undefined) {
  const asset = useRecord(useApp().stores.assets, assetId);
  return asset?.deleted ? undefined : asset;
}

export function useConnection<Selected>(
  hostId: string | undefined,
  select: (connection: Connection) => Selected,
) {
  const { stores } = useApp();
  return useStore(stores.connections, () => select(getConnection(stores, hostId)));
}

export function useConnectionState(hostId: string | undefined) {
  return useConnection(hostId, (connection) => connection.state);
}

export function useSession<Selected>(select: (session: Session) => Selected) {
  return useStore(useApp().stores.session, select);
}

export function usePreferences() {
  const { stores } = useApp();
  return useStore(stores.preferences, () => getPreferences(stores));
}

export function useDraft(kind: JobKind) {
  const { stores } = useApp();
  const draft = useRecord(stores.drafts, kind) ?? createDraft(kind);
  return [draft, (changes: Partial<Draft>) => editDraft(stores, kind, changes)] as const;
}

/** The job's progress while it runs. For any other job, a progress change causes no render. */
export function useRunningJob(job: Pick<Job, 'id' | 'hostId'> | undefined) {
  return useConnection(job?.hostId, ({ runningJob }) =>
    runningJob?.remoteId === job?.id ? runningJob : undefined,
  );
}

/** How long ago the host last answered, as text. */
export function useLastSeen(host: Host): string {
  return useConnection(host.id, (connection) =>
    formatTimeAgo(connection.lastSeenAt ?? host.lastSeenAt),
  );
}
