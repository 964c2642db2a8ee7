export type Socket = Pick<WebSocket, 'binaryType' | 'onopen' | 'onmessage' | 'onclose' | 'send' | 'close'>;
export type Reply = Pick<Response, 'status' | 'type' | 'headers' | 'body'>;

/** The phone's or the browser's way onto the network. */
export interface Network {
  /** Browsers cannot add headers to a WebSocket handshake. */
  readonly canSetSocketHeaders: boolean;
  openSocket(url: string, headers?: Record<string, string>): Socket;
  /** A GET that no cache answers and that follows no redirect. */
  get(url: string, headers: Record<string, string>, signal: AbortSignal): Promise<Reply>;
  /** A bare GET that succeeds on any answer, even one that we may not read. */
  knock(url: string, signal: AbortSignal): Promise<Reply>;
}
