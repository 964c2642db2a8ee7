import { fromByteArray, toByteArray } from 'base64-js';
import { createNanoEvents } from 'nanoevents';
import type { BleManager, Peripheral } from '@/lib/link/ble/radio';
import type { FakePeripheral } from './fakePeripheral';

const ADVERTISING_INTERVAL_MS = 150;
const STEP_MS = 30;

const pause = (ms: number) => new Promise((resolve) => setTimeout(resolve, ms));
const bleError = (errorCode: number) => Object.assign(new Error(`BleError ${errorCode}`), { errorCode });

function describe({ spec: { id, name, rssi } }: FakePeripheral, mtu = 23): Peripheral {
  return { id, name, localName: name, rssi, mtu, isConnectable: true };
}

/** Stands in for react-native-ble-plx's manager, so that the app's real BLE code runs. */
export class FakeBleManager implements BleManager {
  /** An error code that scans fail with, such as 601 for Location off. */
  scanError?: number;
  private state = 'PoweredOn';
  private scanner?: ReturnType<typeof setInterval>;
  private readonly events = createNanoEvents<{
    state(state: string): void;
    disconnected(id: string): void;
  }>();

  constructor(readonly peripherals: FakePeripheral[]) {}

  setState(state: string): void {
    this.state = state;
    this.events.emit('state', state);
    if (state !== 'PoweredOn') this.peripherals.forEach((peripheral) => peripheral.dropLink());
  }

  onStateChange: BleManager['onStateChange'] = (listener, emitCurrentState) => {
    if (emitCurrentState) queueMicrotask(() => listener(this.state));
    return { remove: this.events.on('state', listener) };
  };

  startDeviceScan: BleManager['startDeviceScan'] = async (_uuids, _options, listener) => {
    if (this.scanError) return listener(bleError(this.scanError), null);
    this.scanner = setInterval(() => {
      for (const peripheral of this.peripherals)
        if (peripheral.hasPower) listener(null, describe(peripheral));
    }, ADVERTISING_INTERVAL_MS);
  };

  stopDeviceScan = async () => clearInterval(this.scanner);

  connectToDevice: BleManager['connectToDevice'] = async (id, { timeout }) => {
    const peripheral = this.find(id);
    await pause(peripheral.hasPower ? STEP_MS : timeout);
    if (!peripheral.hasPower) throw bleError(3);
    peripheral.onLinkLost = () => {
      peripheral.disconnect();
      this.events.emit('disconnected', id);
    };
    return describe(peripheral);
  };

  cancelDeviceConnection = async (id: string) => this.connected(id).dropLink();

  onDeviceDisconnected: BleManager['onDeviceDisconnected'] = (id, listener) => ({
    remove: this.events.on('disconnected', (gone) => gone === id && listener()),
  });

  discoverAllServicesAndCharacteristicsForDevice = (id: string) =>
    pause(STEP_MS).then(() => this.connected(id));

  servicesForDevice = async (id: string) =>
    [...new Set(this.connected(id).spec.characteristics.map((item) => item.serviceUUID))].map((uuid) => ({
      uuid,
    }));

  characteristicsForDevice = async (id: string, service: string) =>
    this.connected(id).spec.characteristics.filter((item) => item.serviceUUID === service);

  requestMTUForDevice = async (id: string) => describe(this.connected(id), this.connected(id).spec.mtu);

  requestConnectionPriorityForDevice = async (id: string) => describe(this.connected(id));

  readRSSIForDevice = async (id: string) => describe(this.connected(id));

  writeCharacteristicWithoutResponseForDevice = async (
    id: string,
    _service: string,
    _uuid: string,
    value: string,
  ) => this.connected(id).accept(toByteArray(value));

  writeCharacteristicWithResponseForDevice = this.writeCharacteristicWithoutResponseForDevice;

  monitorCharacteristicForDevice: BleManager['monitorCharacteristicForDevice'] = (
    id,
    _service,
    _uuid,
    listener,
  ) => {
    this.connected(id).subscribe((bytes) => listener(null, { value: fromByteArray(bytes) }));
    return { remove: () => listener(bleError(2), null) };
  };

  private find(id: string): FakePeripheral {
    const peripheral = this.peripherals.find(({ spec }) => spec.id === id);
    if (!peripheral) throw bleError(204);
    return peripheral;
  }

  private connected(id: string): FakePeripheral {
    const peripheral = this.find(id);
    if (!peripheral.onLinkLost) throw bleError(205);
    return peripheral;
  }
}
