import * as v from 'valibot';
import { idSchema, newId } from '../ids';
import { integerSchema, MAX_NAME_LENGTH, textSchema } from '../text/fields';
import { readingKeySchema } from './key';
import type { Reading } from './parseReadings';
import { MAX_DECIMALS, MAX_UNIT_LENGTH, type Quantity } from './quantity';

/** Each key has one tile, so this is also the number of keys. Hidden tiles count. */
export const MAX_TILES = 48;

export const decimalsSchema = integerSchema({ min: 0, max: MAX_DECIMALS });

export const tileSchema = v.object({
  id: idSchema,
  key: readingKeySchema,
  /** When empty, a well-known key is named in the app's language. */
  label: textSchema(MAX_NAME_LENGTH),
  /** Without these two, the tile follows what the board prints. */
  unit: v.optional(textSchema(MAX_UNIT_LENGTH)),
  decimals: v.optional(decimalsSchema),
  hidden: v.boolean(),
});

export type SensorTile = v.InferOutput<typeof tileSchema>;

const WELL_KNOWN = [
  { kind: 'temperature', keys: ['temp', 'temperature'], unit: '°C' },
  { kind: 'humidity', keys: ['hum', 'humidity'], unit: '%' },
] as const;

export function wellKnown(key: string) {
  return WELL_KNOWN.find(({ keys }) => keys.some((known) => known === key));
}

export function newTile({ key, name }: Reading): SensorTile {
  const label = wellKnown(key) ? '' : name.slice(0, MAX_NAME_LENGTH);
  return { id: newId(), key, label, hidden: false };
}

/** The user's choice, else what the board printed, else what is usual for the key. */
export function formatOf(
  { key, unit, decimals }: Pick<SensorTile, 'key' | 'unit' | 'decimals'>,
  printed?: Quantity,
) {
  return {
    unit: unit ?? (printed?.unit || wellKnown(key)?.unit || ''),
    decimals: decimals ?? printed?.decimals ?? 0,
  };
}
