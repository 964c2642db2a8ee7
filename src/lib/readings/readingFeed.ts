import { IndentedJson } from './indentedJson';
import { isKey, normaliseKey } from './key';
import { parseReadings, type Reading } from './parseReadings';
import { MAX_TILES } from './tile';

/** Long enough for an echo to come back through a busy 9600-baud bridge. */
const ECHO_WINDOW_MS = 2000;
const ACKNOWLEDGEMENT =
  /\b(?:ok|ack|got|echo|rx|recv|received?|sent|said|typed|cmd|command|unknown|invalid|err|error)(?: value| data)?\W*$/i;

export interface Arrival extends Reading {
  at: number;
  /** The line repeats a command: either a mere echo, or the board confirming its state. */
  isEcho: boolean;
}

/** Reads the lines of one connection, in the light of what was sent and printed before them. */
export class ReadingFeed {
  private unanswered: { command: string; at: number }[] = [];
  private readonly indentedJson = new IndentedJson();
  private readonly units = new Map<string, string>();

  noteSent(command: string, at: number): void {
    this.forgetOldCommands(at);
    this.unanswered.push({ command: command.toLowerCase(), at });
  }

  /** `undefined` for a line that only acknowledges a command. */
  read(line: string, at: number): Arrival[] | undefined {
    const echo = this.takeEcho(line, at);
    const readings = echo === 'quoted' ? [] : parseReadings(this.indentedJson.inContext(line));
    if (echo && readings.length === 0) return undefined;
    return readings.flatMap((reading) => {
      const key = this.keyFor(reading);
      return key ? { ...reading, key, at, isEcho: echo === 'exact' } : [];
    });
  }

  private takeEcho(line: string, at: number): Echo {
    if (this.unanswered.length === 0) return undefined;
    this.forgetOldCommands(at);
    const text = line.trim().toLowerCase();
    const index = this.unanswered.findIndex(({ command }) => echoOf(command, text));
    const answered = index < 0 ? undefined : this.unanswered.splice(index, 1)[0];
    return answered && echoOf(answered.command, text);
  }

  private forgetOldCommands(now: number): void {
    this.unanswered = this.unanswered.filter(({ at }) => now - at <= ECHO_WINDOW_MS);
  }

  /** A sketch that prints one name in °C and then in °F has two series, and each needs a key. */
  private keyFor({ key, unit }: Reading): string | undefined {
    if (unit === '') return key;
    if (!this.units.has(key) && this.units.size < MAX_TILES) this.units.set(key, unit);
    if ((this.units.get(key) ?? unit) === unit) return key;
    const keyWithUnit = normaliseKey(`${key} ${unit}`);
    return isKey(keyWithUnit) ? keyWithUnit : undefined;
  }
}

type Echo = 'exact' | 'quoted' | undefined;

/** `Got V:128` and `V:128 OK` quote their command. `lamp=1` does not quote the command `1`. */
function echoOf(command: string, line: string): Echo {
  if (line === command) return 'exact';
  const index = line.lastIndexOf(command);
  if (index < 0) return undefined;
  const before = line.slice(0, index);
  const isIntroduced = /^\W*$/.test(before) || (/\W$/.test(before) && ACKNOWLEDGEMENT.test(before));
  return isIntroduced && /^\W*(?:ok|done)?$/.test(line.slice(index + command.length)) ? 'quoted' : undefined;
}
