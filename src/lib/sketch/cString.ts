import { utf8ToBytes } from '@noble/hashes/utils.js';

function escapeByte(byte: number): string {
  // Octal, because a hex escape would swallow any digits that follow it.
  if (byte < 0x20 || byte > 0x7e) return `\\${byte.toString(8).padStart(3, '0')}`;
  // Two question marks can start a trigraph.
  return String.fromCharCode(byte).replace(/["\\?]/, '\\$&');
}

/** A C string literal that holds exactly this text, in ASCII so that no mail app or editor can spoil it. */
export function cString(text: string): string {
  return `"${Array.from(utf8ToBytes(text), escapeByte).join('')}"`;
}
