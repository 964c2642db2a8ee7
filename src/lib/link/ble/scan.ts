import type { LinkErrorCode } from '../errors';
import { bleCause, stateCause } from './bleErrors';
import { poweredOn } from './poweredOn';
import type { BleManager, Radio } from './radio';

const SCAN_DURATION_MS = 10_000;
const LOW_LATENCY_MODE = 2;

export interface Sighting {
  bleId: string;
  name?: string;
  rssi?: number;
}

interface ScanListener {
  onSighting(sighting: Sighting): void;
  onEnd(error?: LinkErrorCode): void;
}

/** Scans for ten seconds, or until the returned function is called. */
export function scanForBoards(radio: Radio, { onSighting, onEnd }: ScanListener): () => void {
  const cleanups: (() => void)[] = [];
  let hasEnded = false;

  function end(error?: LinkErrorCode): void {
    if (hasEnded) return;
    hasEnded = true;
    for (const cleanup of cleanups) cleanup();
    onEnd(error);
  }

  async function start(manager: BleManager): Promise<void> {
    if (hasEnded) return;
    const timer = setTimeout(() => end(), SCAN_DURATION_MS);
    const watch = manager.onStateChange((state) => state !== 'PoweredOn' && end(stateCause(state)));
    cleanups.push(() => {
      clearTimeout(timer);
      watch.remove();
      manager.stopDeviceScan().catch(() => undefined);
    });
    // Unfiltered, because the stock ESP32 example does not advertise its service.
    await manager.startDeviceScan(
      null,
      { allowDuplicates: true, scanMode: LOW_LATENCY_MODE },
      (error, found) => {
        if (error) return end(bleCause(error, 'scanFailed'));
        if (hasEnded || !found || found.isConnectable === false) return;
        // `name` may be one that the phone remembers from before the board was renamed.
        const name = (found.localName ?? found.name)?.replaceAll('\0', '').trim() || undefined;
        // iOS reports 127 when it has no reading.
        onSighting({
          bleId: found.id,
          name,
          rssi: found.rssi !== null && found.rssi < 0 ? found.rssi : undefined,
        });
      },
    );
  }

  poweredOn(radio)
    .then(start)
    .catch((error: unknown) => end(bleCause(error, 'scanFailed')));
  return () => end();
}
