import { decode } from './decode';
import type { SaveTurns } from './saveTurns';
import type { KeyValueStorage, StorageProblem, Topic } from './topic';

export const KEY_PREFIX = 'pinhelm.';

/** Reads and writes one topic, one write at a time, and never over a value that it could not read. */
export class Shelf<Data extends object> {
  private readonly key: string;
  private unsaved?: () => Data;
  private mustSetAside = false;
  private isFailing = false;
  private timer?: ReturnType<typeof setTimeout>;
  private writing: Promise<void> = Promise.resolve();

  constructor(
    private readonly topic: Topic<Data>,
    private readonly storage: KeyValueStorage,
    private readonly turns: SaveTurns,
    private readonly report: (problem: StorageProblem) => void,
  ) {
    this.key = KEY_PREFIX + topic.name;
  }

  async load(): Promise<Data> {
    const { defaults } = this.topic;
    const { data, problem } = await this.storage.getItem(this.key).then(
      (stored) => (stored === null ? { data: defaults, problem: undefined } : decode(this.topic, stored)),
      () => ({ data: defaults, problem: 'readFailed' as const }),
    );
    if (problem) {
      this.mustSetAside = true;
      this.report(problem);
    }
    // A newer or unread value stays in place until the user changes something: a later start may open it.
    if (problem === 'damaged') this.save(() => data);
    return data;
  }

  /** Takes a function, so that a burst of changes is turned into text once. */
  save(current: () => Data): void {
    this.unsaved = current;
    const { saveDelayMs } = this.topic;
    if (saveDelayMs === undefined) void this.flush();
    else this.timer ??= setTimeout(() => this.turns.take(() => this.flush()), saveDelayMs);
  }

  flush(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.writing = this.writing.then(() => this.write());
    return this.writing;
  }

  /** Resolves once the writes that are already asked for have ended. */
  whenIdle(): Promise<void> {
    return this.writing;
  }

  /** Holds every later write back until `task` ends, however it ends. */
  waitFor(task: Promise<void>): void {
    this.writing = this.writing.then(() => task).catch(() => undefined);
  }

  /** For when the key has been removed: nothing is left to save or to set aside. */
  forget(): void {
    this.unsaved = undefined;
    this.mustSetAside = false;
    this.isFailing = false;
  }

  private async write(): Promise<void> {
    const current = this.unsaved;
    if (!current) return;
    this.unsaved = undefined;
    try {
      if (this.mustSetAside) await this.setAside();
      await this.storage.setItem(this.key, JSON.stringify({ version: this.topic.version, data: current() }));
      this.isFailing = false;
    } catch {
      this.unsaved ??= current;
      // A log that is saved every second would otherwise complain every second.
      if (!this.isFailing || this.topic.saveDelayMs === undefined) this.report('writeFailed');
      this.isFailing = true;
    }
  }

  private async setAside(): Promise<void> {
    const stored = await this.storage.getItem(this.key);
    if (stored !== null) await this.storage.setItem(`${this.key}.aside.${Date.now()}`, stored);
    this.mustSetAside = false;
  }
}
