import { once } from 'node:events';
import { createServer } from 'node:http';
import sirv from 'sirv';

/** Serves an exported web build on loopback. */
export async function serveSite(folder) {
  const server = createServer(sirv(folder, { single: true }));
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    stop() {
      server.close();
      server.closeAllConnections();
    },
  };
}
