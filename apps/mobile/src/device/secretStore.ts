import {
  ACCESSIBLE,
  getAllGenericPasswordServices,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';

import type { SecretStore } from './types';

async function deleteSecret(key: string): Promise<void> {
  await resetGenericPassword({ service: key });
}

export const secretStore: SecretStore = {
  async getSecret(key) {
    const credentials = await getGenericPassword({ service: key });
    return credentials ? credentials.password : undefined;
  },
  async setSecret(key, secret) {
    await setGenericPassword(key, secret, {
      service: key,
      accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  deleteSecret,
  async deleteAllSecrets() {
    const keys = await getAllGenericPasswordServices();
    await Promise.all(keys.map(deleteSecret));
  },
};
