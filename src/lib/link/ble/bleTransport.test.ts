import { describe, expect, it, vi } from 'vitest';
import { BLE_KINDS } from '../../../../test/support/linkRig';
import {
  connectedRig,
  settled,
  wait,
  waitForState,
  watchedRig,
  withFakeTime,
} from '../../../../test/support/linkTest';

withFakeTime();

const LONGEST = 'x'.repeat(120);

describe.each(['ios', 'android'])('on %s', (os) => {
  it.each(BLE_KINDS)('a %s takes the longest command at once, and its first answer counts', async (kind) => {
    const { link, board, log } = await connectedRig(kind, {
      os,
      roundTripMs: 400,
      sketch: { onCommand: () => 'ok=1' },
    });
    board.print('ready=1\n');
    link.command(LONGEST);
    await wait(3000);
    expect([board.received, log.whole]).toEqual([[LONGEST], ['ready=1', 'ok=1']]);
  });

  it.each([
    ['hm10', {}, [20, 20, 20, 20, 20, 20, 1]],
    ['esp32', {}, [121]],
    ['esp32', { mtu: 206, priority: 4, descriptor: 503 }, [20, 20, 20, 20, 20, 20, 1]],
  ])('a %s with faults %j gets packets of %j bytes', async (kind, faults, sizes) => {
    const { link, ble, board, connect } = watchedRig(kind, { os });
    const accept = vi.spyOn(board, 'accept');
    ble.faults = faults;
    await connect();
    link.command(LONGEST);
    await wait(500);
    expect(accept.mock.calls.map(([bytes]) => bytes.length)).toEqual(sizes);
  });

  it.each([
    ['Bluetooth is off', 'bluetoothOff', ({ ble }) => ble.setState('PoweredOff')],
    ['the radio never wakes', 'bluetoothOff', ({ ble }) => ble.setState('Resetting')],
    ['access is not allowed', 'permissionDenied', ({ ble }) => ble.setState('Unauthorized')],
    ['the id is unknown', 'deviceUnknown', ({ ble }) => ble.peripherals.pop()],
    ['the board is off', 'unreachable', ({ board }) => board.powerOff()],
    ['connecting fails', 'unreachable', ({ ble }) => (ble.faults.connect = 200)],
    ['discovery fails', 'unreachable', ({ ble }) => (ble.faults.discover = 300)],
    ['discovery hangs', 'unreachable', ({ ble }) => (ble.faults.discover = 'hang')],
    ['nothing is writable', 'noWritableCharacteristic', ({ board }) => board.spec.characteristics.pop()],
    ['subscribing fails', 'unreachable', ({ ble }) => (ble.faults.subscribe = 403)],
    ['subscribing hangs', 'unreachable', ({ ble }) => (ble.faults.subscribe = 'hang')],
  ])('when %s, fails with %s and leaves nothing open', async (_name, lastError, fault) => {
    const rig = watchedRig('esp32', { os });
    fault(rig);
    await rig.connect();
    await wait(100);
    expect([rig.link.status.lastError, rig.log.states]).toEqual([lastError, ['connecting', 'failed']]);
    expect([rig.ble.openHandles, vi.getTimerCount()]).toEqual([0, 0]);
  });

  it('a drop at any moment of connecting fails the attempt, and the next one works', async () => {
    for (let ms = 55; ms < 240; ms += 5) {
      const { link, board, endpoint, connect } = watchedRig('esp32', { os });
      const attempt = link.connect(endpoint);
      await wait(ms);
      board.dropLink();
      expect([await settled(attempt), link.status.lastError], `at ${ms} ms`).toEqual([false, 'unreachable']);
      expect(await connect()).toBe(true);
    }
  });

  it('the disconnect event for its own cancel does not end the next connection', async () => {
    const { link, log, connect } = await connectedRig('hm10', { os });
    link.disconnect();
    await connect();
    await wait(5000);
    expect(log.states).toEqual(['connecting', 'connected', 'idle', 'connecting', 'connected']);
  });

  it('Bluetooth switched off is named as the cause', async () => {
    const { link, ble } = await connectedRig('hm10', { os });
    ble.setState('PoweredOff');
    expect(link.status).toEqual({ state: 'reconnecting', lastError: 'bluetoothOff', retry: 1 });
    await waitForState(link, 'failed');
    expect([link.status.lastError, ble.openHandles]).toEqual(['bluetoothOff', 0]);
  });

  it.each(['hm10', 'esp32'])(
    'a write to a %s that hangs is reported, and the link is made anew',
    async (kind) => {
      const { link, ble, board, log } = await connectedRig(kind, { os });
      ble.faults.write = 'hang';
      expect(await settled(link.command('1'))).toBe('failed');
      ble.faults = {};
      await waitForState(link, 'connected');
      expect([log.unsent, board.received]).toEqual([[['1', 'boardSilent']], []]);
    },
  );
});

it('the rest of a line that was under way on connecting is no reading', async () => {
  const { link, board, log, endpoint } = watchedRig('hm10', { roundTripMs: 400 });
  const subscribe = board.subscribe.bind(board);
  board.subscribe = (notify) => {
    subscribe(notify);
    board.print('mp=23.4\ntemp=23.5\n');
  };
  await settled(link.connect(endpoint));
  expect(log.whole).toEqual(['temp=23.5']);
});

it('a board that hangs Android on an MTU request is not asked again', async () => {
  const { ble, board, endpoint, connect } = watchedRig('microbit', { os: 'android' });
  endpoint.bleId = board.spec.id = 'deaf';
  ble.faults.mtu = 'hang';
  expect([await connect(), await connect()]).toEqual([false, true]);
});

it('reads the signal strength, but never while something is held', async () => {
  const { link } = await connectedRig('hm10');
  const onRssi = vi.fn();
  link.events.on('rssi', onRssi);
  await wait(5000);
  link.hold('drive', 'S');
  await wait(20_000);
  expect(onRssi.mock.calls).toEqual([[-58]]);
});
