// The part of react-native-ble-plx that Pinhelm uses. The platform layer assigns the library's manager to
// these types, so the compiler checks them against the library's own.

export interface Subscription {
  remove(): void;
}

export interface BleFailure {
  errorCode: number;
}

export interface Peripheral {
  id: string;
  name: string | null;
  localName: string | null;
  rssi: number | null;
  mtu: number;
  isConnectable: boolean | null;
}

export interface Characteristic {
  uuid: string;
  serviceUUID: string;
  isWritableWithResponse: boolean;
  isWritableWithoutResponse: boolean;
  isNotifiable: boolean;
  isIndicatable: boolean;
}

type Write = (id: string, service: string, characteristic: string, base64: string) => Promise<unknown>;

export interface BleManager {
  onStateChange(listener: (state: string) => void, emitCurrentState?: boolean): Subscription;
  startDeviceScan(
    serviceUuids: null,
    options: { allowDuplicates?: boolean; scanMode?: number },
    listener: (error: BleFailure | null, peripheral: Peripheral | null) => void,
  ): Promise<void>;
  stopDeviceScan(): Promise<void>;
  connectToDevice(id: string, options: { timeout: number }): Promise<Peripheral>;
  cancelDeviceConnection(id: string): Promise<unknown>;
  onDeviceDisconnected(id: string, listener: () => void): Subscription;
  discoverAllServicesAndCharacteristicsForDevice(id: string): Promise<unknown>;
  servicesForDevice(id: string): Promise<{ uuid: string }[]>;
  characteristicsForDevice(id: string, service: string): Promise<Characteristic[]>;
  requestMTUForDevice(id: string, mtu: number): Promise<Peripheral>;
  requestConnectionPriorityForDevice(id: string, priority: number): Promise<unknown>;
  readRSSIForDevice(id: string): Promise<Peripheral>;
  readDescriptorForDevice(
    id: string,
    service: string,
    characteristic: string,
    descriptor: string,
  ): Promise<unknown>;
  writeCharacteristicWithResponseForDevice: Write;
  writeCharacteristicWithoutResponseForDevice: Write;
  monitorCharacteristicForDevice(
    id: string,
    service: string,
    characteristic: string,
    listener: (error: BleFailure | null, update: { value: string | null } | null) => void,
  ): Subscription;
}

export interface Radio {
  /** Asks for permission if need be, and gives the manager. Rejects with a `LinkError`. */
  open(): Promise<BleManager>;
}
