/** What became of a line. `cancelled` never left the phone; `failed` may or may not have arrived. */
export type Outcome = 'written' | 'failed' | 'cancelled';

/** One line on its way to the board. */
export interface Entry {
  /** `internal` is a link line, which the user never sees. */
  kind: 'command' | 'press' | 'release' | 'value' | 'internal';
  line: string;
  /** Names the control that sent it, such as `car.drive`. */
  control?: string;
  /** Replaces the line ending of the settings. */
  ending?: string;
  askedAt: number;
  failures: number;
  /** A press whose finger has lifted or moved on. */
  letGo?: boolean;
  /** A release that only ends a hold, and is needless if nothing of that hold was sent. */
  endsHold?: boolean;
  settle?: (outcome: Outcome) => void;
}

export type LineEndingFor = (entry: Pick<Entry, 'kind' | 'ending'>) => string;

export function newEntry(fields: Omit<Entry, 'askedAt' | 'failures'>): Entry {
  return { ...fields, askedAt: performance.now(), failures: 0 };
}
