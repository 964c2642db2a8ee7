import * as v from 'valibot';
import type { StoreContext } from './context';

export function openCar({ vault }: StoreContext) {
  return vault.open({ name: 'car', version: 1, schema: v.object({}), defaults: {} });
}
