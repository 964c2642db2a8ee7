import * as v from 'valibot';
import { createBatch } from '@/lib/batch';
import { MAX_TERMINAL_LINES, terminalLineSchema, type TerminalLine } from '@/lib/terminal/log';
import type { StoreContext } from './context';

/** Keeps a log full of escaped control bytes under Android's 2 MB limit for one stored value. */
const MAX_LOGGED_LENGTH = 512;
/** A touch waits for any drawing that is under way, so a busy log is drawn only a few times a second. */
const SHOW_INTERVAL_MS = 160;

export async function openTerminal({ vault, link }: StoreContext) {
  const store = await vault.open(
    {
      name: 'terminal',
      version: 1,
      schema: v.object({ lines: v.array(terminalLineSchema) }),
      defaults: { lines: [] },
      saveDelayMs: 2500,
    },
    { lastSent: '' },
  );
  let lastId = store.getState().lines.at(-1)?.id ?? 0;

  const batch = createBatch<TerminalLine>(SHOW_INTERVAL_MS, (added) =>
    store.setState(({ lines, lastSent }) => ({
      lines: [...lines, ...added].slice(-MAX_TERMINAL_LINES),
      lastSent: added.filter(({ dir }) => dir === 'tx').at(-1)?.text ?? lastSent,
    })),
  );
  const log = (dir: TerminalLine['dir']) => (line: string) => {
    const text = line.length > MAX_LOGGED_LENGTH ? `${line.slice(0, MAX_LOGGED_LENGTH)}…` : line;
    batch.add({ id: ++lastId, dir, text, at: Date.now() });
  };
  link.events.on('sent', log('tx'));
  link.events.on('received', log('rx'));
  vault.gatherFrom(batch);

  return Object.assign(store, {
    /** Returns a function that puts the lines back. */
    clear(): () => void {
      batch.flush();
      const cleared = [...store.getState().lines];
      store.setState({ lines: [] });
      void vault.flush();
      return () =>
        store.setState(({ lines }) => ({
          lines: [...cleared.splice(0), ...lines].slice(-MAX_TERMINAL_LINES),
        }));
    },
  });
}
