import fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatPairingCode, formatSecurityCode, parsePairingCode } from '../pairing';

const PAIRING_CODE = {
  addresses: ['192.168.1.20'],
  port: 47810,
  certificateSha256: '0123456789abcdef'.repeat(4),
  pin: '012345',
};
const INVALID_RESULT = { isValid: false, errorCode: 'pairing_code_invalid' };

const parseChangedCode = (changes) =>
  parsePairingCode(JSON.stringify({ ...PAIRING_CODE, ...changes }));

describe('parsePairingCode', () => {
  it('reads what formatPairingCode wrote', () => {
    const addresses = fc.nat(255).map((octet) => `10.0.0.${octet}`);
    const pairingCodes = fc.record({
      addresses: fc.array(addresses, { minLength: 1, maxLength: 16, size: 'max' }),
      port: fc.integer({ min: 1, max: 65535 }),
      certificateSha256: fc.stringMatching(/^[0-9a-f]{64}$/),
      pin: fc.stringMatching(/^\d{6}$/),
    });
    fc.assert(
      fc.property(pairingCodes, (pairingCode) => {
        const text = formatPairingCode(pairingCode);
        expect(parsePairingCode(text)).toEqual({ isValid: true, pairingCode });
      }),
    );
  });

  it('refuses arbitrary text and JSON', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), (text) => {
        expect(parsePairingCode(text)).toEqual(INVALID_RESULT);
      }),
    );
  });

  it.each([
    { pin: '12345' },
    { pin: '12345a' },
    { port: 0 },
    { certificateSha256: 'abc' },
    { addresses: Array(17).fill('pc') },
  ])('refuses a code with %j', (changes) => {
    expect(parseChangedCode(changes)).toEqual(INVALID_RESULT);
  });

  it('drops public addresses', () => {
    const { pairingCode } = parseChangedCode({ addresses: ['203.0.113.5', 'pc.local'] });
    expect(pairingCode.addresses).toEqual(['pc.local']);
  });

  it('refuses a code without a local address', () => {
    expect(parseChangedCode({ addresses: ['example.com'] }).errorCode).toBe('address_not_local');
  });
});

it('formatSecurityCode groups the first 20 digits of the fingerprint by four', () => {
  expect(formatSecurityCode(PAIRING_CODE.certificateSha256)).toBe('0123 4567 89AB CDEF 0123');
});
