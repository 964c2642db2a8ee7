import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { glide } from './glide';

const position = fc.array(fc.integer({ min: 0, max: 180 }), { minLength: 6, maxLength: 6 });

test('ends on the exact pose, and no joint overshoots, turns back or repeats a line', () => {
  fc.assert(
    fc.property(position, position, fc.integer({ min: 5, max: 360 }), (from, to, speed) => {
      const way = glide(from, to, speed).map(({ angles }) => angles);
      expect(way.at(-1)).toEqual(to);
      expect(new Set(way.map(String)).size).toBe(way.length);
      to.forEach((end, joint) => {
        const passed = [from, ...way].map((angles) => angles[joint]);
        expect(passed).toEqual([...passed].sort((a, b) => (end >= from[joint] ? a - b : b - a)));
      });
    }),
  );
});

test('takes about as long as its speed says, and starts gently', () => {
  const way = glide([0], [120], 60);
  expect(way.reduce((sum, { waitMs = 0 }) => sum + waitMs, 0)).toBeCloseTo(1900, -2);
  expect(way[0].angles[0]).toBeLessThanOrEqual(1);
});
