import * as v from 'valibot';
import { integerSchema } from '../text/fields';
import { BYTE_RANGE } from '../wire/bindings';
import { hexSchema } from './colour';

export const EFFECTS = ['static', 'blink', 'fade', 'rainbow', 'chase'] as const;
export type Effect = (typeof EFFECTS)[number];

export const MAX_FAVOURITES = 20;

export const lightSchema = v.object({
  colour: hexSchema,
  effect: v.picklist(EFFECTS),
  /** Off is a brightness of 0, so a sketch needs no command for it. */
  isOn: v.boolean(),
  /** The brightness while on, which switching on returns to. */
  brightness: integerSchema({ ...BYTE_RANGE, min: 1 }),
});

export type Light = v.InferOutput<typeof lightSchema>;
