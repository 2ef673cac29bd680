import { z } from 'zod';

import { remoteJobSchema } from './job';
import { LIMITS } from './limits';
import { idSchema } from './media';

const engineStateSchema = z.enum(['starting', 'ready', 'unavailable', 'disk_full']);
export type EngineState = z.infer<typeof engineStateSchema>;

const runningJobSchema = z.object({
  remoteId: idSchema,
  phase: z.enum([
    'downloading_model',
    'loading_model',
    'masking',
    'generating',
    'stalled',
    'stopping',
  ]),
  progress: z.number().min(0).max(100),
  step: z.int().nonnegative(),
  stepCount: z.int().nonnegative(),
  etaSec: z.number().nonnegative().optional(),
});
export type RunningJob = z.infer<typeof runningJobSchema>;

export const queuePageSchema = z.object({
  /** The revision of the last job in `jobs`, or the request's `afterRevision` when there is none. */
  revision: z.int().nonnegative(),
  hasMore: z.boolean(),
  jobs: z.array(remoteJobSchema).max(LIMITS.maxJobsPerPage),
  /** Absent unless a job of the requesting device is running. */
  runningJob: runningJobSchema.optional(),
  engineState: engineStateSchema,
  otherDeviceJobCount: z.int().nonnegative(),
});
export type QueuePage = z.infer<typeof queuePageSchema>;

export const stopQueueRequestSchema = z.object({ maxSequence: z.int().nonnegative() });
