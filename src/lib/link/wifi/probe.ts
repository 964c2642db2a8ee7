import { bestEffort } from '../deadline';
import type { WifiEndpoint } from '../endpoint';
import type { ProbeAnswer } from '../powerWatch';
import { httpUrl } from './address';
import type { Network } from './network';

const PROBE_LIMIT_MS = 2500;
/** arduinoWebSockets tells its sketch that a client left after each plain request. */
const DELICATE_SERVER = /arduino-websocket/i;

/** Asks whether a board has power, with no command and no token. */
export async function probeBoard(
  network: Network,
  endpoint: WifiEndpoint,
  stopped: AbortSignal,
): Promise<ProbeAnswer> {
  const request = new AbortController();
  const abort = () => request.abort();
  stopped.addEventListener('abort', abort);
  const reply = await bestEffort(network.knock(httpUrl(endpoint, '/'), request.signal), PROBE_LIMIT_MS);
  const server = reply?.headers.get('server') ?? '';
  stopped.removeEventListener('abort', abort);
  abort();
  if (!reply) return 'silent';
  return DELICATE_SERVER.test(server) ? 'delicate' : 'alive';
}
