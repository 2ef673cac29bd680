const KILOBYTE = 1024;
export const MEGABYTE = 1024 * KILOBYTE;

export const LIMITS = {
  maxPromptCodePoints: 2000,
  maxMaskKeywordCodePoints: 100,
  maxNameLength: 64,
  maxAddressCount: 16,
  maxSeed: 2 ** 31 - 1,
  minVideoDurationSec: 1,
  maxVideoDurationSec: 8,
  maxImportBytes: 30 * MEGABYTE,
  maxUploadBytes: 200 * MEGABYTE,
  maxImageSidePx: 8192,
  maxJsonBodyBytes: 64 * KILOBYTE,
  maxJobsPerPage: 500,
  maxUnfinishedJobs: 100_000,
} as const;

export function countCodePoints(text: string): number {
  return Array.from(text).length;
}
