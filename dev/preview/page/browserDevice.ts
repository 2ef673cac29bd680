import pLimit from 'p-limit';

import type { DeviceServices, KeyValueStore } from '../../../apps/mobile/src/device/types';
import { fetchBlob, getFileUri, rpc } from './apiClient';
import { pickImage } from './imagePicker';
import { CodeScanner, PhotoCamera, VideoPlayer } from './mediaViews';

const TOAST_DURATION_MS = 2500;
// Chromium drops the downloads beyond ten in one second.
const DOWNLOAD_INTERVAL_MS = 150;

let toastTimer: number | undefined;

function showToast(text: string) {
  const toast = document.getElementById('toast')!;
  toast.textContent = text;
  window.clearTimeout(toastTimer);
  toastTimer = window.setTimeout(() => toast.replaceChildren(), TOAST_DURATION_MS);
}

function openKeyValueStore(name: string): KeyValueStore {
  // AsyncStorage applies calls in order, and concurrent HTTP requests can arrive in any order.
  const runInOrder = pLimit(1);
  return {
    getAllKeys: () => runInOrder(rpc.getAllKeys, name),
    getMany: (keys) => runInOrder(rpc.getMany, name, keys),
    setMany: (entries) => runInOrder(rpc.setMany, name, entries),
    removeMany: (keys) => runInOrder(rpc.removeMany, name, keys),
    clear: () => runInOrder(rpc.clear, name),
  };
}

async function downloadFile(path: string) {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(await fetchBlob(getFileUri(path)));
  link.download = path.slice(path.lastIndexOf('/') + 1);
  link.click();
  await new Promise((resolve) => window.setTimeout(resolve, DOWNLOAD_INTERVAL_MS));
  URL.revokeObjectURL(link.href);
}

export async function createBrowserDevice(): Promise<DeviceServices> {
  return {
    deviceName: 'Preview phone',
    transport: { sendRequest: rpc.sendRequest, fetchCertificateSha256: rpc.fetchCertificateSha256 },
    openKeyValueStore,
    secretStore: {
      getSecret: rpc.getSecret,
      setSecret: rpc.setSecret,
      deleteSecret: rpc.deleteSecret,
      deleteAllSecrets: rpc.deleteAllSecrets,
    },
    fileStore: {
      documentDirectory: await rpc.getDocumentDirectory(),
      createDirectory: rpc.createDirectory,
      listFileNames: rpc.listFileNames,
      getFileSizeBytes: rpc.getFileSizeBytes,
      getFileSha256: rpc.getFileSha256,
      readFileHeader: async (...args) => Uint8Array.from(await rpc.readFileHeader(...args)),
      moveFile: rpc.moveFile,
      deletePath: rpc.deletePath,
      getFileUri,
    },
    imagePicker: { pickImage },
    photoLibrary: { saveFile: downloadFile },
    permissions: {
      hasPermission: rpc.hasPermission,
      requestPermission: rpc.requestPermission,
      openSystemSettings: async () =>
        showToast('Change permissions in the panel beside the phone, in a wide window.'),
    },
    notifier: { showNotification: async ({ title }) => showToast(title) },
    CodeScanner,
    PhotoCamera,
    VideoPlayer,
  };
}
