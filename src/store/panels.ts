import * as v from 'valibot';
import type { StoreContext } from './context';

export function openPanels({ vault }: StoreContext) {
  return vault.open({ name: 'panels', version: 1, schema: v.object({}), defaults: {} });
}
