import type { Quantity } from './quantity';
import type { Arrival } from './readingFeed';
import { MAX_TILES, newTile, type SensorTile } from './tile';

const MAX_SAMPLES = 100;

/** A board that printed a key this recently will print it again, so an echo has nothing to add. */
const SPEAKS_FOR_ITSELF_MS = 60_000;

export interface Sample {
  value: number;
  at: number;
}

export interface Latest extends Sample, Quantity {
  /** False for a value restored from storage. */
  live: boolean;
  isEcho?: boolean;
}

export interface Series {
  tiles: SensorTile[];
  /** By normalised key. An entry keeps its identity until its key gets a new value. */
  latest: ReadonlyMap<string, Latest>;
  /** Oldest first, and at least one for each key of `latest`. */
  history: ReadonlyMap<string, readonly Sample[]>;
}

/** Takes in new readings, and gives a tile to each new key that is not an echo. */
export function withArrivals(before: Series, arrivals: readonly Arrival[]): Series {
  let { tiles } = before;
  const tiled = new Set(tiles.map(({ key }) => key));
  const latest = new Map(before.latest);
  const grown = new Map<string, Sample[]>();

  for (const arrival of arrivals) {
    const { key, value, at, isEcho } = arrival;
    const last = latest.get(key);
    if (isEcho && !mayBeState(arrival, last)) continue;
    if (!isEcho && !tiled.has(key)) {
      if (tiles.length >= MAX_TILES) continue;
      tiles = [...tiles, newTile(arrival)];
      tiled.add(key);
    }
    const continues = last !== undefined && continuesFrom(last, arrival);
    const unit = continues ? last.unit : arrival.unit;
    // JSON drops the zero of 23.0, and a figure that changes its width is hard to read.
    const decimals = Math.max(arrival.decimals, continues ? last.decimals : 0);
    const entry = { value, at, unit, decimals, isEcho, live: true };
    latest.set(key, entry);
    const samples = continues ? (grown.get(key) ?? [...(before.history.get(key) ?? [])]) : [];
    samples.push(entry);
    grown.set(key, samples);
  }

  const history = new Map(before.history);
  for (const [key, samples] of grown) history.set(key, samples.slice(-MAX_SAMPLES));
  return { tiles, latest, history };
}

/** The answer `lamp=1` may be all that a board says of its lamp. The echo of `temp=25` is no temperature. */
function mayBeState(echo: Arrival, last: Latest | undefined): boolean {
  if (!last?.live || last.isEcho || echo.at - last.at > SPEAKS_FOR_ITSELF_MS) return true;
  return areOnOrOff(echo, last);
}

/** A chart starts afresh after a restart, with a new unit, and when a sensor takes over from echoes. */
function continuesFrom(last: Latest, arrival: Arrival): boolean {
  if (last.isEcho && !arrival.isEcho && !areOnOrOff(last, arrival)) return false;
  return last.live && (arrival.unit === last.unit || arrival.unit === '');
}

function areOnOrOff(...samples: Sample[]): boolean {
  return samples.every(({ value }) => value === 0 || value === 1);
}
