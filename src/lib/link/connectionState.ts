import { needsTheUser, type LinkErrorCode } from './errors';

const RETRY_LIMIT = 3;
export const RETRY_INTERVAL_MS = 2000;

export interface ConnectionStatus {
  state: 'idle' | 'connecting' | 'connected' | 'reconnecting' | 'failed';
  lastError?: LinkErrorCode;
  /** While reconnecting, the try that is under way or next, from 1. */
  retry?: number;
}

export type ConnectionEvent =
  { type: 'connect' | 'opened' | 'disconnect' } | { type: 'attemptFailed' | 'dropped'; error: LinkErrorCode };

/** The only place where the connection's state changes. */
export function nextStatus(status: ConnectionStatus, event: ConnectionEvent): ConnectionStatus {
  switch (event.type) {
    case 'connect':
      return { state: 'connecting' };
    case 'opened':
      return { state: 'connected' };
    case 'disconnect':
      return { state: 'idle' };
    case 'dropped':
      return retryOrFail(event.error, 1);
    case 'attemptFailed':
      // A first attempt is not retried: someone is watching, and wants the reason now.
      return retryOrFail(event.error, (status.retry ?? RETRY_LIMIT) + 1);
  }
}

function retryOrFail(lastError: LinkErrorCode, retry: number): ConnectionStatus {
  if (retry > RETRY_LIMIT || needsTheUser(lastError)) return { state: 'failed', lastError };
  return { state: 'reconnecting', lastError, retry };
}
