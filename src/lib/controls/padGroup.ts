import type { Link } from '../link/link';
import type { Binding } from '../wire/bindings';

export type PadAction = Pick<Binding, 'command' | 'release' | 'repeatMs'>;
type Sender = Pick<Link, 'hold' | 'press' | 'value' | 'release'>;

/**
 * Pads that steer one thing, such as a car's four directions; a lone button is a group of one. The newest
 * held pad wins, lifting it returns to the one before, and the release goes only when none is held.
 */
export class PadGroup {
  private held: { pad: string; action: PadAction }[] = [];
  private repeater?: ReturnType<typeof setInterval>;

  constructor(
    private readonly link: Sender,
    private readonly control: string,
  ) {}

  press(pad: string, action: PadAction): void {
    this.held = [...this.held.filter((other) => other.pad !== pad), { pad, action }];
    this.send(action);
  }

  lift(pad: string): void {
    const wasNewest = this.held.at(-1)?.pad === pad;
    this.held = this.held.filter((other) => other.pad !== pad);
    if (!wasNewest) return;
    const previous = this.held.at(-1);
    if (previous) this.send(previous.action);
    else this.letGo();
  }

  /** Lets go of every pad at once, without passing through the older ones. */
  letGo(): void {
    this.held = [];
    clearInterval(this.repeater);
    this.link.release(this.control);
  }

  private send({ command, release, repeatMs }: PadAction): void {
    clearInterval(this.repeater);
    if (release) this.link.hold(this.control, release);
    void this.link.press(this.control, command);
    // Repeats are values, so they cannot pile up on a slow link or follow the release.
    if (repeatMs) this.repeater = setInterval(() => this.link.value(this.control, command), repeatMs);
  }
}
