import { LinkError } from '@/lib/link/errors';
import { BaseTransport } from '@/lib/link/transport';

const pause = (ms) => (ms > 0 ? new Promise((resolve) => setTimeout(resolve, ms)) : undefined);

/** A board in memory, for unit tests. */
export class MemoryTransport extends BaseTransport {
  kind = 'ws';
  /** The lines that arrived, without their endings. */
  written = [];
  writeMs = 0;
  /** A `LinkErrorCode` to refuse the connection with, or `silence` never to answer. */
  connectFault = undefined;

  async open() {
    if (this.connectFault === 'silence') await new Promise(() => {});
    if (this.connectFault) throw new LinkError(this.connectFault);
  }

  close() {
    clearInterval(this.printer);
  }

  async write(line) {
    await pause(this.writeMs);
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
