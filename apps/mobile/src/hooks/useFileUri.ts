import { useStore } from 'zustand';

import { getFilePath, hasFile } from '../services/mediaFiles';
import { useApp } from './useApp';

/** The display URI of the first of `localUris` that is on disk. It is never a network URL. */
export function useFileUri(...localUris: (string | undefined)[]): string | undefined {
  const app = useApp();
  const localUri = useStore(app.stores.files, () =>
    localUris.find((candidate) => hasFile(app, candidate)),
  );
  return localUri && app.device.fileStore.getFileUri(getFilePath(app, localUri));
}
