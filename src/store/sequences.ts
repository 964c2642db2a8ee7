import * as v from 'valibot';
import { MAX_STEPS, sequenceSchema, type Sequence, type Step } from '@/lib/run/sequence';
import { stopLinesOf } from '@/lib/run/stopLines';
import type { StoreContext } from './context';
import { limitTo, listActions } from './listActions';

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
  const checkRoom = limitTo(MAX_STEPS, 'autoRun.full', notices);
  const stepActions = (id: string) =>
    listActions<Step>(
      () => stepsIn(id),
      (steps) => update(id, { steps }),
      checkRoom,
    );

  return Object.assign(store, {
    put,
    checkRoom: (id: string) => checkRoom(stepsIn(id).length),

    delete({ id, name }: Sequence): void {
      if (store.getState().lastRun?.id === id) runner.stop('autoRun');
      notices.showDeleted(name, remove(id));
    },

    /** Adds or replaces a step, and puts it at `index`. */
    placeStep(id: string, step: Step, index: number): void {
      const others = stepsIn(id).filter((other) => other.id !== step.id);
      if (!checkRoom(others.length)) return;
      update(id, { steps: [...others.slice(0, index), step, ...others.slice(index)] });
    },

    reorderSteps: (id: string, stepIds: readonly string[]) => stepActions(id).reorder(stepIds),

    deleteStep(id: string, step: Step): void {
      notices.showDeleted(step.command, stepActions(id).remove(step.id));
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
