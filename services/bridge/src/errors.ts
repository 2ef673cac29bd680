import type { HttpErrorCode } from '@nearbrush/protocol';

import { EngineError } from './engine/engine';

const DISK_FULL_ERROR_CODES = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];
// libvips reports a system error as text, without its code.
const DISK_FULL_MESSAGE_PATTERN = /no space left on device|dis[ck] quota exceeded/i;

/** A refusal that the client receives as `{ code, message }`. */
export class RequestError extends Error {
  constructor(
    readonly code: HttpErrorCode,
    message: string,
  ) {
    super(message);
  }
}

export function isDiskFullError(error: unknown): boolean {
  const { code = '', message = '' } = getErrorFields(error);
  return DISK_FULL_ERROR_CODES.includes(code) || DISK_FULL_MESSAGE_PATTERN.test(message);
}

/** Omits the message of an error from a library, because it can quote a prompt. */
export function describeError(error: unknown): string {
  if (error instanceof EngineError || error instanceof RequestError) return error.message;
  const { name = 'Error', message = '', stack = '', code, syscall } = getErrorFields(error);
  const framesText = stack.split(`${message}\n`)[1] ?? '';
  const topFrame = /^ +(at .+)/.exec(framesText)?.[1];
  return [name, code, syscall, topFrame].filter(Boolean).join(' ');
}

function getErrorFields(error: unknown): Partial<NodeJS.ErrnoException> {
  return error ?? {};
}
