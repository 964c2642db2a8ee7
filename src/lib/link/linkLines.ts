import { hmac } from '@noble/hashes/hmac.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, utf8ToBytes } from '@noble/hashes/utils.js';
import { clamp } from '../numbers';

// The lines by which a board opts into more than plain commands. docs/protocol.md describes them.

export const PING_LINE = '#ping';

const MIN_PING_INTERVAL_MS = 100;
const MAX_PING_INTERVAL_MS = 60_000;

export type LinkLine =
  | { type: 'hello'; pingIntervalMs: number }
  | { type: 'auth'; nonce: string }
  | { type: 'pong' | 'stopped' | 'denied' };

/** Any other line that starts with `#` is the board's own text. */
export function parseLinkLine(text: string): LinkLine | undefined {
  if (!text.includes('#')) return undefined;
  const [, word, argument] = /^\s*#([a-z]+)(?:\s+(\S+))?\s*$/.exec(text) ?? [];
  if (argument === undefined) {
    return word === 'pong' || word === 'stopped' || word === 'denied' ? { type: word } : undefined;
  }
  if (word === 'auth') return { type: 'auth', nonce: argument };
  if (word !== 'hello' || !/^\d+$/.test(argument)) return undefined;
  const pingIntervalMs = clamp(Number(argument), MIN_PING_INTERVAL_MS, MAX_PING_INTERVAL_MS);
  return { type: 'hello', pingIntervalMs };
}

/** Shows that we know the token without sending it. */
export function proofLine(token: string, nonce: string): string {
  return `#auth ${bytesToHex(hmac(sha256, utf8ToBytes(token), utf8ToBytes(nonce)))}`;
}
