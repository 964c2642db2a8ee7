import * as v from 'valibot';
import { MAX_NAME_LENGTH, textSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { readingKeySchema } from './key';
import { MAX_UNIT_LENGTH } from './quantity';
import { decimalsSchema } from './tile';

/** `isTaken` is asked on saving, since a board may make a tile while the form is open. */
export function tileFormSchema(isTaken: (key: string) => boolean) {
  return v.object({
    key: v.pipe(
      readingKeySchema,
      v.check((key) => !isTaken(key), packMessage('readings.form.keyTaken')),
    ),
    label: textSchema(MAX_NAME_LENGTH),
    unit: textSchema(MAX_UNIT_LENGTH),
    decimals: v.pipe(
      v.string(),
      v.transform((typed): string | number | undefined => typed.trim() || undefined),
      v.optional(decimalsSchema),
    ),
  });
}
