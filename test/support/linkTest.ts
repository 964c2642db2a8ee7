import { afterEach, beforeEach, expect, vi } from 'vitest';
import { createLinkRig, recordEvents } from './linkRig';

export function withFakeTime() {
  beforeEach(() => vi.useFakeTimers());
  afterEach(() => vi.useRealTimers());
}

export const wait = (ms) => vi.advanceTimersByTimeAsync(ms);

/** Lets fake time pass until `isDone`, and gives how long that took. */
export async function waitUntil(isDone, limitMs = 60_000) {
  const startedAt = performance.now();
  await wait(0);
  while (!isDone()) {
    if (vi.getTimerCount() === 0 || performance.now() - startedAt > limitMs)
      throw new Error(`Never: ${isDone}`);
    await vi.advanceTimersToNextTimerAsync();
  }
  return performance.now() - startedAt;
}

export const waitForState = (link, state) => waitUntil(() => link.status.state === state);

export async function settled(promise) {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  await waitUntil(() => isSettled);
  return promise;
}

/** A link rig that records its events and network requests. */
export function watchedRig(kind, options) {
  const rig = createLinkRig(kind, options);
  const requests = [];
  rig.network.onRequest = (request) => requests.push(request);
  return {
    ...rig,
    requests,
    log: recordEvents(rig.link),
    connect: () => settled(rig.link.connect(rig.endpoint)),
  };
}

export async function connectedRig(kind, options) {
  const rig = watchedRig(kind, options);
  expect(await rig.connect()).toBe(true);
  return rig;
}

/** Puts a finger on a pad, as the Car does. */
export function holdPad(link, command = 'F', control = 'drive') {
  link.hold(control, 'S');
  return link.press(control, command);
}
