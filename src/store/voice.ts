import * as v from 'valibot';
import type { StoreContext } from './context';

export function openVoice({ vault }: StoreContext) {
  return vault.open({ name: 'voice', version: 1, schema: v.object({}), defaults: {} });
}
