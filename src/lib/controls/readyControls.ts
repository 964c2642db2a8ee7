/** Each is a route, an icon, and a group of texts with a `title`. */
export const READY_CONTROLS = [
  'car',
  'switches',
  'lights',
  'motor',
  'arm',
  'gamepad',
  'voice',
  'readings',
] as const;

export type ReadyControl = (typeof READY_CONTROLS)[number];
