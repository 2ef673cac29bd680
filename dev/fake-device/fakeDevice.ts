import type { MediaType } from '@nearbrush/protocol';
import Database from 'better-sqlite3';
import { mkdtempSync } from 'node:fs';
import { readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { basename, join, resolve } from 'node:path';
import { createElement } from 'react';

import type { DeviceServices, TransportRequest } from '../../apps/mobile/src/device/types';
import { createFileStore, resolveSandboxPath } from './files';
import { createFakeImageSources } from './imageSources';
import { createNodeTransport } from './nodeTransport';
import { createFakePermissions } from './permissions';
import {
  createKeyValueStore,
  createSecretStore,
  type KeyValueTable,
  openKeyValueTable,
  readEntries,
} from './storage';

export type FakeDevice = ReturnType<typeof createFakeDevice>;

/** Without `dataDirectory`, records are in memory and `close` deletes the files. */
export function createFakeDevice({ dataDirectory }: { dataDirectory?: string } = {}) {
  const sandboxDirectory = dataDirectory
    ? resolve(dataDirectory, 'sandbox')
    : mkdtempSync(join(tmpdir(), 'nearbrush-device-'));
  const fileStore = createFileStore(sandboxDirectory);
  const database = new Database(dataDirectory ? join(dataDirectory, 'device.db') : ':memory:');
  database.pragma('journal_mode = WAL');

  const keyValueTables = new Map<string, KeyValueTable>();
  const secretTable = openKeyValueTable(database, 'secrets');
  const permissionTable = openKeyValueTable(database, 'permissions');
  const { permissions, ...permissionControls } = createFakePermissions(permissionTable);
  const { imageSources, ...imageControls } = createFakeImageSources(sandboxDirectory);
  const transport = createNodeTransport();

  const transportRequests: TransportRequest[] = [];
  const certificateRequestUrls: string[] = [];
  const notifications: { title: string; channelName: string }[] = [];
  const exportedFiles: { fileName: string; mediaType: MediaType; bytes: Buffer }[] = [];

  const deviceServices: DeviceServices = {
    deviceName: 'Phone',
    transport: {
      async sendRequest(request) {
        transportRequests.push(request);
        for (const path of [request.bodyFilePath, request.responseFilePath]) {
          if (path !== undefined) resolveSandboxPath(sandboxDirectory, path);
        }
        return transport.sendRequest(request);
      },
      fetchCertificateSha256(url, timeoutMs) {
        certificateRequestUrls.push(url);
        return transport.fetchCertificateSha256(url, timeoutMs);
      },
    },
    openKeyValueStore(name) {
      const table = openKeyValueTable(database, `app/${name}`);
      keyValueTables.set(name, table);
      return createKeyValueStore(table);
    },
    secretStore: createSecretStore(secretTable),
    fileStore,
    photoLibrary: {
      async saveFile(path, mediaType) {
        const bytes = await readFile(resolveSandboxPath(sandboxDirectory, path));
        exportedFiles.push({ fileName: basename(path), mediaType, bytes });
      },
    },
    permissions,
    notifier: {
      async showNotification(notification) {
        notifications.push(notification);
      },
    },
    ...imageSources,
    VideoPlayer: (props) => createElement('VideoPlayer', { testID: 'video-player', ...props }),
  };

  return {
    deviceServices,
    sandboxDirectory,
    transportRequests,
    certificateRequestUrls,
    notifications,
    exportedFiles,
    ...permissionControls,
    ...imageControls,
    getSecrets: () => readEntries(secretTable),
    /** The entries of each opened key-value store, by store name. */
    getStoredEntries: () =>
      Object.fromEntries([...keyValueTables].map(([name, table]) => [name, readEntries(table)])),
    async close() {
      transport.close();
      // An in-memory database stays open for the writes that an unmounted app still has in flight.
      if (dataDirectory) database.close();
      else await rm(sandboxDirectory, { recursive: true, force: true, maxRetries: 3 });
    },
  };
}
