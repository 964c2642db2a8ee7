import type { Entry } from './entry';

const STALE_PRESS_MS = 500;
export const MAX_WAITING_COMMANDS = 200;

/** Commands, presses and releases, which keep the order in which they were asked for. */
export class OrderedQueue {
  private entries: Entry[] = [];

  get first(): Entry | undefined {
    return this.entries[0];
  }

  get isFull(): boolean {
    return this.entries.length >= MAX_WAITING_COMMANDS;
  }

  get hasRelease(): boolean {
    return this.entries.some((entry) => entry.kind === 'release');
  }

  push(entry: Entry): void {
    this.entries.push(entry);
  }

  putBack(entry: Entry): void {
    this.entries.unshift(entry);
  }

  takeFirst(): Entry | undefined {
    return this.entries.shift();
  }

  takeAll(): Entry[] {
    return this.entries.splice(0);
  }

  markLetGo(control: Entry['control']): void {
    for (const entry of this.entries) {
      if (entry.kind === 'press' && entry.control === control) entry.letGo = true;
    }
  }

  /** Removes taps that would only play out late. */
  takeStalePresses(now: number): Entry[] {
    return this.takeWhere((entry) => Boolean(entry.letGo) && now - entry.askedAt >= STALE_PRESS_MS);
  }

  takeCommands(): Entry[] {
    return this.takeWhere((entry) => entry.kind !== 'release');
  }

  private takeWhere(matches: (entry: Entry) => boolean): Entry[] {
    const taken = this.entries.filter(matches);
    if (taken.length > 0) this.entries = this.entries.filter((entry) => !matches(entry));
    return taken;
  }
}
