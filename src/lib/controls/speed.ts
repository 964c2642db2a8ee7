import { clamp, type Range } from '../numbers';
import { BYTE_RANGE, type BoundPart } from '../wire/bindings';

/** A speed slider runs over the sketch's own range, so that it shows what it sends. */
export const speedRange = (speed: BoundPart): Range => speed.range ?? BYTE_RANGE;

/** The speed nearest to zero: the middle of -255 to 255, and the low end of an ESC's 1000 to 2000. */
export function standstill(speed: BoundPart): number {
  const { min, max } = speedRange(speed);
  return clamp(0, min, max);
}

export const standstillLine = (speed: BoundPart): string => speed.exactLine(standstill(speed));

/** The speed that a line sets, if it is one of this part's lines. */
export function speedIn(line: string, speed: BoundPart): number | undefined {
  const value = parseInt(line.slice(speed.command.search(/\{v\}/i)), 10);
  return Number.isInteger(value) && speed.exactLine(value) === line ? value : undefined;
}
