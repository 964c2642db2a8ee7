import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import { connect, type AddressInfo, type Socket } from 'node:net';
import { WebSocketServer, type WebSocket } from 'ws';
import { sensorLines, Sketch, type SketchOptions } from './sketch';

const LOOPBACK = '127.0.0.1';
const REPLY_HEADERS = {
  'Access-Control-Allow-Origin': '*',
  'Access-Control-Allow-Headers': 'Authorization',
  'Cache-Control': 'no-store',
  'Content-Type': 'text/plain',
};

/** An ESP board as a real server on loopback, with WebSocket and `/cmd` on one port. */
export class WifiBoard {
  readonly host = LOOPBACK;
  readonly sketch: Sketch;
  readonly requests: Pick<IncomingMessage, 'method' | 'url' | 'headers'>[] = [];
  /** WebSocket messages exactly as they came, with their line endings. */
  readonly messages: string[] = [];
  /** Answers a `/cmd` request in the sketch's place by returning true. */
  intercept?: (command: string, response: ServerResponse) => boolean | void;
  port = 0;

  private hasPower = true;
  private unsent: string[] = [];
  private readonly sockets = new Set<Socket>();
  /** Those on which a command came while the board was off. */
  private readonly unheard = new WeakSet<Socket>();
  private readonly webSockets = new WebSocketServer({ noServer: true });
  private readonly server = createServer((request, response) => this.serve(request, response));

  private constructor(options: SketchOptions) {
    this.sketch = new Sketch(options);
    this.server.on('connection', (socket) => {
      this.sockets.add(socket);
      socket.on('error', () => socket.destroy()).on('close', () => this.sockets.delete(socket));
    });
    this.server.on('upgrade', (request, socket, head) => {
      if (this.notice(request))
        this.webSockets.handleUpgrade(request, socket, head, (client) => this.converse(client));
    });
  }

  static async start(options: SketchOptions = {}, port = 0): Promise<WifiBoard> {
    const board = new WifiBoard(options);
    await once(board.server.listen(port, LOOPBACK), 'listening');
    board.port = (board.server.address() as AddressInfo).port;
    return board;
  }

  get received(): string[] {
    return this.sketch.received;
  }

  /** One WebSocket message, as given. With no client there, it goes with the next HTTP reply. */
  print(data: string | Uint8Array): void {
    if (!this.hasPower) return;
    if (this.webSockets.clients.size === 0) this.unsent.push(Buffer.from(data).toString());
    for (const client of this.webSockets.clients) client.send(data);
  }

  /** Goes silent and closes nothing, as a board without power does. */
  powerOff(): void {
    this.hasPower = false;
    this.unsent = [];
    for (const client of this.webSockets.clients) client.removeAllListeners('message').pause();
  }

  /** Nothing that was sent while the board was off reaches the sketch. */
  async powerOn(): Promise<void> {
    // Connections are accepted in order, so once this one has closed, none from before is still waiting.
    await new Promise((resolve) =>
      connect(this.port, LOOPBACK).on('error', resolve).on('close', resolve).end(),
    );
    // A client sends its request again when a socket is reset, so those are left to time out.
    for (const socket of this.sockets) if (!this.unheard.has(socket)) socket.destroy();
    this.hasPower = true;
  }

  dropLink(): void {
    for (const socket of this.sockets) socket.destroy();
  }

  async stop(): Promise<void> {
    const closed = new Promise((resolve) => this.server.close(resolve));
    this.dropLink();
    await closed;
  }

  private notice({ method, url, headers }: IncomingMessage): boolean {
    if (this.hasPower) this.requests.push({ method, url, headers });
    return this.hasPower;
  }

  private converse(client: WebSocket): void {
    const conversation = this.sketch.converse((line) => this.hasPower && client.send(`${line}\r\n`));
    client.on('error', () => client.terminate()).on('close', conversation.end);
    client.on('message', (data: Buffer) => {
      this.messages.push(data.toString());
      conversation.hear(data.toString().replace(/[\r\n]+$/, ''));
    });
  }

  private serve(request: IncomingMessage, response: ServerResponse): void {
    const { pathname, searchParams } = new URL(request.url ?? '/', `http://${LOOPBACK}`);
    const { token, readingIntervalMs } = this.sketch.options;
    const command = searchParams.get('c') ?? '';
    if (!this.hasPower && command) this.unheard.add(request.socket);
    if (!this.notice(request)) return;
    const reply = (status: number, lines: string[] = []) =>
      void response.writeHead(status).end(lines.join('\n'));
    if (pathname !== '/cmd') return reply(404);

    response.setHeaders(new Map(Object.entries(REPLY_HEADERS)));
    if (request.method === 'OPTIONS') return reply(204);
    if (token && request.headers.authorization !== `Bearer ${token}`) return reply(401);
    if (this.intercept?.(command, response)) return;
    const answer = command === '' ? this.sketch.greeting() : this.sketch.answer(command);
    reply(200, [...answer, ...this.unsent.splice(0), ...(readingIntervalMs ? sensorLines() : [])]);
  }
}
