import { useApp } from '../../hooks/useApp';
import { useConnectionState } from '../../hooks/useStores';
import { useToast } from '../../hooks/useToast';
import { clearJobs } from '../../services/deletion';
import { stopJob } from '../../services/stopping';
import { retryJob } from '../../services/submission';
import type { Job } from '../../stores/records';

/** The actions that a job's row and its sheet share. Each shows its failure as a toast. */
export function useJobActions(job: Job) {
  const app = useApp();
  const { showError } = useToast();
  return {
    isHostOnline: useConnectionState(job.hostId) === 'online',
    stopJob: () => stopJob(app, job).catch(showError),
    retryJob: () => retryJob(app, job).catch(showError),
    removeJob: () => clearJobs(app, [job]).catch(showError),
  };
}
