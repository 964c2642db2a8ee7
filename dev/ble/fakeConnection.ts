import { fromByteArray } from 'base64-js';
import type { BleManager } from '@/lib/link/ble/radio';
import type { FakePeripheral } from './fakePeripheral';

export const SMALLEST_MTU = 23;
const ATT_HEADER_BYTES = 3;
const ANDROID_OPERATION_LIMIT_MS = 30_000;

export const bleError = (errorCode: number) =>
  Object.assign(new Error(`BleError ${errorCode}`), { errorCode });

export interface Phone {
  os: 'ios' | 'android';
  /** From a request to its answer, such as an acknowledged write. A packet arrives after half of it. */
  roundTripMs: number;
}

/** An error code for a step to fail with, or `hang` for it never to end. */
export type Fault = number | 'hang';
type Monitor = Parameters<BleManager['monitorCharacteristicForDevice']>[3];

/** One radio connection. Its requests are answered in order, and all fail when it ends. */
export class FakeConnection {
  isDiscovered = false;
  /** iOS agrees on an MTU by itself. Android stays at the smallest until it is asked. */
  private mtu: number;
  private hasEnded = false;
  private lastRequest: Promise<unknown> = Promise.resolve();
  private readonly onEnd = new Set<() => void>();

  constructor(
    readonly peripheral: FakePeripheral,
    private readonly phone: Phone,
  ) {
    this.mtu = phone.os === 'ios' ? peripheral.spec.mtu : SMALLEST_MTU;
  }

  end(): void {
    this.hasEnded = true;
    for (const fail of this.onEnd) queueMicrotask(fail);
    this.onEnd.clear();
  }

  /** `arrive` runs when the request reaches the board, before the phone knows of it. */
  request(fault?: Fault, arrive?: () => void): Promise<void> {
    const request = this.lastRequest.then(async () => {
      await this.cross();
      await this.suffer(fault);
      arrive?.();
      await this.cross();
    });
    this.lastRequest = request.catch(() => undefined);
    return request;
  }

  async requestMtu(wanted: number, fault?: Fault): Promise<number> {
    const { isSerialBridge, mtu } = this.peripheral.spec;
    if (this.phone.os === 'ios') await this.suffer(fault);
    else await this.request(isSerialBridge ? 'hang' : fault, () => (this.mtu = Math.min(wanted, mtu)));
    return this.mtu;
  }

  async write(uuid: string, bytes: Uint8Array, withResponse: boolean, fault?: Fault): Promise<void> {
    const target = this.characteristic(uuid);
    if (!(withResponse ? target?.isWritableWithResponse : target?.isWritableWithoutResponse)) {
      throw bleError(target ? 401 : 404);
    }
    const { peripheral } = this;
    const packet = bytes.subarray(0, this.mtu - ATT_HEADER_BYTES);
    const arrive = () => (peripheral.spec.uart?.write ?? uuid) === uuid && peripheral.accept(packet);
    if (withResponse) return this.request(fault, arrive);
    // Android runs one operation at a time. On iOS this one can overtake a request.
    if (this.phone.os === 'android') await this.lastRequest;
    await this.suffer(fault);
    // It is done once the phone has the packet, which is lost if the connection ends first.
    this.cross().then(arrive, () => undefined);
  }

  /** Gives the function that removes the monitor. Nothing tells when notifications are on. */
  monitor(uuid: string, listener: Monitor, fault?: Fault): () => void {
    const { peripheral } = this;
    const target = this.characteristic(uuid);
    const lost = () => {
      listener(bleError(201), null);
      if (this.phone.os === 'ios') listener(bleError(201), null);
    };
    const finish = (error: ReturnType<typeof bleError>) => {
      if (this.onEnd.delete(lost)) queueMicrotask(() => listener(error, null));
    };
    const notify = (bytes: Uint8Array) =>
      this.onEnd.has(lost) && listener(null, { value: fromByteArray(bytes) });
    this.onEnd.add(lost);
    this.request(target?.isNotifiable || target?.isIndicatable ? fault : 403, () => {
      if ((peripheral.spec.uart?.notify ?? uuid) === uuid) peripheral.subscribe(notify);
    }).catch(finish);
    return () => finish(bleError(2));
  }

  private characteristic(uuid: string) {
    return this.peripheral.spec.characteristics.find((item) => this.isDiscovered && item.uuid === uuid);
  }

  private async suffer(fault?: Fault): Promise<void> {
    if (fault === 'hang')
      await this.wait(this.phone.os === 'android' ? ANDROID_OPERATION_LIMIT_MS : undefined);
    if (fault) throw bleError(fault === 'hang' ? 3 : fault);
  }

  private async cross(): Promise<void> {
    await this.wait(this.phone.roundTripMs / 2);
    if (!this.peripheral.isReachable) await this.wait();
  }

  /** Without a time, waits for the connection to end. */
  private wait(ms?: number): Promise<void> {
    return new Promise((resolve, reject) => {
      if (this.hasEnded) return reject(bleError(201));
      const timer = ms === undefined ? undefined : setTimeout(() => this.onEnd.delete(fail) && resolve(), ms);
      const fail = () => {
        clearTimeout(timer);
        reject(bleError(201));
      };
      this.onEnd.add(fail);
    });
  }
}
