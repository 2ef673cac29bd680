import type { Host } from '../stores/records';
import type { AppContext } from './context';
import { verifyEndpoint } from './hostDiscovery';

export function activateHost({ stores, poller }: AppContext, hostId: string) {
  stores.hosts.saveRecords(
    stores.hosts.listRecords().map((host) => ({ ...host, isActive: host.id === hostId })),
  );
  void poller.refreshHost(hostId);
}

/** Saves nothing when `baseUrl` is new and the host's certificate does not answer there. */
export async function editHost(
  context: AppContext,
  host: Host,
  changes: Pick<Host, 'name' | 'baseUrl'>,
) {
  if (changes.baseUrl !== host.baseUrl) await verifyEndpoint(context, { ...host, ...changes });
  context.stores.hosts.updateRecord(host.id, changes);
  await context.stores.flushWrites();
  void context.poller.refreshHost(host.id);
}
