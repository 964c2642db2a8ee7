import * as v from 'valibot';
import { idSchema } from '../ids';
import { readingKeySchema } from '../readings/key';
import { nameSchema } from '../text/fields';
import { commandSchema } from '../wire/command';

export const MAX_SWITCHES = 50;

const blankSchema = v.pipe(v.string(), v.trim(), v.empty());

/** What the user sets. */
export const switchFormSchema = v.object({
  label: nameSchema,
  onCmd: commandSchema,
  offCmd: commandSchema,
  /** The reading by which the board reports the true state, or empty. */
  readingKey: v.lazy((typed) => (v.is(blankSchema, typed) ? blankSchema : readingKeySchema)),
});

export const switchSchema = v.object({ ...switchFormSchema.entries, id: idSchema, state: v.boolean() });

export type SwitchForm = v.InferOutput<typeof switchFormSchema>;
export type SwitchItem = v.InferOutput<typeof switchSchema>;

/**
 * Whether All off sends a switch's off command. It does even to one that shows off, since the app may be
 * wrong about that, unless one command does both jobs and would turn it on.
 */
export function needsOffCommand({ onCmd, offCmd }: SwitchItem, isOn: boolean): boolean {
  return isOn || onCmd !== offCmd;
}
