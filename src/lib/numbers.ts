export interface Range {
  min: number;
  max: number;
}

export function clamp(value: number, min: number, max: number): number {
  'worklet';
  return Math.min(Math.max(value, min), max);
}

/** Where `value` would stand if `from` were stretched over `to`. */
export function rescale(value: number, from: Range, to: Range): number {
  'worklet';
  return to.min + ((value - from.min) / (from.max - from.min)) * (to.max - to.min);
}
