import {
  DocumentDirectoryPath,
  exists,
  hash,
  mkdir,
  moveFile,
  read,
  readdir,
  stat,
  unlink,
} from 'react-native-fs';

import { formatFileUri } from './fileUri';
import type { FileStore } from './types';

async function deletePath(path: string): Promise<void> {
  try {
    await unlink(path);
  } catch (error) {
    // Android rejects a missing path without an error code.
    if (await exists(path)) throw error;
  }
}

export const fileStore: FileStore = {
  documentDirectory: DocumentDirectoryPath,
  createDirectory: (path) => mkdir(path, { NSURLIsExcludedFromBackupKey: true }),
  listFileNames: readdir,
  getFileSizeBytes: async (path) => (await stat(path)).size,
  getFileSha256: (path) => hash(path, 'sha256'),
  async readFileHeader(path, byteCount) {
    // The library's 'ascii' encoding maps each byte, up to 255, to one character.
    const binaryText = await read(path, byteCount, 0, 'ascii');
    return Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
  },
  async moveFile(sourcePath, destinationPath) {
    // iOS rejects an existing destination.
    await deletePath(destinationPath);
    await moveFile(sourcePath, destinationPath);
  },
  deletePath,
  getFileUri: formatFileUri,
};
