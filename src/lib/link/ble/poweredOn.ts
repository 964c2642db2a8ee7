import { withDeadline } from '../deadline';
import { LinkError } from '../errors';
import { stateCause } from './bleErrors';
import type { BleManager, Radio, Subscription } from './radio';

/** iOS stays `Unknown` for as long as its permission prompt is on screen. */
const STATE_LIMIT_MS = 30_000;

/** Gives the manager once the radio is ready for use, or rejects with what the user must change. */
export async function poweredOn(radio: Radio): Promise<BleManager> {
  const manager = await radio.open();
  let subscription: Subscription | undefined;
  const ready = new Promise<void>((resolve, reject) => {
    subscription = manager.onStateChange((state) => {
      const cause = stateCause(state);
      if (cause) reject(new LinkError(cause));
      else if (state === 'PoweredOn') resolve();
    }, true);
  });
  await withDeadline(ready, STATE_LIMIT_MS, 'bluetoothOff').finally(() => subscription?.remove());
  return manager;
}
