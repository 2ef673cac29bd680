import { DEFAULT_PORT, parseHostAddress } from '@nearbrush/protocol';

import { AppError } from './appError';

/** Throws unless `baseUrl` is an address on the local network. */
export function parseBaseUrl(baseUrl: string): { hostname: string; port: number } {
  const address = parseHostAddress(baseUrl);
  if (!address.isValid)
    throw new AppError(address.errorCode, `baseUrl ${baseUrl} is not a local address`);
  return { hostname: address.hostname, port: address.port ?? DEFAULT_PORT };
}
