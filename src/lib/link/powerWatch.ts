const CHECK_INTERVAL_MS = 500;
const QUIET_MS = 3000;
/** One lost packet is not a dead board. */
const MISSES_FOR_DEAD = 2;

/** `delicate`: the board answered, but its sketch sees each such request as a client leaving. */
export type ProbeAnswer = 'alive' | 'delicate' | 'silent';
export type Probe = (signal: AbortSignal) => Promise<ProbeAnswer>;

interface PowerWatchHooks {
  isMoving(): boolean;
  onAlive(): void;
  onDead(): void;
}

/** Notices that a Wi-Fi board with the user's own sketch lost power, which closes no socket. */
export class PowerWatch {
  private readonly stopped = new AbortController();
  private timer?: ReturnType<typeof setTimeout>;
  private heardAt = performance.now();
  private isDelicate = false;
  private misses = 0;

  constructor(
    private readonly probe: Probe,
    private readonly hooks: PowerWatchHooks,
  ) {}

  /** A board that ignores the first request is never asked again: its silence would mean nothing. */
  async start(): Promise<void> {
    const answer = await this.probe(this.stopped.signal);
    if (answer === 'silent') return;
    this.isDelicate = answer === 'delicate';
    this.heard();
    this.checkLater();
  }

  heard(): void {
    this.heardAt = performance.now();
    this.misses = 0;
  }

  stop(): void {
    this.stopped.abort();
    clearTimeout(this.timer);
  }

  private get isQuiet(): boolean {
    return performance.now() - this.heardAt >= QUIET_MS;
  }

  private checkLater(): void {
    if (this.stopped.signal.aborted) return;
    if (this.misses >= MISSES_FOR_DEAD) this.hooks.onDead();
    else this.timer = setTimeout(() => void this.check(), CHECK_INTERVAL_MS);
  }

  private async check(): Promise<void> {
    if (this.isQuiet && !(this.isDelicate && this.hooks.isMoving())) {
      if ((await this.probe(this.stopped.signal)) !== 'silent') {
        this.heard();
        this.hooks.onAlive();
      } else if (this.isQuiet) {
        this.misses += 1;
      }
    }
    this.checkLater();
  }
}
