import { clamp } from '../numbers';
import { LETTERS } from './key';

export const MAX_UNIT_LENGTH = 12;
export const MAX_DECIMALS = 6;

export interface Quantity {
  value: number;
  /** As printed, or empty. */
  unit: string;
  /** How many the board printed. */
  decimals: number;
}

const NUMBER = /^[+-]?(?:\d+(?:\.\d+)?|\.\d+)(?:e[+-]?\d+)?/i;
const UNIT = new RegExp(`^[${LETTERS}°%‰/](?:[${LETTERS}°%/²³·]|\\^\\d)*$|^(?:\\S+/)?[ck]?[ms][23]$`);
const COMMON_UNIT =
  /^(?:[°%*].*|[CFK]|deg(?:rees)?[CF]?|celsius|fahrenheit|[mkuµμ]?(?:[VAWgsmlT]|Wh|Ah|Hz|Pa|bar|ohms?|Ω)|cm|in|inch(?:es)?|ft|hPa|psi|lu?x|pp[mb]|[rb]pm|dBm?|RH|bytes|\S{1,3}\/[smh](?:in|\^?[23²³])?)$/i;
/** The rest of a hexadecimal number, such as `0xAB`, `12EF` or a card's `93 AB`. */
const HEX_TAIL = /^(?:x[\da-fA-F]+$|\s*[A-F]{2,}\b|[a-f]{2,}$|[eE]$)/;
/** What follows the first number in `22.1°C 71.8°F` or `12 cm, 4.7 in`. */
const SAME_IN_OTHER_UNIT =
  /^\s*(°?[CF]|[cm]m|in(?:ch|ches)?)[\s,/|~]+-?[\d.]+ ?(°?[CFK]|[cm]m|in(?:ch|ches)?)$/;
/** Sketches spell the degree sign in many ways, and one saved as Latin-1 sends a byte that is not UTF-8. */
const DEGREES = /(?:Â?[°º˚*\ufffd]|deg(?:rees?)?\.?) ?(?:(C)(?:elsius)?|(F)(?:ahrenheit)?)\b/gi;

export const startsWithNumber = (text: string) => NUMBER.test(text);
export const isCommonUnit = (word: string) => COMMON_UNIT.test(tidyUnit(word));

export function tidyUnit(text: string): string {
  return text
    .replace(/[℃℉％]/g, (sign) => sign.normalize('NFKC'))
    .replace(DEGREES, (_, celsius?: string) => (celsius ? '°C' : '°F'));
}

/** One number and its unit. A list, a date, an address, a decimal comma or a sentence is none. */
export function parseQuantity(text: string): Quantity | undefined {
  const number = NUMBER.exec(text)?.[0];
  if (number === undefined) return undefined;
  const value = Number(number);
  const unit = number === text ? '' : unitIn(text.slice(number.length));
  // Beyond this a number has lost digits, so it is an identifier or an overflow.
  if (unit === undefined || Math.abs(value) > Number.MAX_SAFE_INTEGER) return undefined;
  // Arduino prints a small negative number as -0.00.
  return { value: value || 0, unit, decimals: decimalsIn(number) };
}

function decimalsIn(number: string): number {
  const [digits = '', exponent = 0] = number.split(/e/i);
  return clamp((digits.split('.')[1]?.length ?? 0) - Number(exponent), 0, MAX_DECIMALS);
}

function unitIn(afterNumber: string): string | undefined {
  if (HEX_TAIL.test(afterNumber) && !isCommonUnit(afterNumber.trim())) return undefined;
  const [text = '', remark = ''] = tidyUnit(afterNumber).split(/[()[\]]/);
  const [, first, second] = SAME_IN_OTHER_UNIT.exec(text) ?? [];
  if (first !== second) return first;

  const [phrase = '', ...later] = text.split(/[,;|]/);
  const [unit = '', ...words] = phrase
    .trim()
    .replace(/[.!]+$/, '')
    .split(/\s+/);
  if (/\d/.test([...words, ...later].join(''))) return undefined;
  if (unit === '') return remark.length <= MAX_UNIT_LENGTH && isCommonUnit(remark) ? remark : '';
  const isSentence = words.length > 0 && !isCommonUnit(unit);
  return unit.length <= MAX_UNIT_LENGTH && UNIT.test(unit) && !isSentence ? unit : undefined;
}
