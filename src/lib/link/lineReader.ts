import { clamp } from '../numbers';
import type { LinkWarningCode } from './errors';

export const MAX_LINE_BYTES = 1024;
export const MAX_MESSAGE_BYTES = 16 * 1024;

/** How long a stream may go without a line ending before it is taken to use none. */
const LEARNING_MS = 1000;
/** Longer than the gap between two notifications of one line, at any usual connection interval. */
const PAUSE_MS = 150;
const NOISE_SHARE = 0.3;
const NOISE_WARNING_CHARS = 8;

const LF = 0x0a;
const CR = 0x0d;
const NUL = 0x00;
const UNREADABLE = /[\u0001-\u0008\u000b-\u001a\u001c-\u001f\u007f\ufffd]/g;
/** A damaged byte inside a number. One after it is usually a degree sign in Latin-1. */
const DAMAGED_NUMBER = /\ufffd\.?\d/;

/** `whole` is false for text that may be part of a line, or noise. It is shown, but never acted on. */
export type LineListener = (text: string, whole: boolean) => void;

/** What ends a line on a stream, besides a line ending. */
type Framing = 'learning' | 'endingsOnly' | 'pause' | 'notification';

const decoder = new TextDecoder();
const hasEnding = (bytes: Uint8Array) => bytes.includes(LF) || bytes.includes(CR);

/** Turns what a board sends into lines, in bounded memory. */
export class LineReader {
  private readonly pending = new Uint8Array(MAX_LINE_BYTES);
  private length = 0;
  private skippingLongLine = false;
  private mayLackItsStart = false;
  private noiseChars = 0;

  private framing: Framing = 'learning';
  private isSerialBridge = false;
  private isCatchingUp = false;
  private lastHeardAt = Infinity;
  private undecidedBytes = 0;
  private undecided: { bytes: Uint8Array; at: number }[] = [];
  private timer?: ReturnType<typeof setTimeout>;

  constructor(
    private readonly onLine: LineListener,
    private readonly onWarning: (code: LinkWarningCode) => void,
  ) {}

  /** A WebSocket message or an HTTP body, whose end also ends a line unless it was cut short. */
  pushMessage(bytes: Uint8Array, complete = true): void {
    const fits = bytes.length <= MAX_MESSAGE_BYTES;
    if (!fits) this.onWarning('replyTooLarge');
    this.collect(fits ? bytes : bytes.subarray(0, MAX_MESSAGE_BYTES));
    this.endLine(complete && fits);
  }

  /** Until `caughtUp`, what arrives may be the rest of a line begun before we listened. */
  startStream(isSerialBridge: boolean): void {
    this.isSerialBridge = isSerialBridge;
    this.isCatchingUp = true;
  }

  caughtUp(): void {
    this.isCatchingUp = false;
  }

  /** A BLE notification, which may hold any part of any number of lines. */
  pushNotification(bytes: Uint8Array): void {
    if (this.framing === 'learning') this.learn(bytes);
    else this.frame(bytes, performance.now());
  }

  stop(): void {
    clearTimeout(this.timer);
    this.undecided = [];
  }

  private learn(bytes: Uint8Array): void {
    const withoutEndings = this.isSerialBridge ? 'pause' : 'notification';
    if (this.undecided.length === 0) {
      this.mayLackItsStart = this.isCatchingUp;
      this.after(LEARNING_MS, () => this.decide(withoutEndings));
    }
    this.undecided.push({ bytes, at: performance.now() });
    this.undecidedBytes += bytes.length;
    if (hasEnding(bytes)) this.decide('endingsOnly');
    else if (this.undecidedBytes > MAX_MESSAGE_BYTES) this.decide(withoutEndings);
  }

  private decide(framing: Framing): void {
    const held = this.undecided;
    this.stop();
    this.framing = framing;
    if (framing === 'notification') this.mayLackItsStart = false;
    for (const { bytes, at } of held) this.frame(bytes, at);
  }

  private frame(bytes: Uint8Array, at: number): void {
    // A board that ends some lines after all may also split them, so notifications no longer count.
    if (this.framing === 'notification' && hasEnding(bytes)) this.framing = 'pause';
    // By the clock as well as by a timer, since Android stops timers in the background.
    if (this.framing === 'pause' && at - this.lastHeardAt >= PAUSE_MS) this.endLine();
    this.lastHeardAt = at;
    this.collect(bytes);
    if (this.framing === 'notification') this.endLine();
    if (this.framing === 'pause') this.after(at + PAUSE_MS - performance.now(), () => this.endLine());
  }

  private collect(bytes: Uint8Array): void {
    // Where lines have endings, NUL only pads a packet, and may do so in the middle of a line.
    const isNulPadding = this.framing === 'endingsOnly';
    for (const byte of bytes) {
      if (byte === NUL && isNulPadding) continue;
      if (byte === LF || byte === CR || byte === NUL) this.endLine();
      else if (this.length === MAX_LINE_BYTES) this.cutLongLine();
      else if (!this.skippingLongLine) this.pending[this.length++] = byte;
    }
  }

  private cutLongLine(): void {
    this.endLine(false);
    this.skippingLongLine = true;
    if (this.noiseChars === 0) this.onWarning('lineTooLong');
  }

  private endLine(complete = true): void {
    const whole = complete && !this.mayLackItsStart;
    this.skippingLongLine = false;
    this.mayLackItsStart = false;
    if (this.length === 0) return;
    const text = decoder.decode(this.pending.subarray(0, this.length));
    this.length = 0;
    this.onLine(text, !this.noteNoise(text) && whole && !DAMAGED_NUMBER.test(text));
  }

  private noteNoise(text: string): boolean {
    const unreadable = text.match(UNREADABLE)?.length ?? 0;
    const isNoise = unreadable > text.length * NOISE_SHARE;
    // Noise holds a stray letter now and then, which must not clear its record.
    this.noiseChars = clamp(this.noiseChars + (isNoise ? unreadable : -text.length), 0, NOISE_WARNING_CHARS);
    if (this.noiseChars === NOISE_WARNING_CHARS) this.onWarning('noise');
    return isNoise;
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, Math.max(0, delayMs));
  }
}
