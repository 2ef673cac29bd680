import { DatabaseLockedError } from '@nearbrush/bridge';
import { DEFAULT_PORT } from '@nearbrush/protocol';
import { fileURLToPath } from 'node:url';

import { type Preview, startPreview } from './preview';

/** Uses the first data directory that no running preview has locked. */
async function startInstance(instanceNumber = 1): Promise<Preview> {
  try {
    return await startPreview({
      dataDirectory: fileURLToPath(new URL(`../../.cache/dev/${instanceNumber}`, import.meta.url)),
      port: 5173,
      hostPort: DEFAULT_PORT,
      stepIntervalMs: 400,
      watchFiles: true,
    });
  } catch (error) {
    if (error instanceof DatabaseLockedError) return startInstance(instanceNumber + 1);
    throw error;
  }
}

const { url, fakeHost } = await startInstance();

console.log(`
  Nearbrush preview  ${url}
  Fake host address  ${new URL(fakeHost.baseUrl).host}
  PIN                ${fakeHost.pin}
`);
