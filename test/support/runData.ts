/** A stored pose. */
export function pose(name, angles) {
  return { id: name.replace(/\W/g, '_'), name, angles, createdAt: '2027-01-01T00:00:00.000Z' };
}

export function numberedPoses(count) {
  return Array.from({ length: count }, (_, index) =>
    pose(
      `Pose ${index + 1}`,
      [3, 7, 11, 13, 17, 19].map((stride) => ((index + 1) * stride) % 181),
    ),
  );
}

/** A stored sequence, with the same wait after each command. */
export function sequence(name, commands, waitMs, changes = {}) {
  const steps = commands.map((command, index) => ({ id: `step${index}`, command, waitMs }));
  return { id: name.toLowerCase(), name, steps, repeat: 1, autoStop: true, stopCommand: '', ...changes };
}

export const numberedCommands = (count) => Array.from({ length: count }, (_, index) => `N${index + 1}`);
