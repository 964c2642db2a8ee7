import * as v from 'valibot';
import { idSchema, newId } from '../ids';
import { integerSchema, nameSchema } from '../text/fields';
import { commandSchema, optionalCommandSchema } from '../wire/command';

export const MAX_STEPS = 200;
export const MAX_REPEAT = 9999;
/** As a number of rounds: until it is stopped. */
export const LOOP = 0;
const FIRST_WAIT_MS = 500;

export const waitSchema = integerSchema({ min: 0, max: 600_000 });

export const stepSchema = v.object({ id: idSchema, command: commandSchema, waitMs: waitSchema });

export const sequenceSchema = v.object({
  id: idSchema,
  name: nameSchema,
  steps: v.pipe(v.array(stepSchema), v.maxLength(MAX_STEPS)),
  repeat: integerSchema({ min: LOOP, max: MAX_REPEAT }),
  /** Works out what stops the things that the steps set going. Never stored, that cannot go stale. */
  autoStop: v.optional(v.boolean(), true),
  /** The user's own, which is sent as well. */
  stopCommand: v.optional(optionalCommandSchema, ''),
});

export type Step = v.InferOutput<typeof stepSchema>;
export type Sequence = v.InferOutput<typeof sequenceSchema>;

export function newSequence(): Sequence {
  return { id: newId(), name: '', steps: [], repeat: 1, autoStop: true, stopCommand: '' };
}

/** It starts with the wait of the step before it. */
export function newStep(previous?: Step): Step {
  return { id: newId(), command: '', waitMs: previous?.waitMs ?? FIRST_WAIT_MS };
}
