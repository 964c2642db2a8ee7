import { describe, expect, it, vi } from 'vitest';
import { createHm10 } from '../../../dev/ble/fakePeripheral';
import { LINK_KINDS } from '../../../test/support/linkRig';
import {
  connectedRig,
  holdPad,
  settled,
  wait,
  waitForState,
  watchedRig,
  withFakeTime,
} from '../../../test/support/linkTest';
import { connectedLink } from '../../../test/support/memoryLink';

withFakeTime();

describe('after a drop', () => {
  it('tries three times, two seconds apart, then fails until asked again', async () => {
    const { link, board, connect } = await connectedRig('ws', { roundTripMs: 0 });
    const tries = [];
    const droppedAt = performance.now();
    board.refuseSocket = () =>
      tries.push(Math.round((performance.now() - droppedAt) / 100) / 10) && 'refused';
    board.dropLink();
    await wait(60_000);
    expect(tries).toEqual([2, 4, 6]);
    expect(link.status).toEqual({ state: 'failed', lastError: 'unreachable' });
    board.refuseSocket = undefined;
    expect(await connect()).toBe(true);
  });

  it('queues nothing', async () => {
    const { link, board, log } = await connectedRig('ws');
    board.dropLink();
    expect(await holdPad(link)).toBe('cancelled');
    link.value('speed', 'V:9');
    await wait(3000);
    link.release('drive');
    await wait(100);
    expect(link.status.state).toBe('connected');
    expect(board.received).toEqual([]);
    expect(log.unsent).toEqual([['F', 'notConnected']]);
  });

  it('stops trying on disconnect', async () => {
    const { link, board, log } = await connectedRig('ws');
    board.dropLink();
    await link.disconnect();
    await wait(10_000);
    expect(log.states).toEqual(['connecting', 'connected', 'reconnecting', 'idle']);
  });
});

it('makes one attempt for a double tap', async () => {
  const { link, board, log, endpoint } = watchedRig('ws');
  expect(await settled(Promise.all([link.connect(endpoint), link.connect({ ...endpoint })]))).toEqual([
    true,
    true,
  ]);
  await link.connect(endpoint);
  expect(board.sockets.size).toBe(1);
  expect(log.states).toEqual(['connecting', 'connected']);
});

it.each(['ios', 'android'])('on %s, switches device at any moment of connecting', async (os) => {
  for (let ms = 0; ms < 320; ms += 7) {
    const { link, ble, board, endpoint } = watchedRig('esp32', { os });
    const other = createHm10();
    ble.peripherals.push(other);
    link.connect(endpoint);
    await wait(ms);
    expect(await settled(link.connect({ transport: 'ble', bleId: other.spec.id }))).toBe(true);
    link.command('1');
    await wait(1000);
    expect([board.received, other.received, board.onLinkLost], `at ${ms} ms`).toEqual([[], ['1'], undefined]);
  }
});

describe('letting go', () => {
  it.each(LINK_KINDS)(
    'reaches a %s board before a deliberate disconnect, which leaves nothing behind',
    async (kind) => {
      const { link, board, ble, network } = await connectedRig(kind, { roundTripMs: 60 });
      holdPad(link);
      await settled(link.disconnect());
      await wait(100);
      expect(board.received).toEqual(['F', 'S']);
      expect([ble.openHandles, network.openHandles, vi.getTimerCount()]).toEqual([0, 0, 0]);
    },
  );

  it('is not kept from a disconnect by a long queue', async () => {
    const { link, board, log } = await connectedRig('http', { roundTripMs: 150 });
    holdPad(link);
    for (let step = 0; step < 100; step += 1) link.command(`step${step}`);
    await settled(link.disconnect());
    expect(board.received).toEqual(['F', 'step0', 'step1', 'step2', 'S']);
    expect(log.unsent).toHaveLength(97);
  });

  it('happens when the app goes inactive, and the link stays up', async () => {
    const { link, board, log } = await connectedRig('esp32');
    holdPad(link);
    link.setActive(false);
    await wait(100);
    expect([board.received, log.rests, link.status.state]).toEqual([['F', 'S'], ['inactive'], 'connected']);
  });
});

it.each([
  ['in the background is', false, 'connected'],
  ['in front of the user is not', true, 'failed'],
])('a link that failed %s tried again on return', async (_name, wasActive, state) => {
  const { link, board } = await connectedRig('esp32');
  link.setActive(wasActive);
  board.powerOff();
  await waitForState(link, 'failed');
  board.powerOn();
  link.setActive(false);
  link.setActive(true);
  await wait(1000);
  expect(link.status.state).toBe(state);
});

describe('listeners', () => {
  it.each(['unsent', 'status', 'rest'])('may disconnect from inside the %s event of a drop', async (name) => {
    const { link, transport, transports } = await connectedLink({ writeMs: 100 });
    const states = [];
    const stop = link.events.on(name, () => (stop(), link.disconnect()));
    link.events.on('status', ({ state }) => states.push(state));
    link.command('1');
    transport.dropLink();
    await wait(10_000);
    expect(states).toEqual(['reconnecting', 'idle']);
    expect(transports).toHaveLength(1);
  });

  it('that throw cost neither the later events nor the retry', async () => {
    const { link, transport } = await connectedLink();
    const onRest = vi.fn();
    link.events.on('rest', onRest);
    link.events.on('status', ({ state }) => expect(state).toBe('connected'));
    expect(() => transport.dropLink()).toThrow();
    expect(onRest).toHaveBeenCalledWith('disconnected');
    await waitForState(link, 'connected');
  });

  it('hear of a command before the answer that outran its acknowledgement', async () => {
    const { link } = await connectedRig('esp32', { sketch: { onCommand: () => 'ok' } });
    const order = [];
    for (const name of ['sent', 'received']) link.events.on(name, (line) => order.push(line));
    await settled(link.command('1'));
    expect(order).toEqual(['1', 'ok']);
  });

  it('are not kept from a flood of lines by a write that hangs', async () => {
    const { link, transport } = await connectedLink({ writeFaults: ['silence'] });
    const onLine = vi.fn();
    link.events.on('received', onLine);
    link.command('1');
    transport.print('t=1\n'.repeat(1000));
    expect(onLine).toHaveBeenCalledTimes(1000);
  });
});
