import type { JobErrorCode, JobKind, RemoteJobState } from '@nearbrush/protocol';

/** Safe to print: no event holds a prompt, a PIN or a token. */
export type BridgeEvent =
  | { type: 'device_paired'; deviceId: string; deviceName: string }
  | { type: 'device_removed'; deviceId: string; deviceName: string; isPurged: boolean }
  | { type: 'pin_rejected'; reason: 'rejected' | 'expired' }
  | {
      type: 'job_state_changed';
      id: string;
      kind: JobKind;
      state: RemoteJobState;
      errorCode?: JobErrorCode;
    }
  | { type: 'internal_error'; message: string };

export type BridgeEventListener = (event: BridgeEvent) => void;
