import type { Link } from '../link/link';
import { bindPart, defaultBinding, type Binding, type BoundControl, type PartOf } from '../wire/bindings';
import { PadGroup, type PadAction } from './padGroup';
import { speedRange, standstill, standstillLine } from './speed';
import { AT_CENTRE } from './stick';

export const TRIAL_MS = 500;
const SAMPLE_VALUES = { v: 128, x: 0, y: 50, r: 255, g: 128, b: 0 };

export interface TrialSetting {
  control: BoundControl;
  part: PartOf<BoundControl>;
  /** The control's stop command, which ends a direction. */
  stop?: string;
  /** Where servos and joints now stand, since any other angle might be past their limits. */
  angles?: Record<string, number>;
}

/** What trying a binding sends. Whatever starts a motion comes with the line that ends it. */
export function planTrial({ control, part, stop, angles }: TrialSetting, binding: Binding): PadAction {
  const bound = bindPart(defaultBinding(control, part), binding);
  if (control === 'motor' && part === 'speed') {
    const halfSpeed = (standstill(bound) + speedRange(bound).max) / 2;
    return { command: bound.exactLine(halfSpeed), release: standstillLine(bound) };
  }
  const command = bound.range ? bound.line({ ...SAMPLE_VALUES, ...angles }) : bound.command;
  if (part === 'leftStick' || part === 'rightStick') return { command, release: bound.line(AT_CENTRE) };
  const isHeldPart = bound.repeatMs !== undefined;
  return isHeldPart ? { command, release: bound.release ?? stop, repeatMs: bound.repeatMs } : { command };
}

/** Plays one trial at a time, as a brief press. */
export class TrialPlayer {
  private readonly pad: PadGroup;
  private timer?: ReturnType<typeof setTimeout>;

  constructor(link: Link) {
    this.pad = new PadGroup(link, 'trial');
  }

  play(action: PadAction): void {
    this.end();
    this.pad.press('trial', action);
    this.timer = setTimeout(this.end, TRIAL_MS);
  }

  readonly end = (): void => {
    clearTimeout(this.timer);
    this.pad.letGo();
  };
}
