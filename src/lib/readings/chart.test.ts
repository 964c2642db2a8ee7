import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { plot, valueAxis } from './chart';

test('any samples fit between the first and last tick, whose labels all differ', () => {
  const integers = fc.oneof(fc.integer({ min: -9, max: 9 }), fc.integer(), fc.maxSafeInteger());
  fc.assert(
    fc.property(fc.array(integers, { minLength: 1, maxLength: 4 }), fc.nat(6), (printed, decimals) => {
      const samples = printed.map((digits) => ({ value: digits / 10 ** decimals, at: 0 }));
      const axis = valueAxis(samples, decimals);
      expect([axis.ticks[0], axis.ticks.at(-1)]).toEqual([axis.min || 0, axis.max || 0]);
      expect(new Set(axis.ticks.map((tick) => tick.toFixed(axis.decimals))).size).toBe(axis.ticks.length);
      expect(axis.ticks.length).toBeOneOf([2, 3, 4, 5, 6, 7]);
      for (const { y } of plot(samples, axis, { width: 100, height: 100 }))
        expect(Math.abs(y - 50)).toBeLessThan(50.1);
    }),
    { numRuns: 2000, seed: 1 },
  );
});
