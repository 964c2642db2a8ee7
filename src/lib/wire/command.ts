import * as v from 'valibot';
import { packMessage } from '../text/message';
import { toAsciiDigits } from '../text/parseNumber';

export const MAX_COMMAND_LENGTH = 120;

export const LINE_ENDINGS = { none: '', lf: '\n', crlf: '\r\n' } as const;
export type LineEnding = keyof typeof LINE_ENDINGS;

const NOT_PRINTABLE = /[^\x20-\x7e]/u;

/** Undoes what keyboards and web pages do to ASCII: curled quotes, long dashes, wide letters. */
function straighten(typed: string): string {
  // Thousands of stored commands pass through here at start-up.
  if (!NOT_PRINTABLE.test(typed)) return typed.trim();
  return toAsciiDigits(typed)
    .replace(/[‘’‚]/g, "'")
    .replace(/[“”„]/g, '"')
    .replace(/[–−]/g, '-')
    .replace(/—/g, '--')
    .trim();
}

function nameUnprintable(command: string): string {
  const character = NOT_PRINTABLE.exec(command)?.[0] ?? '';
  if (/[\p{L}\p{N}\p{P}\p{S}]/u.test(character)) return character;
  return `U+${(character.codePointAt(0) ?? 0).toString(16).toUpperCase().padStart(4, '0')}`;
}

/** A command or template that may be left empty. */
export const optionalCommandSchema = v.pipe(
  v.string(),
  v.transform(straighten),
  v.maxLength(MAX_COMMAND_LENGTH, packMessage('validation.tooLong', { max: MAX_COMMAND_LENGTH })),
  v.check(
    (command) => !NOT_PRINTABLE.test(command),
    ({ input }) => packMessage('validation.notAscii', { character: nameUnprintable(input) }),
  ),
);

export const commandSchema = v.pipe(
  optionalCommandSchema,
  v.nonEmpty(packMessage('validation.commandRequired')),
);
