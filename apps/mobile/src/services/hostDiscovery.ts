import { filterLocalHostnames, formatBaseUrl, type PairingCode } from '@nearbrush/protocol';

import type { Host } from '../stores/records';
import { AppError } from '../utils/appError';
import { parseBaseUrl } from '../utils/baseUrl';
import type { CoreContext } from './context';
import { type Endpoint, readCertificate } from './hostTransport';

/** Rejects unless the server at `baseUrl` has the certificate. That server receives no request. */
export async function verifyEndpoint(context: CoreContext, expected: Endpoint): Promise<Endpoint> {
  const actual = await readCertificate(context, expected.baseUrl);
  if (actual.certificateSha256 !== expected.certificateSha256) {
    throw new AppError(
      'certificate_mismatch',
      `certificateSha256 mismatch at ${expected.baseUrl}: expected ${expected.certificateSha256}, received ${actual.certificateSha256}`,
    );
  }
  return actual;
}

/** Resolves to the first address to answer with the certificate, or rejects as the first address did. */
export function findEndpoint(
  context: CoreContext,
  { addresses, port, certificateSha256 }: Omit<PairingCode, 'pin'>,
): Promise<Endpoint> {
  const attempts = addresses.map((hostname) =>
    verifyEndpoint(context, { baseUrl: formatBaseUrl(hostname, port), certificateSha256 }),
  );
  return Promise.any(attempts).catch((error) => attempts[0] ?? Promise.reject(error));
}

/** Looks for `host` at its other addresses and keeps the one that answers. Resolves to whether one did. */
export async function relocateHost(context: CoreContext, host: Host): Promise<boolean> {
  const { hostname, port } = parseBaseUrl(host.baseUrl);
  const addresses = filterLocalHostnames(host.addresses).filter((address) => address !== hostname);
  const endpoint = await findEndpoint(context, { ...host, addresses, port }).catch(() => undefined);
  if (endpoint) context.stores.hosts.updateRecord(host.id, { baseUrl: endpoint.baseUrl });
  return endpoint !== undefined;
}
