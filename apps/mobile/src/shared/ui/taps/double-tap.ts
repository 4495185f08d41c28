/** A tap this soon after another, and this near it, was not aimed at what the first one brought up. */
export const DOUBLE_TAP = { ms: 500, radius: 32 } as const;
