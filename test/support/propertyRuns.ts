/** Quick and repeatable by default. `LINK_SCHEDULES=10000` searches wider, and `LINK_SEED` elsewhere. */
export const PROPERTY_RUNS = {
  numRuns: Number(process.env.LINK_SCHEDULES ?? 300),
  seed: Number(process.env.LINK_SEED ?? 1),
};
