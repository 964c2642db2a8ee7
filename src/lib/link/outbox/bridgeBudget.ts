/** 9600 baud carries 960 bytes a second, and a bridge drops what its small buffer cannot hold. */
const BRIDGE_BYTES_PER_SECOND = 700;
/** Kept free in every second, so that a release finds room at once. */
const RELEASE_RESERVE_BYTES = 40;
/** What a bridge is trusted to hold while its wire catches up. */
const BUFFER_BYTES = 64;
const WINDOW_MS = 1000;

const wireMs = (bytes: number) => (bytes * WINDOW_MS) / BRIDGE_BYTES_PER_SECOND;

/** Paces writes to a serial bridge such as the HM-10. */
export class BridgeBudget {
  private recent: { at: number; bytes: number }[] = [];
  private drainedAt = 0;

  /** The earliest time for a write. A release waits only for room in the buffer, not for an idle wire. */
  allowedAt(bytes: number, isRelease: boolean): number {
    const limit = BRIDGE_BYTES_PER_SECOND - (isRelease ? 0 : RELEASE_RESERVE_BYTES);
    let excess = this.recent.reduce((sum, write) => sum + write.bytes, bytes - limit);
    let roomAt = 0;
    for (const write of this.recent) {
      if (excess <= 0) break;
      excess -= write.bytes;
      roomAt = write.at + WINDOW_MS;
    }
    const headStartMs = isRelease ? wireMs(Math.max(0, BUFFER_BYTES - bytes)) : 0;
    return Math.max(roomAt, this.drainedAt - headStartMs);
  }

  spend(bytes: number, now: number): void {
    this.recent = this.recent.filter((write) => write.at > now - WINDOW_MS);
    this.recent.push({ at: now, bytes });
    this.drainedAt = Math.max(now, this.drainedAt) + wireMs(bytes);
  }
}
