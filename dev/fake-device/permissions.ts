import type { PermissionName, Permissions } from '../../apps/mobile/src/device/types';
import type { KeyValueTable } from './storage';

/** A request changes `undetermined` to `granted`, and leaves `denied` as it is. */
export type PermissionState = 'undetermined' | 'granted' | 'denied';

export function createFakePermissions(table: KeyValueTable) {
  let settingsOpenedCount = 0;

  const getPermission = (name: PermissionName) =>
    (table.getValue(name) ?? 'undetermined') as PermissionState;
  const setPermission = (name: PermissionName, state: PermissionState) =>
    table.setEntries({ [name]: state });

  const permissions: Permissions = {
    hasPermission: async (name) => getPermission(name) === 'granted',
    async requestPermission(name) {
      if (getPermission(name) === 'undetermined') setPermission(name, 'granted');
      return permissions.hasPermission(name);
    },
    async openSystemSettings() {
      settingsOpenedCount += 1;
    },
  };

  return {
    permissions,
    getPermission,
    setPermission,
    getSettingsOpenedCount: () => settingsOpenedCount,
  };
}
