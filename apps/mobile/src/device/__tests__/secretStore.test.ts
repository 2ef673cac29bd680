import { setGenericPassword } from 'react-native-keychain';
import { expect, it, vi } from 'vitest';

import { secretStore } from '../secretStore';

vi.mock('react-native-keychain', () => {
  const credentials = new Map();
  return {
    ACCESSIBLE: { WHEN_UNLOCKED_THIS_DEVICE_ONLY: 'AccessibleWhenUnlockedThisDeviceOnly' },
    STORAGE_TYPE: { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' },
    setGenericPassword: vi.fn(async (username, password, { service }) =>
      credentials.set(service, { username, password }),
    ),
    getGenericPassword: async ({ service }) => credentials.get(service) ?? false,
    resetGenericPassword: async ({ service }) => credentials.delete(service),
    getAllGenericPasswordServices: async () => [...credentials.keys()],
  };
});

it('binds a secret to this device', async () => {
  await secretStore.setSecret('host-1', 'token-1');

  expect(setGenericPassword).toHaveBeenLastCalledWith('host-1', 'token-1', {
    service: 'host-1',
    accessible: 'AccessibleWhenUnlockedThisDeviceOnly',
    storage: 'KeystoreAESGCM_NoAuth',
  });
});

it('keeps one secret for each key', async () => {
  await secretStore.setSecret('host-1', 'token-1');
  await secretStore.setSecret('host-2', 'token-2');

  expect(await secretStore.getSecret('host-1')).toBe('token-1');
});

it('deletes the secret of every key', async () => {
  const keys = ['host-1', 'host-2'];
  await Promise.all(keys.map((key) => secretStore.setSecret(key, 'token')));

  await secretStore.deleteAllSecrets();

  expect(await Promise.all(keys.map(secretStore.getSecret))).toEqual([undefined, undefined]);
});
