import * as v from 'valibot';
import { BOARD_IDS } from '@/content/boards';
import { NO_WIFI_DETAILS } from '@/lib/sketch/wifiDetails';
import type { StoreContext } from './context';

/** The chosen board is saved. The Wi-Fi details hold secrets, so they last only while the app runs. */
export function openLearn({ vault }: StoreContext) {
  const schema = v.object({ board: v.picklist(BOARD_IDS) });
  return vault.open(
    { name: 'learn', version: 1, schema, defaults: { board: 'uno' } },
    { wifi: NO_WIFI_DETAILS },
  );
}
