import { fromByteArray, toByteArray } from 'base64-js';
import { clamp } from '../../numbers';
import { bestEffort, withDeadline } from '../deadline';
import { LinkError } from '../errors';
import { BaseTransport } from '../transport';
import { bleCause, stateCause } from './bleErrors';
import { poweredOn } from './poweredOn';
import { chooseProfile, type Profile } from './profiles';
import type { BleManager, Characteristic, Radio, Subscription } from './radio';

const CONNECT_LIMIT_MS = 5000;
const STEP_LIMIT_MS = 8000;
const OPTIONAL_STEP_LIMIT_MS = 2000;
const MIN_CHUNK_BYTES = 20;
const MAX_CHUNK_BYTES = 512;
const ATT_HEADER_BYTES = 3;
const WANTED_MTU = 247;
const HIGH_PRIORITY = 1;

const encoder = new TextEncoder();

export class BleTransport extends BaseTransport {
  readonly kind = 'ble';
  private readonly subscriptions: Subscription[] = [];
  private manager?: BleManager;
  private writeChunk?: (base64: string) => Promise<unknown>;
  private chunkBytes = MIN_CHUNK_BYTES;

  constructor(
    private readonly radio: Radio,
    private readonly id: string,
  ) {
    super();
  }

  async write(line: string): Promise<void> {
    const bytes = encoder.encode(line);
    for (let start = 0; start < bytes.length; start += this.chunkBytes) {
      this.throwIfClosed();
      try {
        await this.writeChunk?.(fromByteArray(bytes.subarray(start, start + this.chunkBytes)));
      } catch (error) {
        const cause = bleCause(error, 'writeFailed');
        // After half a line, the next line would run into it.
        if (start > 0 || cause !== 'writeFailed') this.drop(cause);
        throw new LinkError(cause);
      }
    }
  }

  async readRssi(): Promise<number | undefined> {
    if (!this.manager) return undefined;
    return (
      (await bestEffort(this.manager.readRSSIForDevice(this.id), OPTIONAL_STEP_LIMIT_MS))?.rssi ?? undefined
    );
  }

  protected async open(): Promise<void> {
    try {
      const manager = await poweredOn(this.radio);
      this.throwIfClosed();
      this.manager = manager;
      await this.step(manager.connectToDevice(this.id, { timeout: CONNECT_LIMIT_MS }));
      this.watchForDrops(manager);
      const profile = await this.discover(manager);
      await this.tune(manager, profile);
      this.attach(manager, profile);
    } catch (error) {
      const cause = bleCause(error, 'unreachable');
      throw new LinkError(cause === 'connectionLost' ? 'unreachable' : cause);
    }
  }

  protected async close(): Promise<void> {
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
    // This rejects when the board has already gone.
    if (this.manager) await bestEffort(this.manager.cancelDeviceConnection(this.id), OPTIONAL_STEP_LIMIT_MS);
  }

  private async step<T>(work: Promise<T>): Promise<T> {
    const result = await withDeadline(work, STEP_LIMIT_MS, 'unreachable');
    this.throwIfClosed();
    return result;
  }

  /** Only once connected: the library also reports failed attempts and our own cancels as disconnects. */
  private watchForDrops(manager: BleManager): void {
    this.throwIfClosed();
    this.subscriptions.push(
      manager.onDeviceDisconnected(this.id, () => this.drop('connectionLost')),
      manager.onStateChange((state) => {
        if (state !== 'PoweredOn') this.drop(stateCause(state) ?? 'connectionLost');
      }),
    );
  }

  private async discover(manager: BleManager): Promise<Profile> {
    await this.step(manager.discoverAllServicesAndCharacteristicsForDevice(this.id));
    const services = await this.step(manager.servicesForDevice(this.id));
    const characteristics: Characteristic[][] = await this.step(
      Promise.all(services.map(({ uuid }) => manager.characteristicsForDevice(this.id, uuid))),
    );
    const profile = chooseProfile(characteristics.flat());
    if (!profile) throw new LinkError('noWritableCharacteristic');
    return profile;
  }

  private async tune(manager: BleManager, { isSerialBridge }: Profile): Promise<void> {
    await bestEffort(
      manager.requestConnectionPriorityForDevice(this.id, HIGH_PRIORITY),
      OPTIONAL_STEP_LIMIT_MS,
    );
    this.throwIfClosed();
    // Serial bridges stay at the smallest MTU, and some hang when asked for more.
    if (isSerialBridge) return;
    // The MTU of the connect result is stale; only this answer holds the agreed one.
    const agreed = await bestEffort(manager.requestMTUForDevice(this.id, WANTED_MTU), OPTIONAL_STEP_LIMIT_MS);
    if (agreed) this.chunkBytes = clamp(agreed.mtu - ATT_HEADER_BYTES, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
  }

  private attach(manager: BleManager, { write, notify, isSerialBridge }: Profile): void {
    this.throwIfClosed();
    this.isSerialBridge = isSerialBridge;
    // Unacknowledged writes cost no round trip, and the radio still repeats them until they arrive.
    this.writeChunk = write.isWritableWithoutResponse
      ? (value) =>
          manager.writeCharacteristicWithoutResponseForDevice(this.id, write.serviceUUID, write.uuid, value)
      : (value) =>
          manager.writeCharacteristicWithResponseForDevice(this.id, write.serviceUUID, write.uuid, value);
    if (!notify) return;
    this.reader.startStream(isSerialBridge);
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(this.id, notify.serviceUUID, notify.uuid, (error, update) => {
        if (this.state === 'closed') return;
        if (error) this.drop(bleCause(error, 'connectionLost'));
        else if (update?.value) this.reader.pushNotification(toByteArray(update.value));
      }),
    );
  }
}
