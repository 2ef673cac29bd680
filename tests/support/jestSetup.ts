import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import '@shopify/flash-list/jestSetup';
import { cleanupAsync, configure } from '@testing-library/react-native';
import { format } from 'node:util';
import { setUpTests } from 'react-native-reanimated';

import { resetAppState } from './appState';

const LIBRARY_WARNINGS = [
  // React Navigation reads it only because the Jest preset reports React Native version 1000.
  /^InteractionManager has been deprecated/,
  // react-native-zoom-toolkit passes dependency arrays to Reanimated's hooks.
  /^\[Reanimated\] Dependencies should only be used on the web/,
];

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

setUpTests();
configure({ asyncUtilTimeout: 15_000 });

const consoleErrors: string[] = [];
console.error = console.warn = (...args) => {
  const message = format(...args);
  if (!LIBRARY_WARNINGS.some((pattern) => pattern.test(message))) consoleErrors.push(message);
};

beforeEach(() => {
  // Polls update React on real timers, outside act(). The testing library sets the flag for its own
  // act() calls.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  resetAppState();
});

afterEach(async () => {
  await cleanupAsync();
  expect(consoleErrors.splice(0)).toEqual([]);
});
