import { LinkError } from '@/lib/link/errors';
import { BaseTransport } from '@/lib/link/transport';

const pause = (ms) => (ms > 0 ? new Promise((resolve) => setTimeout(resolve, ms)) : undefined);

async function suffer(fault) {
  if (fault === 'silence') await new Promise(() => {});
  if (fault) throw new LinkError(fault);
}

/** A board in memory, for unit tests. */
export class MemoryTransport extends BaseTransport {
  kind = 'ws';
  /** The lines that arrived, without their endings. */
  written = [];
  writeMs = 0;
  /** A `LinkErrorCode` to refuse the connection with, or `silence` never to answer. */
  connectFault = undefined;
  /** For the next writes in turn: a `LinkErrorCode` to fail with, or `silence` to hang. */
  writeFaults = [];

  open() {
    return suffer(this.connectFault);
  }

  close() {
    clearInterval(this.printer);
  }

  async write(line) {
    await pause(this.writeMs);
    if (this.writeFaults.length > 0) await suffer(this.writeFaults.shift());
    this.throwIfClosed();
    this.written.push(line.trimEnd());
  }

  print(text) {
    this.reader.pushMessage(new TextEncoder().encode(text));
  }

  printEvery(intervalMs, text = 'temp=23.4') {
    this.printer = setInterval(() => this.print(text), intervalMs);
  }

  dropLink(code = 'connectionLost') {
    this.drop(code);
  }
}
