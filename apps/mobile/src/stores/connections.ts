import { type AppErrorCode, getErrorCode } from '../utils/appError';
import type { Connection, ConnectionState, Stores } from './stores';

const INITIAL_CONNECTION: Connection = { state: 'connecting' };

const FAILURE_STATE_BY_ERROR_CODE: Partial<Record<AppErrorCode, ConnectionState>> = {
  timeout: 'offline',
  unreachable: 'offline',
  tls_failed: 'offline',
  certificate_mismatch: 'certificate_mismatch',
  unauthorized: 'unauthorized',
};

export function getConnection(stores: Stores, hostId: string | undefined): Connection {
  return stores.connections.getState()[hostId ?? ''] ?? INITIAL_CONNECTION;
}

export function updateConnection(stores: Stores, hostId: string, changes: Partial<Connection>) {
  stores.connections.setState({ [hostId]: { ...getConnection(stores, hostId), ...changes } });
}

/** Returns the state that `error` implies, or undefined when it concerns one request alone. */
export function getFailureState(error: unknown): ConnectionState | undefined {
  return FAILURE_STATE_BY_ERROR_CODE[getErrorCode(error)];
}

/** A rejection handler that ignores the failure of one request, but not of the connection. */
export function rethrowConnectionFailure(error: unknown): void {
  if (getFailureState(error)) throw error;
}
