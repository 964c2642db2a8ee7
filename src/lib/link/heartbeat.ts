const MIN_SILENCE_MS = 3000;
const SILENT_INTERVALS = 3;

/** Pings a board that asked for it with `#hello`, and notices when it falls silent. */
export class Heartbeat {
  private readonly timer: ReturnType<typeof setInterval>;
  // Counted in beats, not by the clock: time that the phone spent suspended is not the board's silence.
  private unansweredBeats = 0;

  constructor(
    readonly intervalMs: number,
    ping: () => void,
    onSilence: () => void,
  ) {
    const limit = Math.max(SILENT_INTERVALS, Math.ceil(MIN_SILENCE_MS / intervalMs));
    this.timer = setInterval(() => (this.unansweredBeats++ < limit ? ping() : onSilence()), intervalMs);
  }

  heard(): void {
    this.unansweredBeats = 0;
  }

  stop(): void {
    clearInterval(this.timer);
  }
}
