import { AppError, type AppErrorCode, getErrorCode } from '../utils/appError';
import { t } from '.';

/** What went wrong, and what to do next. */
export function getErrorText(error: unknown): { title: string; detail: string } {
  return translateErrorCode(getErrorCode(error), error instanceof AppError ? error.params : {});
}

export function getErrorMessage(code: AppErrorCode): string {
  const { title, detail } = translateErrorCode(code);
  return `${title} ${detail}`.trim();
}

function translateErrorCode(code: AppErrorCode, replace: AppError['params'] = {}) {
  return {
    title: t(`errors.${code}.title`, { replace }),
    detail: t(`errors.${code}.detail`, { replace }),
  };
}
