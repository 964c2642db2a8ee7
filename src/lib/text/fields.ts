import * as v from 'valibot';
import type { Range } from '../numbers';
import { packMessage } from './message';
import { parseNumber } from './parseNumber';

// The rules of each kind of input, declared once for forms and for stored data.

export const MAX_NAME_LENGTH = 40;

/** Trimmed text that may be empty. */
export function textSchema(max: number) {
  return v.pipe(
    v.string(),
    v.trim(),
    v.check((text) => [...text].length <= max, packMessage('validation.tooLong', { max })),
  );
}

export const nameSchema = v.pipe(textSchema(MAX_NAME_LENGTH), v.nonEmpty(packMessage('validation.required')));

/** A whole number, either stored or as someone typed it. */
export function integerSchema({ min, max }: Range) {
  return v.pipe(
    v.union([v.number(), v.string()]),
    v.transform((input) => (typeof input === 'number' ? input : parseNumber(input))),
    v.check((value) => value !== 'ambiguous', packMessage('validation.ambiguousNumber')),
    v.transform(Number),
    v.check(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      packMessage('validation.wholeNumber', { min, max }),
    ),
  );
}

/** A minimum below a maximum, both within `limits`. */
export function rangeSchema(limits: Range) {
  return v.pipe(
    v.object({ min: integerSchema(limits), max: integerSchema(limits) }),
    v.forward(
      v.check(({ min, max }) => min < max, packMessage('validation.minBelowMax')),
      ['min'],
    ),
  );
}
