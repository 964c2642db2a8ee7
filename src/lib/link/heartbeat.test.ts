import { expect, it, vi } from 'vitest';
import { connectedRig, holdPad, wait, waitForState, withFakeTime } from '../../../test/support/linkTest';

withFakeTime();

const MOTOR_SKETCH = { pingIntervalMs: 250, failsafeMs: 750 };

it.each(['hm10', 'ws', 'http'])('pings a %s board only if it asks, and out of sight', async (kind) => {
  const own = await connectedRig(kind);
  const { board, log } = await connectedRig(kind, { sketch: { pingIntervalMs: 1000 } });
  await wait(10_100);
  expect(own.board.sketch.heard).toEqual([]);
  expect(board.sketch.heard).toEqual(Array(10).fill('#ping'));
  expect(log).toMatchObject({ sent: [], received: ['#hello 1000'], whole: [] });
});

it.each([
  [250, 3000],
  [3000, 9000],
])('with pings every %i ms, silence for %i ms is a drop', async (pingIntervalMs, limitMs) => {
  const { link, board } = await connectedRig('hm10', { sketch: { pingIntervalMs } });
  board.print('any line\n');
  board.isInRange = false;
  const silenceMs = await waitForState(link, 'reconnecting');
  expect(silenceMs).toBeGreaterThanOrEqual(limitMs);
  expect(silenceMs).toBeLessThanOrEqual(limitMs + 250);
  expect(link.status.lastError).toBe('boardSilent');
});

it('does not count the time that the phone was suspended', async () => {
  const { log } = await connectedRig('ws', { sketch: MOTOR_SKETCH });
  const now = performance.now.bind(performance);
  const clock = vi.spyOn(performance, 'now').mockImplementation(() => now() + 600_000);
  await wait(1000);
  clock.mockRestore();
  expect(log.states).toEqual(['connecting', 'connected']);
});

it.each([150, 400, 700])(
  'keeps the failsafe at bay over HTTP with a %i ms round trip',
  async (roundTripMs) => {
    const { link, board, log } = await connectedRig('http', { roundTripMs, sketch: MOTOR_SKETCH });
    holdPad(link);
    await wait(5000);
    link.value('speed', 'V:9');
    await wait(5000);
    expect(board.received).toEqual(['F', 'V:9']);
    expect(log.rests).toEqual([]);
  },
);

it('says so when HTTP is too slow for the failsafe', async () => {
  const { link, board, log } = await connectedRig('http', { roundTripMs: 800, sketch: MOTOR_SKETCH });
  holdPad(link);
  await wait(3000);
  expect(log.rests).toEqual(['boardStopped']);
  expect(board.received).toEqual(['F', 'S']);
});

it('is not starved by a long run of commands', async () => {
  const { link, board, log } = await connectedRig('esp32', { roundTripMs: 60, sketch: MOTOR_SKETCH });
  for (let step = 0; step < 150; step += 1) link.command(`step${step}`);
  await wait(15_000);
  expect(log.states).toEqual(['connecting', 'connected']);
  expect(board.received).toHaveLength(150);
});

it('is not starved by values', async () => {
  const { link, log } = await connectedRig('esp32', { roundTripMs: 120, sketch: MOTOR_SKETCH });
  setInterval(() => ['left', 'right'].forEach((stick) => link.value(stick, stick)), 16);
  await wait(10_000);
  expect(log.states).toEqual(['connecting', 'connected']);
});

it('ends lines for a board that said hello, whatever the settings say', async () => {
  const { link, board } = await connectedRig('esp32', { lineEnding: '', sketch: MOTOR_SKETCH });
  link.command('F');
  await wait(600);
  expect(board.received).toEqual(['F']);
});
