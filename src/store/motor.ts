import * as v from 'valibot';
import type { StoreContext } from './context';

export function openMotor({ vault }: StoreContext) {
  return vault.open({ name: 'motor', version: 1, schema: v.object({}), defaults: {} });
}
