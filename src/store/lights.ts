import * as v from 'valibot';
import type { StoreContext } from './context';

export function openLights({ vault }: StoreContext) {
  return vault.open({ name: 'lights', version: 1, schema: v.object({}), defaults: {} });
}
