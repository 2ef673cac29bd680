import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { onTestFinished } from 'vitest';

export function createTemporaryDirectory(contentsByPath: Record<string, string | Buffer>) {
  const directory = mkdtempSync(path.join(os.tmpdir(), 'nearbrush-cli-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  for (const [filePath, content] of Object.entries(contentsByPath)) {
    mkdirSync(path.join(directory, path.dirname(filePath)), { recursive: true });
    writeFileSync(path.join(directory, filePath), content);
  }
  return directory;
}
