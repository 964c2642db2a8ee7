import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { connectedLink } from '../../../test/support/memoryLink';
import { LinkError } from '../link/errors';
import { Runner } from './runner';
import { LOOP } from './sequence';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

async function setUp(traits = {}) {
  const connected = await connectedLink(traits);
  const { link } = connected;
  const changes = [];
  const times = [];
  const runner = new Runner(link, (run) => changes.push(run));
  const startedAt = performance.now();
  link.events.on('sent', () => times.push(performance.now() - startedAt));
  const start = (lines, waitMs, plan = {}) =>
    runner.start({
      source: 'autoRun',
      rounds: 1,
      stopLines: ['S'],
      steps: () =>
        [...lines].map((id, index) => ({
          id,
          waitMs: waitMs[index] ?? waitMs,
          send: () => link.command(id),
        })),
      ...plan,
    });
  return { ...connected, runner, start, times, latest: () => changes.at(-1) };
}

/** Makes timers fire late, as they do on a busy phone. */
function delayTimers(lateness) {
  const onTime = setTimeout;
  vi.spyOn(globalThis, 'setTimeout').mockImplementation((run, ms) => onTime(run, ms + lateness(ms)));
}

describe('timing', () => {
  test('sends every round in order, waits after the last step, and sends no stop line', async () => {
    const { start, transport, times, latest, link } = await setUp();
    start('ABC', 500, { rounds: 2 });
    await pass(2999);
    expect(times).toEqual([0, 500, 1000, 1500, 2000, 2500]);
    expect(latest().end).toBeUndefined();
    await pass(1);
    expect(latest()).toMatchObject({ round: 2, stepId: 'C', end: 'finished' });
    await link.disconnect();
    expect(transport.written.join('')).toBe('ABCABC');
  });

  test.each([5, 80, 220])('a write time of %i ms does not add up', async (writeMs) => {
    const { start, times } = await setUp({ writeMs });
    start('AB', 250, { rounds: 100 });
    await pass(60_000);
    expect(times.at(-1) - times[0]).toBe(199 * 250);
  });

  test('late timers do not add up', async () => {
    const { start, times } = await setUp();
    delayTimers(() => 16);
    start('AB', 50, { rounds: 100 });
    await pass(20_000);
    expect(times.at(-1)).toBe(199 * 50 + 16);
  });

  test('after the phone stalls, every step still gets its whole wait', async () => {
    const { start, times } = await setUp();
    let waits = 0;
    delayTimers((ms) => (ms === 200 && ++waits === 2 ? 1000 : 0));
    start('ABCDE', 200);
    await pass(5000);
    expect(times).toEqual([0, 200, 1400, 1600, 1800]);
  });

  test('after a write stalls, that step still gets its whole wait', async () => {
    const { start, times, transport } = await setUp();
    start('ABCD', 200);
    await pass(100);
    transport.writeMs = 900;
    await pass(200);
    transport.writeMs = 0;
    await pass(5000);
    expect(times).toEqual([0, 1100, 1300, 1500]);
  });

  test('steps without a wait on a slow link take nothing from the wait that follows', async () => {
    const { start, times } = await setUp({ writeMs: 30 });
    start('ABCFX', [0, 0, 0, 200, 0]);
    await pass(5000);
    expect(times[4] - times[3]).toBeCloseTo(200, -1);
  });

  test.each([
    [0, 101],
    [40, 26],
  ])('a loop of zero waits with %i ms writes keeps its pace, and stops at once', async (writeMs, most) => {
    const { start, runner, transport } = await setUp({ writeMs });
    start('AB', 0, { rounds: LOOP });
    await pass(1000);
    const sent = transport.written.length;
    expect(sent).toBeLessThanOrEqual(most);
    expect(sent).toBeGreaterThan(most * 0.9);
    runner.stop();
    await pass(1000);
    expect(transport.written.slice(sent).join('')).toMatch(/^[AB]?S$/);
  });

  test('waits count from the end of a lead-in, in which Stop already works', async () => {
    const { start, runner, times, transport } = await setUp();
    start('AB', 100, { leadInMs: 250 });
    await pass(1000);
    expect(times).toEqual([250, 350]);
    start('C', 100, { leadInMs: 250 });
    runner.stop();
    await pass(1000);
    expect(transport.written.join('')).toBe('ABS');
  });

  test('a loop with nothing in it finishes', async () => {
    const { start, latest } = await setUp();
    start('', 0, { rounds: LOOP });
    expect(latest().end).toBe('finished');
  });
});

describe('ending early', () => {
  test.each([
    ['stopped', ({ runner }) => runner.stop()],
    ['inactive', ({ link }) => link.setActive(false)],
    ['boardStopped', ({ transport }) => transport.print('#stopped')],
    ['crashed', ({ link }) => link.letGo('crashed')],
    ['disconnected', ({ link }) => void link.disconnect()],
  ])('%s: each stop line goes once, and the run never resumes', async (end, interrupt) => {
    const rig = await setUp();
    rig.start('FLR', 100, { rounds: LOOP, stopLines: ['S', 'V:0'] });
    await pass(150);
    interrupt(rig);
    rig.link.setActive(true);
    await pass(10_000);
    expect(rig.transport.written).toEqual(['F', 'L', 'S', 'V:0']);
    expect(rig.latest()).toMatchObject({ stepId: 'L', end });
  });

  test('after a drop, the stop line is all that the board gets on reconnecting', async () => {
    const { start, transport, transports, latest } = await setUp();
    start('FLR', 100, { rounds: LOOP });
    await pass(50);
    transport.dropLink();
    await pass(10_000);
    expect(transports.map(({ written }) => written)).toEqual([['F'], ['S']]);
    expect(latest().end).toBe('disconnected');
  });

  test('a step that is not written ends the run, and does not count as sent', async () => {
    const { start, transport, latest } = await setUp();
    start('FLR', 100);
    await pass(50);
    vi.spyOn(transport, 'write').mockRejectedValueOnce(new LinkError('writeFailed'));
    await pass(1000);
    expect(transport.written).toEqual(['F', 'S']);
    expect(latest()).toMatchObject({ stepId: 'F', end: 'unsent' });
  });

  test('a new run stops the old one first, whose line in flight does not disturb it', async () => {
    const { start, transport, latest } = await setUp({ writeMs: 20 });
    start('FL', 100, { rounds: LOOP });
    start('12', 100, { name: 'second', stopLines: [] });
    await pass(1000);
    expect(transport.written.join('')).toBe('FS12');
    expect(latest()).toMatchObject({ plan: { name: 'second' }, stepId: '2', end: 'finished' });
  });

  test('stopping one source leaves a run from another alone', async () => {
    const { start, runner, latest } = await setUp();
    start('F', 100);
    runner.stop('arm');
    expect(latest().end).toBeUndefined();
  });

  test('halting stops a robot that a finished run left driving', async () => {
    const { start, runner, transport, latest } = await setUp();
    start('F', 100);
    await pass(200);
    runner.halt();
    await pass(10);
    expect(transport.written).toEqual(['F', 'S']);
    expect(latest().end).toBe('finished');
  });
});

test('tells the link for how long it runs', async () => {
  const { start, link } = await setUp();
  const told = vi.spyOn(link, 'setLeftTurning');
  start('A', 100);
  expect(told).toHaveBeenLastCalledWith('run', true);
  await pass(100);
  expect(told).toHaveBeenLastCalledWith('run', false);
});
