import { standstillLine } from '../controls/speed';
import { resolveBindings, type BindingOverride, type BoundPart } from '../wire/bindings';
import type { Sequence } from './sequence';

const ZEROS = { v: 0, x: 0, y: 0 };

const withoutNumbers = (line: string) => line.replace(/\s/g, '').replace(/([+-]?\d+(\.\d+)?)+/g, '0');

/** Everything that keeps moving once it is started, and the line that stops it. */
function motions(overrides: readonly BindingOverride[]): { starters: BoundPart[]; stop: string }[] {
  const car = resolveBindings('car', overrides);
  const motor = resolveBindings('motor', overrides);
  const gamepad = resolveBindings('gamepad', overrides);
  const { leftStick, rightStick, a, b, x, y } = gamepad;
  return [
    ...[car, gamepad].map(({ forward, back, left, right, stop }) => ({
      starters: [forward, back, left, right],
      stop: stop.command,
    })),
    // The car's speed may be the same line as the motor's. A needless stop is the safer mistake.
    {
      starters: [motor.speed, motor.forward, motor.reverse],
      stop: standstillLine(motor.speed),
    },
    ...[leftStick, rightStick].map((stick) => ({ starters: [stick], stop: stick.line(ZEROS) })),
    ...[a, b, x, y].map((button) => ({ starters: [button], stop: button.release ?? '' })),
  ];
}

/** Every line that stops one of the ready-made controls. */
export function allStopLines(overrides: readonly BindingOverride[]): string[] {
  return motions(overrides).flatMap(({ stop }) => stop || []);
}

/** What a sequence sends when it ends early, by the controls' commands as they now stand. */
export function stopLinesOf(
  { steps, autoStop, stopCommand }: Pick<Sequence, 'steps' | 'autoStop' | 'stopCommand'>,
  overrides: readonly BindingOverride[],
): string[] {
  const commands = steps.map(({ command }) => command);
  const patterns = commands.map(withoutNumbers);
  const isUsed = (part: BoundPart) =>
    part.range ? patterns.includes(withoutNumbers(part.line(ZEROS))) : commands.includes(part.command);
  const started = autoStop ? motions(overrides).filter(({ starters }) => starters.some(isUsed)) : [];
  return [...new Set([...started.map(({ stop }) => stop), stopCommand])].filter(Boolean);
}
