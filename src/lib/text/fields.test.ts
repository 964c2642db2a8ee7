import * as v from 'valibot';
import { describe, expect, it } from 'vitest';
import { integerSchema, nameSchema, rangeSchema } from './fields';
import { unpackMessage } from './message';

function read(schema, input) {
  const result = v.safeParse(schema, input);
  return result.success ? result.output : unpackMessage(result.issues[0].message).key;
}

describe('a whole number', () => {
  it.each([
    [' 90 ', 90],
    ['+90', 90],
    ['090', 90],
    ['90,0', 90],
    ['90.', 90],
    ['−5', -5],
    ['٩٠', 90],
    ['٩٠٫٠', 90],
    ['\u061c-٥', -5],
    ['۱۲', 12],
    ['９０', 90],
    ['60 000', 60_000],
    ['60\u202f000', 60_000],
    ['60’000', 60_000],
    ['1,500', 'validation.ambiguousNumber'],
    ['1.000', 'validation.ambiguousNumber'],
    ['1,5', 'validation.wholeNumber'],
    ['', 'validation.wholeNumber'],
    ['0x10', 'validation.wholeNumber'],
    ['600001', 'validation.wholeNumber'],
  ])('typed as %j gives %j', (typed, expected) => {
    expect(read(integerSchema({ min: -10, max: 600_000 }), typed)).toBe(expected);
  });
});

it('a name is trimmed, required, and counted in characters', () => {
  expect(read(nameSchema, ' Grip ')).toBe('Grip');
  expect(read(nameSchema, '  ')).toBe('validation.required');
  expect(read(nameSchema, '🦾'.repeat(40))).toBe('🦾'.repeat(40));
  expect(read(nameSchema, 'a'.repeat(41))).toBe('validation.tooLong');
});

it('a range needs its minimum below its maximum', () => {
  const schema = rangeSchema({ min: 0, max: 180 });
  expect(read(schema, { min: '9', max: '10' })).toEqual({ min: 9, max: 10 });
  expect(read(schema, { min: '10', max: '10' })).toBe('validation.minBelowMax');
});
