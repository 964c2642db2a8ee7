import * as v from 'valibot';
import { clamp } from '../numbers';
import { integerSchema, MAX_NAME_LENGTH, rangeSchema, textSchema } from '../text/fields';
import { ANGLE_RANGE } from '../wire/bindings';

/** A servo's id is its part in the bindings, so it keeps its number when another is deleted. */
export const SERVO_IDS = ['servo1', 'servo2', 'servo3', 'servo4'] as const;
export type ServoId = (typeof SERVO_IDS)[number];

/** Without a name, a servo goes by its number in the user's language. */
export const servoFormSchema = v.object({
  name: textSchema(MAX_NAME_LENGTH),
  limits: rangeSchema(ANGLE_RANGE),
});

export const servoSchema = v.object({
  id: v.picklist(SERVO_IDS),
  ...servoFormSchema.entries,
  angle: integerSchema(ANGLE_RANGE),
});

export type Servo = v.InferOutput<typeof servoSchema>;

export const centreOf = ({ limits }: Pick<Servo, 'limits'>) => Math.round((limits.min + limits.max) / 2);

export function newServo(id: ServoId): Servo {
  return { id, name: '', limits: ANGLE_RANGE, angle: centreOf({ limits: ANGLE_RANGE }) };
}

export function withinLimits(servo: Servo): Servo {
  return { ...servo, angle: clamp(servo.angle, servo.limits.min, servo.limits.max) };
}
