import type { SecretStore } from '../device/types';

export type TokenStore = ReturnType<typeof createTokenStore>;

/** Host tokens in secure storage, cached so that a poll does not decrypt one. */
export function createTokenStore(secretStore: SecretStore) {
  const cachedTokens = new Map<string, string | undefined>();

  async function getToken(hostId: string) {
    if (!cachedTokens.has(hostId)) {
      const storedToken = await secretStore.getSecret(hostId);
      if (!cachedTokens.has(hostId)) cachedTokens.set(hostId, storedToken);
    }
    return cachedTokens.get(hostId);
  }

  async function saveToken(hostId: string, token: string) {
    await secretStore.setSecret(hostId, token);
    cachedTokens.set(hostId, token);
  }

  async function deleteToken(hostId: string) {
    cachedTokens.set(hostId, undefined);
    await secretStore.deleteSecret(hostId);
  }

  return { getToken, saveToken, deleteToken };
}
