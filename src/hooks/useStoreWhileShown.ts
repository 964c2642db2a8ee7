import { useFocusEffect } from 'expo-router';
import { startTransition, useCallback, useState } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/**
 * The state of a store that a board keeps changing. Its renders give way to touches, and stop while another
 * screen lies on top.
 */
export function useStoreWhileShown<State>(store: StoreApi<State>): State {
  const [state, setState] = useState(store.getState);
  useFocusEffect(
    useCallback(() => {
      setState(store.getState());
      return store.subscribe((next) => startTransition(() => setState(next)));
    }, [store]),
  );
  return state;
}
