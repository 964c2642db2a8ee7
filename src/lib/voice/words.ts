import type { LanguageCode } from '@/i18n/languages';
import { LETTERS } from '../readings/key';
import { toAsciiDigits } from '../text/parseNumber';
import { replaceHanNumbers, ZERO_TO_TEN } from './numberWords';

/** Spellings that differ between a keyboard and a recogniser, applied in order to decomposed lower case. */
const FOLDS: readonly (readonly [RegExp, string])[] = [
  // Stress accents, and the dot of Turkish İ. Marks that make another letter stay: ö, ñ, ş, й.
  [/[\u0300-\u0302\u0307]/g, ''],
  [/ı/g, 'i'],
  [/ß/g, 'ss'],
  [/œ/g, 'oe'],
  [/е\u0308/g, 'е'], // Russian ё
  // Arabic vowel signs, hamza and stretching, and two final letters that are written either way.
  [/[\u064b-\u065f\u0670\u0640]/g, ''],
  [/ى/g, 'ي'],
  [/ة/g, 'ه'],
  [/[‘’ʼ`]/g, "'"],
  // An elided French or Italian article is a word of its own: l'éclairage.
  [/(^|\s)(l|d|un|qu|[a-z]{1,3}ll)'(?=[aeiouh])/g, '$1$2 '],
  [/[‐−]/g, '-'],
  // Arabic and Japanese punctuation, which Unicode places among the letters.
  [/[\u0600-\u061f\u066a\u06d4・]/g, ' '],
  [/(\d)[,٫](?=\d)/g, '$1.'],
  // Only after a space is a hyphen a minus sign: relay-1.
  [/(\S)-(?=\d)/g, '$1 '],
  // Other apostrophes and hyphens join, so "anti-clockwise" holds no "clockwise".
  [/'|-(?!\d)|[\u00ad\u200c\u200d]/g, ''],
];

const KATAKANA = /[ァ-ヶ]/g;
const KATAKANA_TO_HIRAGANA = -0x60;
/** Korean's "please" is correct with or without a space before it. */
const KOREAN_PLEASE = /줘|주세요/g;
/** Kana and Han are written without spaces, so each character counts as a word. */
const UNSPACED = /[\u3005\u3041-\u30ff\u3400-\u9fff]/g;
const WORD = new RegExp(`-?\\d+(\\.\\d+)*|[${LETTERS}]+`, 'g');

function splitWords(text: string): string[] {
  const decomposed = toAsciiDigits(text).toLowerCase().normalize('NFD');
  const folded = FOLDS.reduce((result, [from, to]) => result.replace(from, to), decomposed).normalize('NFC');
  const spaced = replaceHanNumbers(folded)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) + KATAKANA_TO_HIRAGANA))
    .replace(KOREAN_PLEASE, ' $&')
    .replace(UNSPACED, ' $& ');
  return spaced.match(WORD) ?? [];
}

export function hasWords(text: string): boolean {
  return splitWords(text).length > 0;
}

/**
 * Makes a function that gives a text's words in one spelling, without case or punctuation. Two texts say
 * the same if their words are equal when joined, so "back light" is "backlight". A number ends in `#`,
 * which keeps "1 0" from being "10".
 */
export function createWordReader(language: LanguageCode): (text: string) => string[] {
  const numbers = new Map(
    splitWords(ZERO_TO_TEN[language] ?? '').map((word, value) => [word, String(value)]),
  );
  return (text) => splitWords(text).map((word) => (numbers.get(word) ?? word).replace(/\d$/, '$&#'));
}
