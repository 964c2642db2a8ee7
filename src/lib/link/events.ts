import { createNanoEvents, type Emitter } from 'nanoevents';
import type { ConnectionStatus } from './connectionState';
import type { LinkErrorCode, LinkWarningCode } from './errors';
import type { LineListener } from './lineReader';

export type RestReason = 'disconnected' | 'inactive' | 'boardStopped' | 'crashed';

export interface LinkEvents {
  status: (status: ConnectionStatus) => void;
  /** The last board has had its last word, and whatever follows is from another. */
  boardChanged: () => void;
  rssi: (rssi: number) => void;
  /** A line has reached the board. Link lines are left out. */
  sent: (line: string, control?: string) => void;
  /** A line that the user asked for failed or was cancelled. */
  unsent: (line: string, cause: LinkErrorCode) => void;
  /** A line from the board, always after the `sent` that it answers. Link lines are never `whole`. */
  received: LineListener;
  warning: (code: LinkWarningCode) => void;
  /** Everything held or running has been let go, and must show itself at rest. */
  rest: (reason: RestReason) => void;
}

interface LinkEmitter extends Emitter<LinkEvents> {
  /** Holds back the events of `change` until it is complete. */
  together<T>(change: () => T): T;
}

/**
 * A listener may call back into the link. So that it finds no change half made, and every listener hears
 * events in the order in which they happened, an event waits for the one that is being announced.
 */
export function createLinkEmitter(): LinkEmitter {
  const emitter = createNanoEvents<LinkEvents>();
  const waiting: (() => void)[] = [];
  let isBusy = false;

  function together<T>(change: () => T): T {
    if (isBusy) return change();
    isBusy = true;
    try {
      const result = change();
      while (waiting.length > 0) waiting.shift()?.();
      return result;
    } finally {
      isBusy = false;
      // A listener threw. The events behind it still count.
      if (waiting.length > 0) together(() => undefined);
    }
  }

  return {
    events: emitter.events,
    on: (name, listener) => emitter.on(name, listener),
    emit: (name, ...details) => void together(() => waiting.push(() => emitter.emit(name, ...details))),
    together,
  };
}
