import type { Network } from '@/lib/link/wifi/network';

const PLAIN: RequestInit = { cache: 'no-store', credentials: 'omit', referrerPolicy: 'no-referrer' };

export const network: Network = {
  canSetSocketHeaders: false,
  openSocket: (url) => new WebSocket(url),
  get: (url, headers, signal) => fetch(url, { ...PLAIN, headers, redirect: 'manual', signal }),
  knock: (url, signal) => fetch(url, { ...PLAIN, mode: 'no-cors', signal }),
};
