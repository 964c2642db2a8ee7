import type { Angles } from './joints';

// The arm as SVG paths. It is posed in three dimensions and seen from a little above, so that the turn of
// the base and the roll of the wrist show as well as the bends.

type Point = [forward: number, up: number, sideways: number];

const PEDESTAL = 34;
const UPPER_ARM = 56;
const FOREARM = 48;
const HAND = 19;
const FINGER = 19;
/** How the elbow and wrist are mounted: at 90°, the arm reaches forward. */
const ELBOW_BEND = 65;
const WRIST_BEND = 45;
/** The base is drawn turning less than it does, so the arm is never seen edge on. */
const TURN_SHOWN = 0.7;
/** Whatever reaches below the floor is foreshortened, so the picture needs no room for it. */
const DEPTH_SHOWN = 0.35;
/** How flat a circle on the floor looks. */
export const FLOOR_TILT = 0.28;
export const FLOOR_RADIUS = 104;
export const VIEW_BOX = '-152 -187 304 236';

function radians(degrees: number): number {
  'worklet';
  return (degrees * Math.PI) / 180;
}

function advance([forward, up, sideways]: Point, pitch: number, length: number): Point {
  'worklet';
  return [forward + length * Math.cos(pitch), up + length * Math.sin(pitch), sideways];
}

function trace(baseAngle: number, points: Point[]): string {
  'worklet';
  const turn = radians((90 - baseAngle) * TURN_SHOWN);
  const onScreen = points.map(([forward, up, sideways]) => {
    const x = forward * Math.cos(turn) - sideways * Math.sin(turn);
    const nearness = forward * Math.sin(turn) + sideways * Math.cos(turn);
    const height = up < 0 ? up * DEPTH_SHOWN : up;
    return `${x.toFixed(1)} ${(nearness * FLOOR_TILT - height).toFixed(1)}`;
  });
  return `M${onScreen.join('L')}`;
}

/** Marks on the floor, every 30° of the base. */
export const BASE_SCALE = [0, 30, 60, 90, 120, 150, 180]
  .map((angle) =>
    trace(
      angle,
      [FLOOR_RADIUS - 12, FLOOR_RADIUS].map((forward) => [forward, 0, 0]),
    ),
  )
  .join('');

export function armFigure(angles: Angles) {
  'worklet';
  const [base = 0, shoulderAngle = 0, elbowAngle = 0, wristAngle = 0, roll = 0, grip = 0] = angles;
  const upperPitch = radians(shoulderAngle);
  const forePitch = upperPitch + radians(elbowAngle - 90 - ELBOW_BEND);
  const handPitch = forePitch + radians(wristAngle - 90 - WRIST_BEND);

  const shoulder: Point = [0, PEDESTAL, 0];
  const elbow = advance(shoulder, upperPitch, UPPER_ARM);
  const wrist = advance(elbow, forePitch, FOREARM);
  const palm = advance(wrist, handPitch, HAND);

  /** A point of the gripper, which turns about the hand's axis. */
  const onHand = (along: number, out: number): Point => {
    const onAxis = advance(palm, handPitch, along);
    const [forward, up] = advance(onAxis, handPitch + Math.PI / 2, out * Math.sin(radians(roll)));
    return [forward, up, out * Math.cos(radians(roll))];
  };
  const opening = grip / 180;
  const finger = (side: number) =>
    trace(base, [
      palm,
      onHand(0, side * 7),
      onHand(FINGER / 2, side * (9 + 9 * opening)),
      onHand(FINGER, side * (2 + 14 * opening)),
    ]);
  // A round cap turns a very short stroke into a disc.
  const dot = (centre: Point) => trace(base, [centre, advance(centre, Math.PI / 2, 0.2)]);
  const reaches = [shoulder, elbow, wrist, onHand(FINGER, 0)].map(([forward]) => forward);
  const onFloor = (from: number, to: number) =>
    trace(
      base,
      [from, to].map((forward) => [forward, 0, 0]),
    );

  return {
    shadow: onFloor(Math.min(...reaches), Math.max(...reaches)),
    heading: onFloor(0, FLOOR_RADIUS),
    pointer: dot([FLOOR_RADIUS, 0, 0]),
    upperArm: trace(base, [shoulder, elbow]),
    forearm: trace(base, [elbow, wrist]),
    hand: trace(base, [wrist, palm]),
    thumb: finger(-1),
    finger: finger(1),
    hubs: [shoulder, elbow, wrist].map(dot).join(''),
  };
}

export type ArmFigure = ReturnType<typeof armFigure>;
