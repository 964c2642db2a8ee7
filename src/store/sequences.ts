import * as v from 'valibot';
import { MAX_STEPS, sequenceSchema, type Sequence, type Step } from '@/lib/run/sequence';
import { stopLinesOf } from '@/lib/run/stopLines';
import type { StoreContext } from './context';
import { listActions } from './listActions';

/** `lastRun` is the sequence as it was when it started: edits apply from the next run. */
const LIVE: { lastRun?: Sequence } = {};

export async function openSequences({ vault, link, notices, bindings, runs: { runner } }: StoreContext) {
  const store = await vault.open(
    {
      name: 'sequences',
      version: 1,
      schema: v.object({ items: v.array(sequenceSchema) }),
      defaults: { items: [] },
    },
    LIVE,
  );
  const { put, update, remove } = listActions<Sequence>(
    () => store.getState().items,
    (items) => store.setState({ items }),
  );
  const stepsIn = (id: string) => store.getState().items.find((item) => item.id === id)?.steps ?? [];
  const stepActions = (id: string) =>
    listActions<Step>(
      () => stepsIn(id),
      (steps) => update(id, { steps }),
    );

  /** Says so when there is none. */
  function checkRoom(id: string): boolean {
    const hasRoom = stepsIn(id).length < MAX_STEPS;
    if (!hasRoom) notices.show({ tone: 'danger', key: 'autoRun.full', params: { max: MAX_STEPS } });
    return hasRoom;
  }

  return Object.assign(store, {
    put,
    checkRoom,

    delete({ id, name }: Sequence): void {
      if (store.getState().lastRun?.id === id) runner.stop('autoRun');
      notices.showDeleted(name, remove(id));
    },

    /** Adds or replaces a step, and puts it at `index`. */
    placeStep(id: string, step: Step, index: number): void {
      const others = stepsIn(id).filter((other) => other.id !== step.id);
      const isNew = others.length === stepsIn(id).length;
      if (isNew && !checkRoom(id)) return;
      update(id, { steps: [...others.slice(0, index), step, ...others.slice(index)] });
    },

    reorderSteps: (id: string, stepIds: readonly string[]) => stepActions(id).reorder(stepIds),

    deleteStep(id: string, step: Step): void {
      const putBack = stepActions(id).remove(step.id);
      notices.showDeleted(step.command, () => checkRoom(id) && putBack());
    },

    run(sequence: Sequence, leadInMs = 0): void {
      const steps = sequence.steps.map((step) => ({ ...step, send: () => link.command(step.command) }));
      runner.start({
        source: 'autoRun',
        name: sequence.name,
        rounds: sequence.repeat,
        leadInMs,
        stopLines: stopLinesOf(sequence, bindings.getState().overrides),
        steps: () => steps,
      });
      store.setState({ lastRun: sequence });
    },
  });
}
