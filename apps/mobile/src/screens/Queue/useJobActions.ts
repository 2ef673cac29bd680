import { useApp } from '../../hooks/useApp';
import { useConnectionState } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { clearJobs } from '../../services/deletion';
import { stopJob } from '../../services/stopping';
import { retryJob } from '../../services/submission';
import type { Job } from '../../stores/records';

// Retry moves the rows, so the second tap of a double tap lands on another job's button.
const DOUBLE_TAP_INTERVAL_MS = 350;
let lastRetryAtMs = 0;

/** The actions that a job's row and its sheet share. Each shows its failure as a toast. */
export function useJobActions(job: Job) {
  const app = useApp();
  const { showError } = useToast();
  return {
    isHostOnline: useConnectionState(job.hostId) === 'online',
    stopJob: () => stopJob(app, job).catch(showError),
    retryJob() {
      if (Math.abs(Date.now() - lastRetryAtMs) < DOUBLE_TAP_INTERVAL_MS) return;
      lastRetryAtMs = Date.now();
      retryJob(app, job).catch(showError);
    },
    removeJob: () => clearJobs(app, [job]).catch(showError),
  };
}
