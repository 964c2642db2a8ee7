import { useEffect } from 'react';
import { useApp } from '@/hooks/useApp';

/** Ties scanning to the screen's life, and scans again when the user returns from turning something on. */
export function useScanWhileShown(startsAtOnce: boolean): void {
  const { scan, services } = useApp();
  useEffect(() => {
    if (startsAtOnce) scan.start();
    const stopWatching = services.lifecycle.onActiveChange((isActive) => {
      const { error } = scan.getState();
      // Not after a denied permission: its prompt also ends in a return, and would be asked for ever.
      if (isActive && (error === 'bluetoothOff' || error === 'locationOff')) scan.start();
    });
    return () => {
      stopWatching();
      scan.reset();
    };
  }, [scan, services, startsAtOnce]);
}
