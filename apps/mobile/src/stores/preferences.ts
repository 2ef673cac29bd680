import type { Preferences } from './records';
import type { Stores } from './stores';

export const POLL_INTERVALS_SEC = [1, 3, 5, 10, 30];

const DEFAULT_PREFERENCES: Preferences = {
  id: 'preferences',
  hasPaired: false,
  pollIntervalSec: 3,
  areNotificationsEnabled: true,
};

export function getPreferences(stores: Stores): Preferences {
  return stores.preferences.getRecord(DEFAULT_PREFERENCES.id) ?? DEFAULT_PREFERENCES;
}

export function updatePreferences(stores: Stores, changes: Partial<Preferences>) {
  stores.preferences.saveRecords([{ ...getPreferences(stores), ...changes }]);
}
