import { DEFAULT_PORT } from '@nearbrush/protocol';
import { fileURLToPath } from 'node:url';

import { startPreview } from './preview';

const { url, fakeHost } = await startPreview({
  dataDirectory: fileURLToPath(new URL('../../.cache/dev', import.meta.url)),
  port: 5173,
  hostPort: DEFAULT_PORT,
  stepIntervalMs: 350,
  watchFiles: true,
});

console.log(`
  Nearbrush preview  ${url}
  Fake host address  ${new URL(fakeHost.baseUrl).host}
  PIN                ${fakeHost.pin}
`);
