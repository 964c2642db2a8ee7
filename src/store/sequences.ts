import * as v from 'valibot';
import type { StoreContext } from './context';

export function openSequences({ vault }: StoreContext) {
  return vault.open({ name: 'sequences', version: 1, schema: v.object({}), defaults: {} });
}
