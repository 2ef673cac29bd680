import { useConnection } from '../../hooks/useStores';
import { formatDuration } from '../../utils/format';
import { addDurations } from './queueItems';

/** Formats the running job's ETA plus `waitSec`. Undefined when any part of the wait is unknown. */
export function useEstimatedWait(hostId: string, waitSec: number | undefined): string | undefined {
  return useConnection(hostId, ({ state, engineState, otherDeviceJobCount, runningJob }) => {
    const isPredictable = state === 'online' && engineState === 'ready' && !otherDeviceJobCount;
    const totalSec = addDurations(runningJob ? runningJob.etaSec : 0, waitSec);
    return isPredictable && totalSec ? formatDuration(totalSec) : undefined;
  });
}
