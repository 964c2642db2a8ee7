import * as v from 'valibot';
import { expect, it } from 'vitest';
import { deviceSchema } from './device';
import { wifiDeviceFrom, wifiFormSchema, wifiFormValues } from './wifiForm';

const submit = (typed) => v.safeParse(wifiFormSchema, { ...wifiFormValues(), ...typed });
const faultyFields = (typed) => submit(typed).issues?.map((issue) => v.getDotPath(issue)) ?? [];

it('lets a pasted URL overrule the other address fields', () => {
  const { output } = submit({ host: 'ws://esp32:81/ws', port: '443', protocol: 'http', tls: true });
  expect(output).toMatchObject({ host: 'esp32', port: 81, protocol: 'ws', path: '/ws', tls: false });
});

it('puts each error at its own field, and none at a hidden one', () => {
  expect(
    faultyFields({ host: 'esp32', port: '0', path: 'a b', token: 'sch\nlüssel', pollIntervalMs: 'x' }),
  ).toEqual(['port', 'path', 'token']);
  expect(faultyFields({ host: 'esp32', protocol: 'http', path: 'a b', pollIntervalMs: 'x' })).toEqual([
    'pollIntervalMs',
  ]);
});

it('makes a device that storage reads back, named after its host and without its token', () => {
  const device = wifiDeviceFrom(
    submit({ host: `${'a'.repeat(60)}.local`, path: 'ws', token: 'secret' }).output,
  );
  expect(v.parse(deviceSchema, device)).toEqual(device);
  expect(device).toMatchObject({ name: 'a'.repeat(40), path: '/ws', hasToken: true });
  expect(JSON.stringify(device)).not.toContain('secret');
});

it('forgets consent to an unencrypted token when the host changes', () => {
  const allowedAt = (host) => wifiDeviceFrom(submit({ host }).output, 'home.example.org').plainTokenAllowed;
  expect([allowedAt('home.example.org'), allowedAt('other.example.org')]).toEqual([true, false]);
});
