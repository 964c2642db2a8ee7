import * as v from 'valibot';
import type { StoreContext } from './context';

export function openLearn({ vault }: StoreContext) {
  return vault.open({ name: 'learn', version: 1, schema: v.object({}), defaults: {} });
}
