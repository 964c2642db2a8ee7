import * as v from 'valibot';
import { integerSchema } from '../text/fields';
import { packMessage } from '../text/message';
import type { Binding } from './bindings';
import { commandSchema, MAX_COMMAND_LENGTH, optionalCommandSchema } from './command';
import { fitsWhenFilled, placeholdersIn, templateSchema, wireRangeSchema } from './template';

/** The link sends no value more often than every 50 ms. */
const REPEAT_RANGE_MS = { min: 50, max: 5000 };
export const USUAL_REPEAT_MS = 100;

const repeatSchema = v.lazy((input) => (input === 0 ? v.literal(0) : integerSchema(REPEAT_RANGE_MS)));

export const bindingEntries = {
  command: commandSchema,
  range: v.optional(wireRangeSchema),
  release: v.optional(optionalCommandSchema),
  repeatMs: v.optional(repeatSchema),
};

interface BindingInput {
  command: string;
  range?: { min: number | string; max: number | string };
  release?: string;
  repeatMs?: number | string;
}

/** The rules for a user's own version of `standard`. */
export function bindingSchema(standard: Binding): v.GenericSchema<BindingInput, Binding> {
  const command = standard.range ? templateSchema(placeholdersIn(standard.command)) : commandSchema;
  return v.pipe(
    v.object({ ...bindingEntries, command }),
    v.forward(
      v.check(
        (binding) => !binding.range || fitsWhenFilled(binding.command, binding.range),
        packMessage('validation.tooLong', { max: MAX_COMMAND_LENGTH }),
      ),
      ['command'],
    ),
  );
}

export function isSameBinding(a: Binding, b: Binding): boolean {
  const facts = ({ command, range, release, repeatMs }: Binding) =>
    JSON.stringify([command, range?.min, range?.max, release, repeatMs]);
  return facts(a) === facts(b);
}
