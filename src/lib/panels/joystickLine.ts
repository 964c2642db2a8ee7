import type { Range } from '../numbers';
import { fillTemplate } from '../wire/template';

/** An axis rests at 0 if it has values on both sides, even lopsided ones, and otherwise at its middle. */
function axisValue(push: number, { min, max }: Range): number {
  const rest = min < 0 && max > 0 ? 0 : (min + max) / 2;
  return rest + push * (push < 0 ? rest - min : max - rest);
}

/** What a joystick sends for a push of -1 to 1 on each axis. Without a push, its line for rest. */
export function joystickLine({ cmd, range }: { cmd: string; range: Range }, x = 0, y = 0): string {
  return fillTemplate(cmd, { x: axisValue(x, range), y: axisValue(y, range) });
}
