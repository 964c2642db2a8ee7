import { LinkError, type LinkErrorCode } from './errors';

/** Neither phone times out its radio or network calls, so every wait gets a limit here. */
export function withDeadline<T>(work: Promise<T>, limitMs: number, code: LinkErrorCode): Promise<T> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(() => reject(new LinkError(code)), limitMs);
    work.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}

export function pause(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Waits for work whose failure changes nothing, and gives its result if it had one in time. */
export function bestEffort<T>(work: Promise<T>, limitMs: number): Promise<T | undefined> {
  return withDeadline(work, limitMs, 'unreachable').catch(() => undefined);
}
