import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes, utf8ToBytes } from '@noble/hashes/utils.js';

/** The app ends a line that a drop cut short with this, so that it is no command. */
const CANCEL = '\u0018';

export interface SketchOptions {
  /** Speaks link lines, as the bundled sketches do. Without it, this is a user's own sketch. */
  pingIntervalMs?: number;
  /** Says `#stopped` when nothing has come for this long after a command, as the sketches with motors do. */
  failsafeMs?: number;
  /** Obeys nobody without it. */
  token?: string;
  /** Prints a temperature and a humidity this often. */
  readingIntervalMs?: number;
  /** May return a line to answer with. */
  onCommand?(command: string): string | void;
}

/** Sends readings, and prints what it receives. */
export function demoSketch(boardName: string): SketchOptions {
  return { readingIntervalMs: 1000, onCommand: (command) => console.log(`${boardName} received ${command}`) };
}

export function sensorLines(): string[] {
  const phase = Date.now() / 9000;
  return [
    `temp=${(23.4 + 1.5 * Math.sin(phase)).toFixed(1)}`,
    `hum=${Math.round(52 + 6 * Math.cos(phase * 0.7))}`,
  ];
}

/** What a simulated board does with the lines that reach it, on any transport. */
export class Sketch {
  /** The commands that it obeyed, in order. */
  readonly received: string[] = [];
  /** Every line that arrived, link lines and refused ones included. */
  readonly heard: string[] = [];

  private readonly clients = new Set<(line: string) => void>();
  /** What it had to say while no client was connected, which goes with its next answer. */
  private readonly unsaid: string[] = [];
  private failsafe?: ReturnType<typeof setTimeout>;

  constructor(public options: SketchOptions = {}) {}

  /** Takes one line from a client that may command, and gives the lines that answer it. */
  answer(line: string): string[] {
    this.heard.push(line);
    const isPing = line === '#ping' && Boolean(this.options.pingIntervalMs);
    if (!isPing || this.failsafe) this.restartFailsafe();
    const reply = isPing ? '#pong' : this.obey(line);
    return [...this.unsaid.splice(0), ...(typeof reply === 'string' ? [reply] : [])];
  }

  greeting(): string[] {
    return this.options.pingIntervalMs ? [`#hello ${this.options.pingIntervalMs}`] : [];
  }

  /** Serves a client that stays connected. */
  converse(println: (line: string) => void): { hear(line: string): void; end(): void } {
    const { token, readingIntervalMs } = this.options;
    const say = (lines: string[]) => lines.forEach((line) => println(line));
    const nonce = bytesToHex(randomBytes(8));
    let awaitedProof = token && `#auth ${bytesToHex(hmac(sha256, utf8ToBytes(token), utf8ToBytes(nonce)))}`;
    say(awaitedProof ? [`#auth ${nonce}`] : this.greeting());
    const timer =
      readingIntervalMs && setInterval(() => awaitedProof || say(sensorLines()), readingIntervalMs);
    this.clients.add(println);

    return {
      hear: (line) => {
        if (!awaitedProof) return say(this.answer(line));
        this.heard.push(line);
        if (line !== awaitedProof) return say(['#denied']);
        awaitedProof = undefined;
        say([`#hello ${(this.options.pingIntervalMs ??= 3000)}`]);
      },
      end: () => {
        clearInterval(timer);
        this.clients.delete(println);
      },
    };
  }

  private obey(line: string): string | void {
    if (line.endsWith(CANCEL)) return;
    this.received.push(line);
    return this.options.onCommand?.(line);
  }

  private restartFailsafe(): void {
    if (!this.options.failsafeMs) return;
    clearTimeout(this.failsafe);
    this.failsafe = setTimeout(() => {
      this.failsafe = undefined;
      if (this.clients.size === 0) this.unsaid.push('#stopped');
      for (const println of this.clients) println('#stopped');
    }, this.options.failsafeMs);
  }
}
