import { join } from 'node:path';
import { createServer, type InlineConfig, mergeConfig } from 'vite';

import { createFakeDevice, type FakeDevice } from '../fake-device/fakeDevice';
import { startFakeHost } from '../fake-host/fakeHost';
import { createPreviewApi } from './api';
import { DEFAULT_HOST_SETTINGS, HARDWARE_PRESETS } from './hostSettings';
import { createViteConfig } from './viteConfig';

const LOOPBACK_ADDRESS = '127.0.0.1';

export interface PreviewOptions {
  /** Holds the fake host's state and each phone's data. */
  dataDirectory: string;
  /** Holds the dependencies that Vite has bundled. Defaults to a directory in `dataDirectory`. */
  cacheDirectory?: string;
  /** For both ports, a free one replaces one that is absent or in use. */
  port?: number;
  hostPort?: number;
  stepIntervalMs?: number;
  /** Reloads the page when a source file changes. */
  watchFiles?: boolean;
  /** Uses the production builds of React and the libraries, for timing. */
  isProduction?: boolean;
}

export type Preview = Awaited<ReturnType<typeof startPreview>>;

async function startPreviewHost({ dataDirectory, hostPort = 0, stepIntervalMs }: PreviewOptions) {
  const hostOptions = {
    host: LOOPBACK_ADDRESS,
    hardware: HARDWARE_PRESETS[DEFAULT_HOST_SETTINGS.hardwarePreset],
    dataDirectory: join(dataDirectory, 'host'),
    stepIntervalMs,
  };
  try {
    return await startFakeHost({ ...hostOptions, port: hostPort });
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    return startFakeHost({ ...hostOptions, port: 0 });
  }
}

export async function startPreview(options: PreviewOptions) {
  const { dataDirectory, port = 0, watchFiles = false, isProduction = false } = options;
  const devices = new Map<string, FakeDevice>();

  function getDevice(phoneId: string) {
    const device =
      devices.get(phoneId) ??
      createFakeDevice({ dataDirectory: join(dataDirectory, 'phones', phoneId) });
    devices.set(phoneId, device);
    return device;
  }

  const fakeHost = await startPreviewHost(options);
  const api = createPreviewApi(fakeHost, getDevice);
  await api.ready();

  const vite = await createServer(
    mergeConfig(createViteConfig(isProduction), {
      cacheDir: options.cacheDirectory ?? join(dataDirectory, 'vite'),
      server: { host: LOOPBACK_ADDRESS, port, cors: false, hmr: watchFiles },
      plugins: [
        {
          name: 'preview-api',
          configureServer(server) {
            server.middlewares.use('/api', (request, response) => api.routing(request, response));
          },
        },
      ],
    } satisfies InlineConfig),
  );
  await vite.listen();

  return {
    url: vite.resolvedUrls!.local[0]!,
    fakeHost,
    getDevice,
    async close() {
      await vite.close();
      await Promise.all([...devices.values()].map((device) => device.close()));
      await fakeHost.close();
    },
  };
}
