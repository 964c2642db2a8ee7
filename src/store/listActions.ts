import type { TextKey } from '@/i18n/keys';
import type { Notices } from './notices';

export interface ListActions<Item> {
  /** Replaces the item that has this id, or adds it at the end. */
  put(item: Item): void;
  update(id: string, changes: Partial<Item>): void;
  /** Returns a function that puts the item back where it was. */
  remove(id: string): () => void;
  reorder(ids: readonly string[]): void;
}

/**
 * The usual edits to a list of records, wherever in a store that list is kept. `checkRoom` is asked before
 * the list grows, by a late undo too, and may refuse.
 */
export function listActions<Item extends { id: string }>(
  read: () => readonly Item[],
  write: (items: Item[]) => void,
  checkRoom: (count: number) => boolean = () => true,
): ListActions<Item> {
  const indexOf = (id: string) => read().findIndex((item) => item.id === id);
  function insert(item: Item, index: number): void {
    if (checkRoom(read().length)) write([...read().slice(0, index), item, ...read().slice(index)]);
  }
  return {
    put(item) {
      if (indexOf(item.id) < 0) insert(item, read().length);
      else write(read().map((other) => (other.id === item.id ? item : other)));
    },
    update(id, changes) {
      if (indexOf(id) >= 0) write(read().map((item) => (item.id === id ? { ...item, ...changes } : item)));
    },
    remove(id) {
      const index = indexOf(id);
      const removed = read()[index];
      if (removed) write(read().filter((item) => item.id !== id));
      return () => {
        if (removed && indexOf(id) < 0) insert(removed, index);
      };
    },
    reorder(ids) {
      const rank = ({ id }: Item) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
      write([...read()].sort((a, b) => rank(a) - rank(b)));
    },
  };
}

/** Makes a check for room in a list of at most `max`, which tells the user when there is none. */
export function limitTo(max: number, key: TextKey, notices: Notices): (count: number) => boolean {
  return (count) => {
    if (count >= max) notices.show({ tone: 'danger', key, params: { max } });
    return count < max;
  };
}
