import { rescale, type Range } from '../numbers';
import { fillTemplate } from './template';

/** What one part of a ready-made control sends. A field that its default lacks does not apply to it. */
export interface Binding {
  /** A command, or a template when the part has a `range`. */
  command: string;
  /** The numbers that the sketch expects at the two ends of the part's travel. */
  range?: Range;
  /** Sent on letting go, unless empty. */
  release?: string;
  /** Sends the command again at this interval while the part is held. 0 sends it once. */
  repeatMs?: number;
}

export const BYTE_RANGE: Range = { min: 0, max: 255 };
export const ANGLE_RANGE: Range = { min: 0, max: 180 };
export const STICK_RANGE: Range = { min: -100, max: 100 };

const once = (command: string): Binding => ({ command });
const pad = (command: string): Binding => ({ command, repeatMs: 0 });
const button = (command: string): Binding => ({ command, release: '', repeatMs: 0 });
const ranged = (command: string, range: Range): Binding => ({ command, range });

const directions = { forward: pad('F'), back: pad('B'), left: pad('L'), right: pad('R'), stop: once('S') };

export const DEFAULT_BINDINGS = {
  car: { ...directions, speed: ranged('V:{v}', BYTE_RANGE) },
  gamepad: {
    leftStick: ranged('JL:{x},{y}', STICK_RANGE),
    rightStick: ranged('JR:{x},{y}', STICK_RANGE),
    ...directions,
    a: button('a'),
    b: button('b'),
    x: button('x'),
    y: button('y'),
  },
  motor: {
    speed: ranged('V:{v}', BYTE_RANGE),
    forward: once('D:1'),
    reverse: once('D:0'),
    servo1: ranged('S1:{v}', ANGLE_RANGE),
    servo2: ranged('S2:{v}', ANGLE_RANGE),
    servo3: ranged('S3:{v}', ANGLE_RANGE),
    servo4: ranged('S4:{v}', ANGLE_RANGE),
  },
  arm: { pose: ranged('A:{a1},{a2},{a3},{a4},{a5},{a6}', ANGLE_RANGE) },
  lights: {
    colour: ranged('C:{r},{g},{b}', BYTE_RANGE),
    brightness: ranged('I:{v}', BYTE_RANGE),
    static: once('E:static'),
    blink: once('E:blink'),
    fade: once('E:fade'),
    rainbow: once('E:rainbow'),
    chase: once('E:chase'),
  },
} satisfies Record<string, Record<string, Binding>>;

export type BoundControl = keyof typeof DEFAULT_BINDINGS;
export type PartOf<Control extends BoundControl> = Control extends unknown
  ? keyof (typeof DEFAULT_BINDINGS)[Control] & string
  : never;

/** A user's own binding for one part. */
export interface BindingOverride extends Binding {
  controlId: string;
  button: string;
}

/** A part's binding as it now stands. */
export interface BoundPart extends Binding {
  isCustom: boolean;
  /** The line to send. Takes numbers in the part's default range, and scales them to its own. */
  line(values?: Record<string, number>): string;
  /** The line for a number that is already in the part's own range, as on a slider that shows what it sends. */
  exactLine(value: number): string;
}

export type Bindings<Control extends BoundControl> = Record<PartOf<Control>, BoundPart>;

export function defaultBinding(control: BoundControl, part: PartOf<BoundControl>): Binding {
  return (DEFAULT_BINDINGS[control] as Record<typeof part, Binding>)[part];
}

export function bindPart(standard: Binding, custom?: Binding): BoundPart {
  const binding = { ...standard, ...custom };
  const scale = (value: number) =>
    standard.range && custom?.range ? rescale(value, standard.range, custom.range) : value;
  const line = (values: Record<string, number> = {}) =>
    fillTemplate(
      binding.command,
      Object.fromEntries(Object.entries(values).map(([name, value]) => [name, scale(value)])),
    );
  const exactLine = (v: number) => fillTemplate(binding.command, { v });
  return { ...binding, isCustom: custom !== undefined, line, exactLine };
}

export function resolveBindings<Control extends BoundControl>(
  control: Control,
  overrides: readonly BindingOverride[] = [],
): Bindings<Control> {
  const parts = Object.entries<Binding>(DEFAULT_BINDINGS[control]).map(([part, standard]) => {
    const custom = overrides.find(({ controlId, button }) => controlId === control && button === part);
    return [part, bindPart(standard, custom)];
  });
  return Object.fromEntries(parts) as Bindings<Control>;
}
