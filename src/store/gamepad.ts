import * as v from 'valibot';
import { DEFAULT_DEAD_ZONE, MAX_DEAD_ZONE } from '@/lib/controls/stick';
import type { StoreContext } from './context';

export const STICKS = ['leftStick', 'rightStick'] as const;
export type StickName = (typeof STICKS)[number];

const feelSchema = v.object({
  deadZone: v.pipe(v.number(), v.minValue(0), v.maxValue(MAX_DEAD_ZONE)),
  invertX: v.boolean(),
  invertY: v.boolean(),
});

const DEFAULT_FEEL = { deadZone: DEFAULT_DEAD_ZONE, invertX: false, invertY: false };

export function openGamepad({ vault }: StoreContext) {
  return vault.open({
    name: 'gamepad',
    version: 1,
    schema: v.object({ leftStick: feelSchema, rightStick: feelSchema }),
    defaults: { leftStick: DEFAULT_FEEL, rightStick: DEFAULT_FEEL },
  });
}
