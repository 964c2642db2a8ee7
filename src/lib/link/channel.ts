import type { Emitter } from 'nanoevents';
import { bestEffort, withDeadline } from './deadline';
import type { Endpoint, WifiEndpoint } from './endpoint';
import { codeOf, type LinkErrorCode, type LinkWarningCode } from './errors';
import type { LinkEvents } from './events';
import { Handshake } from './handshake';
import { Heartbeat } from './heartbeat';
import { parseLinkLine, PING_LINE, proofLine, type LinkLine } from './linkLines';
import type { Entry } from './outbox/entry';
import { Outbox, WRITE_DEADLINE_MS } from './outbox/outbox';
import { CANCEL_CUT_LINE, type OwedRelease } from './outbox/owedReleases';
import { PowerWatch, type Probe } from './powerWatch';
import type { Transport } from './transport';

const WIFI_CONNECT_LIMIT_MS = 5000;
const RSSI_INTERVAL_MS = 5000;
const MAX_HELD_BACK_LINES = 100;
/** Before a deliberate disconnect: time for whatever is waiting, and then for the releases alone. */
const LAST_COMMANDS_LIMIT_MS = 500;
const LAST_RELEASES_LIMIT_MS = WRITE_DEADLINE_MS + 500;

/** How to reach one endpoint. */
export interface Route {
  transport: Transport;
  probe?: Probe;
}

interface ChannelOptions extends Route {
  endpoint: Endpoint;
  events: Emitter<LinkEvents>;
  /** Waits for a challenge even without a token, to learn whether the board wants one. */
  isTest?: boolean;
  lineEnding(): string;
  isLeftTurning(): boolean;
  onBoardStopped(): void;
  /** Only after `open` has succeeded; until then a failure rejects it. */
  onDrop(code: LinkErrorCode): void;
}

/** One attempt at one board, from opening the transport until it closes. */
export class Channel {
  readonly outbox: Outbox;
  private readonly wifi?: WifiEndpoint;
  private readonly handshake: Handshake;
  private readonly warned = new Set<LinkWarningCode>();
  private readonly intervals: ReturnType<typeof setInterval>[] = [];
  private heldBack: Parameters<LinkEvents['received']>[] = [];
  private heartbeat?: Heartbeat;
  private powerWatch?: PowerWatch;
  private phase: 'opening' | 'open' | 'closed' = 'opening';
  private failure?: LinkErrorCode;

  constructor(private readonly options: ChannelOptions) {
    const { endpoint, transport, events, isTest = false } = options;
    this.wifi = endpoint.transport === 'wifi' ? endpoint : undefined;
    this.handshake = new Handshake(transport.kind === 'ws' && (isTest || Boolean(this.wifi?.token)));
    this.outbox = new Outbox(transport, {
      lineEnding: (entry) => this.lineEndingFor(entry),
      onWriteEnd: (entry, reached) => this.endWrite(entry, reached),
      onUnsent: (line, cause) => events.emit('unsent', line, this.failure ?? cause),
      onStalled: (code) => this.fail(code),
    });
    transport.onLine((text, whole) => this.receive(text, whole));
    transport.onWarning((code) => this.warnOnce(code));
    transport.onDrop((code) => this.fail(code));
  }

  /** Resolves with nothing once the board will obey, or with the reason why it will not. */
  async open(): Promise<LinkErrorCode | undefined> {
    this.options.transport.connect().then(
      () => this.handshake.opened(),
      (error: unknown) => this.fail(codeOf(error, 'unreachable')),
    );
    const { done } = this.handshake;
    try {
      // BLE times its own steps, since a permission prompt may rightly take long.
      await (this.wifi ? withDeadline(done, WIFI_CONNECT_LIMIT_MS, 'unreachable') : done);
    } catch (error) {
      this.failure ??= codeOf(error, 'unreachable');
    }
    return this.failure;
  }

  /** Starts watching an opened channel. A drop since `open` resolved is reported here. */
  start(): void {
    const { transport, probe, isLeftTurning } = this.options;
    if (this.phase === 'closed') return;
    this.phase = 'open';
    if (this.failure) return this.options.onDrop(this.failure);

    if (probe && !this.heartbeat) {
      this.powerWatch = new PowerWatch(probe, {
        isMoving: () => this.outbox.isHolding || isLeftTurning(),
        onAlive: () => this.outbox.owed.heard(),
        onDead: () => this.fail('boardSilent'),
      });
      void this.powerWatch.start();
    }
    const poll = transport.kind === 'http' ? this.wifi?.poll : undefined;
    if (poll)
      this.intervals.push(setInterval(() => this.outbox.value('poll', poll.command), poll.intervalMs));
    if (transport.readRssi) this.intervals.push(setInterval(() => void this.readRssi(), RSSI_INTERVAL_MS));
  }

