import ipaddr from 'ipaddr.js';
import { z } from 'zod';

import { parseDigits } from './digits';
import { LIMITS } from './limits';

export const DEFAULT_PORT = 47810;

const LOCAL_IP_RANGES = ['private', 'linkLocal', 'loopback', 'carrierGradeNat', 'uniqueLocal'];
const AUTHORITY_PATTERN = /^(?:\[([\da-f:]+)\]|([^\s:/?#@[\]]+))(?::(\d+))?$/;
const DOTTED_DECIMAL_PATTERN = /^\d{1,3}(\.\d{1,3}){3}$/;
const DNS_LABEL_PATTERN = /^[a-z\d]([a-z\d_-]{0,61}[a-z\d])?$/;
// Resolvers read a numeric name such as 134744072 or 0x08080808 as an IPv4 address.
const NUMERIC_LABEL_PATTERN = /^(\d+|0x[\da-f]*)$/;

export const portSchema = z.int().min(1).max(65535);

export type AddressErrorCode = 'address_malformed' | 'address_not_local' | 'port_invalid';

export type ParsedAddress =
  | { isValid: true; hostname: string; port?: number }
  | { isValid: false; errorCode: AddressErrorCode };

/** Parses typed or pasted text into a canonical hostname on the local network, and its port. */
export function parseHostAddress(text: string): ParsedAddress {
  const authority = text
    .normalize('NFKC')
    .replace(/[\u200b-\u200f\u202a-\u202e]/g, '')
    .replace(/。/g, '.')
    .trim()
    .toLowerCase()
    .replace(/^https?:\/\/|\/$/g, '');
  const isBareIpv6 = ipaddr.IPv6.isValid(authority);
  const match = AUTHORITY_PATTERN.exec(isBareIpv6 ? `[${authority}]` : authority);
  if (!match) return { isValid: false, errorCode: 'address_malformed' };

  const [, ipv6Text, name = '', portText] = match;
  const address = ipv6Text ? parseIpv6(ipv6Text) : parseName(name.replace(/\.$/, ''));
  if (!address) return { isValid: false, errorCode: 'address_malformed' };
  if (!address.isLocal) return { isValid: false, errorCode: 'address_not_local' };
  if (portText === undefined) return { isValid: true, hostname: address.hostname };

  const port = parsePort(portText);
  if (port === undefined) return { isValid: false, errorCode: 'port_invalid' };
  return { isValid: true, hostname: address.hostname, port };
}

export function parsePort(text: string): number | undefined {
  return parseDigits(text, portSchema);
}

export function formatBaseUrl(hostname: string, port: number): string {
  return `https://${hostname.includes(':') ? `[${hostname}]` : hostname}:${port}`;
}

/** Returns the canonical form of each local address, and drops every other address. */
export function filterLocalHostnames(addresses: string[]): string[] {
  return addresses
    .map(parseHostAddress)
    .flatMap((parsed) => (parsed.isValid ? parsed.hostname : []));
}

/** Hostnames without a port. Pass them through `filterLocalHostnames` before connecting. */
export const addressListSchema = z.array(z.string().max(255)).max(LIMITS.maxAddressCount);

function parseIpv6(text: string) {
  return ipaddr.IPv6.isValid(text) ? classifyIpAddress(text) : undefined;
}

function parseName(name: string) {
  const labels = name.split('.');
  if (DOTTED_DECIMAL_PATTERN.test(name)) {
    // Leading zeros are padding here, although resolvers would read them as octal.
    const unpadded = labels.map(Number).join('.');
    return ipaddr.IPv4.isValid(unpadded) ? classifyIpAddress(unpadded) : undefined;
  }
  const lastLabel = labels[labels.length - 1] ?? '';
  const hasValidLabels = labels.every((label) => DNS_LABEL_PATTERN.test(label));
  if (!hasValidLabels || NUMERIC_LABEL_PATTERN.test(lastLabel)) return undefined;
  return { hostname: name, isLocal: labels.length === 1 || lastLabel === 'local' };
}

function classifyIpAddress(text: string) {
  const address = ipaddr.parse(text);
  return { hostname: address.toString(), isLocal: LOCAL_IP_RANGES.includes(address.range()) };
}
