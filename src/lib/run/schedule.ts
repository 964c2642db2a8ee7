/** A shorter wait counts as this, so that a loop leaves the board and the Stop button room to breathe. */
export const MIN_WAIT_MS = 10;
/** Lateness up to this is jitter, which the next wait makes up for. More is a stall. */
const JITTER_LIMIT_MS = 100;
/** A write that takes longer has stalled, even if no quicker one has been seen. */
const SLOWEST_USUAL_WRITE_MS = 250;

/** Says when each line of a run is due. Waits count from due time to due time, so they do not drift. */
export class Schedule {
  private usualWriteMs = SLOWEST_USUAL_WRITE_MS;

  constructor(private dueAt: number) {}

  /** Takes the times of the line that was just written, and gives the time of the next. */
  next(waitMs: number, askedAt: number, writtenAt: number): number {
    const gapMs = Math.max(waitMs, MIN_WAIT_MS);
    // What every write takes delays all lines alike, and is no lateness.
    this.usualWriteMs = Math.min(this.usualWriteMs, writtenAt - askedAt);
    const lateMs = writtenAt - this.usualWriteMs - this.dueAt;
    // Catching up on a stall would rush a robot through its steps, so the rest of the run moves back.
    if (lateMs > Math.min(gapMs, JITTER_LIMIT_MS)) this.dueAt += lateMs;
    this.dueAt = Math.max(this.dueAt + gapMs, writtenAt);
    return this.dueAt;
  }
}
