import * as v from 'valibot';

/** A stored moment. Formatting one that `Date` cannot hold would throw. */
export const epochMsSchema = v.pipe(
  v.number(),
  v.check((at) => !Number.isNaN(new Date(at).getTime())),
);
