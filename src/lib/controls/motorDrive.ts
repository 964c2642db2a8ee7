import type { Link } from '../link/link';
import type { BoundPart } from '../wire/bindings';
import { speedIn, standstill, standstillLine } from './speed';

const CONTROL = 'motor.speed';
const DIRECTION_CONTROL = 'motor.direction';

export type MotorDirection = 'forward' | 'reverse';
type MotorBindings = Record<MotorDirection | 'speed', BoundPart>;

/**
 * One motor, which turns with no finger on it. It counts as held while it turns, so the link stops it when
 * the app goes inactive, before a deliberate disconnect, and first thing after a drop.
 */
export class MotorDrive {
  /** In the sketch's own range. Absent at standstill. */
  speed?: number;
  /** Absent until this connection's board has been told one, and once something else has changed it. */
  direction?: MotorDirection;
  /** Its own newest speed, until that is written. Whatever reaches the board sooner is overruled by it. */
  private awaitedLine?: string;

  constructor(private readonly link: Link) {}

  setSpeed(speed: number, bindings: MotorBindings): void {
    if (speed === standstill(bindings.speed)) return this.stop(bindings);
    this.speed = speed;
    this.link.hold(CONTROL, standstillLine(bindings.speed));
    this.awaitedLine = bindings.speed.exactLine(speed);
    this.link.value(CONTROL, this.awaitedLine);
    this.link.setLeftTurning(CONTROL, true);
  }

  /** A turning motor goes by way of standstill, which spares its driver and gears. */
  async setDirection(direction: MotorDirection, bindings: MotorBindings): Promise<void> {
    const speed = direction === this.direction ? undefined : this.speed;
    this.direction = direction;
    if (speed !== undefined) void this.link.command(standstillLine(bindings.speed), { control: CONTROL });
    const told = this.link.command(bindings[direction].command, { control: DIRECTION_CONTROL });
    if (speed !== undefined) {
      this.awaitedLine = bindings.speed.exactLine(speed);
      void this.link.command(this.awaitedLine, { control: CONTROL });
    }
    if ((await told) !== 'written' && this.direction === direction) this.direction = undefined;
  }

  stop(bindings: MotorBindings): void {
    void this.link.stop(CONTROL, standstillLine(bindings.speed));
    this.markStopped();
  }

  /**
   * Follows what a run, a phrase or the Terminal tells the motor, or else a reversal would bring back a speed
   * that it no longer has. The hold stays, since a needless stop is the safer mistake.
   */
  noteSent(line: string, control: string | undefined, bindings: MotorBindings): void {
    if (control === CONTROL && line === this.awaitedLine) this.awaitedLine = undefined;
    if (control === CONTROL || control === DIRECTION_CONTROL) return;
    const opposite = this.direction === 'forward' ? bindings.reverse : bindings.forward;
    if (line === opposite.command) this.direction = undefined;
    if (this.speed === undefined || this.awaitedLine !== undefined) return;
    this.speed = speedIn(line, bindings.speed) ?? this.speed;
    if (this.speed === standstill(bindings.speed)) this.markStopped();
  }

  markStopped(): void {
    this.speed = undefined;
    this.link.setLeftTurning(CONTROL, false);
  }
}
