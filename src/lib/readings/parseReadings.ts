import { isKey, LETTERS, normaliseKey } from './key';
import { jsonPairs, textPairs, type Pair } from './pairs';
import { isCommonUnit, parseQuantity, tidyUnit, type Quantity } from './quantity';

export interface Reading extends Quantity {
  key: string;
  /** The key as the board spelled it. */
  name: string;
}

const COLOUR_CODE = /\u001b\[[\d;]*m/g;
/** An HTTP sketch may answer with a page. */
const HTML_TAG = /<\/?[a-z]+\d?(?: [^<>]*["'])? ?\/?>/gi;
/** An HM-10 answering an AT command. */
const MODULE_REPLY = /^OK\+[a-z]+:/i;
/** A log's tags, a counter or a timestamp, a bullet, an emoji or Teleplot's `>`. */
const BEFORE_NAME = new RegExp(`^(?:\\[[^\\]]*\\]|[\\d./-]+[\\]\\s]|[^\\w/${LETTERS}])+`);
const UNIT_IN_NAME = /^(.+?) ?[([]([^()[\]]{1,10})[)\]]$/;
/** `Alarm at 12:30` is no reading named `Alarm at 12`. */
const TIME_OF_DAY = /(?:\s|-\d\dT)[0-2]?\d:[0-5]\d(?![\d:]|\.\d)/g;
/** What follows such a name is a port or a line number. */
const HOST_OR_FILE = /\d\.\d+\.\d+$|\.(?:local|lan|com|org|net|io|cpp|ino)$/;

/** The readings in one line from a board. Whatever could mean two things gives none. */
export function parseReadings(line: string): Reading[] {
  const text = line
    .replace(COLOUR_CODE, '')
    .replace(/[：＝，；\u00a0\u202f\u3000]/g, (sign) => sign.normalize('NFKC'))
    .replace(/−/g, '-')
    .replace(HTML_TAG, '\t')
    .replace(/&deg;/g, '°')
    .replace(/§/g, ' ')
    .trim();
  return pairsIn(text).flatMap((pair) => readingOf(pair) ?? []);
}

function pairsIn(text: string): Pair[] {
  if (MODULE_REPLY.test(text)) return [];
  const start = text.indexOf('{');
  if (start < 0) return textPairs(unframed(text).replace(TIME_OF_DAY, ' ?'));
  // An object that never closes was cut short, perhaps within a number.
  const object = text.slice(start, text.lastIndexOf('}') + 1);
  return jsonPairs(object) ?? (text.includes('{', 1) ? [] : textPairs(unframed(object)));
}

/** Without quotes, and without the start and end marks of `<t=21>` or `*t=21#`. */
function unframed(text: string): string {
  return text.replace(/(\d["']\d)|["']/g, '$1').replace(/^[<{([]([^<{([]*)[>})\]]$|[#*$]$/, '$1');
}

function readingOf([printedName, text]: Pair): Reading | undefined {
  const quantity = parseQuantity(text);
  if (!quantity || HOST_OR_FILE.test(printedName)) return undefined;
  const fullName = printedName.replace(BEFORE_NAME, '');
  const [, shortName = '', namedUnit = ''] = UNIT_IN_NAME.exec(fullName) ?? [];
  const [name, unit] = isCommonUnit(namedUnit) ? [shortName, tidyUnit(namedUnit)] : [fullName, ''];
  const key = normaliseKey(name);
  return isKey(key) ? { ...quantity, key, name, unit: quantity.unit || unit } : undefined;
}
