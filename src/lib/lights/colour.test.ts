import * as v from 'valibot';
import { expect, test } from 'vitest';
import { colourOf, hexSchema, tintOf } from './colour';
import { pointAtAngle, pointOf, tintAt } from './wheel';

const colourAt = (degrees, distance) => colourOf(tintAt(pointAtAngle(degrees, distance)));

test.each([
  [0, '#FF0000'],
  [60, '#FFFF00'],
  [120, '#00FF00'],
  [240, '#0000FF'],
])('a finger that is a little off %i° still hits %s', (degrees, colour) => {
  for (const miss of [-5, 0, 5]) {
    for (const distance of [0.87, 1, 1.6]) expect(colourAt(degrees + miss, distance)).toBe(colour);
  }
  expect(colourAt(degrees + 10, 1)).not.toBe(colour);
});

test('the whole centre is white', () => {
  expect([colourAt(0, 0), colourAt(200, 0.11)]).toEqual(['#FFFFFF', '#FFFFFF']);
});

test('every tint has a place on the wheel that gives it back', () => {
  for (let hue = 0; hue < 360; hue += 1) {
    for (const saturation of [1, 50, 100])
      expect(tintAt(pointOf({ hue, saturation }))).toEqual({ hue, saturation });
  }
});

test('a dim colour stands where its bright twin does', () => {
  expect(tintOf('#004000')).toEqual(tintOf('#00FF00'));
  expect(tintOf('#FF0001').hue).toBe(0);
});

test.each(['#FF8800', ' ff8800 ', '#f80', '0xFF8800', 'FF 88 00', '＃ＦＦ８８００'])(
  '"%s" is orange',
  (typed) => {
    expect(v.parse(hexSchema, typed)).toBe('#FF8800');
  },
);

test.each(['', '#FF88', '#FF880080', '0xF80', 'orange', '#GG0000'])('"%s" is no hex colour', (typed) => {
  expect(v.safeParse(hexSchema, typed).success).toBe(false);
});
