import type { JobErrorCode } from '@nearbrush/protocol';

import { EngineError } from '../engine';

// A full disk comes first, because WanGP also reports it as a failed download.
const PATTERNS_BY_ERROR_CODE: [JobErrorCode, RegExp][] = [
  ['disk_full', /no space left|not enough (free disk )?space/i],
  ['out_of_memory', /[iu]nsufficient v?ram|(out of|not enough) memory|MemoryError/i],
  ['model_download_failed', /unable to download/i],
];

/** Classifies WanGP's `errorText` and discards it, because it can quote the prompt. */
export function createWangpError(errorText: string): EngineError {
  const [code = 'engine_error'] =
    PATTERNS_BY_ERROR_CODE.find(([, pattern]) => pattern.test(errorText)) ?? [];
  return new EngineError(code, `WanGP reported a failure classified as ${code}`);
}

/** Turns a refused call into undefined, and rethrows a lost connection. */
export function ignoreToolError(error: unknown): undefined {
  if (!(error instanceof EngineError) || error.code === 'interrupted') throw error;
}
