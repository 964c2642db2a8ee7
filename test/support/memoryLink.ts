import { Link } from '@/lib/link/link';
import { MemoryTransport } from './memoryTransport';

/** A real Link, connected to a board in memory. `traits` are set on the transport, such as `writeMs`. */
export async function connectedLink(traits = {}) {
  const transports = [];
  const link = new Link({
    lineEnding: () => '\n',
    routeTo() {
      transports.push(Object.assign(new MemoryTransport(), traits));
      return { transport: transports.at(-1) };
    },
  });
  await link.connect({ transport: 'ble', bleId: 'memory' });
  return { link, transport: transports[0], transports };
}
