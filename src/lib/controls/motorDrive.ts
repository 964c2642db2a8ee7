import type { Link } from '../link/link';
import type { BoundPart } from '../wire/bindings';
import { standstill, standstillLine } from './speed';

const CONTROL = 'motor.speed';

export type MotorDirection = 'forward' | 'reverse';
type MotorBindings = Record<MotorDirection | 'speed', BoundPart>;

/**
 * One motor, which turns with no finger on it. It counts as held while it turns, so the link stops it when
 * the app goes inactive, before a deliberate disconnect, and first thing after a drop.
 */
export class MotorDrive {
  /** In the sketch's own range. Absent at standstill. */
  speed?: number;
  /** Absent until this connection's board has been told one. */
  direction?: MotorDirection;

  constructor(private readonly link: Link) {}

  setSpeed(speed: number, bindings: MotorBindings): void {
    if (speed === standstill(bindings.speed)) return this.stop(bindings);
    this.speed = speed;
    this.link.hold(CONTROL, standstillLine(bindings.speed));
    this.link.value(CONTROL, bindings.speed.exactLine(speed));
    this.link.setLeftTurning(CONTROL, true);
  }

  /** A turning motor goes by way of standstill, which spares its driver and gears. */
  async setDirection(direction: MotorDirection, bindings: MotorBindings): Promise<void> {
    const speed = direction === this.direction ? undefined : this.speed;
    this.direction = direction;
    if (speed !== undefined) void this.link.command(standstillLine(bindings.speed), { control: CONTROL });
    const told = this.link.command(bindings[direction].command);
    if (speed !== undefined) void this.link.command(bindings.speed.exactLine(speed), { control: CONTROL });
    if ((await told) !== 'written' && this.direction === direction) this.direction = undefined;
  }

  stop(bindings: MotorBindings): void {
    void this.link.stop(CONTROL, standstillLine(bindings.speed));
    this.markStopped();
  }

  markStopped(): void {
    this.speed = undefined;
    this.link.setLeftTurning(CONTROL, false);
  }
}
