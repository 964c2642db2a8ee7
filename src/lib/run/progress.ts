import type { Run } from './runner';
import { LOOP, type Step } from './sequence';

/** How many steps of this round are over. The one last sent is not, until its wait or the run ends. */
export function stepsDone({ stepId, end }: Run, steps: readonly Step[]): number {
  const sent = steps.findIndex(({ id }) => id === stepId) + 1;
  return end ? sent : Math.max(0, sent - 1);
}

/** From 0 to 1: of the whole run, or of this round in a loop. */
export function shareDone(run: Run, steps: readonly Step[]): number {
  const ofRound = stepsDone(run, steps) / steps.length;
  return run.plan.rounds === LOOP ? ofRound : (run.round - 1 + ofRound) / run.plan.rounds;
}

export function stepMark(run: Run, steps: readonly Step[], index: number): 'done' | 'current' | undefined {
  const done = stepsDone(run, steps);
  if (index < done) return 'done';
  return index === done && !run.end ? 'current' : undefined;
}
