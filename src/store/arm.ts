import * as v from 'valibot';
import type { StoreContext } from './context';

export function openArm({ vault }: StoreContext) {
  return vault.open({ name: 'arm', version: 1, schema: v.object({}), defaults: {} });
}
