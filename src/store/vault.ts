import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Batch } from '@/lib/batch';
import { SaveTurns } from '@/lib/storage/saveTurns';
import { KEY_PREFIX, Shelf } from '@/lib/storage/shelf';
import type { KeyValueStorage, StorageProblem, Topic } from '@/lib/storage/topic';

/** Makes zustand stores whose saved fields outlive the app, and can empty them all. */
export class Vault {
  private readonly opened: { shelf: Omit<Shelf<object>, 'load' | 'save'>; reset(): void }[] = [];
  private readonly batches: Pick<Batch<unknown>, 'flush'>[] = [];
  private readonly turns = new SaveTurns();

  constructor(
    private readonly storage: KeyValueStorage,
    private readonly report: (problem: StorageProblem) => void,
  ) {}

  /** The store holds the topic's fields, which are saved on every change, and `live` ones, which are not. */
  async open<Data extends object, Live extends object = object>(
    topic: Topic<Data>,
    live?: Live,
  ): Promise<StoreApi<Data & Live>> {
    const shelf = new Shelf(topic, this.storage, this.turns, this.report);
    const withLive = (data: Data) => ({ ...data, ...live }) as Data & Live;
    const loaded = await shelf.load();
    const store = createStore(() => withLive(loaded));

    const fields = Object.keys(topic.schema.entries) as (keyof Data)[];
    const saved = () => Object.fromEntries(fields.map((field) => [field, store.getState()[field]])) as Data;
    store.subscribe((state, before) => {
      if (fields.some((field) => state[field] !== before[field])) shelf.save(saved);
    });
    this.opened.push({ shelf, reset: () => store.setState(withLive(topic.defaults), true) });
    return store;
  }

  /** Names a batch that feeds a store, so that a flush misses none of it and a wipe leaves none. */
  gatherFrom(batch: Pick<Batch<unknown>, 'flush'>): void {
    this.batches.push(batch);
  }

  async flush(): Promise<void> {
    for (const batch of this.batches) batch.flush();
    await Promise.all(this.opened.map(({ shelf }) => shelf.flush()));
  }

  async isEmpty(): Promise<boolean> {
    return (await this.keys()).length === 0;
  }

  /**
   * Removes every key, values that were set aside included, and returns every store to its defaults. Saves
   * wait meanwhile: they are dropped if it succeeds, and go ahead if it fails.
   */
  wipe(): Promise<void> {
    const shelves = this.opened.map(({ shelf }) => shelf);
    const wiping = Promise.all(shelves.map((shelf) => shelf.whenIdle())).then(async () => {
      await this.storage.multiRemove(await this.keys());
      for (const batch of this.batches) batch.flush();
      for (const { reset } of this.opened) reset();
      for (const shelf of shelves) shelf.forget();
    });
    for (const shelf of shelves) shelf.waitFor(wiping);
    return wiping;
  }

  private async keys(): Promise<string[]> {
    return (await this.storage.getAllKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  }
}
