import { codeOf, type LinkErrorCode } from '../errors';
import type { Transport } from '../transport';
import { BridgeBudget } from './bridgeBudget';
import { newEntry, type Entry, type Outcome } from './entry';
import { OrderedQueue } from './orderedQueue';
import { ValueSlots } from './valueSlots';

export const WRITE_DEADLINE_MS = 3000;
const RETRY_DELAY_MS = 50;
/** Writes that keep failing for this long mean that the link is gone. */
const FAILING_LIMIT_MS = 1500;
/** A board that answers 500 did get the line, so retrying it for ever would only block the rest. */
const SERVER_ERROR_TRIES = 5;
const REFUSALS: readonly LinkErrorCode[] = ['httpNotFound', 'httpRedirect', 'httpRejected'];

export interface OwedRelease {
  control: string;
  line: string;
}

export interface OutboxHooks {
  lineEnding(entry: Entry): string;
  /** A write ended. `reached` says that the board has the line, even if it then refused it. */
  onWriteEnd(entry: Entry, reached: boolean): void;
  /** A line that the user asked for will not be carried out. */
  onUnsent(line: string, cause: LinkErrorCode): void;
  onStalled(cause: LinkErrorCode): void;
}

type Writer = Pick<Transport, 'write' | 'abandonWrite' | 'hurry' | 'isSerialBridge'>;

/** Decides which line goes next on one open link. docs/protocol.md gives the rules. */
export class Outbox {
  private readonly queue = new OrderedQueue();
  private readonly values = new ValueSlots();
  private readonly budget = new BridgeBudget();
  /** The line that puts each held control at rest. */
  private readonly holds = new Map<string, string>();
  private waitingLinkLine?: Entry;
  private inFlight?: Entry;
  private lastWritten?: Entry;
  private retryAt = 0;
  private failingSince?: number;
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;
  private onIdle?: () => void;

  constructor(
    private readonly transport: Writer,
    private readonly hooks: OutboxHooks,
  ) {}

  get isHolding(): boolean {
    return this.holds.size > 0;
  }

  get isWriting(): boolean {
    return this.inFlight !== undefined;
  }

  get isIdle(): boolean {
    return !this.inFlight && !this.queue.first && !this.values.peek();
  }

  command(line: string, options: Pick<Entry, 'control' | 'ending'> = {}): Promise<Outcome> {
    return this.enqueue(newEntry({ kind: 'command', line, ...options }));
  }

  press(control: string, line: string): Promise<Outcome> {
    return this.enqueue(newEntry({ kind: 'press', control, line }));
  }

  value(control: string, line: string): void {
    this.values.put(newEntry({ kind: 'value', control, line }));
    this.pump();
  }

  linkLine(line: string): void {
    this.waitingLinkLine = newEntry({ kind: 'internal', line });
    this.pump();
  }

  hold(control: string, releaseLine: string): void {
    this.holds.set(control, releaseLine);
  }

  dismissHold(control: string): void {
    this.holds.delete(control);
  }

  release(control: string): void {
    const line = this.holds.get(control);
    if (line === undefined) this.supersede(control);
    else void this.stop(control, line, true);
  }

  releaseAll(): void {
    for (const control of [...this.holds.keys()]) this.release(control);
  }

  stop(control: string, line: string, endsHold = false): Promise<Outcome> {
    this.holds.delete(control);
    if (this.inFlight) this.transport.hurry?.();
    return this.enqueue(newEntry({ kind: 'release', control, line, endsHold }));
  }

  whenIdle(): Promise<void> {
    return this.isIdle || this.closed ? Promise.resolve() : new Promise((resolve) => (this.onIdle = resolve));
  }

  /** Empties the outbox for good, and returns the releases that the board is still owed. */
  close(): OwedRelease[] {
    if (this.closed) return [];
    this.closed = true;
    clearTimeout(this.timer);
    const owed: OwedRelease[] = [];
    const { inFlight } = this;
    this.inFlight = undefined;
    for (const entry of [...(inFlight ? [inFlight] : []), ...this.queue.takeAll()]) {
      const { kind, control = '', line } = entry;
      if (kind === 'release') owed.push({ control, line });
      if (kind === 'command' || kind === 'press') this.hooks.onUnsent(line, 'connectionLost');
      entry.settle?.(entry === inFlight ? 'failed' : 'cancelled');
    }
    for (const [control, line] of this.holds) owed.push({ control, line });
    this.onIdle?.();
    return owed.filter(({ line }, index) => owed.findIndex((other) => other.line === line) === index);
  }

