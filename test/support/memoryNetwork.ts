import { Sketch } from '../../dev/boards/sketch';

/** Behaves as React Native's WebSocket on Android, where a close while connecting does nothing. */
class MemorySocket {
  state = 'connecting';

  constructor(network, url, headers) {
    Object.assign(this, { network, url, headers });
    if (network.isInRange) setTimeout(() => this.answerHandshake(), network.roundTripMs);
  }

  answerHandshake() {
    const refusal = this.network.refuseSocket?.(this.headers);
    if (refusal) return this.end(refusal);
    this.state = 'open';
    this.conversation = this.network.sketch.converse((line) => this.print(`${line}\r\n`));
    this.onopen?.({});
  }

  print(data) {
    this.cross(() => this.onmessage?.({ data }));
  }

  send(text) {
    if (this.state === 'connecting') throw new Error('INVALID_STATE_ERR');
    this.cross(() => this.conversation.hear(text.replace(/[\r\n]+$/, '')));
  }

  close() {
    if (this.state === 'open') setTimeout(() => this.end(''), this.network.roundTripMs);
  }

  end(reason) {
    if (!this.network.sockets.delete(this)) return;
    this.state = 'closed';
    this.conversation?.end();
    this.onclose?.({ reason });
  }

  cross(arrive) {
    const { network } = this;
    setTimeout(() => this.state === 'open' && network.isInRange && arrive(), network.roundTripMs / 2);
  }
}

/** A `Network` on which every address is one board in memory, so that no test contacts any host. */
export class MemoryNetwork {
  canSetSocketHeaders = true;
  /** Out of range or without power, nothing is answered and nothing is closed. */
  isInRange = true;
  sockets = new Set();
  /** Hears of each request, as `{ url, headers }`. */
  onRequest = undefined;
  /** May give the native text with which a handshake fails. */
  refuseSocket = undefined;
  /** May give a `Response` to a command in the sketch's place. */
  respond = undefined;
  /** The `Server` header of the answer to a plain request, or null to ignore such requests. */
  serverName = 'ESP32';
  #breakRequests = new Set();

  constructor(sketchOptions = {}, roundTripMs = 16) {
    this.sketch = new Sketch(sketchOptions);
    this.roundTripMs = roundTripMs;
  }

  get received() {
    return this.sketch.received;
  }

  get openHandles() {
    return this.sockets.size + this.#breakRequests.size;
  }

  print(data) {
    for (const socket of this.sockets) socket.print(data);
  }

  dropLink() {
    for (const socket of this.sockets) socket.end('Connection reset');
    for (const breakRequest of this.#breakRequests) breakRequest();
  }

  openSocket(url, headers) {
    this.onRequest?.({ url, headers });
    const socket = new MemorySocket(this, url, headers);
    this.sockets.add(socket);
    return socket;
  }

  get(url, headers, signal) {
    return this.#exchange({ url, headers }, signal, () => {
      const command = new URL(url).searchParams.get('c');
      const { token } = this.sketch.options;
      if (token && headers.Authorization !== `Bearer ${token}`) return new Response(null, { status: 401 });
      const answer = () => (command === '' ? this.sketch.greeting() : this.sketch.answer(command));
      return this.respond?.(command, signal) ?? new Response(answer().join('\n'));
    });
  }

  knock(url, signal) {
    const headers = { server: this.serverName };
    return this.#exchange(
      { url },
      signal,
      () => this.serverName && new Response(null, { status: 400, headers }),
    );
  }

  #exchange(request, signal, answer) {
    this.onRequest?.(request);
    return new Promise((resolve, reject) => {
      let timer;
      const cross = (arrive) => (timer = setTimeout(() => this.isInRange && arrive(), this.roundTripMs / 2));
      const fail = () => {
        clearTimeout(timer);
        // As expo/fetch, which has no AbortError.
        if (this.#breakRequests.delete(fail)) reject(new Error('fetch failed'));
      };
      this.#breakRequests.add(fail);
      signal.addEventListener('abort', fail);
      cross(() => {
        const response = answer();
        if (response) cross(() => this.#breakRequests.delete(fail) && resolve(response));
      });
    });
  }
}
