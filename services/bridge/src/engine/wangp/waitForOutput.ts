import { EngineError } from '../engine';
import type { WangpClient } from './client';
import { createWangpError, ignoreToolError } from './errors';
import type { GalleryItem, JobSnapshot, WangpProgress } from './schemas';

/**
 * Polls a WanGP job to its end and returns its file. An abort cancels the job, and rejects only
 * when WanGP is idle again, since it refuses a submission until then.
 */
export async function waitForOutput(
  client: WangpClient,
  wangpJobId: string,
  signal: AbortSignal,
  onReport: (report: WangpProgress) => void,
): Promise<GalleryItem> {
  for (;;) {
    // A mask job refuses cancellation, and runs to its end.
    if (signal.aborted) await client.cancelJob(wangpJobId).catch(ignoreToolError);

    const { done, progress, result } = await client.pollJob(wangpJobId).catch(() => {
      // WanGP may still be running the job, and would refuse the next ones until it is restarted.
      throw new EngineError('interrupted', `get_job failed for WanGP job ${wangpJobId}`);
    });
    if (done) {
      signal.throwIfAborted();
      return getOutput(result);
    }
    if (progress) onReport(progress);
  }
}

function getOutput(result: JobSnapshot['result']): GalleryItem {
  const output = result?.gallery_items.findLast((item) => item.role !== 'intermediate');
  if (output && (result?.success || result?.status === 'done')) return output;
  throw createWangpError(JSON.stringify([result?.errors, result?.error]));
}
