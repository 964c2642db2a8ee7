import * as v from 'valibot';
import type { StoreContext } from './context';

export function openSwitches({ vault }: StoreContext) {
  return vault.open({ name: 'switches', version: 1, schema: v.object({}), defaults: {} });
}
