export type { BridgeOptions } from './context';
export { type Bridge, createBridge } from './createBridge';
export { type Database, DatabaseLockedError, openDatabase } from './database/openDatabase';
export * from './engine/engine';
export type { BridgeEvent } from './events';
export type { Device } from './pairing/deviceStore';
export { createPinIssuer, type PinProvider } from './pairing/pinIssuer';
export type { HardwareProbe } from './system/hardwareProbe';
