import { createStore } from 'zustand/vanilla';
import { endpointOf, type Device } from '@/lib/devices/device';
import type { ConnectionStatus } from '@/lib/link/connectionState';
import type { Endpoint } from '@/lib/link/endpoint';
import type { StoreContext } from './context';
import type { DeviceStore } from './devices';

interface ConnectionState {
  status: ConnectionStatus;
  /** The device in use, which need not be saved. */
  device?: Device;
  rssi?: number;
}

export function createConnection({ link }: StoreContext, devices: DeviceStore) {
  const store = createStore<ConnectionState>(() => ({ status: link.status }));
  let request = 0;
  /** Runs ahead of the store's device while a token is being read. */
  let wantedId: string | undefined;

  link.events.on('status', (status) => store.setState({ status, rssi: undefined }));
  link.events.on('rssi', (rssi) => store.setState({ rssi }));

  /** Makes this the device in use and hands `reach` the way to it, unless a later choice overtakes it. */
  async function choose(device: Device, reach: (endpoint: Endpoint) => boolean | Promise<boolean>) {
    const mine = ++request;
    wantedId = device.id;
    const needsToken = device.transport === 'wifi' && device.hasToken;
    // Without its token the board refuses us, which is the message that the user needs.
    const token = needsToken ? await devices.tokens.get(device.id).catch(() => undefined) : undefined;
    if (mine !== request) return false;
    store.setState({ device });
    return reach(endpointOf(device, token));
  }

  const connect = (device: Device) => choose(device, (endpoint) => link.connect(endpoint));

  function disconnect(): Promise<void> {
    request += 1;
    wantedId = undefined;
    store.setState({ device: undefined });
    return link.disconnect();
  }

  // The device in use follows its saved record: deleting it disconnects, and a new address reconnects.
  devices.subscribe(({ items }, before) => {
    const { status } = store.getState();
    const was = before.items.find(({ id }) => id === wantedId);
    const now = items.find(({ id }) => id === wantedId);
    if (now === was) return;
    if (!now) void disconnect();
    else if (status.state === 'failed') store.setState({ device: now });
    // Connecting anew for a mere new name would cost a dropped link its retries.
    else void choose(now, (endpoint) => link.isAimedAt(endpoint) || link.connect(endpoint));
  });

  function retry(): void {
    const { device } = store.getState();
    if (device) void connect(device);
  }

  function allowPlainToken(): void {
    const { device } = store.getState();
    if (device) devices.update(device.id, { plainTokenAllowed: true });
    retry();
  }

  return Object.assign(store, { connect, disconnect, retry, allowPlainToken });
}
