const BYTE_MS = 1000 / 960;
const BUFFER_BYTES = 128;

/** The 9600-baud wire behind a serial bridge, which drops what its buffer cannot hold. */
export class SerialWire {
  lostBytes = 0;
  private readonly waiting: Uint8Array[] = [];
  private idleAt = 0;

  constructor(private readonly deliver: (bytes: Uint8Array) => void) {}

  send(bytes: Uint8Array): void {
    const now = performance.now();
    const buffered = Math.floor(Math.max(0, this.idleAt - now) / BYTE_MS);
    const kept = bytes.subarray(0, Math.max(0, BUFFER_BYTES - buffered));
    this.lostBytes += bytes.length - kept.length;
    this.idleAt = Math.max(now, this.idleAt) + kept.length * BYTE_MS;
    // Timers of different lengths may fire out of order, and bytes on a wire may not.
    this.waiting.push(kept);
    setTimeout(() => this.deliver(this.waiting.shift() ?? kept), Math.ceil(this.idleAt - now));
  }
}
