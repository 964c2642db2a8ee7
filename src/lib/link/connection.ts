import { Channel, type Route } from './channel';
import {
  nextStatus,
  RETRY_INTERVAL_MS,
  type ConnectionEvent,
  type ConnectionStatus,
} from './connectionState';
import { boardAddress, type Endpoint } from './endpoint';
import { needsTheUser, type LinkErrorCode } from './errors';
import { createLinkEmitter, type RestReason } from './events';
import type { Outbox } from './outbox/outbox';
import type { OwedRelease } from './outbox/owedReleases';

interface ConnectionOptions {
  routeTo(endpoint: Endpoint): Route;
  lineEnding(): string;
}

/** Keeps the app connected to one board at a time: attempts, retries and letting go. */
export class Connection {
  readonly events = createLinkEmitter();
  status: ConnectionStatus = { state: 'idle' };

  protected readonly leftTurning = new Set<string>();
  /** By board address: releases that the board must get before anything else. */
  private readonly owed = new Map<string, OwedRelease[]>();
  private endpoint?: Endpoint;
  private current?: { channel: Channel; address: string };
  private lastAddress?: string;
  /** Attempts are numbered, so that the result of one that was overtaken is dropped. */
  private attempt = 0;
  private connecting: Promise<boolean> = Promise.resolve(false);
  private closing: Promise<unknown> = Promise.resolve();
  private retryTimer?: ReturnType<typeof setTimeout>;
  private isActive = true;
  private wasUpWhenLeft = false;

  constructor(private readonly options: ConnectionOptions) {}

  /** Resolves with whether this attempt connected. Asking twice for one board makes one attempt. */
  connect(endpoint: Endpoint): Promise<boolean> {
    const { state } = this.status;
    const isSame = this.isAimedAt(endpoint);
    if (isSame && state === 'connected') return Promise.resolve(true);
    if (isSame && state === 'connecting') return this.connecting;
    return this.events.together(() => {
      this.leave({ type: 'connect' });
      this.endpoint = endpoint;
      this.connecting = this.tryOnce(endpoint);
      return this.connecting;
    });
  }

  isAimedAt(endpoint: Endpoint): boolean {
    return JSON.stringify(endpoint) === JSON.stringify(this.endpoint);
  }

  /** Lets go of everything held, waits for those releases, and closes. */
  async disconnect(): Promise<void> {
    this.endpoint = undefined;
    this.leave({ type: 'disconnect' });
    await this.closing;
  }

  /** After a disconnect: keeps no board's address, and no release that one is owed. */
  forgetBoards(): void {
    this.owed.clear();
    this.lastAddress = undefined;
  }

  /** Gives the reason why a board would not obey, or nothing. It sends no command. */
  async test(endpoint: Endpoint): Promise<LinkErrorCode | undefined> {
    const ignore = () => undefined;
    const channel = new Channel({
      ...this.channelBasics(endpoint),
      isTest: true,
      events: createLinkEmitter(),
      onBoardStopped: ignore,
      onDrop: ignore,
    });
    const error = await channel.open();
    await channel.close().closed;
    return error;
  }

  letGo(reason: RestReason): void {
    this.outbox?.releaseAll();
    if (reason === 'boardStopped') this.leftTurning.clear();
    this.events.emit('rest', reason);
  }

  /** Going inactive lets go but keeps connecting, because a permission prompt also causes it. */
  setActive(isActive: boolean): void {
    if (isActive === this.isActive) return;
    this.isActive = isActive;
    const { state, lastError } = this.status;
    if (!isActive) {
      this.wasUpWhenLeft = state !== 'failed';
      this.letGo('inactive');
    } else if (this.endpoint && state === 'failed' && this.wasUpWhenLeft && !needsTheUser(lastError)) {
      void this.connect(this.endpoint);
    }
  }

  /** Absent unless connected, so nothing can be queued for later. */
  protected get outbox(): Outbox | undefined {
    return this.status.state === 'connected' ? this.current?.channel.outbox : undefined;
  }

  private async tryOnce(endpoint: Endpoint): Promise<boolean> {
    const attempt = ++this.attempt;
    // A radio's late word on the last connection must not be taken for news of this one.
    await this.closing;
    if (attempt !== this.attempt) return false;

    const address = boardAddress(endpoint);
    const channel: Channel = new Channel({
      ...this.channelBasics(endpoint),
      events: this.events,
      onBoardStopped: () => attempt === this.attempt && this.letGo('boardStopped'),
      onDrop: (error) =>
        attempt === this.attempt ? this.lose({ type: 'dropped', error }) : void this.close(channel, address),
    });
    this.current = { channel, address };
    const error = await this.events.together(() => {
      if (address !== (this.lastAddress ?? address)) this.events.emit('boardChanged');
      this.lastAddress = address;
      return channel.open();
    });
    if (attempt !== this.attempt) return false;
    if (error) {
      this.lose({ type: 'attemptFailed', error });
      return false;
    }

    this.events.together(() => {
      for (const { control, line, ending } of this.owed.get(address) ?? []) {
        void channel.outbox.stop(control, line, { ending });
      }
      this.owed.delete(address);
      this.dispatch({ type: 'opened' });
      channel.start();
    });
    return attempt === this.attempt;
  }

  private channelBasics(endpoint: Endpoint) {
    const { routeTo, lineEnding } = this.options;
    return { ...routeTo(endpoint), endpoint, lineEnding, isLeftTurning: () => this.leftTurning.size > 0 };
  }

  private lose(event: ConnectionEvent): void {
    const { endpoint } = this;
    this.events.together(() => {
      this.end(event, ({ channel, address }) => this.close(channel, address));
      if (endpoint && this.status.state === 'reconnecting') {
        this.retryTimer = setTimeout(() => void this.tryOnce(endpoint), RETRY_INTERVAL_MS);
      }
    });
  }

  private leave(event: ConnectionEvent): void {
    this.end(event, async ({ channel, address }) => {
      if (channel.outbox.isHolding || !channel.outbox.isIdle) await channel.finishSending();
      await this.close(channel, address);
    });
  }

  private end(event: ConnectionEvent, close: (current: NonNullable<Connection['current']>) => Promise<void>) {
    const { current } = this;
    const wasConnected = this.status.state === 'connected';
    this.attempt += 1;
    this.current = undefined;
    clearTimeout(this.retryTimer);
    this.events.together(() => {
      if (current) this.closing = close(current);
      this.dispatch(event);
      if (wasConnected) this.events.emit('rest', 'disconnected');
    });
  }

  private close(channel: Channel, address: string): Promise<void> {
    const { owed, closed } = channel.close();
    if (owed.length > 0) this.owed.set(address, owed);
    return closed;
  }

  private dispatch(event: ConnectionEvent): void {
    this.status = nextStatus(this.status, event);
    this.events.emit('status', this.status);
  }
}
