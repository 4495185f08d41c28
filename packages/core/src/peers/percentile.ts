const STEP = 5;
const STEPS = 100 / STEP;

/** The rounded percentile rises by one step above `rate`, or already at it. */
export interface PercentileStep {
  rate: number;
  atRate: boolean;
}

/** Twenty steps give the rounded percentile of any rate exactly, however large the group. */
export function percentileSteps(ascending: Float64Array): PercentileStep[] {
  return Array.from({ length: STEPS }, (_, step) => {
    // How many households must lie below for the share to round up to the next step.
    const needed = (ascending.length * (2 * step + 1)) / (2 * STEPS);
    const at = Math.ceil(needed) - 1;
    const rate = ascending[at] ?? 0;
    let [lower, lowerOrEqual] = [at, at];
    while (ascending[lower - 1] === rate) lower -= 1;
    while (ascending[lowerOrEqual] === rate) lowerOrEqual += 1;
    return { rate, atRate: (lower + lowerOrEqual) / 2 >= needed };
  });
}

/** The share of the group with a lower rate, ties counting half, to the nearest 5. */
export const percentileIn = ({ steps }: { steps: readonly PercentileStep[] }, rate: number): number =>
  STEP * steps.filter((step) => rate > step.rate || (step.atRate && rate === step.rate)).length;
