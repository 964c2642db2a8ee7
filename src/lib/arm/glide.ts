import { VALUE_INTERVAL_MS } from '../link/outbox/valueSlots';
import { isSamePosition, type Angles } from './joints';

export interface Waypoint {
  angles: Angles;
  /** Until the next waypoint. The last has none. */
  waitMs?: number;
}

const easeInOut = (share: number) => (1 - Math.cos(Math.PI * share)) / 2;

/** The way from one position to exactly another. All joints start and arrive together, and gently. */
export function glide(from: Angles, to: Angles, degreesPerSecond: number): Waypoint[] {
  const travels = to.map((end, index) => ({ end, distance: end - (from[index] ?? end) }));
  const furthest = Math.max(...travels.map(({ distance }) => Math.abs(distance)));
  const frames = Math.ceil((furthest * 1000) / degreesPerSecond / VALUE_INTERVAL_MS);

  const onTheWay: Required<Waypoint>[] = [];
  for (let frame = 1; frame < frames; frame += 1) {
    const shareLeft = 1 - easeInOut(frame / frames);
    const angles = travels.map(({ end, distance }) => Math.round(end - distance * shareLeft));
    if (isSamePosition(angles, to)) break;
    const last = onTheWay.at(-1);
    if (last && isSamePosition(last.angles, angles)) last.waitMs += VALUE_INTERVAL_MS;
    else onTheWay.push({ angles, waitMs: VALUE_INTERVAL_MS });
  }
  return [...onTheWay, { angles: to }];
}
