import * as v from 'valibot';
import type { StoreContext } from './context';

export function openReadings({ vault }: StoreContext) {
  return vault.open({ name: 'readings', version: 1, schema: v.object({}), defaults: {} });
}
