import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createStore } from 'zustand/vanilla';
import { memoryContext } from '../../test/support/memoryContext';
import { isShownOn, openSwitches } from './switches';

const WRITE_MS = 300;
const pass = (ms) => vi.advanceTimersByTimeAsync(ms);

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

async function openLamp() {
  const context = await memoryContext({ writeMs: WRITE_MS });
  const switches = await openSwitches(context);
  const readings = createStore(() => ({ latest: new Map() }));
  switches.save({ label: 'Lamp', onCmd: '1', offCmd: '0', readingKey: 'lamp' });
  switches.follow(readings);
  const lamp = () => switches.getState().items[0];
  return {
    ...context,
    switches,
    lamp,
    isOn: () => isShownOn(switches.getState(), lamp()),
    isConfirmed: () => switches.getState().confirmedIds.length > 0,
    report: (reading) =>
      readings.setState({ latest: new Map([['lamp', { at: Date.now(), live: true, ...reading }]]) }),
  };
}

test('quick taps on a slow link alternate, and only what was written is kept', async () => {
  const { switches, lamp, isOn, transport, notices } = await openLamp();
  for (let tap = 0; tap < 4; tap += 1) void switches.toggle(lamp());
  await pass(3 * WRITE_MS);
  expect(transport.written).toEqual(['1', '0', '1']);
  expect(isOn()).toBe(false);
  transport.dropLink();
  await pass(0);
  expect([isOn(), lamp().state]).toEqual([true, true]);
  expect(notices.getState().latest).toMatchObject({
    params: { name: 'Lamp' },
    detail: { key: 'link.errors.connectionLost.title' },
  });
});

test('a report from before the command arrived does not undo it, and one from after does', async () => {
  const { switches, lamp, isOn, isConfirmed, report } = await openLamp();
  void switches.toggle(lamp());
  await pass(WRITE_MS);
  report({ value: 0, at: Date.now() - 1 });
  expect([isOn(), isConfirmed()]).toEqual([true, false]);
  report({ value: 0 });
  expect([isOn(), isConfirmed()]).toEqual([false, true]);
});

test('a restored value is no report, and a lost board confirms nothing', async () => {
  const { isOn, isConfirmed, report, transport } = await openLamp();
  report({ value: 1, live: false });
  expect(isOn()).toBe(false);
  report({ value: 255 });
  await pass(1);
  transport.dropLink();
  expect([isOn(), isConfirmed()]).toEqual([true, false]);
});

test('a report that says nothing new changes nothing', async () => {
  const { switches, report } = await openLamp();
  report({ value: 1 });
  const before = switches.getState();
  report({ value: 1 });
  expect(switches.getState()).toBe(before);
});

test('All off spares a switch that its one command would turn on', async () => {
  const { switches, transport } = await openLamp();
  switches.save({ label: 'Fan', onCmd: 'T', offCmd: 'T', readingKey: '' });
  void switches.allOff();
  void switches.toggle(switches.getState().items[1]);
  void switches.allOff();
  await pass(5 * WRITE_MS);
  expect(transport.written).toEqual(['0', 'T', '0', 'T']);
});
