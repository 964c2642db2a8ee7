import * as v from 'valibot';
import { packMessage } from '../text/message';
import { toAsciiDigits } from '../text/parseNumber';

const MAX_KEY_LENGTH = 48;

/** The letters of every script, for use inside a character class. Far smaller in a bundle than `\p{L}`. */
export const LETTERS = 'a-zA-Z\\u00b5\\u00c0-\\u1fff\\u2126\\u3040-\\ud7ff';

const KEY = new RegExp(`^(?=.*[${LETTERS}])[\\w${LETTERS}][\\w${LETTERS} .#%°*^/()[\\]+-]*$`);

/** One spelling for all the ways to print or type a key. */
export function normaliseKey(name: string): string {
  // Lower case can leave marks uncomposed, and such a key would change when it is read back.
  return toAsciiDigits(name).toLowerCase().normalize('NFC').replace(/\s+/g, ' ').trim();
}

export function isKey(key: string): boolean {
  return key.length <= MAX_KEY_LENGTH && KEY.test(key);
}

/** A key as someone typed it. Its output is the key that the parser gives for the same name. */
export const readingKeySchema = v.pipe(
  v.string(),
  v.transform((typed) => normaliseKey(typed).replace(/ ?[=:]$/, '')),
  v.nonEmpty(packMessage('validation.required')),
  v.maxLength(MAX_KEY_LENGTH, packMessage('validation.tooLong', { max: MAX_KEY_LENGTH })),
  v.check(isKey, packMessage('readings.form.keyInvalid')),
);
