import type { Characteristic } from '@/lib/link/ble/radio';
import { Sketch, type SketchOptions } from '../boards/sketch';

export interface PeripheralSpec {
  id: string;
  name: string | null;
  rssi: number;
  mtu: number;
  characteristics: Characteristic[];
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

/** A BLE module with a sketch behind it. */
export class FakePeripheral {
  readonly sketch: Sketch;
  hasPower = true;
  /** Set by the manager while connected. */
  onLinkLost?: () => void;

  private notify?: (bytes: Uint8Array) => void;
  private conversation?: ReturnType<Sketch['converse']>;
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

  subscribe(notify: (bytes: Uint8Array) => void): void {
    this.notify = notify;
    this.conversation = this.sketch.converse((line) => this.print(`${line}\r\n`));
  }

  disconnect(): void {
    this.conversation?.end();
    this.conversation = this.notify = this.onLinkLost = undefined;
  }

  accept(bytes: Uint8Array): void {
    const lines = (this.unfinishedLine + new TextDecoder().decode(bytes)).split('\n');
    this.unfinishedLine = lines.pop() ?? '';
    for (const line of lines) this.conversation?.hear(line.replace(/\r$/, ''));
  }

  /** Sends the data as given, in as many notifications as it takes. */
  print(data: string | Uint8Array): void {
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
}

export function createHm10(options?: SketchOptions): FakePeripheral {
  const serial = characteristic(shortUuid('ffe0'), shortUuid('ffe1'), {
    isWritableWithoutResponse: true,
    isNotifiable: true,
  });
  return new FakePeripheral(
    { id: 'A4:06:E9:7C:10:10', name: 'HM-10', rssi: -58, mtu: 23, characteristics: [serial] },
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
