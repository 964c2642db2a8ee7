import type { Range } from '@/lib/numbers';

// What can be done to a control without touching it: with a screen reader, or a keyboard.

export interface HoldActions {
  begin(): void;
  lift(): void;
  isHeld(): boolean;
}

/** A screen reader cannot keep anything pressed, so it starts a hold with one tap and ends it with the next. */
export function toggleHold({ begin, lift, isHeld }: HoldActions): void {
  if (isHeld()) lift();
  else begin();
}

export interface SliderActions {
  range: Range;
  stepBy(amount: number): void;
}

const STRIDES_ACROSS = 20;

/** The step of a screen reader's swipe, and of Page Up. */
export const strideOf = ({ min, max }: Range) => Math.ceil((max - min) / STRIDES_ACROSS);

export const STICK_PUSHES = {
  up: { x: 0, y: 1 },
  down: { x: 0, y: -1 },
  left: { x: -1, y: 0 },
  right: { x: 1, y: 0 },
  centre: { x: 0, y: 0 },
};

export type StickWay = keyof typeof STICK_PUSHES;

export interface StickActions {
  nameOf(way: StickWay): string;
  /** Pushes fully toward a point, or lets go at 0,0. */
  pushToward(x: number, y: number): void;
}
