import * as fc from 'fast-check';
import * as v from 'valibot';
import { describe, expect, test } from 'vitest';
import { unpackMessage } from '../text/message';
import { draftOf, newDraft } from './draft';
import { joystickLine } from './joystickLine';
import { widgetSchema } from './widget';

const parse = (type, typed) => v.safeParse(widgetSchema, { ...newDraft(type), label: 'Name', ...typed });

test.each([
  ['button', { cmd: ' horn ' }, { cmd: 'horn', releaseCmd: '' }],
  ['button', { cmd: '{“led”:1}' }, { cmd: '{"led":1}' }],
  ['switch', { cmd: '1', offCmd: 'x'.repeat(120) }, { isOn: false }],
  ['slider', { range: { min: '−５', max: '1 000' } }, { range: { min: -5, max: 1000 } }],
  ['slider', { cmd: `${'x'.repeat(117)}{V}` }, { range: { min: 0, max: 255 } }],
  ['joystick', { cmd: 'T{y}' }, { cmd: 'T{y}' }],
  ['label', { sensorKey: ' Temp ' }, { sensorKey: 'temp' }],
  ['label', { sensorKey: ' ' }, { sensorKey: undefined }],
])('a %s takes %j, and reads back the same from storage and from its form', (type, typed, expected) => {
  const { output, issues } = parse(type, typed);
  expect(issues).toBeUndefined();
  expect(output).toMatchObject(expected);
  expect(v.parse(widgetSchema, JSON.parse(JSON.stringify(output)))).toEqual(output);
  expect(v.parse(widgetSchema, draftOf(output))).toEqual(output);
});

const nearlyFull = (placeholder) => ({ cmd: 'x'.repeat(117) + placeholder, range: { min: -100, max: 5 } });

test.each([
  ['button', 'label', 'validation.required', { cmd: 'a', label: ' ' }],
  ['button', 'cmd', 'validation.commandRequired', {}],
  ['button', 'cmd', 'validation.tooLong', { cmd: 'x'.repeat(121) }],
  ['button', 'releaseCmd', 'validation.notAscii', { cmd: 'a', releaseCmd: 'zurück' }],
  ['switch', 'offCmd', 'validation.commandRequired', { cmd: '1' }],
  ['switch', 'cmd', 'panels.form.noPlaceholder', { cmd: 'LED:{v}', offCmd: '0' }],
  ['slider', 'cmd', 'validation.missingPlaceholder', { cmd: 'V:' }],
  ['slider', 'cmd', 'validation.unknownPlaceholder', { cmd: 'V:{x}' }],
  ['slider', 'range.min', 'validation.minBelowMax', { range: { min: '5', max: '5' } }],
  ['slider', 'range.max', 'validation.wholeNumber', { range: { min: '0', max: '1.5' } }],
  ['slider', 'cmd', 'panels.form.tooLongFilled', nearlyFull('{v}')],
  ['joystick', 'cmd', 'panels.form.tooLongFilled', nearlyFull('{y}')],
])('a %s is refused at %s with %s', (type, field, key, typed) => {
  const [issue] = parse(type, typed).issues;
  expect([v.getDotPath(issue), unpackMessage(issue.message).key]).toEqual([field, key]);
});

describe('a joystick', () => {
  const cmd = '{x},{y}';

  test.each([
    [-100, 100, '0,0'],
    [-50, 255, '0,0'],
    [0, 255, '128,128'],
    [1000, 2000, '1500,1500'],
  ])('from %i to %i rests at %s, and reaches both ends', (min, max, rest) => {
    expect(joystickLine({ cmd, range: { min, max } })).toBe(rest);
    expect(joystickLine({ cmd, range: { min, max } }, -1, 1)).toBe(`${min},${max}`);
  });

  test('sends only whole numbers within its range', () => {
    const push = fc.double({ min: -1, max: 1, noNaN: true });
    fc.assert(
      fc.property(
        fc.integer({ min: -999, max: 999 }),
        fc.integer({ min: 1, max: 999 }),
        push,
        (min, span, x) => {
          const line = joystickLine({ cmd: '{x}', range: { min, max: min + span } }, x);
          expect(line).toMatch(/^(0|-?[1-9]\d*)$/);
          expect(Number(line) >= min && Number(line) <= min + span).toBe(true);
        },
      ),
    );
  });
});
