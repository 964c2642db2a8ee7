import * as v from 'valibot';
import { createBatch } from '@/lib/batch';
import { epochMsSchema } from '@/lib/epoch';
import { readingKeySchema } from '@/lib/readings/key';
import { ReadingFeed, type Arrival } from '@/lib/readings/readingFeed';
import { withArrivals, type Series } from '@/lib/readings/series';
import { decimalsSchema, tileSchema, type SensorTile } from '@/lib/readings/tile';
import type { StoreContext } from './context';
import { listActions } from './listActions';

const SHOW_INTERVAL_MS = 125;

const lastValueSchema = v.object({
  key: readingKeySchema,
  value: v.number(),
  unit: v.string(),
  decimals: decimalsSchema,
  at: epochMsSchema,
});

interface LiveReadings extends Pick<Series, 'latest' | 'history'> {
  /** The last line of a connection on which no line has been a reading. */
  unreadLine?: string;
  /** This connection has brought a reading. */
  isReceiving: boolean;
}

const NOTHING_YET: LiveReadings = { latest: new Map(), history: new Map(), isReceiving: false };

function lastValuesOf({ tiles, latest }: Pick<Series, 'tiles' | 'latest'>) {
  return tiles.flatMap(({ key }) => {
    const last = latest.get(key);
    return last ? { key, value: last.value, unit: last.unit, decimals: last.decimals, at: last.at } : [];
  });
}

export async function openReadings({ vault, link }: StoreContext) {
  const store = await vault.open(
    {
      name: 'readings',
      version: 1,
      schema: v.object({ tiles: v.array(tileSchema), lastValues: v.array(lastValueSchema) }),
      defaults: { tiles: [], lastValues: [] },
      saveDelayMs: 2500,
    },
    NOTHING_YET,
  );
  store.setState(({ lastValues }) => ({
    latest: new Map(lastValues.map(({ key, ...last }) => [key, { ...last, live: false }])),
    history: new Map(lastValues.map((last) => [last.key, [last]])),
  }));

  const batch = createBatch<{ line: string; arrivals: Arrival[] }>(SHOW_INTERVAL_MS, (lines) =>
    store.setState((state) => {
      const arrivals = lines.flatMap((each) => each.arrivals);
      if (arrivals.length === 0) return state.isReceiving ? state : { unreadLine: lines.at(-1)?.line };
      const series = withArrivals(state, arrivals);
      const isReceiving = state.isReceiving || arrivals.some(({ isEcho }) => !isEcho);
      return { ...series, lastValues: lastValuesOf(series), isReceiving, unreadLine: undefined };
    }),
  );
  vault.gatherFrom(batch);

  let feed = new ReadingFeed();
  link.events.on('sent', (line) => feed.noteSent(line, Date.now()));
  link.events.on('received', (line, whole) => {
    const arrivals = whole && feed.read(line, Date.now());
    if (arrivals) batch.add({ line, arrivals });
  });

  function endConnection(): void {
    batch.flush();
    feed = new ReadingFeed();
    store.setState({ isReceiving: false, unreadLine: undefined });
  }
  // A board may speak before it counts as connected, so the slate is wiped on every other change.
  link.events.on('status', ({ state }) => state !== 'connected' && endConnection());
  link.events.on('boardChanged', () => {
    endConnection();
    store.setState({ ...NOTHING_YET, lastValues: [] });
  });

  const tileActions = listActions<SensorTile>(
    () => store.getState().tiles,
    (edited) => {
      // A deleted tile that is put back takes the place of the one that its key has made since.
      const tiles = edited.filter((tile) => tile === edited.find(({ key }) => key === tile.key));
      store.setState(({ latest }) => ({ tiles, lastValues: lastValuesOf({ tiles, latest }) }));
      // The user's own edits do not wait for a turn.
      void vault.flush();
    },
  );
  return Object.assign(store, tileActions);
}
