import { randomInt } from 'node:crypto';

import { PIN_LENGTH } from '@nearbrush/protocol';

const PIN_LIFETIME_MS = 10 * 60_000;
const MAX_WRONG_ATTEMPTS = 5;

export interface PinProvider {
  verifyPin(pin: string, deviceId: string): 'accepted' | 'rejected' | 'expired';
}

interface IssuedPin {
  pin: string;
  expiresAtMs: number;
  wrongAttemptCount: number;
  /** The device that used the PIN. It alone may repeat its handshake, after a lost response. */
  deviceId?: string;
}

/** Holds one PIN at a time: `issuePin` invalidates the previous one. */
export function createPinIssuer(): PinProvider & { issuePin(): string } {
  let issuedPin: IssuedPin | undefined;

  return {
    issuePin() {
      const pin = String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
      issuedPin = { pin, expiresAtMs: Date.now() + PIN_LIFETIME_MS, wrongAttemptCount: 0 };
      return pin;
    },

    verifyPin(pin, deviceId) {
      if (!issuedPin || !isUsableBy(issuedPin, deviceId)) return 'expired';
      if (pin !== issuedPin.pin) {
        issuedPin.wrongAttemptCount += 1;
        return 'rejected';
      }
      issuedPin.deviceId = deviceId;
      return 'accepted';
    },
  };
}

function isUsableBy(issuedPin: IssuedPin, deviceId: string): boolean {
  return (
    Date.now() < issuedPin.expiresAtMs &&
    issuedPin.wrongAttemptCount < MAX_WRONG_ATTEMPTS &&
    (issuedPin.deviceId === undefined || issuedPin.deviceId === deviceId)
  );
}
