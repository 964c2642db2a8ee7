import { LinkError, type LinkErrorCode } from './errors';

const CHALLENGE_WAIT_MS = 1000;

/** Decides when an open transport counts as connected, which is when the board will obey. */
export class Handshake {
  readonly done: Promise<void>;
  private resolve!: () => void;
  private reject!: (error: LinkError) => void;
  private isOpen = false;
  private board: 'unknown' | 'challenging' | 'obeying' = 'unknown';
  private timer?: ReturnType<typeof setTimeout>;

  constructor(private readonly expectsChallenge: boolean) {
    this.done = new Promise((resolve, reject) => {
      this.resolve = resolve;
      this.reject = reject;
    });
  }

  opened(): void {
    this.isOpen = true;
    if (!this.expectsChallenge || this.board === 'obeying') this.resolve();
    else if (this.board === 'unknown') this.timer = setTimeout(this.resolve, CHALLENGE_WAIT_MS);
  }

  challenged(): void {
    clearTimeout(this.timer);
    this.board = 'challenging';
  }

  greeted(): void {
    clearTimeout(this.timer);
    this.board = 'obeying';
    if (this.isOpen) this.resolve();
  }

  fail(code: LinkErrorCode): void {
    clearTimeout(this.timer);
    this.reject(new LinkError(code));
  }
}
