import { concatBytes } from '@noble/hashes/utils.js';
import type { WifiEndpoint } from '../endpoint';
import { LinkError, type LinkErrorCode } from '../errors';
import { MAX_MESSAGE_BYTES } from '../lineReader';
import { BaseTransport } from '../transport';
import { authorizationHeader, httpUrl } from './address';
import type { Network, Reply } from './network';

const BODY_LIMIT_MS = 1000;
/** The board has the command once its headers are here, so a release need not wait for a slow body. */
const HURRIED_BODY_LIMIT_MS = 50;

function failureOf({ status, type }: Reply): LinkErrorCode | undefined {
  if (status === 401 || status === 403) return 'accessRefused';
  if (status === 404) return 'httpNotFound';
  // A proxy or tunnel answering for a board that it cannot reach.
  if (status >= 502 && status <= 504) return 'unreachable';
  if (status >= 500) return 'httpServerError';
  if (status >= 400) return 'httpRejected';
  return status >= 300 || type === 'opaqueredirect' ? 'httpRedirect' : undefined;
}

interface Exchange {
  request: AbortController;
  isHurried: boolean;
  bodyTimer?: ReturnType<typeof setTimeout>;
}

export class HttpTransport extends BaseTransport {
  readonly kind = 'http';
  private exchange?: Exchange;

  constructor(
    private readonly network: Network,
    private readonly endpoint: WifiEndpoint,
  ) {
    super();
  }

  async write(line: string): Promise<void> {
    const failure = await this.send(line.replace(/[\r\n]+$/, ''));
    if (failure === 'accessRefused') this.drop(failure);
    if (failure) throw new LinkError(failure);
  }

  /** Each line has a request of its own, so a lost one costs only itself. */
  override abandonWrite(): void {
    this.exchange?.request.abort();
  }

  hurry(): void {
    const { exchange } = this;
    if (!exchange || exchange.isHurried) return;
    exchange.isHurried = true;
    if (exchange.bodyTimer !== undefined) limitBody(exchange);
  }

  protected async open(): Promise<void> {
    const failure = await this.send('');
    // Many sketches answer an empty command with 400 or 500, and obey a real one.
    if (failure && failure !== 'httpRejected' && failure !== 'httpServerError') throw new LinkError(failure);
  }

  protected close(): void {
    this.abandonWrite();
  }

  private async send(command: string): Promise<LinkErrorCode | undefined> {
    this.throwIfClosed();
    const url = httpUrl(this.endpoint, `/cmd?c=${encodeURIComponent(command)}`);
    const headers = authorizationHeader(this.endpoint);
    const exchange: Exchange = { request: new AbortController(), isHurried: false };
    this.exchange = exchange;
    const reply = await this.network.get(url, headers, exchange.request.signal).catch(() => undefined);
    if (!reply) return 'unreachable';
    const failure = failureOf(reply);
    // An error page is not the sketch speaking, and must not become readings.
    if (failure) exchange.request.abort();
    else await this.readBody(reply, exchange);
    return failure;
  }

  private async readBody(reply: Reply, exchange: Exchange): Promise<void> {
    const body = reply.body?.getReader();
    if (!body) return;
    const chunks: Uint8Array[] = [];
    let size = 0;
    let complete = false;
    limitBody(exchange);
    try {
      while (!complete && size <= MAX_MESSAGE_BYTES) {
        const { done, value } = await body.read();
        complete = done;
        if (value) chunks.push(value);
        size += value?.length ?? 0;
      }
    } catch {
      if (!exchange.isHurried) this.warn('replyStalled');
    }
    clearTimeout(exchange.bodyTimer);
    exchange.bodyTimer = undefined;
    if (!complete) exchange.request.abort();
    this.reader.pushMessage(concatBytes(...chunks), complete);
  }
}

function limitBody(exchange: Exchange): void {
  clearTimeout(exchange.bodyTimer);
  const limitMs = exchange.isHurried ? HURRIED_BODY_LIMIT_MS : BODY_LIMIT_MS;
  exchange.bodyTimer = setTimeout(() => exchange.request.abort(), limitMs);
}
