import { fileURLToPath } from 'node:url';

// Packages that ship only ES modules, JSX or Flow.
const TRANSFORMED_PACKAGES = [
  '@?react-native[^/]*',
  '@react-navigation',
  '@shopify/flash-list',
  '@noble/hashes',
  'p-limit',
  'uuid',
  'yocto-queue',
];
const babelOptions = {
  configFile: fileURLToPath(new URL('apps/mobile/babel.config.js', import.meta.url)),
  // The fake host loads its video encoder with import(), which Jest's runtime lacks.
  plugins: ['@babel/plugin-transform-dynamic-import'],
};

// Jest runs the `.test.tsx` files, which render the app. Vitest runs every `.test.ts` file.
export default {
  preset: '@react-native/jest-preset',
  roots: ['<rootDir>/tests'],
  testMatch: ['**/*.test.tsx'],
  // The default leaves one core idle, which doubles the time on two cores.
  maxWorkers: '100%',
  // On a cold cache, the first test also transforms the modules that React Native loads lazily.
  testTimeout: 120_000,
  resolver: 'react-native-reanimated/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/jestSetup.ts'],
  transform: { '^.+\\.(js|ts|tsx)$': ['babel-jest', babelOptions] },
  transformIgnorePatterns: [`node_modules/(?!(${TRANSFORMED_PACKAGES.join('|')})/)`],
};
