const MIN_SILENCE_MS = 3000;
const SILENT_INTERVALS = 3;
const TICK_MS = 250;

/** Pings a board that asked for it with `#hello`, and notices when it falls silent. */
export class Heartbeat {
  private readonly timers: ReturnType<typeof setInterval>[];
  // Counted in ticks, not by the clock: time that the phone spent suspended is not the board's silence.
  private silentTicks = 0;

  constructor(
    readonly intervalMs: number,
    ping: () => void,
    onSilence: () => void,
  ) {
    const limitMs = Math.max(MIN_SILENCE_MS, SILENT_INTERVALS * intervalMs);
    const tick = () => this.silentTicks++ * TICK_MS >= limitMs && onSilence();
    this.timers = [setInterval(ping, intervalMs), setInterval(tick, TICK_MS)];
  }

  heard(): void {
    this.silentTicks = 0;
  }

  stop(): void {
    this.timers.forEach((timer) => clearInterval(timer));
  }
}
