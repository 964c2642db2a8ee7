import { useDeferredValue } from 'react';

/** The start of a list at first, and all of it a moment later, so that a long one opens at once. */
export function useFirstScreenful<Item>(items: readonly Item[], screenful = 10): readonly Item[] {
  return useDeferredValue(true, false) ? items : items.slice(0, screenful);
}
