import { nice, ticks, tickStep } from 'd3-array';
import { clamp, rescale, type Range } from '../numbers';
import type { Sample } from './series';

const MOST_STEPS = 4;
/** Steps any finer, as a share of the value, would be lost in rounding. */
const FINEST_STEP = 1e-12;

export interface Size {
  width: number;
  height: number;
}

export interface Point {
  x: number;
  y: number;
}

export function summarise(samples: readonly Sample[]) {
  const values = samples.map(({ value }) => value);
  const mean = values.reduce((sum, value) => sum + value, 0) / values.length;
  return { min: Math.min(...values), mean, max: Math.max(...values) };
}

/** Round ticks around the samples, no finer than the board prints. A flat line gets room on both sides. */
export function valueAxis(samples: readonly Sample[], decimals: number) {
  const { min, max } = summarise(samples);
  const grain = Math.max(10 ** -decimals, Math.abs(max) * FINEST_STEP);
  const [low, high] = [Math.round(min / grain), Math.round(max / grain)];
  const margin = low === high ? 1 : 0;
  // Counted in grains, so that 23.3 is not a hair below its own tick.
  const steps = Math.min(high - low + 2 * margin, MOST_STEPS);
  const [from, to] = nice(low - margin, high + margin, steps);
  return {
    min: from * grain,
    max: to * grain,
    ticks: ticks(from, to, steps).map((tick) => tick * grain || 0),
    decimals: clamp(Math.ceil(-Math.log10(tickStep(from, to, steps) * grain) - FINEST_STEP), 0, decimals),
  };
}

/** Samples stand at equal steps: lines reach the phone in bursts, so their times would bunch them up. */
export function plot(samples: readonly Sample[], range: Range, { width, height }: Size): Point[] {
  const last = samples.length - 1;
  return samples.map(({ value }, index) => ({
    x: last === 0 ? width : (index / last) * width,
    y: range.min === range.max ? height / 2 : rescale(value, range, { min: height, max: 0 }),
  }));
}

export function indexAt(x: number, width: number, count: number): number {
  return clamp(Math.round((x / width) * (count - 1)), 0, count - 1);
}

export function linePath(points: readonly Point[]): string {
  return `M${points.map(({ x, y }) => `${x.toFixed(1)} ${y.toFixed(1)}`).join('L')}`;
}
