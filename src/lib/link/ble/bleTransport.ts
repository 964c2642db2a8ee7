import { fromByteArray, toByteArray } from 'base64-js';
import { clamp } from '../../numbers';
import { bestEffort, pause, withDeadline } from '../deadline';
import { LinkError, type LinkErrorCode } from '../errors';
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
const NOTIFY_SWITCH = '00002902-0000-1000-8000-00805f9b34fb';
/** A few connection intervals: time for what either radio has queued to cross. */
const AIR_TIME_MS = 150;

const encoder = new TextEncoder();
/** Boards that left an MTU request unanswered, which blocks Android's radio queue for half a minute. */
const deafToMtu = new Set<string>();

export class BleTransport extends BaseTransport {
  readonly kind = 'ble';
  override packetBytes = MIN_CHUNK_BYTES;
  private readonly subscriptions: Subscription[] = [];
  private manager?: BleManager;
  private writeChunk?: (base64: string) => Promise<unknown>;
  private pendingConnect?: Promise<unknown>;
  private airClearAt = 0;

  constructor(
    private readonly radio: Radio,
    private readonly id: string,
  ) {
    super();
  }

  async write(line: string): Promise<void> {
    const bytes = encoder.encode(line);
    for (let start = 0; start < bytes.length; start += this.packetBytes) {
      this.throwIfClosed();
      try {
        await this.writeChunk?.(fromByteArray(bytes.subarray(start, start + this.packetBytes)));
      } catch (error) {
        const cause = bleCause(error, 'writeFailed');
        // After half a line, the next line would run into it.
        if (start > 0 || cause !== 'writeFailed') this.drop(cause);
        throw new LinkError(cause);
      }
    }
    if (!this.acknowledgesWrites) this.airClearAt = performance.now() + AIR_TIME_MS;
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
      this.pendingConnect = manager.connectToDevice(this.id, { timeout: CONNECT_LIMIT_MS });
      await this.step(this.pendingConnect);
      this.pendingConnect = undefined;
      this.watchForDrops(manager);
      const profile = await this.discover(manager);
      await this.tune(manager, profile);
      this.prepareWrites(manager, profile);
      await this.subscribe(manager, profile);
    } catch (error) {
      throw new LinkError(beforeConnected(bleCause(error, 'unreachable')));
    }
  }

  protected async close(wasOpen: boolean): Promise<void> {
    const { manager, pendingConnect } = this;
    for (const subscription of this.subscriptions.splice(0)) subscription.remove();
    if (!manager) return;
    // Cancelling discards what the phone has not yet sent, and that would be the last release.
    const unsentMs = this.airClearAt - performance.now();
    if (wasOpen && unsentMs > 0) await pause(unsentMs);
    // This rejects when the board has already gone.
    const cancel = () => bestEffort(manager.cancelDeviceConnection(this.id), OPTIONAL_STEP_LIMIT_MS);
    await cancel();
    // On Android the library starts to connect a moment after it is asked, and misses a cancel before that.
    if (pendingConnect && (await bestEffort(pendingConnect, CONNECT_LIMIT_MS))) await cancel();
  }

  protected override drop(code: LinkErrorCode): void {
    super.drop(this.state === 'connecting' ? beforeConnected(code) : code);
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
    if (isSerialBridge || deafToMtu.has(this.id)) return;
    // The MTU of the connect result is stale; only this answer holds the agreed one.
    const answer = manager.requestMTUForDevice(this.id, WANTED_MTU).catch(() => null);
    const agreed = await bestEffort(answer, OPTIONAL_STEP_LIMIT_MS);
    if (agreed === undefined) deafToMtu.add(this.id);
    if (agreed) this.packetBytes = clamp(agreed.mtu - ATT_HEADER_BYTES, MIN_CHUNK_BYTES, MAX_CHUNK_BYTES);
  }

  private prepareWrites(manager: BleManager, { write, isSerialBridge }: Profile): void {
    this.isSerialBridge = isSerialBridge;
    this.acknowledgesWrites = !write.isWritableWithoutResponse;
    // Unacknowledged writes cost no round trip, and the radio still repeats them until they arrive.
    this.writeChunk = write.isWritableWithoutResponse
      ? (value) =>
          manager.writeCharacteristicWithoutResponseForDevice(this.id, write.serviceUUID, write.uuid, value)
      : (value) =>
          manager.writeCharacteristicWithResponseForDevice(this.id, write.serviceUUID, write.uuid, value);
  }

  private async subscribe(manager: BleManager, { notify, isSerialBridge }: Profile): Promise<void> {
    this.throwIfClosed();
    if (!notify) return;
    this.reader.startStream(isSerialBridge);
    this.subscriptions.push(
      manager.monitorCharacteristicForDevice(this.id, notify.serviceUUID, notify.uuid, (error, update) => {
        if (this.state === 'closed') return;
        if (error) this.drop(bleCause(error, 'connectionLost'));
        else if (update?.value) this.reader.pushNotification(toByteArray(update.value));
      }),
    );
    // The library never says when notifications are on. Requests are answered in order, so this one does.
    const answer = manager.readDescriptorForDevice(this.id, notify.serviceUUID, notify.uuid, NOTIFY_SWITCH);
    // Many sketches lack the descriptor, and notify all the same.
    await this.step(answer.catch(() => undefined));
    // The rest of a line that the board had already begun arrives within this time.
    await pause(AIR_TIME_MS);
    this.reader.caughtUp();
  }
}

function beforeConnected(cause: LinkErrorCode): LinkErrorCode {
  return cause === 'connectionLost' ? 'unreachable' : cause;
}
