import { clamp, rescale } from '../numbers';

/** A place on the wheel: degrees clockwise from red at the top, and 0 (white) to 100 (the rim). */
export interface Tint {
  hue: number;
  saturation: number;
}

/** In radii from the wheel's centre, with y downward. */
export interface Point {
  x: number;
  y: number;
}

/** Between these radii white blends into full colour. Inside is all white, and outside all full. */
export const BLEND = { min: 0.12, max: 0.86 };
/** The pure colours, whose channels are each 0 or 255, lie this many degrees apart. */
export const PURE_HUE_STEP = 60;
const SNAP_DEGREES = 6;
const SATURATION = { min: 0, max: 100 };

/** Each pure hue gets a finger's width. The hues between are squeezed together, so that none is lost. */
const BETWEEN_PURE = { min: SNAP_DEGREES, max: PURE_HUE_STEP - SNAP_DEGREES };
const WHOLE_STEP = { min: 0, max: PURE_HUE_STEP };

export function pointAtAngle(degrees: number, distance: number): Point {
  'worklet';
  const radians = (degrees * Math.PI) / 180;
  return { x: Math.sin(radians) * distance, y: -Math.cos(radians) * distance };
}

export function hueAtAngle(degrees: number): number {
  'worklet';
  const past = degrees % PURE_HUE_STEP;
  return Math.round(degrees - past + clamp(rescale(past, BETWEEN_PURE, WHOLE_STEP), 0, PURE_HUE_STEP)) % 360;
}

export function tintAt({ x, y }: Point): Tint {
  'worklet';
  const saturation = Math.round(clamp(rescale(Math.hypot(x, y), BLEND, SATURATION), 0, SATURATION.max));
  const degrees = ((Math.atan2(x, -y) * 180) / Math.PI + 360) % 360;
  return { hue: saturation === 0 ? 0 : hueAtAngle(degrees), saturation };
}

export function pointOf({ hue, saturation }: Tint): Point {
  'worklet';
  const past = hue % PURE_HUE_STEP;
  const degrees = past === 0 ? hue : hue - past + rescale(past, WHOLE_STEP, BETWEEN_PURE);
  return pointAtAngle(degrees, saturation === 0 ? 0 : rescale(saturation, SATURATION, BLEND));
}

export function isPure({ hue, saturation }: Tint): boolean {
  return saturation === 0 || (saturation === SATURATION.max && hue % PURE_HUE_STEP === 0);
}
