import * as v from 'valibot';
import { idSchema, newId } from '../ids';
import type { Endpoint } from '../link/endpoint';
import { httpUrl, socketUrl } from '../link/wifi/address';
import { integerSchema, MAX_NAME_LENGTH, nameSchema } from '../text/fields';
import { commandSchema } from '../wire/command';
import { PORT_RANGE } from './host';

export const POLL_INTERVAL_RANGE_MS = { min: 200, max: 600_000 };

const common = { id: idSchema, name: nameSchema, isDefault: v.boolean(), createdAt: v.string() };

const bleDeviceSchema = v.object({ ...common, transport: v.literal('ble'), bleId: v.string() });

const wifiDeviceSchema = v.object({
  ...common,
  transport: v.literal('wifi'),
  host: v.pipe(v.string(), v.regex(/^[\w.-]+$/)),
  port: integerSchema(PORT_RANGE),
  protocol: v.picklist(['ws', 'http']),
  path: v.pipe(v.string(), v.startsWith('/')),
  tls: v.boolean(),
  /** The token itself is in the secure store. */
  hasToken: v.boolean(),
  plainTokenAllowed: v.boolean(),
  poll: v.optional(v.object({ command: commandSchema, intervalMs: integerSchema(POLL_INTERVAL_RANGE_MS) })),
});

export const deviceSchema = v.variant('transport', [bleDeviceSchema, wifiDeviceSchema]);

type BleDevice = v.InferOutput<typeof bleDeviceSchema>;
export type WifiDevice = v.InferOutput<typeof wifiDeviceSchema>;
export type Device = BleDevice | WifiDevice;

/** What every new device starts with. A board's own name may be longer than ours can be. */
export function newDeviceBasics(name: string) {
  const shortName = [...name].slice(0, MAX_NAME_LENGTH).join('');
  return { id: newId(), name: shortName, isDefault: false, createdAt: new Date().toISOString() };
}

export function endpointOf(device: Device, token?: string): Endpoint {
  if (device.transport === 'ble') return { transport: 'ble', bleId: device.bleId };
  const { transport, protocol, host, port, path, tls, plainTokenAllowed, poll } = device;
  return { transport, protocol, host, port, path, tls, plainTokenAllowed, poll, token };
}

export function displayAddress(device: Device): string {
  if (device.transport === 'ble') return device.bleId;
  return device.protocol === 'ws' ? socketUrl(device).replace(/\/$/, '') : httpUrl(device, '');
}
