import { isCommonUnit, startsWithNumber } from './quantity';

/** A name and whatever was printed as its value. Neither is checked yet. */
export type Pair = [name: string, text: string];

const MAX_JSON_DEPTH = 3;
const BETWEEN_PAIRS = /[,;|&\t]|\s[-/]\s|->|\s\s/g;
const AXIS = /^[xyz]$/i;

/** The pairs of a line such as `t=21.5;h=48` or `Humidity: 45 %  Temperature: 22 °C`. */
export function textPairs(line: string): Pair[] {
  // Odd parts are the signs. The part between two signs holds one pair's value and the next one's name.
  const parts = line.split(/(=>|:=|[=:])/);
  const pairs: Pair[] = [];
  const opening = (parts[0] ?? '').trim();
  let name = splitAtLastDivider(opening)?.[1] ?? opening;
  let group = '';

  for (let index = 2; index < parts.length; index += 2) {
    const part = parts[index] ?? '';
    const [text, nextName] = index === parts.length - 1 ? [part.trim(), ''] : splitValueFromName(part.trim());
    // `Rotation X: 1, Y: 2` and `Gyro: x=1 y=2` must not share their y with the accelerometer's line.
    const isAxis = AXIS.test(name);
    if (!isAxis) group = text === '' ? name : (/^(.+) x$/i.exec(name)?.[1] ?? '');
    pairs.push([isAxis && group ? `${group} ${name}` : name, text]);
    // No link of a chain such as `B2:AB:32` is a name.
    const isChain = parts[index - 1] === parts[index + 1] && nextName === part;
    name = isChain ? '' : nextName;
  }
  return pairs;
}

function splitAtLastDivider(text: string): [before: string, after: string] | undefined {
  const divider = Array.from(text.matchAll(BETWEEN_PAIRS)).pop();
  if (!divider) return undefined;
  return [text.slice(0, divider.index).trim(), text.slice(divider.index + divider[0].length).trim()];
}

function splitValueFromName(text: string): [value: string, name: string] {
  const divided = splitAtLastDivider(text);
  if (divided) return divided;
  const words = text.split(' ');
  // In `T:23.4CH:50` nothing says where the unit ends and the next name begins.
  if (words.length === 1) return ['', startsWithNumber(text) ? '' : text];
  const nameAt = words.findIndex(
    (word, index) =>
      index === words.length - 1 || (index > 0 && !continuesValue(word, words[index + 1] ?? '')),
  );
  return [words.slice(0, nameAt).join(' '), words.slice(nameAt).join(' ')];
}

/** A name does not begin in lower case and go on with a capital, so `lbs` in `12 lbs Height` is a unit. */
function continuesValue(word: string, nextWord: string): boolean {
  const endsBeforeName = /^[a-z]/.test(word) && /^[A-Z][a-z]/.test(nextWord);
  return endsBeforeName || word.startsWith('(') || startsWithNumber(word) || isCommonUnit(word);
}

/** The pairs of a JSON object, as a library, MicroPython or a row of `print` calls writes it. */
export function jsonPairs(text: string): Pair[] | undefined {
  const object = parseJson(text) ?? parseJson(mendJson(text));
  return object === undefined ? undefined : flatten(object, []);
}

function mendJson(text: string): string {
  return text
    .replace(/'/g, '"')
    .replace(/,\s*}/g, '}')
    .replace(/([{,]\s*)(\w+)\s*:/g, '$1"$2":')
    .replace(/:\s*-?(?:nan|inf|infinity|ovf|true|false|none)\b/gi, ':null');
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
}

function flatten(value: unknown, path: string[]): Pair[] {
  if (typeof value === 'number' || typeof value === 'string') return [[path.join('.'), String(value).trim()]];
  if (typeof value !== 'object' || !value || Array.isArray(value) || path.length === MAX_JSON_DEPTH)
    return [];
  // `{"sensor":"temp","value":23.4}` names its own key.
  const { sensor, key = sensor, name = key, unit = '', value: measured } = value as Record<string, unknown>;
  if (typeof name === 'string' && typeof measured === 'number' && typeof unit === 'string')
    return flatten(`${measured} ${unit}`, [...path, name]);
  return Object.entries(value).flatMap(([field, inner]) => flatten(inner, [...path, field]));
}
