import * as v from 'valibot';
import { expect, test } from 'vitest';
import { unpackMessage } from '../text/message';
import { NO_WIFI_DETAILS, wifiDetailsSchema } from './wifiDetails';

test('the token is trimmed as in Devices, while the name and password keep their spaces', () => {
  const typed = { network: ' Shed ', password: ' 123456 ', token: ' abc\n' };
  expect(v.parse(wifiDetailsSchema, typed)).toEqual({ ...typed, token: 'abc' });
});

test.each([
  [{ network: '家'.repeat(11) }, 'learn.code.networkTooLong'],
  [{ password: 'short' }, 'learn.code.passwordLength'],
  [{ password: 'x'.repeat(65) }, 'learn.code.passwordLength'],
  [{ token: 'Schlüssel' }, 'devices.form.tokenInvalid'],
])('%j is refused with its reason', (typed, key) => {
  const { issues } = v.safeParse(wifiDetailsSchema, { ...NO_WIFI_DETAILS, ...typed });
  expect(issues.map(({ message }) => unpackMessage(message).key)).toEqual([key]);
});
