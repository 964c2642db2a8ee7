import { codeOf, type LinkErrorCode } from '../errors';
import type { Transport } from '../transport';
import { BridgeBudget } from './bridgeBudget';
import { newEntry, type Entry, type LineEndingFor, type Outcome } from './entry';
import { OrderedQueue } from './orderedQueue';
import { OwedReleases, type OwedRelease } from './owedReleases';
import { isWorthRetrying, reachedBoard, Retries } from './retries';
import { ValueSlots } from './valueSlots';

export const WRITE_DEADLINE_MS = 3000;
/** Behind a long run of commands, a board that is never pinged would be taken for dead. */
const PING_PATIENCE_MS = 1000;

interface OutboxHooks {
  lineEnding: LineEndingFor;
  /** A write ended. `reached` says that the board has the line, even if it then refused it. */
  onWriteEnd(entry: Entry, reached: boolean): void;
  /** A line that the user asked for will not be carried out. */
  onUnsent(line: string, cause: LinkErrorCode): void;
  onStalled(cause: LinkErrorCode): void;
}

/** Decides which line goes next on one open link. docs/protocol.md gives the rules. */
export class Outbox {
  readonly owed: OwedReleases;
  private readonly queue = new OrderedQueue();
  private readonly values = new ValueSlots();
  private readonly budget = new BridgeBudget();
  private readonly retries = new Retries();
  private waitingLinkLine?: Entry;
  private inFlight?: Entry;
  private lastWritten?: Entry;
  private timer?: ReturnType<typeof setTimeout>;
  private closed = false;
  private onIdle?: () => void;

  constructor(
    private readonly transport: Transport,
    private readonly hooks: OutboxHooks,
  ) {
    this.owed = new OwedReleases(transport, hooks.lineEnding);
  }

  get isHolding(): boolean {
    return this.owed.holds.size > 0;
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
    if (this.waitingLinkLine?.line !== line) this.waitingLinkLine = newEntry({ kind: 'internal', line });
    this.pump();
  }

  hold(control: string, releaseLine: string): void {
    this.owed.holds.set(control, releaseLine);
  }

  dismissHold(control: string): void {
    this.owed.holds.delete(control);
  }

  release(control: string): void {
    const line = this.owed.holds.get(control);
    if (line === undefined) this.supersede(control);
    else void this.stop(control, line, { endsHold: true });
  }

  releaseAll(): void {
    for (const control of [...this.owed.holds.keys()]) this.release(control);
  }

  stop(control: string, line: string, options: Pick<Entry, 'endsHold' | 'ending'> = {}): Promise<Outcome> {
    this.owed.holds.delete(control);
    if (this.inFlight) this.transport.hurry?.();
    return this.enqueue(newEntry({ kind: 'release', control, line, ...options }));
  }

  whenIdle(): Promise<void> {
    return this.isIdle || this.closed ? Promise.resolve() : new Promise((resolve) => (this.onIdle = resolve));
  }

  /** Clears the way for the releases, when there is no time left for anything else. */
  keepOnlyReleases(): void {
    this.values.clear();
    for (const entry of this.queue.takeCommands()) this.giveUp(entry, 'cancelled', 'linkTooSlow');
    this.pump();
  }

  /** Empties the outbox for good, and returns the releases that the board is still owed. */
  close(hasDropped: boolean): OwedRelease[] {
    if (this.closed) return [];
    this.closed = true;
    clearTimeout(this.timer);
    const { inFlight } = this;
    const waiting = this.queue.takeAll();
    this.inFlight = undefined;
    for (const entry of inFlight ? [inFlight, ...waiting] : waiting) {
      entry.settle?.(entry === inFlight ? 'failed' : 'cancelled');
      if (entry.kind === 'command' || entry.kind === 'press')
        this.hooks.onUnsent(entry.line, 'connectionLost');
    }
    this.onIdle?.();
    return this.owed.list(inFlight, waiting, hasDropped);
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
    for (let first = this.queue.first; first && this.repeatsLastRelease(first); first = this.queue.first) {
      this.queue.takeFirst();
      this.markWritten(first);
    }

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

  private repeatsLastRelease({ endsHold, line }: Entry): boolean {
    return Boolean(endsHold) && this.lastWritten?.kind === 'release' && this.lastWritten.line === line;
  }

  private choose(now: number): { entry: Entry; dueAt: number } | undefined {
    const { first } = this.queue;
    const ping = this.waitingLinkLine;
    if (first) {
      const isPingsTurn = ping && first.kind !== 'release' && now - ping.askedAt >= PING_PATIENCE_MS;
      return { entry: isPingsTurn ? ping : first, dueAt: 0 };
    }
    const value = this.values.peek();
    // On a link slower than the ping interval, pings would otherwise take every turn.
    const isValuesTurn = value && value.dueAt <= now && this.lastWritten?.kind === 'internal';
    return ping && !isValuesTurn ? { entry: ping, dueAt: 0 } : value;
  }

  private allowedAt(entry: Entry, bytes: number): number {
    const pacedAt = this.transport.isSerialBridge
      ? this.budget.allowedAt(bytes, entry.kind === 'release')
      : 0;
    return Math.max(pacedAt, this.retries.allowedAt(entry));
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
    clearTimeout(this.timer);
    this.inFlight = undefined;
    this.lastWritten = failure ? undefined : entry;
    this.retries.note(failure, startedAt);
    try {
      if (failure) this.retryOrGiveUp(entry, failure);
      else this.markWritten(entry);
      this.hooks.onWriteEnd(entry, reachedBoard(failure));
    } finally {
      // A listener that throws must not strand the release that is waiting.
      if (failure && this.retries.hasStalled) this.hooks.onStalled(failure);
      else this.pump();
    }
  }

  private markWritten(entry: Entry): void {
    entry.settle?.('written');
    this.owed.noteWritten(entry);
  }

  private retryOrGiveUp(entry: Entry, failure: LinkErrorCode): void {
    entry.failures += 1;
    if (entry.kind === 'internal') return;
    if (!isWorthRetrying(entry, failure)) this.giveUp(entry, 'failed', failure);
    else if (entry.kind === 'release') this.queue.putBack(entry);
    else this.values.putBack(entry);
  }

  private giveUp(entry: Entry, outcome: Outcome, cause: LinkErrorCode): void {
    entry.settle?.(outcome);
    this.hooks.onUnsent(entry.line, cause);
  }
}
