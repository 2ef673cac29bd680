import { readdir, rm } from 'node:fs/promises';
import path from 'node:path';

export async function emptyDirectory(directory: string) {
  for (const name of await readdir(directory)) {
    // Windows refuses to delete a file for a moment after a process has closed it.
    await rm(path.join(directory, name), { recursive: true, force: true, maxRetries: 5 });
  }
}
