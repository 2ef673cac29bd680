import { join } from 'node:path';

import { ESLint } from 'eslint';
import tseslint from 'typescript-eslint';
import { describe, expect, it } from 'vitest';

// These rules need no type information, and building it would take most of a minute.
const eslint = new ESLint({
  cwd: join(import.meta.dirname, '../../..'),
  overrideConfig: tseslint.configs.disableTypeChecked,
});

async function lintSnippet(code, filePath) {
  const [{ messages }] = await eslint.lintText(code, { filePath });
  return messages.filter(({ severity }) => severity === 2).map(({ message }) => message);
}

describe.each([
  'apps/mobile/src/services/example.ts',
  'apps/mobile/src/screens/Example.tsx',
  'apps/mobile/src/device/example.ts',
  'packages/protocol/src/example.ts',
])('in %s', (filePath) => {
  it.each([
    'fetch(url);',
    'globalThis.fetch(url);',
    'new XMLHttpRequest();',
    'new WebSocket(url);',
    "export { downloadFile } from 'react-native-fs';",
    "export { uploadFiles } from 'react-native-fs';",
    'RNFS.downloadFile(options);',
    'RNFS.uploadFiles(options);',
    "export { SvgUri } from 'react-native-svg';",
  ])('rejects %s', async (code) => {
    expect(await lintSnippet(code, filePath)).toContainEqual(
      expect.stringContaining('All traffic goes through the host client'),
    );
  });

  it('accepts a call of the host client', async () => {
    expect(await lintSnippet('hostClient.getStatus();', filePath)).toEqual([]);
  });
});
