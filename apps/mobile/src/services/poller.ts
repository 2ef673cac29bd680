import { getConnection, getFailureState, updateConnection } from '../stores/connections';
import { listUnfinishedJobs } from '../stores/jobs';
import { getPreferences } from '../stores/preferences';
import type { Host } from '../stores/records';
import { getErrorCode } from '../utils/appError';
import { coalesceCalls } from '../utils/coalesceCalls';
import type { CoreContext } from './context';
import { listPendingTombstones, sendPendingDeletions } from './hostDeletion';
import { listMissingFiles } from './download';
import type { Downloader } from './downloader';
import { createHostClient } from './hostClient';
import { relocateHost } from './hostDiscovery';
import { waitUntilForeground, waitUntilLibraryLoaded } from './lifecycle';
import { isSamePairing, reconcileHost } from './reconciliation';

const IDLE_POLL_INTERVAL_MS = 15_000;

export type Poller = ReturnType<typeof createPoller>;

/** Decides when each host is polled. A poll never rejects: a failure becomes a connection state. */
export function createPoller(context: CoreContext, downloader: Downloader) {
  const { stores } = context;
  const pollFunctions = new Map<string, () => Promise<void>>();
  const timers = new Map<string, ReturnType<typeof setTimeout>>();
  const statusRequestedHostIds = new Set<string>();
  let areTimersEnabled = false;

  /** Resolves after a poll that started after this call. One poll for each host is in flight. */
  function pollHost(hostId: string): Promise<void> {
    const poll = pollFunctions.get(hostId) ?? coalesceCalls(() => runPoll(hostId));
    pollFunctions.set(hostId, poll);
    return poll();
  }

  /** A poll that also reads the host's status, and repeats failed downloads without backoff. */
  function refreshHost(hostId: string): Promise<void> {
    statusRequestedHostIds.add(hostId);
    downloader.resetBackoff();
    return pollHost(hostId);
  }

  async function refreshHosts() {
    const hosts = stores.hosts.listRecords().filter(needsPolling);
    await Promise.all(hosts.map((host) => refreshHost(host.id)));
  }

  function setForeground(isForeground: boolean) {
    areTimersEnabled = isForeground;
    stores.session.setState(({ suspensionCount }) => ({
      isForeground,
      suspensionCount: isForeground ? suspensionCount : suspensionCount + 1,
    }));
    timers.forEach((timer) => clearTimeout(timer));
    if (isForeground) void refreshHosts();
  }

  async function runPoll(hostId: string) {
    clearTimeout(timers.get(hostId));
    void probeDuringLaunch(hostId);
    await waitUntilLibraryLoaded(context);
    await waitUntilForeground(context);
    const host = stores.hosts.getRecord(hostId);
    if (!host) return;
    try {
      await reconcileAtAnyAddress(host);
      void downloader.downloadMissingFiles();
      const { hasMore } = await sendPendingDeletions(context, hostId);
      if (hasMore) void pollHost(hostId);
    } catch (error) {
      reportFailure(host, error);
    }
    // Repeats any write that a full disk refused. The session store reports the outcome.
    await stores.flushWrites().catch(() => undefined);
    scheduleNextPoll(hostId);
  }

  /** Enables Submit while a large library loads. The poll that follows reports any failure. */
  async function probeDuringLaunch(hostId: string) {
    if (stores.session.getState().isLibraryLoaded) return;
    const status = await createHostClient(context, hostId)
      .getStatus()
      .catch(() => undefined);
    if (status && getConnection(stores, hostId).state === 'connecting') {
      updateConnection(stores, hostId, { state: 'online' });
    }
  }

  async function reconcileAtAnyAddress(host: Host) {
    try {
      await reconcileHost(context, host.id, statusRequestedHostIds.delete(host.id));
    } catch (error) {
      const state = getFailureState(error);
      // A mismatch is reported only once every address has failed.
      if (state === 'offline') reportFailure(host, error);
      const mayHaveMoved = state === 'offline' || state === 'certificate_mismatch';
      if (!mayHaveMoved || !(await relocateHost(context, host))) throw error;
      await reconcileHost(context, host.id, true);
    }
  }

  function reportFailure(host: Host, error: unknown) {
    if (!isSamePairing(context, host)) return;
    const state = getFailureState(error);
    const errorCode = state ? undefined : getErrorCode(error);
    updateConnection(stores, host.id, { state: state ?? 'offline', errorCode });
  }

  function scheduleNextPoll(hostId: string) {
    const host = stores.hosts.getRecord(hostId);
    if (!areTimersEnabled || !host || !needsPolling(host)) return;
    const usesChosenInterval =
      stores.session.getState().isQueueVisible || listUnfinishedJobs(stores, hostId).length > 0;
    const chosenIntervalMs = getPreferences(stores).pollIntervalSec * 1000;
    const pollIntervalMs = usesChosenInterval
      ? chosenIntervalMs
      : Math.max(chosenIntervalMs, IDLE_POLL_INTERVAL_MS);
    timers.set(
      hostId,
      setTimeout(() => pollHost(hostId), pollIntervalMs),
    );
  }

  function needsPolling(host: Host): boolean {
    const { id, isActive } = host;
    // Until a poll succeeds, an unanswered Submit may have left jobs on the host.
    const mayHaveUnknownJobs =
      getConnection(stores, id).state !== 'online' &&
      stores.drafts.listRecords().some((draft) => draft.submission?.hostId === id);
    return (
      isActive ||
      mayHaveUnknownJobs ||
      listUnfinishedJobs(stores, id).length > 0 ||
      listPendingTombstones(stores, id).length > 0 ||
      listMissingFiles(context, stores.assets.listRecords(), [host]).length > 0
    );
  }

  return { pollHost, refreshHost, refreshHosts, setForeground };
}
