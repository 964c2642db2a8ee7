import ipaddr from 'ipaddr.js';
import type { WifiEndpoint } from '../endpoint';
import { LinkError } from '../errors';

type Address = Pick<WifiEndpoint, 'host' | 'port' | 'tls'>;

const LOCAL_RANGES = ['private', 'loopback', 'linkLocal'];
/** Names that no public DNS can answer. */
const LOCAL_NAME = /^[a-z][^.]*$|\.(local|localhost|internal|home\.arpa)$/;

export function isLocalHost(host: string): boolean {
  return ipaddr.IPv4.isValid(host)
    ? LOCAL_RANGES.includes(ipaddr.IPv4.parse(host).range())
    : LOCAL_NAME.test(host);
}

export function httpUrl({ host, port, tls }: Address, path: string): string {
  return `${tls ? 'https' : 'http'}://${host}:${port}${path}`;
}

export function socketUrl(address: Address & Pick<WifiEndpoint, 'path'>): string {
  return httpUrl(address, address.path).replace('http', 'ws');
}

/** The only place where a token is put on the wire, so the only place that must ask for consent. */
export function authorizationHeader(endpoint: WifiEndpoint): Record<string, string> {
  const { token, tls, host, plainTokenAllowed } = endpoint;
  if (!token) return {};
  if (!tls && !plainTokenAllowed && !isLocalHost(host)) throw new LinkError('tokenNeedsConsent');
  return { Authorization: `Bearer ${token}` };
}
