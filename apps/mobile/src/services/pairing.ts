import { parsePairingCode, PROTOCOL_VERSION } from '@nearbrush/protocol';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { NIL as NIL_UUID, v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { updateConnection } from '../stores/connections';
import { getPreferences, updatePreferences } from '../stores/preferences';
import { AppError, ignoreErrorCode } from '../utils/appError';
import type { AppContext } from './context';
import { sendHandshake } from './hostClient';
import { findEndpoint } from './hostDiscovery';
import { activateHost } from './hosts';
import { type Endpoint, readCertificate } from './hostTransport';

const LOCAL_NETWORK_PROMPT_DELAY_MS = 500;

/** Reads the certificate at a typed address, so that the user can compare its security code. */
export function lookUpHost(context: AppContext, baseUrl: string): Promise<Endpoint> {
  return retryAfterLocalNetworkPrompt(() => readCertificate(context, baseUrl));
}

/** Pairs from the text of a scanned QR code, and resolves to the host's id. */
export async function pairHostByCode(context: AppContext, text: string): Promise<string> {
  const parsed = parsePairingCode(text);
  if (!parsed.isValid)
    throw new AppError(parsed.errorCode, 'The scanned text is not a usable pairing code');
  const endpoint = await retryAfterLocalNetworkPrompt(() =>
    findEndpoint(context, parsed.pairingCode),
  );
  return pairHost(context, endpoint, parsed.pairingCode.pin);
}

/** Sends `pin` to the endpoint's certificate, makes the host active, and resolves to its id. */
export async function pairHost(
  context: AppContext,
  endpoint: Endpoint,
  pin: string,
): Promise<string> {
  const { device, stores, tokenStore } = context;
  const deviceId = getPreferences(stores).deviceId ?? createUuid();
  updatePreferences(stores, { deviceId });
  await stores.flushWrites();

  const { token, hostStatus } = await sendHandshake(context, endpoint, {
    pin,
    deviceId,
    deviceName: device.deviceName,
  });
  if (hostStatus.protocolVersion !== PROTOCOL_VERSION) {
    throw new AppError(
      'protocol_mismatch',
      `protocolVersion mismatch: expected ${PROTOCOL_VERSION}, received ${hostStatus.protocolVersion}`,
    );
  }

  // The id derives from the fingerprint, so pairing again reconnects the host's jobs and assets.
  const id = deriveUuid(endpoint.certificateSha256, NIL_UUID);
  await tokenStore.saveToken(id, token);
  updatePreferences(stores, { hasPaired: true });
  stores.hosts.saveRecords([
    {
      ...hostStatus,
      id,
      name: stores.hosts.getRecord(id)?.name ?? hostStatus.name,
      baseUrl: endpoint.baseUrl,
      certificateSha256: endpoint.certificateSha256,
      tokenHash: bytesToHex(sha256(utf8ToBytes(token))),
      revision: 0,
      lastSeenAt: new Date().toISOString(),
      isActive: stores.hosts.listRecords().every((host) => host.id === id || !host.isActive),
    },
  ]);
  updateConnection(stores, id, { state: 'online' });
  activateHost(context, id);
  await stores.flushWrites();
  return id;
}

// iOS fails the first connection while it opens its Local Network prompt. The second attempt starts
// with the prompt open, so the transport layer repeats it once the user has answered.
async function retryAfterLocalNetworkPrompt(connect: () => Promise<Endpoint>): Promise<Endpoint> {
  const endpoint = await connect().catch(ignoreErrorCode('unreachable'));
  if (endpoint) return endpoint;
  await new Promise<void>((resolve) => setTimeout(resolve, LOCAL_NETWORK_PROMPT_DELAY_MS));
  return connect();
}
