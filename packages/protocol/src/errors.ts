import { z } from 'zod';

/** Every error code of the bridge, with its HTTP status. */
export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  pin_rejected: 401,
  unauthorized: 401,
  origin_forbidden: 403,
  pin_expired: 403,
  not_found: 404,
  job_conflict: 409,
  job_not_erasable: 409,
  revision_ahead: 409,
  body_too_large: 413,
  file_too_large: 413,
  unsupported_image: 415,
  mode_not_allowed: 422,
  source_missing: 422,
  unsupported_gpu: 422,
  upscale_too_large: 422,
  queue_full: 429,
  internal_error: 500,
  disk_full: 503,
  out_of_memory: 507,
} as const;

export type HttpErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorResponseSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as HttpErrorCode[]),
  message: z.string(),
});
export type ErrorResponse = z.infer<typeof errorResponseSchema>;

export const jobErrorCodeSchema = z.enum([
  'out_of_memory',
  'disk_full',
  'model_download_failed',
  'mask_empty',
  'interrupted',
  'engine_error',
]);
export type JobErrorCode = z.infer<typeof jobErrorCodeSchema>;
