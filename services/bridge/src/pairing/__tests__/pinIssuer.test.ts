import { afterEach, expect, it, vi } from 'vitest';

import { createPinIssuer } from '../pinIssuer';

function issuePin() {
  const issuer = createPinIssuer();
  return { issuer, pin: issuer.issuePin() };
}

afterEach(() => vi.useRealTimers());

it('issues random PINs of six digits', () => {
  const pins = Array.from({ length: 100 }, () => issuePin().pin);
  expect(pins.filter((pin) => !/^\d{6}$/.test(pin))).toEqual([]);
  expect(new Set(pins).size).toBeGreaterThan(90);
});

it('accepts nothing before a PIN is issued', () => {
  expect(createPinIssuer().verifyPin('000000', 'phone')).toBe('expired');
});

it('pairs one device, which may repeat its handshake', () => {
  const { issuer, pin } = issuePin();
  const results = ['phone', 'tablet', 'phone'].map((deviceId) => issuer.verifyPin(pin, deviceId));
  expect(results).toEqual(['accepted', 'expired', 'accepted']);
});

it.each([
  [4, 'accepted'],
  [5, 'expired'],
])('after %i wrong attempts by any devices, the PIN is %s', (attemptCount, expectedResult) => {
  const { issuer, pin } = issuePin();
  for (let index = 0; index < attemptCount; index += 1) {
    expect(issuer.verifyPin('wrong', `device ${index}`)).toBe('rejected');
  }
  expect(issuer.verifyPin(pin, 'phone')).toBe(expectedResult);
});

it.each([
  [599_999, 'accepted'],
  [600_000, 'expired'],
])('after %i ms, the PIN is %s', (elapsedMs, expectedResult) => {
  vi.useFakeTimers();
  const { issuer, pin } = issuePin();
  vi.advanceTimersByTime(elapsedMs);
  expect(issuer.verifyPin(pin, 'phone')).toBe(expectedResult);
});

it('pairs another device with a new PIN', () => {
  const { issuer, pin } = issuePin();
  issuer.verifyPin(pin, 'phone');
  expect(issuer.verifyPin(issuer.issuePin(), 'tablet')).toBe('accepted');
});
