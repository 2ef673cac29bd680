import type { CoreContext } from './context';
import { applyTombstones } from './deletion';
import { loadMediaFiles } from './mediaFiles';

/** Loads what the first screen needs. Its cost does not depend on the size of the gallery. */
export async function loadLaunchState({ device, stores }: CoreContext) {
  const { hosts, drafts, preferences } = stores;
  await Promise.all([hosts.loadRecords(), drafts.loadRecords(), preferences.loadRecords()]);

  // The iOS Keychain outlives an uninstall, and would keep the tokens of the last installation.
  const hasStoredHosts = hosts.getState().size > 0 || hosts.listUnreadableIds().length > 0;
  if (!hasStoredHosts) await device.secretStore.deleteAllSecrets();
}

/** Loads the jobs, assets and files, and completes any deletion that an exit interrupted. */
export async function loadLibrary(context: CoreContext) {
  const { jobs, assets, tombstones, session } = context.stores;
  await Promise.all([jobs.loadRecords(), assets.loadRecords(), tombstones.loadRecords()]);
  applyTombstones(context.stores, [...tombstones.getState().keys()]);
  await loadMediaFiles(context);
  session.setState({ isLibraryLoaded: true });
}
