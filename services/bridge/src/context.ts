import type { Database } from './database/openDatabase';
import type { Engine } from './engine/engine';
import type { BridgeEventListener } from './events';
import { createMediaFiles } from './media/mediaFiles';
import { createMediaStore } from './media/mediaStore';
import { createDeviceStore } from './pairing/deviceStore';
import type { PinProvider } from './pairing/pinIssuer';
import { createDurationStore } from './queue/durationStore';
import { createJobStore } from './queue/jobStore';
import type { HardwareProbe } from './system/hardwareProbe';

export interface BridgeOptions {
  /** The caller closes it, after it has closed the bridge. */
  database: Database;
  mediaDirectory: string;
  engine: Engine;
  hardwareProbe: HardwareProbe;
  pinProvider: PinProvider;
  onEvent?: BridgeEventListener;
}

/** The dependencies that the routes and the worker share. */
export type BridgeContext = ReturnType<typeof createContext>;

export function createContext({ onEvent, ...options }: BridgeOptions) {
  // Deferred, so that an error in the listener cannot make a committed change look like a failure.
  const emitEvent: BridgeEventListener = (event) => queueMicrotask(() => onEvent?.(event));
  return {
    ...options,
    emitEvent,
    deviceStore: createDeviceStore(options.database),
    durationStore: createDurationStore(options.database),
    jobStore: createJobStore(options.database, emitEvent),
    mediaStore: createMediaStore(options.database),
    mediaFiles: createMediaFiles(options.mediaDirectory),
  };
}
