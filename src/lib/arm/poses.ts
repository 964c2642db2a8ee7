import * as v from 'valibot';
import { idSchema } from '../ids';
import { waitSchema } from '../run/sequence';
import { integerSchema, nameSchema } from '../text/fields';
import { packMessage } from '../text/message';
import { anglesSchema } from './joints';

export const MAX_POSES = 50;

export const poseSchema = v.object({
  id: idSchema,
  name: nameSchema,
  angles: anglesSchema,
  createdAt: v.string(),
});

export const playbackSchema = v.object({
  /** How long Play all stays at each pose. */
  delayMs: waitSchema,
  loop: v.boolean(),
  smooth: v.boolean(),
  /** The average speed, in a smooth move, of the joint that has furthest to go. */
  degreesPerSecond: integerSchema({ min: 5, max: 360 }),
});

export type Pose = v.InferOutput<typeof poseSchema>;
type Playback = v.InferOutput<typeof playbackSchema>;

export const DEFAULT_PLAYBACK: Playback = { delayMs: 1000, loop: false, smooth: false, degreesPerSecond: 60 };

const comparable = (name: string) => name.normalize('NFKC').replace(/\s+/g, ' ').toLowerCase();

/** A name that nobody could take for that of one of the `others`. */
export function poseNameSchema(others: readonly Pose[]) {
  const taken = new Set(others.map(({ name }) => comparable(name)));
  return v.pipe(
    nameSchema,
    v.check((name) => !taken.has(comparable(name)), packMessage('arm.nameTaken')),
  );
}