  private enqueue(entry: Entry): Promise<Outcome> {
    return new Promise((settle) => {
      entry.settle = settle;
      if (this.queue.isFull && entry.kind !== 'release')
        return this.giveUp(entry, 'cancelled', 'linkTooSlow');
      this.supersede(entry.control);
      this.queue.push(entry);
      this.pump();
    });
  }

  private supersede(control: Entry['control']): void {
    this.values.discard(control);
    this.queue.markLetGo(control);
  }

  private pump(): void {
    if (this.inFlight || this.closed) return;
    clearTimeout(this.timer);
    const now = performance.now();
    const stale = this.queue.takeStalePresses(now);
    while (this.repeatsLastRelease(this.queue.first)) this.queue.takeFirst()?.settle?.('written');

    const next = this.choose(now);
    if (next) {
      const { entry, dueAt } = next;
      const text = entry.line + this.hooks.lineEnding(entry);
      const waitMs = Math.max(dueAt, this.allowedAt(entry, text.length)) - now;
      if (waitMs > 0) this.timer = setTimeout(() => this.pump(), Math.ceil(waitMs));
      else this.write(entry, text, now);
    }
    for (const press of stale) this.giveUp(press, 'cancelled', 'linkTooSlow');
    if (this.isIdle) this.onIdle?.();
  }

  private repeatsLastRelease(entry: Entry | undefined): boolean {
    const last = this.lastWritten;
    return Boolean(entry?.endsHold) && last?.kind === 'release' && last.line === entry?.line;
  }

  private choose(now: number): { entry: Entry; dueAt: number } | undefined {
    if (this.queue.first) return { entry: this.queue.first, dueAt: 0 };
    const value = this.values.peek();
    // On a link slower than the ping interval, pings would otherwise take every turn.
    const isValuesTurn = value && value.dueAt <= now && this.lastWritten?.kind === 'internal';
    return this.waitingLinkLine && !isValuesTurn ? { entry: this.waitingLinkLine, dueAt: 0 } : value;
  }

  private allowedAt(entry: Entry, bytes: number): number {
    const pacedAt = this.transport.isSerialBridge
      ? this.budget.allowedAt(bytes, entry.kind === 'release')
      : 0;
    return Math.max(pacedAt, entry.failures > 0 ? this.retryAt : 0);
  }

  private write(entry: Entry, text: string, now: number): void {
    if (entry.kind === 'value') this.values.take(entry, now);
    else if (entry.kind === 'internal') this.waitingLinkLine = undefined;
    else this.queue.takeFirst();
    if (this.transport.isSerialBridge) this.budget.spend(text.length, now);

    let ended = false;
    const end = (failure?: LinkErrorCode) => {
      if (ended || this.closed) return;
      ended = true;
      this.endWrite(entry, now, failure);
    };
    this.inFlight = entry;
    this.timer = setTimeout(() => {
      this.transport.abandonWrite();
      end('boardSilent');
    }, WRITE_DEADLINE_MS);
    this.transport.write(text).then(
      () => end(),
      (error: unknown) => end(codeOf(error, 'writeFailed')),
    );
    if (this.queue.hasRelease) this.transport.hurry?.();
  }

  private endWrite(entry: Entry, startedAt: number, failure?: LinkErrorCode): void {
    const now = performance.now();
    const reached = !failure || failure === 'httpServerError' || REFUSALS.includes(failure);
    const stalled = !reached && now - (this.failingSince ?? now) >= FAILING_LIMIT_MS;
    clearTimeout(this.timer);
    this.inFlight = undefined;
    this.lastWritten = failure ? undefined : entry;
    this.failingSince = reached ? undefined : (this.failingSince ?? startedAt);

    if (failure) this.retryOrGiveUp(entry, failure, now);
    else entry.settle?.('written');
    this.hooks.onWriteEnd(entry, reached);
    if (stalled) this.hooks.onStalled(failure);
    else this.pump();
  }

  /** Releases and values say where a control stands, so sending one twice does no harm. */
  private retryOrGiveUp(entry: Entry, failure: LinkErrorCode, now: number): void {
    entry.failures += 1;
    this.retryAt = now + RETRY_DELAY_MS;
    const hopeless =
      REFUSALS.includes(failure) || (failure === 'httpServerError' && entry.failures >= SERVER_ERROR_TRIES);
    if (entry.kind === 'release' && !hopeless) this.queue.putBack(entry);
    else if (entry.kind === 'value' && !hopeless) this.values.putBack(entry);
    else if (entry.kind !== 'internal') this.giveUp(entry, 'failed', failure);
  }

  private giveUp(entry: Entry, outcome: Outcome, cause: LinkErrorCode): void {
    entry.settle?.(outcome);
    this.hooks.onUnsent(entry.line, cause);
  }
}
