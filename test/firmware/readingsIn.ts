import { parseReadings } from '@/lib/readings/parseReadings';

/** The newest value of each key that the app finds in these lines. */
export function readingsIn(lines) {
  return Object.fromEntries(lines.flatMap(parseReadings).map(({ key, value }) => [key, value]));
}
