import js from '@eslint/js';
import reactHooks from 'eslint-plugin-react-hooks';
import { defineConfig } from 'eslint/config';
import globals from 'globals';
import tseslint from 'typescript-eslint';

const NETWORK_MESSAGE = 'All traffic goes through the host client, to a paired host.';
const HERMES_MESSAGE = 'This API exists in Node, and is missing or incomplete on Hermes.';

const NETWORK_GLOBALS = ['fetch', 'XMLHttpRequest', 'WebSocket', 'EventSource'];
const NETWORK_FUNCTIONS = [
  ...NETWORK_GLOBALS,
  'downloadFile',
  'uploadFiles',
  'prefetch',
  'openURL',
];
const NODE_ONLY_GLOBALS = [
  'Buffer',
  'crypto',
  'DOMException',
  'Iterator',
  'ReadableStream',
  'structuredClone',
  'TextDecoder',
  'URL',
];
const NODE_ONLY_PROPERTIES = [
  'toSorted',
  'throwIfAborted',
  'AbortSignal.any',
  'AbortSignal.timeout',
  'Intl.ListFormat',
  'Intl.PluralRules',
  'Intl.RelativeTimeFormat',
  'Intl.Segmenter',
  'Map.groupBy',
  'Object.groupBy',
  'z.url',
];
const ITERATOR_HELPER_SELECTOR =
  'MemberExpression[object.callee.property.name=/^(keys|values|entries)$/][object.arguments.length=0]';

const DEV_IMPORTS = {
  regex: '(^|/)(dev|tests)/',
  message: 'Only tests/ may import dev/, and nothing else may import tests/.',
};
const NATIVE_IMPORTS = {
  regex:
    '^(@nearbrush/pinned-https|@notifee|@react-native-(async-storage|camera-roll)|react-native-(fs|image-picker|keychain|permissions|video|vision-camera))|/device/(?!types$)',
  message: 'Native libraries are reached through DeviceServices.',
};
const UI_IMPORTS = {
  regex: '^react(-native)?$|/(components|hooks|navigation|screens|theme)/',
  message: 'Services and stores must not depend on React or the UI.',
};
const SERVICE_IMPORTS = { regex: '/services/', message: 'Stores must not depend on services.' };

function restrictImports(files, patterns) {
  const paths = [
    { name: 'react-native-fs', importNames: NETWORK_FUNCTIONS, message: NETWORK_MESSAGE },
    { name: 'react-native-svg', importNames: ['SvgUri', 'fetchText'], message: NETWORK_MESSAGE },
    { name: 'react-native-svg/css', message: NETWORK_MESSAGE },
  ];
  return { files, rules: { 'no-restricted-imports': ['error', { paths, patterns }] } };
}

function parsePropertyPath(path) {
  const [property, object] = path.split('.').reverse();
  return object ? { object, property } : { property };
}

export default defineConfig(
  { ignores: ['.cache', 'apps/mobile/{android,ios,vendor}'] },
  js.configs.recommended,
  tseslint.configs.recommended,
  {
    languageOptions: { globals: globals.node },
    rules: {
      eqeqeq: 'error',
      '@typescript-eslint/no-unused-vars': ['error', { ignoreRestSiblings: true }],
    },
  },
  {
    files: ['**/*.config.js', '**/*.cjs'],
    rules: { '@typescript-eslint/no-require-imports': 'off' },
  },
  {
    files: ['{apps,packages,services}/*/src/**/*.{ts,tsx}'],
    ignores: ['**/__tests__/**'],
    languageOptions: {
      parserOptions: {
        project: ['apps/mobile/tsconfig.json', 'tsconfig.json'],
        tsconfigRootDir: import.meta.dirname,
      },
    },
    rules: { '@typescript-eslint/no-floating-promises': 'error' },
  },
  {
    files: ['{apps,dev}/**/*.{ts,tsx}'],
    plugins: { 'react-hooks': reactHooks },
    rules: { 'react-hooks/rules-of-hooks': 'error', 'react-hooks/exhaustive-deps': 'error' },
  },
  {
    files: ['apps/mobile/index.js', '{apps,packages}/*/src/**'],
    ignores: ['**/__tests__/**'],
    rules: {
      'no-console': 'error',
      'no-restricted-globals': [
        'error',
        ...NETWORK_GLOBALS.map((name) => ({ name, message: NETWORK_MESSAGE })),
        ...NODE_ONLY_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
      ],
      'no-restricted-properties': [
        'error',
        ...NETWORK_FUNCTIONS.map((property) => ({ property, message: NETWORK_MESSAGE })),
        ...NODE_ONLY_PROPERTIES.map((path) => ({
          ...parsePropertyPath(path),
          message: HERMES_MESSAGE,
        })),
      ],
      'no-restricted-syntax': [
        'error',
        { selector: ITERATOR_HELPER_SELECTOR, message: HERMES_MESSAGE },
      ],
    },
  },
  restrictImports(['{apps,packages,services}/**'], [DEV_IMPORTS]),
  restrictImports(['apps/mobile/src/**'], [DEV_IMPORTS, NATIVE_IMPORTS]),
  restrictImports(['apps/mobile/src/device/**'], [DEV_IMPORTS]),
  restrictImports(['apps/mobile/src/services/**'], [DEV_IMPORTS, NATIVE_IMPORTS, UI_IMPORTS]),
  restrictImports(
    ['apps/mobile/src/stores/**'],
    [DEV_IMPORTS, NATIVE_IMPORTS, UI_IMPORTS, SERVICE_IMPORTS],
  ),
);
