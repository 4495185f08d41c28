const ROUND_STEPS = [1, 2, 2.5, 5, 10];

/** Three round marks, from the top, that take in every value. `ceiling` is a whole number of steps. */
export function roundScale(values: readonly number[], smallestStep: number, ceiling = Infinity) {
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  for (let power = smallestStep; ; power *= 10) {
    for (const step of ROUND_STEPS.map((factor) => factor * power)) {
      const bottom = Math.min(Math.floor(lowest / step) * step, ceiling - 2 * step);
      if (bottom + 2 * step < highest) continue;
      return {
        marks: [bottom + 2 * step, bottom + step, bottom],
        heightOf: (value: number) => (value - bottom) / (2 * step),
      };
    }
  }
}
