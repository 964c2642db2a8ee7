import { createStore } from 'zustand/vanilla';
import { createBatch } from '@/lib/batch';
import type { Link } from '@/lib/link/link';
import { Runner, type Run, type RunEnd, type RunPlan } from '@/lib/run/runner';
import type { Notices } from './notices';

/** A touch on Stop waits for any drawing that is under way, so quick steps are not all drawn. */
const SHOW_INTERVAL_MS = 120;
/** The other ends are the user's own doing, or the link announces them. */
const ANNOUNCED_ENDS: readonly RunEnd[] = ['replaced', 'disconnected', 'inactive'];

/** The app's one runner, with the run that is under way or else the last one. */
export function createRuns(link: Link, notices: Notices) {
  const store = createStore<{ run?: Run }>(() => ({}));
  const progress = createBatch<Run>(SHOW_INTERVAL_MS, (changes) => store.setState({ run: changes.at(-1) }));

  const runner = new Runner(link, (run) => {
    progress.add(run);
    const isStart = run.stepId === undefined;
    if (isStart || run.end) progress.flush();
  });

  store.subscribe(({ run }, before) => {
    if (!run?.end || before.run?.end || !ANNOUNCED_ENDS.includes(run.end)) return;
    notices.show({ tone: 'danger', key: 'autoRun.endedEarly', detail: { key: `autoRun.ends.${run.end}` } });
  });

  return Object.assign(store, {
    runner,
    forget(): void {
      runner.forget();
      store.setState({ run: undefined });
    },
  });
}

export type Runs = ReturnType<typeof createRuns>;

/** The step or pose that `source` is at, for as long as it runs. */
export function currentStepId({ run }: { run?: Run }, source: RunPlan['source']): string | undefined {
  return run?.plan.source === source && !run.end ? run.stepId : undefined;
}
