import * as v from 'valibot';
import { epochMsSchema } from '@/lib/epoch';
import type { ConnectionStatus } from '@/lib/link/connectionState';
import type { LinkErrorCode, LinkWarningCode } from '@/lib/link/errors';
import type { StoreContext } from './context';

export const MAX_DIAGNOSTIC_ENTRIES = 100;

/** A bare word. An entry holds only codes, so it has no room for an address, name, token or command. */
const codeSchema = <Code extends string>() =>
  v.custom<Code>((code) => typeof code === 'string' && /^[a-z]+$/i.test(code));

const common = { at: epochMsSchema, cause: v.optional(codeSchema<LinkErrorCode>()) };
const entrySchema = v.variant('event', [
  v.object({ ...common, event: v.literal('status'), state: codeSchema<ConnectionStatus['state']>() }),
  v.object({ ...common, event: v.literal('warning'), code: codeSchema<LinkWarningCode>() }),
  v.object({ ...common, event: v.picklist(['unsent', 'boardStopped']) }),
]);

export type DiagnosticEntry = v.InferOutput<typeof entrySchema>;

/** A short log of what the link did, kept only while the user has diagnostics on. */
export async function openDiagnostics({ vault, link, settings }: StoreContext) {
  const store = await vault.open({
    name: 'diagnostics',
    version: 1,
    schema: v.object({ entries: v.array(entrySchema) }),
    defaults: { entries: [] },
    saveDelayMs: 2000,
  });

  function log(entry: DiagnosticEntry): void {
    if (!settings.getState().diagnostics) return;
    store.setState(({ entries }) => ({ entries: [...entries, entry].slice(-MAX_DIAGNOSTIC_ENTRIES) }));
  }
  link.events.on('status', ({ state, lastError }) =>
    log({ at: Date.now(), event: 'status', state, cause: lastError }),
  );
  link.events.on('unsent', (_command, cause) => log({ at: Date.now(), event: 'unsent', cause }));
  link.events.on('warning', (code) => log({ at: Date.now(), event: 'warning', code }));
  link.events.on('rest', (reason) => {
    if (reason === 'boardStopped') log({ at: Date.now(), event: reason });
  });

  function clearIfOff(): void {
    if (!settings.getState().diagnostics && store.getState().entries.length > 0)
      store.setState({ entries: [] });
  }
  settings.subscribe(clearIfOff);
  // The app may have been closed before the emptied log was saved.
  clearIfOff();

  return store;
}
