import type { LinkErrorCode } from '../errors';
import type { Entry } from './entry';

const RETRY_DELAY_MS = 50;
/** Writes that keep failing for this long mean that the link is gone. */
const FAILING_LIMIT_MS = 1500;
/** A board that answers 500 did get the line, so retrying it for ever would only block the rest. */
const SERVER_ERROR_TRIES = 5;
const REFUSALS: readonly LinkErrorCode[] = ['httpNotFound', 'httpRedirect', 'httpRejected'];

/** The board has the line, even if it then refused it. */
export function reachedBoard(failure: LinkErrorCode | undefined): boolean {
  return !failure || failure === 'httpServerError' || REFUSALS.includes(failure);
}

/** Releases and values say where a control stands, so sending one twice does no harm. */
export function isWorthRetrying({ kind, failures }: Entry, failure: LinkErrorCode): boolean {
  if (kind !== 'release' && kind !== 'value') return false;
  return failure === 'httpServerError' ? failures < SERVER_ERROR_TRIES : !REFUSALS.includes(failure);
}

/** Spaces out the tries of failed writes, and knows when to stop believing in the link. */
export class Retries {
  hasStalled = false;
  private failingSince?: number;
  private failedAt = 0;

  note(failure: LinkErrorCode | undefined, startedAt: number): void {
    const now = performance.now();
    const reached = reachedBoard(failure);
    this.hasStalled = !reached && now - (this.failingSince ?? now) >= FAILING_LIMIT_MS;
    this.failingSince = reached ? undefined : (this.failingSince ?? startedAt);
    if (failure) this.failedAt = now;
  }

  /** A release's second try needs no timer, since Android stops timers when the app is left. */
  allowedAt({ kind, failures }: Entry): number {
    return failures > (kind === 'release' ? 1 : 0) ? this.failedAt + RETRY_DELAY_MS : 0;
  }
}
