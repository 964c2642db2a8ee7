import * as v from 'valibot';
import { servoFormSchema } from '../controls/servo';
import { clamp, rescale } from '../numbers';
import { integerSchema } from '../text/fields';
import { ANGLE_RANGE, type BoundPart } from '../wire/bindings';
import { readTemplate } from '../wire/template';

/** In the order of their angles in a pose and on the wire. */
export const JOINTS = ['base', 'shoulder', 'elbow', 'wrist', 'roll', 'gripper'] as const;

export const anglesSchema = v.pipe(v.array(integerSchema(ANGLE_RANGE)), v.length(JOINTS.length));

/** A joint is a servo. Its name is empty for the usual one, which follows the language. */
export const jointSchema = servoFormSchema;

/** A map, so that one damaged joint does not cost the others their limits. */
export const jointsSchema = v.object(
  v.entriesFromList(JOINTS, v.optional(jointSchema, { name: '', limits: ANGLE_RANGE })),
);

export type JointId = (typeof JOINTS)[number];
export type Joint = v.InferOutput<typeof jointSchema>;
type Joints = v.InferOutput<typeof jointsSchema>;
export type Angles = number[];

const CENTRE = 90;
export const CENTRED: Angles = JOINTS.map(() => CENTRE);
export const DEFAULT_JOINTS: Joints = v.parse(jointsSchema, {});

export function limitedAngle(angles: Angles, joints: Joints, id: JointId): number {
  const { min, max } = joints[id].limits;
  return clamp(angles[JOINTS.indexOf(id)] ?? CENTRE, min, max);
}

export function withinLimits(angles: Angles, joints: Joints): Angles {
  return JOINTS.map((id) => limitedAngle(angles, joints, id));
}

export function isSamePosition(a: Angles, b: Angles): boolean {
  return a.every((angle, index) => angle === b[index]);
}

export function armLine(part: BoundPart, angles: Angles): string {
  return part.line(Object.fromEntries(angles.map((angle, index) => [`a${index + 1}`, angle])));
}

/** Where `line` puts an arm that stood at `angles`, or nothing if it is no arm line. */
export function anglesAfter(line: string, { command, range = ANGLE_RANGE }: BoundPart, angles: Angles) {
  const sent = readTemplate(command, line);
  if (!sent) return undefined;
  return angles.map((angle, index) => {
    const value = sent[`a${index + 1}`];
    return value === undefined
      ? angle
      : Math.round(rescale(clamp(value, range.min, range.max), range, ANGLE_RANGE));
  });
}
