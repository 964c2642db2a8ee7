import { toByteArray } from 'base64-js';
import { createNanoEvents } from 'nanoevents';
import type { BleManager, Peripheral } from '@/lib/link/ble/radio';
import { pause } from '@/lib/link/deadline';
import { bleError, FakeConnection, SMALLEST_MTU, type Fault, type Phone } from './fakeConnection';
import type { FakePeripheral } from './fakePeripheral';

const ADVERTISING_INTERVAL_MS = 150;
const WAKING_MS = 20;
const CONNECTING_MS = 30;
const NATIVE_CALL_MS = 1;
const STATE_ERRORS: Record<string, number> = {
  Unsupported: 100,
  Unauthorized: 101,
  PoweredOff: 102,
  Unknown: 103,
  Resetting: 104,
};

type Step = 'connect' | 'discover' | 'priority' | 'mtu' | 'subscribe' | 'descriptor' | 'write';

/** Only the answer to an MTU request holds the agreed MTU. */
function describe({ spec: { id, name, rssi } }: FakePeripheral, mtu = SMALLEST_MTU): Peripheral {
  return { id, name, localName: name, rssi, mtu, isConnectable: true };
}

/** Stands in for react-native-ble-plx's manager, quirks included, so that the app's real BLE code runs. */
export class FakeBleManager implements BleManager {
  /** An error code that scans fail with, such as 601 for Location off. */
  scanError?: number;
  /** A step goes wrong for as long as it is named here: `ble.faults.write = 'hang'`. */
  faults: Partial<Record<Step, Fault>> = {};

  private readonly phone: Phone;
  private state: string;
  private scanner?: ReturnType<typeof setInterval>;
  private stopListeningToScan?: () => void;
  private readonly connections = new Map<string, FakeConnection>();
  /** By id: cancels the attempt that is under way. */
  private readonly attempts = new Map<string, () => void>();
  private readonly events = createNanoEvents<{
    state(state: string): void;
    disconnected(id: string): void;
    scan: Parameters<BleManager['startDeviceScan']>[2];
  }>();

  constructor(
    readonly peripherals: FakePeripheral[],
    { os = 'ios', roundTripMs = 16 }: Partial<Phone> = {},
  ) {
    this.phone = { os, roundTripMs };
    this.state = os === 'ios' ? 'Unknown' : 'PoweredOn';
  }

  /** Listeners, attempts and connections that the app has not given back. */
  get openHandles(): number {
    return Object.values(this.events.events).flat().length + this.attempts.size + this.connections.size;
  }

  setState(state: string): void {
    this.state = state;
    this.events.emit('state', state);
    if (state !== 'PoweredOn') this.peripherals.forEach((peripheral) => peripheral.dropLink());
  }

  onStateChange: BleManager['onStateChange'] = (listener, emitCurrentState) => {
    if (emitCurrentState) queueMicrotask(() => listener(this.state));
    if (this.state === 'Unknown')
      setTimeout(() => this.state === 'Unknown' && this.setState('PoweredOn'), WAKING_MS);
    return { remove: this.events.on('state', listener) };
  };

  /** Errors reach the listener, not the promise, and starting twice leaks the first listener. */
  startDeviceScan: BleManager['startDeviceScan'] = async (_uuids, _options, listener) => {
    this.stopListeningToScan = this.events.on('scan', listener);
    const errorCode = STATE_ERRORS[this.state] ?? this.scanError;
    if (errorCode) return this.events.emit('scan', bleError(errorCode), null);
    this.scanner ??= setInterval(() => {
      const advertising = this.peripherals.filter(
        ({ isReachable, onLinkLost }) => isReachable && !onLinkLost,
      );
      for (const peripheral of advertising) this.events.emit('scan', null, describe(peripheral));
    }, ADVERTISING_INTERVAL_MS);
  };

  stopDeviceScan = async () => {
    this.stopListeningToScan?.();
    clearInterval(this.scanner);
    this.scanner = undefined;
  };

