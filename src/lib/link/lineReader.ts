import type { LinkWarningCode } from './errors';

export const MAX_LINE_BYTES = 1024;
export const MAX_MESSAGE_BYTES = 16 * 1024;

/** How long a stream may go without a line ending before it is taken to use none. */
const LEARNING_MS = 1000;
/** Longer than the gap between two notifications of one line, at any usual connection interval. */
const PAUSE_MS = 150;
/** Bytes that a serial bridge passes on this soon may belong to a line begun before we listened. */
const JOINED_MID_LINE_MS = 150;
const NOISE_SHARE = 0.3;
const NOISE_WARNING_CHARS = 8;

const LF = 0x0a;
const CR = 0x0d;
const NUL = 0x00;
const UNREADABLE = /[\u0001-\u0008\u000b-\u001a\u001c-\u001f\u007f\ufffd]/g;

/** `whole` is false for text that may be part of a line, or noise. It is shown, but never acted on. */
export type LineListener = (text: string, whole: boolean) => void;

/** What ends a line on a stream, besides a line ending. */
type Framing = 'learning' | 'endingsOnly' | 'pause' | 'notification';

const decoder = new TextDecoder();

/** Turns what a board sends into lines, in bounded memory. */
export class LineReader {
  private readonly pending = new Uint8Array(MAX_LINE_BYTES);
  private length = 0;
  private skippingLongLine = false;
  private mayLackItsStart = false;
  private noiseChars = 0;

  private framing: Framing = 'learning';
  private isSerialBridge = false;
  private listeningSince = 0;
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

  startStream(isSerialBridge: boolean): void {
    this.isSerialBridge = isSerialBridge;
    this.listeningSince = performance.now();
  }

  /** A BLE notification, which may hold any part of any number of lines. */
  pushNotification(bytes: Uint8Array): void {
    const hasEnding = bytes.includes(LF) || bytes.includes(CR);
    if (this.framing === 'learning') return this.learn(bytes, hasEnding);
    // A board that ends some lines after all may also split them, so notifications no longer count.
    if (hasEnding && this.framing === 'notification') this.framing = 'pause';
    this.collect(bytes);
    if (this.framing === 'notification') this.endLine();
    if (this.framing === 'pause') this.after(PAUSE_MS, () => this.endLine());
  }

  stop(): void {
    clearTimeout(this.timer);
    this.undecided = [];
  }

  private learn(bytes: Uint8Array, hasEnding: boolean): void {
    const at = performance.now();
    if (this.undecided.length === 0) {
      this.mayLackItsStart = this.isSerialBridge && at - this.listeningSince < JOINED_MID_LINE_MS;
      this.after(LEARNING_MS, () => this.decide(this.isSerialBridge ? 'pause' : 'notification'));
    }
    this.undecided.push({ bytes, at });
    if (hasEnding) this.decide('endingsOnly');
  }

  private decide(framing: Framing): void {
    const held = this.undecided;
    this.stop();
    this.framing = framing;
    held.forEach(({ bytes, at }, index) => {
      this.pushNotification(bytes);
      const nextAt = held[index + 1]?.at ?? performance.now();
      if (framing === 'pause' && nextAt - at >= PAUSE_MS) this.endLine();
    });
  }

  private collect(bytes: Uint8Array): void {
    for (const byte of bytes) {
      if (byte === LF || byte === CR || byte === NUL) this.endLine();
      else if (this.length === MAX_LINE_BYTES) this.cutLongLine();
      else if (!this.skippingLongLine) this.pending[this.length++] = byte;
    }
  }

  private cutLongLine(): void {
    this.endLine(false);
    this.skippingLongLine = true;
    this.onWarning('lineTooLong');
  }

  private endLine(complete = true): void {
    const whole = complete && !this.mayLackItsStart;
    this.skippingLongLine = false;
    this.mayLackItsStart = false;
    if (this.length === 0) return;
    const text = decoder.decode(this.pending.subarray(0, this.length));
    this.length = 0;
    this.onLine(text, !this.noteNoise(text) && whole);
  }

  private noteNoise(text: string): boolean {
    const unreadable = text.match(UNREADABLE)?.length ?? 0;
    const isNoise = unreadable > text.length * NOISE_SHARE;
    this.noiseChars = isNoise ? this.noiseChars + unreadable : 0;
    if (this.noiseChars >= NOISE_WARNING_CHARS) this.onWarning('noise');
    return isNoise;
  }

  private after(delayMs: number, action: () => void): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(action, delayMs);
  }
}
