export interface ListActions<Item> {
  /** Replaces the item that has this id, or adds it at the end. */
  put(item: Item): void;
  update(id: string, changes: Partial<Item>): void;
  /** Returns a function that puts the item back where it was. */
  remove(id: string): () => void;
  reorder(ids: readonly string[]): void;
}

/** The usual edits to a list of records, wherever in a store that list is kept. */
export function listActions<Item extends { id: string }>(
  read: () => readonly Item[],
  write: (items: Item[]) => void,
): ListActions<Item> {
  const indexOf = (id: string) => read().findIndex((item) => item.id === id);
  return {
    put(item) {
      const isNew = indexOf(item.id) < 0;
      write(isNew ? [...read(), item] : read().map((other) => (other.id === item.id ? item : other)));
    },
    update(id, changes) {
      if (indexOf(id) >= 0) write(read().map((item) => (item.id === id ? { ...item, ...changes } : item)));
    },
    remove(id) {
      const index = indexOf(id);
      const removed = read()[index];
      if (removed) write(read().filter((item) => item.id !== id));
      return () => {
        if (removed && indexOf(id) < 0) write([...read().slice(0, index), removed, ...read().slice(index)]);
      };
    },
    reorder(ids) {
      const rank = ({ id }: Item) => (ids.includes(id) ? ids.indexOf(id) : ids.length);
      write([...read()].sort((a, b) => rank(a) - rank(b)));
    },
  };
}
