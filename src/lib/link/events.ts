import type { ConnectionStatus } from './connectionState';
import type { LinkErrorCode, LinkWarningCode } from './errors';
import type { LineListener } from './lineReader';

export type RestReason = 'disconnected' | 'inactive' | 'boardStopped' | 'crashed';

export interface LinkEvents {
  status: (status: ConnectionStatus) => void;
  rssi: (rssi: number) => void;
  /** A line has reached the board. Link lines are left out. */
  sent: (line: string) => void;
  /** A line that the user asked for failed or was cancelled. */
  unsent: (line: string, cause: LinkErrorCode) => void;
  /** A line from the board, always after the `sent` that it answers. Link lines are never `whole`. */
  received: LineListener;
  warning: (code: LinkWarningCode) => void;
  /** Everything held or running has been let go, and must show itself at rest. */
  rest: (reason: RestReason) => void;
}
