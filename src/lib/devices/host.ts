import type { TextKey } from '@/i18n/keys';
import { toAsciiDigits } from '../text/parseNumber';

export const PORT_RANGE = { min: 1, max: 65535 };

/** What a Host field says. Only what was typed is present, so the rest of the form keeps its values. */
interface TypedAddress {
  host: string;
  port?: number;
  protocol?: 'ws' | 'http';
  path?: string;
  tls?: boolean;
}

const ADDRESS = /^(?:([a-z][a-z0-9+.-]*):\/\/)?([^/?#]*)([^?#]*)(\?[^#]*)?/i;
const LABEL = /^[a-z0-9_]([a-z0-9_-]{0,61}[a-z0-9_])?$/;
const MAX_HOST_LENGTH = 253;

function hostProblem(host: string): TextKey | undefined {
  if (host === '') return 'devices.host.required';
  if (/\s/.test(host)) return 'devices.host.spaces';
  if (host.includes(',')) return 'devices.host.commas';
  const labels = host.split('.');
  // URL parsers read any name that ends in a number as an IP address, in octal or hex if it looks so.
  if (/^(\d+|0x[0-9a-f]*)$/.test(labels.at(-1) ?? '')) {
    const isIPv4 =
      labels.length === 4 && labels.every((label) => /^\d{1,3}$/.test(label) && Number(label) <= 255);
    if (!isIPv4) return 'devices.host.notIPv4';
    return labels.some((label) => /^0\d/.test(label)) ? 'devices.host.leadingZero' : undefined;
  }
  const isName = host.length <= MAX_HOST_LENGTH && labels.every((label) => LABEL.test(label));
  return isName ? undefined : 'devices.host.notName';
}

/** Reads a host as people paste it: bare, with a port, or as a whole URL. */
export function parseAddress(typed: string): TypedAddress | { problem: TextKey } {
  const text = toAsciiDigits(typed).replace(/。/g, '.').trim();
  const [, typedScheme, authority = '', path = '', query] = ADDRESS.exec(text) ?? [];
  const scheme = typedScheme?.toLowerCase();
  if (scheme && !/^(http|ws)s?$/.test(scheme)) return { problem: 'devices.host.scheme' };
  if (authority.includes('@')) return { problem: 'devices.host.login' };
  if (query) return { problem: 'devices.host.query' };

  const [name = '', typedPort, ...beyond] = authority.toLowerCase().split(':');
  if (beyond.length > 0) return { problem: 'devices.host.ipv6' };
  const address: TypedAddress = { host: name.replace(/\.$/, '') };
  const problem = hostProblem(address.host);
  if (problem) return { problem };

  if (scheme) {
    const tls = scheme === 'https' || scheme === 'wss';
    address.protocol = scheme.startsWith('ws') ? 'ws' : 'http';
    address.port = tls ? 443 : 80;
    if (tls) address.tls = true;
  }
  if (typedPort !== undefined) {
    address.port = /^\s*\d+$/.test(typedPort) ? Number(typedPort) : 0;
    if (address.port < PORT_RANGE.min || address.port > PORT_RANGE.max)
      return { problem: 'devices.host.port' };
  }
  if (address.protocol === 'http')
    return /^(\/(cmd\/?)?)?$/.test(path) ? address : { problem: 'devices.host.httpPath' };
  return path.length > 1 ? { ...address, path } : address;
}
