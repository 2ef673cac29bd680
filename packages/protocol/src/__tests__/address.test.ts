import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { filterLocalHostnames, formatBaseUrl, parseHostAddress, parsePort } from '../address';

const addressTexts = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({ unit: fc.constantFrom('10', '0x', 'fd00', 'pc', 'local', ...'.:[]/@%\\ -') }),
  fc.ipV4Extended(),
  fc.ipV6(),
);

describe('parseHostAddress', () => {
  it.each([
    ['192.168.1.20', '192.168.1.20', undefined],
    ['192.168.1.20:47810', '192.168.1.20', 47810],
    ['http://192.168.1.20', '192.168.1.20', undefined],
    [' HTTPS://192.168.1.20:1/ ', '192.168.1.20', 1],
    ['192.168.001.020', '192.168.1.20', undefined],
    ['\u200b１９２。１６８。１。２０：６５５３５', '192.168.1.20', 65535],
    ['Studio-PC.local', 'studio-pc.local', undefined],
    ['studio-pc.local.', 'studio-pc.local', undefined],
    ['studio', 'studio', undefined],
    ['FD00:0:0::1', 'fd00::1', undefined],
    ['[fe80::1]:8443', 'fe80::1', 8443],
    ['::1', '::1', undefined],
  ])('reads %j as %s', (text, hostname, port) => {
    expect(parseHostAddress(text)).toEqual({ isValid: true, hostname, port });
  });

  it.each([
    ['203.0.113.5', 'address_not_local'],
    ['0.0.0.0', 'address_not_local'],
    ['example.com', 'address_not_local'],
    ['studio.local.example.com', 'address_not_local'],
    ['192.168.1.20.example.com', 'address_not_local'],
    ['2001:db8::1', 'address_not_local'],
    ['::ffff:cb00:7105', 'address_not_local'],
    ['', 'address_malformed'],
    ['192.168.1', 'address_malformed'],
    ['192.168.1.256', 'address_malformed'],
    ['3405803781', 'address_malformed'],
    ['0xcb007105', 'address_malformed'],
    ['studio@example.com', 'address_malformed'],
    ['example.com\\.local', 'address_malformed'],
    ['example.com#.local', 'address_malformed'],
    ['studio/v1', 'address_malformed'],
    ['studio:0', 'port_invalid'],
    ['studio:65536', 'port_invalid'],
  ])('refuses %j with %s', (text, errorCode) => {
    expect(parseHostAddress(text)).toEqual({ isValid: false, errorCode });
  });

  it('accepts an IPv4 address exactly when it is in a local range', () => {
    const octets = fc.nat(255);
    const firstOctets = fc.oneof(octets, fc.constantFrom(10, 100, 127, 169, 172, 192));
    const secondOctets = fc.constantFrom(0, 15, 16, 31, 32, 63, 64, 127, 128, 168, 254, 255);
    const isLocal = ([first, second]) =>
      [10, 127].includes(first) ||
      ['169.254', '192.168'].includes(`${first}.${second}`) ||
      (first === 100 && second >= 64 && second < 128) ||
      (first === 172 && second >= 16 && second < 32);
    fc.assert(
      fc.property(fc.tuple(firstOctets, secondOctets, octets, octets), (address) => {
        expect(parseHostAddress(address.join('.')).isValid).toBe(isLocal(address));
      }),
      { numRuns: 1000 },
    );
  });

  it('returns a hostname that survives formatting, and that a URL parser reads unchanged', () => {
    fc.assert(
      fc.property(addressTexts, (text) => {
        const { isValid, hostname } = parseHostAddress(text);
        fc.pre(isValid);
        const baseUrl = formatBaseUrl(hostname, 47810);
        expect(parseHostAddress(baseUrl)).toEqual({ isValid, hostname, port: 47810 });
        expect(new URL(baseUrl).origin).toBe(baseUrl);
      }),
    );
  });
});

it.each([
  [' 47810 ', 47810],
  ['', undefined],
  ['1e3', undefined],
  ['-1', undefined],
])('parsePort reads %j as %s', (text, expectedPort) => {
  expect(parsePort(text)).toBe(expectedPort);
});

it('filterLocalHostnames keeps the canonical form of local addresses', () => {
  expect(filterLocalHostnames(['PC.local', 'example.com', '', '10.0.0.02'])).toEqual([
    'pc.local',
    '10.0.0.2',
  ]);
});
