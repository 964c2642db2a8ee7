import * as v from 'valibot';
import type { StoreContext } from './context';

export function openGamepad({ vault }: StoreContext) {
  return vault.open({ name: 'gamepad', version: 1, schema: v.object({}), defaults: {} });
}
