import * as v from 'valibot';
import { integerSchema, rangeSchema } from '../text/fields';
import { packMessage } from '../text/message';
import type { Binding } from './bindings';
import { commandSchema, MAX_COMMAND_LENGTH, optionalCommandSchema } from './command';
import { fillTemplate, placeholdersIn, templateSchema } from './template';

/** The link sends no value more often than every 50 ms. */
const REPEAT_RANGE_MS = { min: 50, max: 5000 };
export const USUAL_REPEAT_MS = 100;

const wireRangeSchema = rangeSchema({ min: -99_999, max: 99_999 });
const repeatSchema = v.lazy((input) => (input === 0 ? v.literal(0) : integerSchema(REPEAT_RANGE_MS)));

export const bindingEntries = {
  command: commandSchema,
  range: v.optional(wireRangeSchema),
  release: v.optional(optionalCommandSchema),
  repeatMs: v.optional(repeatSchema),
};

export interface BindingInput {
  command: string;
  range?: { min: number | string; max: number | string };
  release?: string;
  repeatMs?: number | string;
}

function fitsWhenFilled({ command, range }: Binding): boolean {
  return Object.values(range ?? {}).every((end) => {
    const values = Object.fromEntries(placeholdersIn(command).map((name) => [name, Number(end)]));
    return fillTemplate(command, values).length <= MAX_COMMAND_LENGTH;
  });
}

/** The rules for a user's own version of `standard`. */
export function bindingSchema(standard: Binding): v.GenericSchema<BindingInput, Binding> {
  const command = standard.range ? templateSchema(placeholdersIn(standard.command)) : commandSchema;
  return v.pipe(
    v.object({ ...bindingEntries, command }),
    v.forward(
      v.check(
        (binding) => fitsWhenFilled(binding),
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
