import * as v from 'valibot';
import { glide, type Waypoint } from '@/lib/arm/glide';
import {
  anglesAfter,
  anglesSchema,
  armLine,
  CENTRED,
  DEFAULT_JOINTS,
  JOINTS,
  jointsSchema,
  withinLimits,
  type Angles,
  type Joint,
  type JointId,
} from '@/lib/arm/joints';
import {
  DEFAULT_PLAYBACK,
  MAX_POSES,
  playbackSchema,
  poseNameSchema,
  poseSchema,
  type Pose,
} from '@/lib/arm/poses';
import type { Outcome } from '@/lib/link/link';
import type { RunStep } from '@/lib/run/runner';
import { LOOP } from '@/lib/run/sequence';
import { resolveBindings } from '@/lib/wire/bindings';
import type { StoreContext } from './context';
import { limitTo, listActions } from './listActions';

const CONTROL = 'arm.pose';

export async function openArm({ vault, link, notices, bindings, runs: { runner } }: StoreContext) {
  const [store, position] = await Promise.all([
    vault.open({
      name: 'arm',
      version: 1,
      schema: v.object({ joints: jointsSchema, poses: v.array(poseSchema), playback: playbackSchema }),
      defaults: { joints: DEFAULT_JOINTS, poses: [], playback: DEFAULT_PLAYBACK },
    }),
    // Every line holds all six angles: if they were forgotten, the first touch would jerk five joints.
    vault.open({
      name: 'armPosition',
      version: 1,
      schema: v.object({ angles: anglesSchema }),
      defaults: { angles: CENTRED },
      saveDelayMs: 1000,
    }),
  ]);
  const checkRoom = limitTo(MAX_POSES, 'arm.full', notices);
  const poses = listActions<Pose>(
    () => store.getState().poses,
    (changed) => store.setState({ poses: changed }),
    checkRoom,
  );
  const limited = (angles: Angles) => withinLimits(angles, store.getState().joints);
  const currentAngles = () => limited(position.getState().angles);
  const binding = () => resolveBindings('arm', bindings.getState().overrides).pose;

  // A run, a panel or the Terminal may move the arm too, and the next touch must start from there.
  link.events.on('sent', (line, control) => {
    const angles = control !== CONTROL && anglesAfter(line, binding(), position.getState().angles);
    if (angles) position.setState({ angles });
  });

  /** The only source of arm lines, so that none can escape the limits. */
  function aimAt(wanted: Angles): string {
    const angles = limited(wanted);
    position.setState({ angles });
    return armLine(binding(), angles);
  }

  /** Where the arm stays if the moves that are on their way all fail. */
  let reached = position.getState();
  let movesOnTheirWay = 0;

  async function moveTo(angles: Angles): Promise<Outcome> {
    if (movesOnTheirWay === 0) reached = position.getState();
    movesOnTheirWay += 1;
    const line = aimAt(angles);
    const aimed = position.getState();
    const outcome = await link.command(line, { control: CONTROL });
    movesOnTheirWay -= 1;
    if (outcome === 'written') reached = aimed;
    else if (position.getState() === aimed) position.setState(reached);
    return outcome;
  }

  function stepsTo({ id, angles: target }: Pose, stayMs: number): RunStep[] {
    const { smooth, degreesPerSecond } = store.getState().playback;
    const way: Waypoint[] = smooth
      ? glide(currentAngles(), limited(target), degreesPerSecond)
      : [{ angles: target }];
    return way.map(({ angles, waitMs = stayMs }) => ({ id, waitMs, send: () => moveTo(angles) }));
  }

  /** Looks each pose up when its turn comes, so one that was deleted meanwhile is not played. */
  function* stepsThroughAll(): Iterable<RunStep> {
    for (const { id } of store.getState().poses) {
      const pose = store.getState().poses.find((other) => other.id === id);
      if (pose) yield* stepsTo(pose, store.getState().playback.delayMs);
    }
  }

  return Object.assign(store, {
    position,
    poses,
    currentAngles,
    checkRoom: () => checkRoom(store.getState().poses.length),

    setJoint(id: JointId, joint: Joint): void {
      store.setState(({ joints }) => ({ joints: { ...joints, [id]: joint } }));
    },

    deletePose({ id, name }: Pose): void {
      const putBack = poses.remove(id);
      const undo = () => {
        const isFree = v.is(poseNameSchema(store.getState().poses), name);
        if (!isFree) notices.show({ tone: 'danger', key: 'arm.nameTaken' });
        else putBack();
      };
      notices.showDeleted(name, undo);
    },

    /** A hand on a slider takes the arm over from whatever is playing. */
    moveJoint(id: JointId, angle: number): void {
      runner.stop('arm');
      const angles = currentAngles().map((other, index) => (JOINTS[index] === id ? angle : other));
      link.value(CONTROL, aimAt(angles));
    },

    play(pose: Pose): void {
      runner.stop('arm');
      if (!store.getState().playback.smooth) return void moveTo(pose.angles);
      const steps = () => stepsTo(pose, 0);
      runner.start({ source: 'arm', name: pose.name, rounds: 1, stopLines: [], steps });
    },

    /** Servos stay where they were last sent, so there is no stop line. */
    playAll(): void {
      runner.stop('arm');
      const rounds = store.getState().playback.loop ? LOOP : 1;
      runner.start({ source: 'arm', rounds, stopLines: [], steps: stepsThroughAll });
    },
  });
}
