import { expect, test } from 'vitest';
import { staleAge } from './age';

test.each([
  [100, 4900, undefined],
  [100, 5000, ['seconds', 5]],
  [30_000, 80_000, undefined],
  [30_000, 95_000, ['minutes', 1]],
  [3_600_000, 120_000, ['minutes', 2]],
  [1000, 200_000_000, ['days', 2]],
])('printed every %i ms and silent for %i ms: %j', (paceMs, silentMs, expected) => {
  const samples = [-2, -1, 0].map((step) => ({ value: 1, at: step * paceMs, live: true }));
  expect(staleAge(samples[2], samples, silentMs)).toEqual(
    expected && { key: `readings.age.${expected[0]}`, params: { age: expected[1] } },
  );
});
