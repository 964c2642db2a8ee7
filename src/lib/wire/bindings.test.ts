import * as v from 'valibot';
import { expect, test } from 'vitest';
import { unpackMessage } from '../text/message';
import { bindingSchema } from './bindingForm';
import { DEFAULT_BINDINGS, resolveBindings } from './bindings';
import { fillTemplate } from './template';

test.each([
  ['J:{x},{Y}', { x: -0.2, y: 99.6 }, 'J:0,100'],
  ['{"speed":{v}}', { v: 7 }, '{"speed":7}'],
  ['{constructor}{v}{v}', { v: 1 }, '{constructor}11'],
])('%s is filled with whole numbers', (template, values, line) => {
  expect(fillTemplate(template, values)).toBe(line);
});

test('an override changes its own part only, and scales to its range', () => {
  const overrides = [
    { controlId: 'motor', button: 'servo1', command: 'P{v}', range: { min: 500, max: 2500 } },
  ];
  const { servo1, servo2 } = resolveBindings('motor', overrides);
  expect([servo1.line({ v: 90 }), servo1.exactLine(900), servo2.line({ v: 90 })]).toEqual([
    'P1500',
    'P900',
    'S2:90',
  ]);
});

test('every default passes its own form unchanged', () => {
  for (const binding of Object.values(DEFAULT_BINDINGS).flatMap(Object.values)) {
    expect(v.parse(bindingSchema(binding), binding)).toEqual(binding);
  }
});

test.each([
  ['speed', { command: 'V' }, 'command', 'missingPlaceholder'],
  ['speed', { command: 'V{x}' }, 'command', 'unknownPlaceholder'],
  ['speed', { command: `${'x'.repeat(117)}{v}`, range: { min: 0, max: 1000 } }, 'command', 'tooLong'],
  ['speed', { range: { min: '9', max: '9' } }, 'range.min', 'minBelowMax'],
  ['speed', { range: { min: '0', max: '1,023' } }, 'range.max', 'ambiguousNumber'],
  ['speed', { range: { min: '', max: '9' } }, 'range.min', 'wholeNumber'],
  ['forward', { repeatMs: '10' }, 'repeatMs', 'wholeNumber'],
])('%s with %j is refused at %s', (part, changes, field, cause) => {
  const standard = DEFAULT_BINDINGS.car[part];
  const [issue] = v.safeParse(bindingSchema(standard), { ...standard, ...changes }).issues;
  expect([v.getDotPath(issue), unpackMessage(issue.message).key]).toEqual([field, `validation.${cause}`]);
});
