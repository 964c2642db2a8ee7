import * as v from 'valibot';
import { epochMsSchema } from '../epoch';

export const MAX_TERMINAL_LINES = 500;

export const terminalLineSchema = v.object({
  id: v.number(),
  dir: v.picklist(['tx', 'rx']),
  text: v.string(),
  at: epochMsSchema,
});

export type TerminalLine = v.InferOutput<typeof terminalLineSchema>;

/** Control bytes, and the invisible characters that would hide or reorder text. */
const INVISIBLE = /([\u0000-\u001f\u007f-\u009f\u061c\u200b\u200e\u200f\u2028-\u202e\u2066-\u2069\ufeff]+)/;

/** Splits a line into plain text, at even places, and invisible characters spelled as in C, at odd ones. */
export function visibleParts(text: string): string[] {
  return text.split(INVISIBLE).map((part, index) => (index % 2 ? [...part].map(spell).join('') : part));
}

function spell(character: string): string {
  if (character === '\t') return '\\t';
  const hex = character.charCodeAt(0).toString(16).toUpperCase();
  return hex.length > 2 ? `\\u${hex.padStart(4, '0')}` : `\\x${hex.padStart(2, '0')}`;
}

export function logAsText(lines: readonly TerminalLine[], formatTime: (at: number) => string): string {
  return lines
    .map(({ at, dir, text }) => `${formatTime(at)} ${dir} ${visibleParts(text).join('')}`)
    .join('\n');
}
