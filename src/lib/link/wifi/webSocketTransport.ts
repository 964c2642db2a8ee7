import type { WifiEndpoint } from '../endpoint';
import { LinkError } from '../errors';
import { MAX_MESSAGE_BYTES } from '../lineReader';
import { BaseTransport } from '../transport';
import { authorizationHeader, socketUrl } from './address';
import type { Network, Socket } from './network';

// Phones report a refused handshake only as text. The whole phrase is matched, since a port can hold 401.
const REFUSED_HANDSHAKE = /(?:response code from server:? |response but was ')(40[13])/;

const encoder = new TextEncoder();

export class WebSocketTransport extends BaseTransport {
  readonly kind = 'ws';
  override acknowledgesWrites = false;
  private socket?: Socket;

  constructor(
    private readonly network: Network,
    private readonly endpoint: WifiEndpoint,
  ) {
    super();
  }

  async write(line: string): Promise<void> {
    this.throwIfClosed();
    this.socket?.send(line);
  }

  protected async open(): Promise<void> {
    let result = await this.shakeHands();
    // The token goes in a header only to a server that has asked for it that way.
    if (result === '401' && this.endpoint.token && this.network.canSetSocketHeaders) {
      this.throwIfClosed();
      result = await this.shakeHands(authorizationHeader(this.endpoint));
    }
    if (result !== 'open') throw new LinkError(result === 'closed' ? 'unreachable' : 'accessRefused');
  }

  protected close(): void {
    const { socket } = this;
    if (!socket) return;
    socket.onmessage = null;
    // Android ignores a close while connecting, so a socket that opens late is closed again.
    socket.onopen = () => socket.close();
    socket.close();
  }

  /** Gives `open`, `closed`, or the status with which the handshake was refused. */
  private shakeHands(headers?: Record<string, string>): Promise<string> {
    return new Promise((resolve) => {
      const socket = this.network.openSocket(socketUrl(this.endpoint), headers);
      this.socket = socket;
      socket.binaryType = 'arraybuffer';
      socket.onmessage = ({ data }: { data: string | ArrayBuffer }) => this.reader.pushMessage(toBytes(data));
      socket.onclose = ({ reason }) => resolve(REFUSED_HANDSHAKE.exec(reason)?.[1] ?? 'closed');
      socket.onopen = () => {
        socket.onclose = () => this.drop('connectionLost');
        resolve('open');
      };
    });
  }
}

function toBytes(data: string | ArrayBuffer): Uint8Array {
  return typeof data === 'string'
    ? encoder.encode(data.slice(0, MAX_MESSAGE_BYTES + 1))
    : new Uint8Array(data);
}