  connectToDevice: BleManager['connectToDevice'] = async (id, { timeout }) => {
    if (this.phone.os === 'android') {
      // The library first asks whether the device is connected, and if so disconnects it.
      await pause(NATIVE_CALL_MS);
      this.connections.get(id)?.peripheral.dropLink();
    }
    const stateError = STATE_ERRORS[this.state];
    if (stateError) throw bleError(stateError);
    const peripheral = this.peripherals.find(({ spec }) => spec.id === id);
    if (!peripheral) throw bleError(204);

    const fault = peripheral.isReachable ? this.faults.connect : 'hang';
    const errorCode = await new Promise<number | undefined>((resolve) => {
      const finish = () =>
        resolve(STATE_ERRORS[this.state] ?? (fault === 'hang' || !peripheral.isReachable ? 3 : fault));
      const timer = setTimeout(finish, fault === 'hang' ? timeout : CONNECTING_MS);
      this.attempts.set(id, () => {
        clearTimeout(timer);
        resolve(2);
      });
    });
    this.attempts.delete(id);
    if (errorCode) {
      this.announceDisconnect(id);
      throw bleError(errorCode);
    }
    this.establish(peripheral);
    return describe(peripheral);
  };

  cancelDeviceConnection = async (id: string) => {
    const cancel = this.attempts.get(id) ?? this.connections.get(id)?.peripheral.onLinkLost;
    if (!cancel) throw bleError(this.phone.os === 'ios' ? 2 : 205);
    cancel();
  };

  onDeviceDisconnected: BleManager['onDeviceDisconnected'] = (id, listener) => ({
    remove: this.events.on('disconnected', (gone) => gone === id && listener()),
  });

  discoverAllServicesAndCharacteristicsForDevice = async (id: string) => {
    const connection = this.connection(id);
    await connection.request(this.faults.discover);
    connection.isDiscovered = true;
  };

  servicesForDevice = async (id: string) =>
    [...new Set(this.discovered(id).map((item) => item.serviceUUID))].map((uuid) => ({ uuid }));

  characteristicsForDevice = async (id: string, service: string) =>
    this.discovered(id).filter((item) => item.serviceUUID === service);

  requestMTUForDevice = async (id: string, wanted: number) => {
    const connection = this.connection(id);
    return describe(connection.peripheral, await connection.requestMtu(wanted, this.faults.mtu));
  };

  requestConnectionPriorityForDevice = async (id: string) => {
    const connection = this.connection(id);
    if (this.phone.os === 'android') await connection.request(this.faults.priority);
  };

  readRSSIForDevice = async (id: string) => describe(this.connection(id).peripheral);

  readDescriptorForDevice = async (id: string) => this.connection(id).request(this.faults.descriptor);

  writeCharacteristicWithResponseForDevice = this.writer(true);

  writeCharacteristicWithoutResponseForDevice = this.writer(false);

  monitorCharacteristicForDevice: BleManager['monitorCharacteristicForDevice'] = (
    id,
    _service,
    uuid,
    listener,
  ) => {
    const remove = this.connections.get(id)?.monitor(uuid, listener, this.faults.subscribe);
    if (!remove) queueMicrotask(() => listener(bleError(205), null));
    return { remove: () => remove?.() };
  };

  private writer(withResponse: boolean): BleManager['writeCharacteristicWithResponseForDevice'] {
    return async (id, _service, uuid, value) =>
      this.connection(id).write(uuid, toByteArray(value), withResponse, this.faults.write);
  }

  private establish(peripheral: FakePeripheral): void {
    const { id } = peripheral.spec;
    const connection = new FakeConnection(peripheral, this.phone);
    this.connections.set(id, connection);
    peripheral.onLinkLost = () => {
      this.connections.delete(id);
      peripheral.disconnect();
      connection.end();
      this.announceDisconnect(id);
    };
  }

  /** Late, and the same for a drop, a failed attempt and the app's own cancel. */
  private announceDisconnect(id: string): void {
    setTimeout(() => this.events.emit('disconnected', id), NATIVE_CALL_MS);
  }

  private connection(id: string): FakeConnection {
    const connection = this.connections.get(id);
    if (!connection) throw bleError(205);
    return connection;
  }

  private discovered(id: string) {
    const { isDiscovered, peripheral } = this.connection(id);
    if (!isDiscovered) throw bleError(303);
    return peripheral.spec.characteristics;
  }
}
