import type { JobErrorCode, JobKind } from '@nearbrush/protocol';

import type { EngineEvent } from '../engine/wangp/wangpEngine';
import type { BridgeEvent } from '../events';

export const CONFIGURE_COMMAND = '"npm run bridge -- configure"';

const JOB_KIND_LABELS: Record<JobKind, string> = {
  t2i: 'Image',
  edit: 'Edit',
  i2v: 'Video',
  upscale: 'Upscale',
};

const JOB_ERROR_LABELS: Record<JobErrorCode, string> = {
  out_of_memory: 'ran out of memory',
  disk_full: 'the disk is full',
  model_download_failed: 'a model could not be downloaded',
  mask_empty: 'Auto-mask found nothing',
  interrupted: 'interrupted too many times',
  engine_error: 'WanGP reported an error',
};

export function formatEvent(event: BridgeEvent | EngineEvent): string {
  switch (event.type) {
    case 'device_paired':
      return `Paired with ${event.deviceName}`;
    case 'device_removed':
      return `Removed ${event.deviceName}${event.isPurged ? ' and erased its data' : ''}`;
    case 'pin_rejected':
      return `A phone tried ${event.reason === 'expired' ? 'an expired' : 'a wrong'} PIN`;
    case 'job_state_changed': {
      const cause = event.errorCode ? `: ${JOB_ERROR_LABELS[event.errorCode]}` : '';
      return `${JOB_KIND_LABELS[event.kind]} ${event.id.slice(0, 8)} ${event.state}${cause}`;
    }
    case 'internal_error':
      return event.message;
    case 'engine_ready':
      return 'WanGP is ready';
    case 'engine_exited':
      return 'WanGP stopped, and is being restarted';
    case 'engine_start_failed':
      return `WanGP did not start, and will be tried again. ${event.reason}`;
    case 'selection_absent':
      return `WanGP does not have ${event.names.join(', ')}. Run ${CONFIGURE_COMMAND} to choose again.`;
  }
}
