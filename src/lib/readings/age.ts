import { median, pairs } from 'd3-array';
import { clamp } from '../numbers';
import type { Message } from '../text/message';
import type { Latest, Sample } from './series';

const MISSED_SAMPLES = 3;
const PACE_SAMPLES = 8;
const MIN_FRESH_MS = 5000;
const MAX_FRESH_MS = 120_000;

const SECONDS = { key: 'readings.age.seconds', ms: 1000 } as const;
const LONGER_SPANS = [
  { key: 'readings.age.days', ms: 86_400_000 },
  { key: 'readings.age.hours', ms: 3_600_000 },
  { key: 'readings.age.minutes', ms: 60_000 },
] as const;

/** How old a value is, once it is stale: restored from storage, or overdue at its key's own pace. */
export function staleAge(latest: Latest, samples: readonly Sample[], now: number): Message | undefined {
  const ageMs = Math.max(0, now - latest.at);
  const paceMs = median(pairs(samples.slice(-PACE_SAMPLES), (a, b) => b.at - a.at)) ?? 0;
  if (latest.live && ageMs < clamp(paceMs * MISSED_SAMPLES, MIN_FRESH_MS, MAX_FRESH_MS)) return undefined;
  const { key, ms } = LONGER_SPANS.find((span) => ageMs >= span.ms) ?? SECONDS;
  return { key, params: { age: Math.floor(ageMs / ms) } };
}
