import type { AddressErrorCode, HttpErrorCode, JobErrorCode } from '@nearbrush/protocol';

import type { TransportErrorCode } from '../device/types';

export type AppErrorCode =
  | AddressErrorCode
  | HttpErrorCode
  | JobErrorCode
  | TransportErrorCode
  | 'download_corrupt'
  | 'export_failed'
  | 'file_unavailable'
  | 'import_dimensions_too_large'
  | 'import_file_too_large'
  | 'import_format_unsupported'
  | 'import_unreadable'
  | 'invalid_response'
  | 'job_lost'
  | 'pairing_code_invalid'
  | 'protocol_mismatch'
  | 'unknown';

/** A failure with a known cause. `getErrorText` translates `code` and `params` for the user. */
export class AppError extends Error {
  constructor(
    readonly code: AppErrorCode,
    message: string,
    readonly params: Record<string, string | number> = {},
  ) {
    super(message);
  }
}

export function getErrorCode(error: unknown): AppErrorCode {
  return error instanceof AppError ? error.code : 'unknown';
}

/** Returns a rejection handler that treats `code` as success, and rethrows any other error. */
export function ignoreErrorCode(code: AppErrorCode) {
  return (error: unknown): void => {
    if (getErrorCode(error) !== code) throw error;
  };
}

/** Returns a rejection handler that gives a native library's error the specified code. */
export function rethrowWithCode(code: AppErrorCode) {
  return (error: unknown): never => {
    throw new AppError(code, String(error));
  };
}
