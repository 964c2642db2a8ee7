import { expect, it } from 'vitest';
import { characteristic, nordicUuid, shortUuid } from '../../../../dev/ble/fakePeripheral';
import { chooseProfile } from './profiles';

const WRITES = { isWritableWithResponse: true };
const NOTIFIES = { isNotifiable: true };
const item = (service, uuid, ...flags) =>
  characteristic(shortUuid(service), shortUuid(uuid), Object.assign({}, ...flags));

it('prefers FFE1 to the FFE2 that sets pins, in either case of letters', () => {
  const serial = characteristic(shortUuid('ffe0').toUpperCase(), shortUuid('ffe1'), {
    ...WRITES,
    ...NOTIFIES,
  });
  const profile = chooseProfile([item('ffe0', 'ffe2', WRITES, NOTIFIES), serial]);
  expect(profile).toEqual({ write: serial, notify: serial, isSerialBridge: true });
});

it('prefers the Nordic UART to a custom service', () => {
  const uart = characteristic(nordicUuid(1), nordicUuid(2), WRITES);
  expect(chooseProfile([item('aa00', 'aa01', WRITES, NOTIFIES), uart]).write).toBe(uart);
});

it('prefers a custom service that can answer', () => {
  const [mute, write, notify] = [
    item('aa00', 'aa01', WRITES),
    item('bb00', 'bb01', WRITES),
    item('bb00', 'bb02', NOTIFIES),
  ];
  expect(chooseProfile([mute, write, notify])).toEqual({ write, notify, isSerialBridge: false });
  expect(chooseProfile([mute]).write).toBe(mute);
});

it('never writes to the device name or a firmware updater', () => {
  expect(
    chooseProfile([item('1800', '2a00', WRITES), item('fe59', 'aa01', WRITES, NOTIFIES)]),
  ).toBeUndefined();
});
