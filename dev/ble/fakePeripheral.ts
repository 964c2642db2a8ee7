import type { Characteristic } from '@/lib/link/ble/radio';
import { Sketch, type SketchOptions } from '../boards/sketch';
import { SerialWire } from './serialWire';

interface PeripheralSpec {
  id: string;
  name: string | null;
  rssi: number;
  mtu: number;
  characteristics: Characteristic[];
  /** The characteristics that lead to and from the sketch, where others could be mistaken for them. */
  uart?: { write: string; notify: string };
  /** A 9600-baud wire lies between the radio and the sketch. Such a module hangs when asked for an MTU. */
  isSerialBridge?: boolean;
}

export function characteristic(
  serviceUUID: string,
  uuid: string,
  flags: Partial<Characteristic>,
): Characteristic {
  const none = {
    isWritableWithResponse: false,
    isWritableWithoutResponse: false,
    isNotifiable: false,
    isIndicatable: false,
  };
  return { serviceUUID, uuid, ...none, ...flags };
}

export const shortUuid = (hex: string) => `0000${hex}-0000-1000-8000-00805f9b34fb`;
export const nordicUuid = (index: number) => `6e40000${index}-b5a3-f393-e0a9-e50e24dcca9e`;

/** Writable on many modules, and no place for a command. */
const DEVICE_NAME = characteristic(shortUuid('1800'), shortUuid('2a00'), { isWritableWithResponse: true });

/** A BLE module with a sketch behind it. */
export class FakePeripheral {
  readonly sketch: Sketch;
  readonly wire = new SerialWire((bytes) => this.read(bytes));
  hasPower = true;
  /** Out of range, packets are lost and the phone does not know it until `dropLink`. */
  isInRange = true;
  /** Set by the manager while connected. */
  onLinkLost?: () => void;

  private notify?: (bytes: Uint8Array) => void;
  private conversation?: ReturnType<Sketch['converse']>;
  /** Outlives a connection, as a sketch's buffer does. */
  private unfinishedLine = '';

  constructor(
    readonly spec: PeripheralSpec,
    options?: SketchOptions,
  ) {
    this.sketch = new Sketch(options);
  }

  get received(): string[] {
    return this.sketch.received;
  }

  get isReachable(): boolean {
    return this.hasPower && this.isInRange;
  }

  subscribe(notify: (bytes: Uint8Array) => void): void {
    this.notify = notify;
    this.conversation?.end();
    this.conversation = this.sketch.converse((line) => this.print(`${line}\r\n`));
  }

  disconnect(): void {
    this.conversation?.end();
    this.conversation = this.notify = this.onLinkLost = undefined;
  }

  accept(bytes: Uint8Array): void {
    if (this.spec.isSerialBridge) this.wire.send(bytes);
    else this.read(bytes);
  }

  /** Sends the data as given, in as many notifications as it takes. */
  print(data: string | Uint8Array): void {
    if (!this.isReachable) return;
    const bytes = typeof data === 'string' ? new TextEncoder().encode(data) : data;
    const size = this.spec.mtu - 3;
    for (let start = 0; start < bytes.length; start += size) this.notify?.(bytes.slice(start, start + size));
  }

  dropLink(): void {
    this.onLinkLost?.();
  }

  powerOff(): void {
    this.hasPower = false;
    this.unfinishedLine = '';
    this.dropLink();
  }

  powerOn(): void {
    this.hasPower = true;
  }

  private read(bytes: Uint8Array): void {
    if (!this.hasPower) return;
    const lines = (this.unfinishedLine + new TextDecoder().decode(bytes)).split(/\r?\n/);
    this.unfinishedLine = lines.pop() ?? '';
    for (const line of lines) {
      if (this.conversation) this.conversation.hear(line);
      else this.sketch.answer(line);
    }
  }
}

export function createHm10(options?: SketchOptions): FakePeripheral {
  const serial = characteristic(shortUuid('ffe0'), shortUuid('ffe1'), {
    isWritableWithoutResponse: true,
    isNotifiable: true,
  });
  return new FakePeripheral(
    {
      id: 'A4:06:E9:7C:10:10',
      name: 'HM-10',
      rssi: -58,
      mtu: 23,
      characteristics: [DEVICE_NAME, serial],
      isSerialBridge: true,
    },
    options,
  );
}

/** As the ESP32 core's own UART example, which takes only acknowledged writes. */
export function createEsp32(options?: SketchOptions): FakePeripheral {
  const characteristics = [
    characteristic(nordicUuid(1), nordicUuid(3), { isNotifiable: true }),
    characteristic(nordicUuid(1), nordicUuid(2), { isWritableWithResponse: true }),
  ];
  return new FakePeripheral(
    { id: '24:6F:28:B2:32:32', name: 'ESP32', rssi: -71, mtu: 185, characteristics },
    options,
  );
}

/** An HM-10 clone that notifies on FFE1 and takes writes on FFE2. */
export function createHm10Clone(options?: SketchOptions): FakePeripheral {
  const uart = { notify: shortUuid('ffe1'), write: shortUuid('ffe2') };
  const characteristics = [
    characteristic(shortUuid('ffe0'), uart.notify, { isNotifiable: true }),
    characteristic(shortUuid('ffe0'), uart.write, { isWritableWithResponse: true, isNotifiable: true }),
  ];
  const spec = { id: '00:15:83:00:09:09', name: 'BT05', rssi: -66, mtu: 23, isSerialBridge: true };
  return new FakePeripheral({ ...spec, characteristics, uart }, options);
}

/** The Nordic UART service with its pair swapped, and indications in place of notifications. */
export function createMicrobit(options?: SketchOptions): FakePeripheral {
  const uart = { notify: nordicUuid(2), write: nordicUuid(3) };
  const characteristics = [
    characteristic(nordicUuid(1), uart.notify, { isIndicatable: true }),
    characteristic(nordicUuid(1), uart.write, {
      isWritableWithResponse: true,
      isWritableWithoutResponse: true,
    }),
  ];
  const spec = { id: 'E1:5B:17:00:B1:B1', name: 'BBC micro:bit', rssi: -62, mtu: 23 };
  return new FakePeripheral({ ...spec, characteristics, uart }, options);
}
