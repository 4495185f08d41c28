/** Rates are calculated in whole thousandths of a percent, since `4 - 3.99` is under 0.01 in floating point. */
export const toThousandths = (rate: number): number => Math.round(rate * 1000);

export const fromThousandths = (thousandths: number): number => thousandths / 1000;

/** Kronor times a rate in thousandths, divided by this, is kronor a year. */
export const INTEREST_UNITS_PER_KRONA = 100_000;

/** Half up, and never the -0 that `Math.round` gives for a small negative number. */
export const round = (value: number): number => Math.round(value) + 0;

/** `round(a * b / divisor)` for whole numbers of 0 or more, exact also where the product outgrows a double. */
export function roundedShare(a: number, b: number, divisor: number): number {
  if (a * b < 2 ** 51) return round((a * b) / divisor);
  return Number((2n * BigInt(a) * BigInt(b) + BigInt(divisor)) / (2n * BigInt(divisor)));
}

export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

export function sumOf<Item>(items: readonly Item[], valueOf: (item: Item) => number): number {
  let sum = 0;
  for (const item of items) sum += valueOf(item);
  return sum;
}
