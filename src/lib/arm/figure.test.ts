import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { armFigure, VIEW_BOX } from './figure';
import { CENTRED, JOINTS } from './joints';

test.each(JOINTS)('the %s shows in the drawing over its whole travel', (joint) => {
  const figures = [0, 45, 90, 135, 180].map((angle) => armFigure(CENTRED.with(JOINTS.indexOf(joint), angle)));
  expect(new Set(figures.map(({ finger }) => finger)).size).toBe(5);
});

test('no position leaves the picture', () => {
  const [left, top, width, height] = VIEW_BOX.split(' ').map(Number);
  const position = fc.array(fc.integer({ min: 0, max: 180 }), { minLength: 6, maxLength: 6 });
  const fits = (angles) =>
    [
      ...Object.values(armFigure(angles))
        .join('')
        .matchAll(/[ML](\S+) ([^ML]+)/g),
    ].every(([, x, y]) => x > left && x < left + width && y > top && y < top + height);
  fc.assert(
    fc.property(position, (angles) => void expect(fits(angles)).toBe(true)),
    { numRuns: 2000 },
  );
});
