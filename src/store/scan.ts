import { createStore } from 'zustand/vanilla';
import { createBatch } from '@/lib/batch';
import { EMPTY_SCAN_LIST, withSighting, withUnnamedShown, type ScanList } from '@/lib/devices/scanList';
import { scanForBoards, type Sighting } from '@/lib/link/ble/scan';
import type { LinkErrorCode } from '@/lib/link/errors';
import type { StoreContext } from './context';

const SHOW_INTERVAL_MS = 200;

interface ScanState extends ScanList {
  phase: 'idle' | 'scanning' | 'ended';
  error?: LinkErrorCode;
}

export function createScan({ services }: StoreContext) {
  const store = createStore<ScanState>(() => ({ ...EMPTY_SCAN_LIST, phase: 'idle' }));
  const sightings = createBatch<Sighting>(SHOW_INTERVAL_MS, (batch) =>
    store.setState((list) => batch.reduce<ScanList>(withSighting, list)),
  );
  let stop = () => {};

  return Object.assign(store, {
    start(): void {
      // Android allows only five starts in 30 s, so a running scan is left alone.
      if (store.getState().phase === 'scanning') return;
      store.setState({ ...EMPTY_SCAN_LIST, phase: 'scanning', error: undefined });
      stop = scanForBoards(services.radio, {
        onSighting: sightings.add,
        onEnd(error) {
          sightings.flush();
          store.setState({ phase: 'ended', error });
        },
      });
    },
    stop: () => stop(),
    reset(): void {
      stop();
      store.setState(store.getInitialState(), true);
    },
    showUnnamed: () => store.setState(withUnnamedShown),
  });
}
