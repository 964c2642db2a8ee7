import { Connection } from './connection';
import type { Entry, Outcome } from './outbox/entry';

export type { Outcome };

/**
 * What controls send through. `control` is any name that is unique to one control, such as `car.drive`:
 * a command or release discards that control's waiting value. Without a connection nothing is queued.
 */
export class Link extends Connection {
  /** Goes once, in order. A failure is reported to the user, so callers need not. */
  command(line: string, options?: Pick<Entry, 'control' | 'ending'>): Promise<Outcome> {
    return this.outbox?.command(line, options) ?? this.refuse(line);
  }

  /** A command from a finger, dropped if it would arrive long after the finger lifted. */
  press(control: string, line: string): Promise<Outcome> {
    return this.outbox?.press(control, line) ?? this.refuse(line);
  }

  /** A slider, stick or colour: at most one every 50 ms, the newest wins, and the last always goes. */
  value(control: string, line: string): void {
    this.outbox?.value(control, line);
  }

  /** Call before whatever starts a motion. From then on the board is owed `releaseLine`, come what may. */
  hold(control: string, releaseLine: string): void {
    this.outbox?.hold(control, releaseLine);
  }

  /** Ends a hold with its release line. Without a hold it sends nothing, so calling twice is safe. */
  release(control: string): void {
    this.outbox?.release(control);
  }

  /** Ends a hold without its release line, as when a run reaches its own end. */
  dismissHold(control: string): void {
    this.outbox?.dismissHold(control);
  }

  /** A release that goes whether or not the control is held: a Stop button. */
  stop(control: string, line: string): Promise<Outcome> {
    return this.outbox?.stop(control, line) ?? this.refuse(line);
  }

  /** Marks something that moves with no finger on it, which a power check must not disturb. */
  setLeftTurning(control: string, isTurning: boolean): void {
    if (isTurning) this.leftTurning.add(control);
    else this.leftTurning.delete(control);
  }

  private refuse(line: string): Promise<Outcome> {
    this.events.emit('unsent', line, 'notConnected');
    return Promise.resolve('cancelled');
  }
}
