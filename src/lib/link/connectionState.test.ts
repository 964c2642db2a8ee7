import { expect, it } from 'vitest';
import { nextStatus } from './connectionState';

const lastError = 'unreachable';
const retrying = (retry) => ({ state: 'reconnecting', lastError, retry });
const attemptFailed = { type: 'attemptFailed', error: lastError };

it.each([
  [{ state: 'failed', lastError }, { type: 'connect' }, { state: 'connecting' }],
  [{ state: 'connecting' }, attemptFailed, { state: 'failed', lastError }],
  [{ state: 'connected' }, { type: 'dropped', error: lastError }, retrying(1)],
  [retrying(2), attemptFailed, retrying(3)],
  [retrying(3), attemptFailed, { state: 'failed', lastError }],
  [retrying(3), { type: 'opened' }, { state: 'connected' }],
  [retrying(1), { type: 'disconnect' }, { state: 'idle' }],
])('%j and %j give %j', (status, event, next) => {
  expect(nextStatus(status, event)).toEqual(next);
});

it.each(['accessRefused', 'tokenNeedsConsent', 'permissionDenied', 'bluetoothUnsupported'])(
  '%s is not retried',
  (error) => {
    expect(nextStatus({ state: 'connected' }, { type: 'dropped', error }).state).toBe('failed');
  },
);
