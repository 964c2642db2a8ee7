import type { Transport } from '../transport';
import type { Entry, LineEndingFor } from './entry';

/** A sign of life that comes sooner may have left the board before the release got there. */
const CROSSING_MS = 500;
/** The longest that Bluetooth may take to admit that a link is gone. */
const DOUBT_LIMIT_MS = 32_000;

export interface OwedRelease {
  control: string;
  line: string;
  ending?: string;
}

/**
 * Owed after a line that may have been cut between two packets. ASCII CAN and a line ending keep the next
 * line from running into the half on the board, and keep that half from passing for a shorter command.
 */
export const CANCEL_CUT_LINE: OwedRelease = { control: 'link.cutLine', line: '\u0018' };

/** Knows what the board must be told first if the link falls now. */
export class OwedReleases {
  /** The line that puts each held control at rest. */
  readonly holds = new Map<string, string>();
  /** Releases that the phone took without a word from the board. A dead link takes them just as gladly. */
  private readonly unconfirmed = new Map<string, { release: OwedRelease; at: number }>();

  constructor(
    private readonly transport: Transport,
    private readonly lineEnding: LineEndingFor,
  ) {}

  noteWritten(entry: Entry): void {
    const { kind, control = '', line, ending } = entry;
    if (this.transport.acknowledgesWrites) return;
    if (kind === 'release') this.doubt({ control, line, ending });
    else this.unconfirmed.delete(control);
    if (this.isSplit(entry)) this.doubt(CANCEL_CUT_LINE);
  }

  /** The board gave a sign of life, so it has what was written a while ago. */
  heard(): void {
    this.trustOlderThan(CROSSING_MS);
  }

  list(inFlight: Entry | undefined, waiting: Entry[], hasDropped: boolean): OwedRelease[] {
    this.trustOlderThan(hasDropped ? DOUBT_LIMIT_MS : 0);
    const owed = [...this.unconfirmed.values()].map(({ release }) => release);
    for (const { kind, control = '', line, ending } of inFlight ? [inFlight, ...waiting] : waiting) {
      if (kind === 'release') owed.push({ control, line, ending });
    }
    for (const [control, line] of this.holds) owed.push({ control, line });

    const cancel = owed.find(({ control }) => control === CANCEL_CUT_LINE.control);
    if (cancel || (inFlight && this.isSplit(inFlight))) owed.unshift(cancel ?? CANCEL_CUT_LINE);
    // Each keeps its ending, since the next connection cannot yet know that the board needs one.
    return owed
      .filter(({ line }, index) => owed.findIndex((other) => other.line === line) === index)
      .map((release) => ({ ...release, ending: this.lineEnding({ kind: 'release', ...release }) }));
  }

  /** Without line endings, a board keeps no half line. */
  private isSplit(entry: Entry): boolean {
    const ending = this.lineEnding(entry);
    return ending !== '' && entry.line.length + ending.length > this.transport.packetBytes;
  }

  private doubt(release: OwedRelease): void {
    this.unconfirmed.set(release.control, { release, at: performance.now() });
  }

  private trustOlderThan(ageMs: number): void {
    for (const [control, { at }] of this.unconfirmed) {
      if (performance.now() - at >= ageMs) this.unconfirmed.delete(control);
    }
  }
}
