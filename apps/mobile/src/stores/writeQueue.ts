import { AppError } from '../utils/appError';
import { coalesceCalls } from '../utils/coalesceCalls';

export type WriteQueue = ReturnType<typeof createWriteQueue>;

/**
 * Runs the storage writes of every store in the order in which they were made. A failed write
 * stays at the head, so storage always holds a state that memory once had.
 */
export function createWriteQueue(onFlushed: (hasFailed: boolean) => void) {
  const writes: (() => Promise<void>)[] = [];

  /** Resolves once every earlier write is stored. */
  const flushWrites = coalesceCalls(async () => {
    try {
      while (writes[0]) {
        await writes[0]();
        writes.shift();
      }
    } catch (error) {
      throw new AppError('file_error', `Storage write failed: ${String(error)}`);
    } finally {
      onFlushed(writes.length > 0);
    }
  });

  function enqueueWrite(write: () => Promise<void>) {
    writes.push(write);
    // `onFlushed` reports the failure, and the next flush repeats the write.
    flushWrites().catch(() => undefined);
  }

  return { enqueueWrite, flushWrites };
}
