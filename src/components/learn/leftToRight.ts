/** Keeps a marking such as "5 V, 3 A" in its own order inside right-to-left text. */
export const leftToRight = (marking: string) => `\u2066${marking}\u2069`;
