import type { Link } from '../link/link';

/** Each axis runs from -1 to 1, with right and up positive. */
type Push = { x: number; y: number };

export interface StickFeel {
  /** The share of the travel, from the centre, that counts as no push. */
  deadZone: number;
  invertX?: boolean;
  invertY?: boolean;
}

export const DEFAULT_DEAD_ZONE = 0.1;
export const MAX_DEAD_ZONE = 0.5;
export const AT_CENTRE: Push = { x: 0, y: 0 };

/** Holds a push to the rim of the dish, and keeps its direction. */
export function withinDish(x: number, y: number): Push {
  'worklet';
  const length = Math.max(1, Math.hypot(x, y));
  return { x: x / length, y: y / length };
}

/**
 * The dead zone is a circle, so that no direction snaps to an axis. The travel outside it is stretched over
 * the whole range, so that the slowest speeds can still be reached.
 */
export function shapePush({ x, y }: Push, { deadZone, invertX, invertY }: StickFeel): Push {
  const length = Math.hypot(x, y);
  if (length <= deadZone) return AT_CENTRE;
  const gain = (Math.min(length, 1) - deadZone) / (1 - deadZone) / length;
  return { x: (invertX ? -x : x) * gain, y: (invertY ? -y : y) * gain };
}

/** Sends one stick's position when it changes, and owes the board its centre from the first push on. */
export class StickSender {
  private lastLine?: string;

  constructor(
    private readonly link: Pick<Link, 'hold' | 'value' | 'release'>,
    private readonly control: string,
  ) {}

  move(line: string, centreLine: string): void {
    if (line === (this.lastLine ?? centreLine)) return;
    this.lastLine = line;
    this.link.hold(this.control, centreLine);
    this.link.value(this.control, line);
  }

  release(): void {
    this.lastLine = undefined;
    this.link.release(this.control);
  }
}
