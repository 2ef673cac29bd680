import { type JobKind, LIMITS } from '@nearbrush/protocol';
import { v4 as createUuid, v5 as deriveUuid } from 'uuid';

import { getDraft } from '../stores/drafts';
import type { Draft, Host, Job } from '../stores/records';
import { AppError } from '../utils/appError';
import { buildGenerationSettings, buildUpscaleSettings } from '../utils/draftSettings';
import type { AppContext } from './context';
import { clearJobs } from './deletion';
import { enqueueJobs } from './enqueue';

/** `already_received` means that an earlier Submit reached the host, although its response did not arrive. */
export type SubmitOutcome = 'sent' | 'in_flight' | 'already_received';

export async function submitDraft(
  context: AppContext,
  host: Host,
  kind: JobKind,
): Promise<SubmitOutcome> {
  const { stores } = context;
  const draft = getDraft(stores, kind);
  const submission =
    draft.submission?.hostId === host.id ? draft.submission : planSubmission(draft, host);
  if (submission.jobs.some(({ id }) => isPending(context, id))) return 'in_flight';

  const { sourceAssetId, referenceAssetId } = draft;
  const newJobs = submission.jobs.map(({ id, seed }) => ({
    id,
    kind,
    settings: buildSettings(context, draft, host, seed),
    sourceAssetId,
    referenceAssetId,
  }));
  stores.drafts.saveRecords([{ ...draft, submission }]);
  const sentCount = await enqueueJobs(context, host.id, newJobs);

  if (getDraft(stores, kind).submission === submission) {
    stores.drafts.updateRecord(kind, { submission: undefined });
  }
  return sentCount > 0 ? 'sent' : 'already_received';
}

/** Replaces a failed or stopped job with a new one that has the same settings. */
export async function retryJob(context: AppContext, job: Job) {
  // The id derives from the old one, so Retry after a lost response cannot cause a duplicate.
  const id = deriveUuid('retry', job.id);
  if (isPending(context, id)) return;
  const { kind, settings, sourceAssetId, referenceAssetId } = job;
  await enqueueJobs(context, job.hostId, [{ id, kind, settings, sourceAssetId, referenceAssetId }]);
  if (context.stores.jobs.getRecord(job.id)) await clearJobs(context, [job]);
}

function planSubmission(
  { seed, variationCount }: Draft,
  host: Host,
): NonNullable<Draft['submission']> {
  const seedCount = LIMITS.maxSeed + 1;
  const firstSeed = seed ?? Math.floor(Math.random() * seedCount);
  const jobs = Array.from({ length: variationCount }, (_, index) => ({
    id: createUuid(),
    seed: (firstSeed + index) % seedCount,
  }));
  return { hostId: host.id, jobs };
}

function buildSettings({ stores }: AppContext, draft: Draft, host: Host, seed: number) {
  if (draft.id !== 'upscale') return buildGenerationSettings(draft, host, seed);
  const source = stores.assets.getRecord(draft.sourceAssetId);
  if (!source) throw new AppError('source_missing', `Unknown sourceAssetId ${draft.sourceAssetId}`);
  return buildUpscaleSettings(source);
}

function isPending({ stores }: AppContext, jobId: string): boolean {
  return stores.session.getState().pendingJobs.some((job) => job.id === jobId);
}