  /** Lets go of everything held, and waits a bounded time for the outbox to empty. */
  async finishSending(): Promise<void> {
    const { outbox } = this;
    this.intervals.forEach((interval) => clearInterval(interval));
    outbox.releaseAll();
    await bestEffort(outbox.whenIdle(), LAST_COMMANDS_LIMIT_MS);
    outbox.keepOnlyReleases();
    await bestEffort(outbox.whenIdle(), LAST_RELEASES_LIMIT_MS);
  }

  close(): { owed: OwedRelease[]; closed: Promise<void> } {
    this.phase = 'closed';
    this.handshake.fail('connectionLost');
    this.heartbeat?.stop();
    this.powerWatch?.stop();
    this.intervals.forEach((interval) => clearInterval(interval));
    const closed = this.options.transport.disconnect();
    const owed = this.outbox.close(this.failure !== undefined);
    this.deliverHeldBack();
    return { owed, closed };
  }

  private fail(code: LinkErrorCode): void {
    if (this.failure || this.phase === 'closed') return;
    this.failure = code;
    if (this.phase === 'open') this.options.onDrop(code);
    else this.handshake.fail(code);
  }

  /** A board that speaks link lines reads up to a line ending, whatever the settings say. */
  private lineEndingFor(entry: Pick<Entry, 'kind' | 'ending'>): string {
    const chosen = entry.ending ?? this.options.lineEnding();
    return chosen === '' && (this.heartbeat || entry.kind === 'internal') ? '\n' : chosen;
  }

  private endWrite(entry: Entry, reached: boolean): void {
    // Only over HTTP does a finished write come from the sketch, and so prove it alive.
    if (reached && this.options.transport.kind === 'http') this.heard();
    const isUsersLine = entry.kind !== 'internal' && entry.control !== CANCEL_CUT_LINE.control;
    if (reached && isUsersLine) this.options.events.emit('sent', entry.line, entry.control);
    this.deliverHeldBack();
  }

  private receive(text: string, whole: boolean): void {
    const linkLine = parseLinkLine(text);
    // A board that challenges or refuses us has obeyed nothing, so that confirms no release.
    if (linkLine?.type !== 'auth' && linkLine?.type !== 'denied') this.heard();
    if (linkLine?.type !== 'pong') {
      // An answer can outrun the acknowledgement of its command, and must not be shown before it.
      this.heldBack.push([text, whole && !linkLine]);
      if (!this.outbox.isWriting || this.heldBack.length >= MAX_HELD_BACK_LINES) this.deliverHeldBack();
    }
    if (linkLine) this.obey(linkLine);
  }

  private deliverHeldBack(): void {
    for (const line of this.heldBack.splice(0)) this.options.events.emit('received', ...line);
  }

  private obey(linkLine: LinkLine): void {
    if (linkLine.type === 'hello') this.startHeartbeat(linkLine.pingIntervalMs);
    if (linkLine.type === 'auth' && this.options.transport.kind === 'ws') this.prove(linkLine.nonce);
    if (linkLine.type === 'denied') this.fail('accessRefused');
    if (linkLine.type === 'stopped') this.options.onBoardStopped();
  }

  private prove(nonce: string): void {
    const token = this.wifi?.token;
    if (!token) return this.fail('accessRefused');
    this.handshake.challenged();
    this.outbox.linkLine(proofLine(token, nonce));
  }

  private startHeartbeat(intervalMs: number): void {
    this.handshake.greeted();
    if (this.heartbeat?.intervalMs === intervalMs || this.phase === 'closed') return;
    this.powerWatch?.stop();
    this.heartbeat?.stop();
    const ping = () => this.phase === 'open' && this.outbox.linkLine(PING_LINE);
    this.heartbeat = new Heartbeat(intervalMs, ping, () => this.fail('boardSilent'));
  }

  private heard(): void {
    this.outbox.owed.heard();
    this.heartbeat?.heard();
    this.powerWatch?.heard();
  }

  private warnOnce(code: LinkWarningCode): void {
    if (this.warned.has(code)) return;
    this.warned.add(code);
    this.options.events.emit('warning', code);
  }

  /** Android runs one radio operation at a time, so this never goes ahead of a release. */
  private async readRssi(): Promise<void> {
    if (!this.outbox.isIdle || this.outbox.isHolding) return;
    const rssi = await this.options.transport.readRssi?.();
    if (rssi !== undefined && this.phase === 'open') this.options.events.emit('rssi', rssi);
  }
}
