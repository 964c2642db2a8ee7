import * as v from 'valibot';
import type { StoreContext } from './context';

export function openDiagnostics({ vault }: StoreContext) {
  return vault.open({ name: 'diagnostics', version: 1, schema: v.object({}), defaults: {} });
}
