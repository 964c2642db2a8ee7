import type { RestReason } from '../link/events';
import type { Link, Outcome } from '../link/link';
import { Schedule } from './schedule';
import { LOOP } from './sequence';

const CONTROL = 'run';
const stopControl = (line: string) => `${CONTROL}.stop.${line}`;

export type RunEnd = 'finished' | 'stopped' | 'replaced' | 'unsent' | RestReason;

export interface RunStep {
  /** The step or pose that this line belongs to. */
  id: string;
  send(): Promise<Outcome>;
  /** Follows the line. */
  waitMs: number;
}

export interface RunPlan {
  source: 'arm' | 'autoRun';
  /** The user's name for what runs, if it has one. */
  name?: string;
  /** A number of rounds, or `LOOP`. */
  rounds: number;
  /** A wait before the first step. */
  leadInMs?: number;
  /** Sent if the run ends early. */
  stopLines: readonly string[];
  /** One round. Each step is drawn only when it is due. */
  steps(): Iterable<RunStep>;
}

export interface Run {
  plan: RunPlan;
  /** The round, from 1, and the id of the last step that was written. */
  round: number;
  stepId?: string;
  /** Absent while it runs. */
  end?: RunEnd;
}

/** Sends the steps of one run at a time. A run that has ended never goes on. */
export class Runner {
  private run?: Run;
  private cancelWait?: () => void;

  constructor(
    private readonly link: Link,
    private readonly onChange: (run: Run) => void,
  ) {
    link.events.on('rest', (reason) => this.end(reason));
  }

  start(plan: RunPlan): void {
    this.end('replaced');
    const run: Run = { plan, round: 1 };
    this.run = run;
    for (const line of plan.stopLines) this.link.hold(stopControl(line), line);
    this.link.setLeftTurning(CONTROL, true);
    this.publish(run);
    void this.play(run);
  }

  /** With a `source`, a run from anywhere else is left alone. */
  stop(source?: RunPlan['source']): void {
    if (!source || this.run?.plan.source === source) this.end('stopped');
  }

  /** Sends the stop lines even after the end, since a run's last step may leave a robot driving. */
  halt(): void {
    if (!this.run?.end) return this.stop();
    for (const line of this.run.plan.stopLines) void this.link.stop(stopControl(line), line);
  }

  /** Stops, and keeps nothing of the last run. */
  forget(): void {
    this.stop();
    this.run = undefined;
  }

  private async play(run: Run): Promise<void> {
    const { rounds, steps, leadInMs } = run.plan;
    if (leadInMs) await this.waitUntil(performance.now() + leadInMs);
    if (run.end) return;
    const schedule = new Schedule(performance.now());
    for (let round = 1; rounds === LOOP || round <= rounds; round += 1) {
      let isEmpty = true;
      for (const { id, send, waitMs } of steps()) {
        isEmpty = false;
        const askedAt = performance.now();
        const outcome = await send();
        const dueAt = schedule.next(waitMs, askedAt, performance.now());
        // A line that was on its way when the run ended still counts as sent.
        if (outcome === 'written') this.publish(Object.assign(run, { round, stepId: id }));
        else if (!run.end) this.end('unsent');
        if (!run.end) await this.waitUntil(dueAt);
        if (run.end) return;
      }
      if (isEmpty) break;
    }
    this.end('finished');
  }

  /** Always by a timer, even when overdue, so that touches get their turn. */
  private waitUntil(dueAt: number): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, Math.max(0, Math.ceil(dueAt - performance.now())));
      this.cancelWait = () => {
        clearTimeout(timer);
        resolve();
      };
    });
  }

  private end(reason: RunEnd): void {
    const { run, link } = this;
    if (!run || run.end) return;
    run.end = reason;
    this.cancelWait?.();
    for (const control of run.plan.stopLines.map(stopControl)) {
      if (reason === 'finished') link.dismissHold(control);
      else link.release(control);
    }
    link.setLeftTurning(CONTROL, false);
    this.publish(run);
  }

  private publish(run: Run): void {
    if (run === this.run) this.onChange({ ...run });
  }
}
