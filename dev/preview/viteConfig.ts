import { transformAsync } from '@babel/core';
import { fileURLToPath } from 'node:url';
import type { InlineConfig } from 'vite';

// Libraries ship their browser implementations as `.web.*` files.
const EXTENSIONS = ['.web.tsx', '.web.ts', '.web.js', '.tsx', '.ts', '.mjs', '.js', '.json'];
const APP_FILES = /\/apps\/mobile\/src\/.*\.tsx?$/;
const LIBRARY_FILES = /\/react-native-(reanimated|worklets|gesture-handler|zoom-toolkit)\/.*\.js$/;

/** Without this transform, Reanimated cannot see a worklet's dependencies and animations freeze. */
function createWorkletsPlugin(id: RegExp) {
  async function transformWorklets(code: string, filename: string) {
    const result = await transformAsync(code, {
      filename,
      babelrc: false,
      configFile: false,
      sourceMaps: true,
      parserOpts: { plugins: ['jsx'] },
      plugins: [['react-native-worklets/plugin', { omitNativeOnlyData: true }]],
    });
    return { code: result?.code ?? code, map: result?.map };
  }

  const filter = { id, code: /worklet|reanimated|gesture-handler/i };
  return { name: 'worklets', transform: { filter, handler: transformWorklets } };
}

export function createViteConfig(isProduction: boolean): InlineConfig {
  const constants = {
    global: 'globalThis',
    __DEV__: String(!isProduction),
    // Under Vitest it would be "test", which turns off the libraries' gestures and animations.
    'process.env.NODE_ENV': isProduction ? '"production"' : '"development"',
  };
  return {
    configFile: false,
    root: fileURLToPath(new URL('page', import.meta.url)),
    appType: 'mpa',
    logLevel: 'warn',
    clearScreen: false,
    define: constants,
    oxc: { jsx: { runtime: 'automatic', development: !isProduction } },
    resolve: { alias: { 'react-native': 'react-native-web' }, extensions: EXTENSIONS },
    plugins: [createWorkletsPlugin(APP_FILES)],
    optimizeDeps: {
      // The dependency scan does not see the imports that the JSX transform adds.
      include: [isProduction ? 'react/jsx-runtime' : 'react/jsx-dev-runtime'],
      rolldownOptions: {
        resolve: { extensions: EXTENSIONS },
        transform: { define: constants },
        plugins: [createWorkletsPlugin(LIBRARY_FILES)],
      },
    },
  };
}
