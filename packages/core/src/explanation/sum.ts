import { round } from '../arithmetic';
import { FULL_POINTS } from '../score/rules';
import { formatDecimal } from '../text/format';
import type { Language } from '../types';

/** The left side of a sub-score's arithmetic, as signs and figures in reading order. */
export type Sum = (string | number)[];

/** A place on a sub-score's scale. */
export interface Mark {
  value: number;
  points: number;
}

const MOST_DECIMALS = 10;

/**
 * Writes a sum with the fewest decimals at which its printed figures still give `points`. `pointsFrom` gets them
 * as whole multiples of `unit`, so that it is exact.
 */
export function printable<Operands extends number[]>(
  operands: [...Operands],
  points: number,
  pointsFrom: (operands: Operands, unit: number) => number,
  write: (operands: Operands) => Sum,
): Sum {
  for (let decimals = 2; ; decimals += 1) {
    const unit = 10 ** decimals;
    const scaled = operands.map((operand) => round(operand * unit)) as Operands;
    if (decimals === MOST_DECIMALS || pointsFrom(scaled, unit) === points)
      return write(scaled.map((operand) => operand / unit) as Operands);
  }
}

export type LineBranch = 'full' | 'between' | 'none';

/** A straight line from full points at `best` to none at `worst`. The branch must be the score's own. */
export function lineSum(branch: LineBranch, value: number, best: number, worst: number, points: number): Sum {
  return printable(
    [value, best, worst],
    points,
    ([at, from, to]) => {
      if (branch === 'between') return round((FULL_POINTS * (to - at)) / (to - from));
      return at <= from ? FULL_POINTS : 0;
    },
    ([at, from, to]) => {
      if (branch === 'full') return [at, ' ≤ ', from];
      return branch === 'none'
        ? [at, ' ≥ ', to]
        : [FULL_POINTS, ' × (', to, ' − ', at, ') / (', to, ' − ', from, ')'];
    },
  );
}

export const formatSum = (sum: Sum, language: Language): string =>
  sum
    .map((term) => (typeof term === 'string' ? term : formatDecimal(term, language, 0, MOST_DECIMALS)))
    .join('');
