export interface Batch<Item> {
  add(item: Item): void;
  flush(): void;
}

/**
 * Hands items on in groups, at most one group per interval, so that a chatty board costs a few renders a
 * second. Nothing is handed on within `add`, which keeps rendering off the path of a command.
 */
export function createBatch<Item>(intervalMs: number, deliver: (items: Item[]) => void): Batch<Item> {
  const waiting: Item[] = [];
  let timer: ReturnType<typeof setTimeout> | undefined;

  function flush(): void {
    clearTimeout(timer);
    timer = undefined;
    if (waiting.length > 0) deliver(waiting.splice(0));
  }

  return {
    flush,
    add(item) {
      waiting.push(item);
      timer ??= setTimeout(flush, intervalMs);
    },
  };
}

const SAVE_TURNS = ['terminal', 'readings'] as const;
/** Over a second, so that a timer that fires late still leaves a second before the next write. */
const SAVE_TURN_MS = 1250;
const MIN_SAVE_DELAY_MS = 50;

/** The topics that a board keeps changing are saved in turns, so that no second sees two writes. */
export function msUntilSaveTurn(topic: (typeof SAVE_TURNS)[number]): number {
  const roundMs = SAVE_TURNS.length * SAVE_TURN_MS;
  const earliest = performance.now() + MIN_SAVE_DELAY_MS + SAVE_TURNS.indexOf(topic) * SAVE_TURN_MS;
  return MIN_SAVE_DELAY_MS + roundMs - (earliest % roundMs);
}
