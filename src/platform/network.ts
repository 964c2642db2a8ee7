import { fetch } from 'expo/fetch';
import type { Network, Socket } from '@/lib/link/wifi/network';

/** React Native's WebSocket takes a third argument, which the DOM's types do not know. */
const PhoneWebSocket = WebSocket as unknown as new (
  url: string,
  protocols: null,
  options: { headers?: Record<string, string> },
) => Socket;

const FRESH_EVERY_TIME = {
  // expo/fetch ignores the `cache` option, and both systems keep an HTTP cache.
  'Cache-Control': 'no-cache, no-store',
  // Android silently sends a request again when a reused connection fails, which would repeat a command.
  Connection: 'close',
};

const get: Network['get'] = (url, headers, signal) =>
  fetch(url, {
    headers: { ...headers, ...FRESH_EVERY_TIME },
    redirect: 'manual',
    credentials: 'omit',
    signal,
  });

export const network: Network = {
  canSetSocketHeaders: true,
  openSocket: (url, headers) => new PhoneWebSocket(url, null, { headers }),
  get,
  knock: (url, signal) => get(url, {}, signal),
};
