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
