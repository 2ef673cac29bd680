import { z } from 'zod';

import { addressListSchema, filterLocalHostnames, portSchema } from './address';
import { hostStatusSchema } from './host';
import { parseJson } from './json';
import { LIMITS } from './limits';
import { idSchema, sha256Schema } from './media';

export const PIN_LENGTH = 6;
const SECURITY_CODE_LENGTH = 20;

const pinSchema = z.string().length(PIN_LENGTH).regex(/^\d+$/);

export const handshakeRequestSchema = z.object({
  pin: pinSchema,
  deviceId: idSchema,
  deviceName: z.string().min(1).max(LIMITS.maxNameLength),
});
export type HandshakeRequest = z.infer<typeof handshakeRequestSchema>;

export const handshakeResponseSchema = z.object({
  /** 256 random bits as base64url. The pattern keeps it safe in a header. */
  token: z.string().regex(/^[\w-]{43}$/),
  hostStatus: hostStatusSchema,
});

/** The JSON inside the bridge's QR code. */
const pairingCodeSchema = z.object({
  addresses: addressListSchema,
  port: portSchema,
  certificateSha256: sha256Schema,
  pin: pinSchema,
});
export type PairingCode = z.infer<typeof pairingCodeSchema>;

export type ParsedPairingCode =
  | { isValid: true; pairingCode: PairingCode }
  | { isValid: false; errorCode: 'pairing_code_invalid' | 'address_not_local' };

export function formatPairingCode(pairingCode: PairingCode): string {
  return JSON.stringify(pairingCodeSchema.parse(pairingCode));
}

/** Parses scanned text, and keeps only its local addresses. */
export function parsePairingCode(text: string): ParsedPairingCode {
  const pairingCode = parseJson(text, pairingCodeSchema);
  if (!pairingCode) return { isValid: false, errorCode: 'pairing_code_invalid' };

  const addresses = filterLocalHostnames(pairingCode.addresses);
  if (addresses.length === 0) return { isValid: false, errorCode: 'address_not_local' };
  return { isValid: true, pairingCode: { ...pairingCode, addresses } };
}

/** The start of the fingerprint in groups of four, which the user compares on both screens. */
export function formatSecurityCode(certificateSha256: string): string {
  return certificateSha256
    .slice(0, SECURITY_CODE_LENGTH)
    .toUpperCase()
    .replace(/.{4}(?!$)/g, '$& ');
}
