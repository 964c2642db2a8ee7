import type { Entry } from './entry';

export const VALUE_INTERVAL_MS = 50;

interface Slot {
  waiting?: Entry;
  /** The value last taken, for as long as nothing has replaced or discarded it. */
  current?: Entry;
  dueAt: number;
}

/** One waiting value per control, so that a fast finger on a slow link builds no queue. */
export class ValueSlots {
  private readonly slots = new Map<Entry['control'], Slot>();

  put(entry: Entry): void {
    const dueAt = this.slots.get(entry.control)?.dueAt ?? 0;
    this.slots.set(entry.control, { waiting: entry, dueAt });
  }

  discard(control: Entry['control']): void {
    const slot = this.slots.get(control);
    if (slot) this.slots.set(control, { dueAt: slot.dueAt });
  }

  clear(): void {
    this.slots.clear();
  }

  /** The waiting value whose control sent longest ago, so that slots take turns. */
  peek(): { entry: Entry; dueAt: number } | undefined {
    let next: { entry: Entry; dueAt: number } | undefined;
    for (const { waiting, dueAt } of this.slots.values()) {
      if (waiting && (!next || dueAt < next.dueAt)) next = { entry: waiting, dueAt };
    }
    return next;
  }

  take(entry: Entry, now: number): void {
    this.slots.set(entry.control, { current: entry, dueAt: now + VALUE_INTERVAL_MS });
  }

  /** Returns a value whose write failed, unless it has gone stale meanwhile. */
  putBack(entry: Entry): void {
    if (this.slots.get(entry.control)?.current === entry) this.put(entry);
  }
}
