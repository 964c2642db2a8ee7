import { expect, it, vi } from 'vitest';
import { FakeBleManager } from '../../../../dev/ble/fakeBleManager';
import { createHm10 } from '../../../../dev/ble/fakePeripheral';
import { wait, withFakeTime } from '../../../../test/support/linkTest';
import { LinkError } from '../errors';
import { scanForBoards } from './scan';

withFakeTime();

function scan(ble = new FakeBleManager([createHm10()]), open = async () => ble) {
  const listener = { onSighting: vi.fn(), onEnd: vi.fn() };
  return { ble, ...listener, stop: scanForBoards({ open }, listener) };
}

it.each(['ios', 'android'])('on %s, waits for the radio, scans for ten seconds and cleans up', async (os) => {
  const { ble, onSighting, onEnd } = scan(new FakeBleManager([createHm10()], { os }));
  await wait(9900);
  expect(onSighting).toHaveBeenCalledWith({ bleId: 'A4:06:E9:7C:10:10', name: 'HM-10', rssi: -58 });
  expect(onEnd).not.toHaveBeenCalled();
  await wait(200);
  expect([onEnd.mock.calls, ble.openHandles, vi.getTimerCount()]).toEqual([[[undefined]], 0, 0]);
});

it('tidies a padded name, and drops the RSSI that iOS gives for none', async () => {
  const { ble, onSighting } = scan();
  Object.assign(ble.peripherals[0].spec, { id: 'a', name: 'BT05\r\n\0', rssi: 127 });
  await wait(500);
  expect(onSighting).toHaveBeenCalledWith({ bleId: 'a', name: 'BT05', rssi: undefined });
});

it.each([
  ['bluetoothOff', 0, (ble) => ble.setState('PoweredOff')],
  ['bluetoothOff', 500, (ble) => ble.setState('PoweredOff')],
  ['permissionDenied', 0, (ble) => ble.setState('Unauthorized')],
  ['locationOff', 0, (ble) => (ble.scanError = 601)],
  ['scanFailed', 0, (ble) => (ble.scanError = 600)],
])('ends with %s after a fault at %i ms', async (cause, ms, fault) => {
  const { ble, onEnd } = scan();
  await wait(ms);
  fault(ble);
  await wait(20_000);
  expect([onEnd.mock.calls, ble.openHandles]).toEqual([[[cause]], 0]);
});

it('ends when Android refuses the permission', async () => {
  const { onEnd } = scan(undefined, () => Promise.reject(new LinkError('permissionDenied')));
  await wait(0);
  expect(onEnd).toHaveBeenCalledWith('permissionDenied');
});

it('never starts if it was stopped while the radio woke', async () => {
  const { stop, onSighting, onEnd } = scan();
  stop();
  await wait(1000);
  expect([onSighting.mock.calls, onEnd.mock.calls.length, vi.getTimerCount()]).toEqual([[], 1, 0]);
});
