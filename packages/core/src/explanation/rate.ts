import { costOverMarket } from '../advice/rate-rules';
import { fromThousandths, INTEREST_UNITS_PER_KRONA, round, toThousandths } from '../arithmetic';
import type { Setting } from '../facts';
import { isDear, isFixed, type Part } from '../loans/part';
import type { Review } from '../review';
import { ADVICE_THRESHOLDS, FULL_POINTS } from '../score/rules';
import { interestLimits } from '../score/score';
import { totalsOf } from '../score/totals';
import { type LineBranch, lineSum, type Mark, type Sum } from './sum';

export type RateVerdict = 'cheap' | 'fair' | 'dear';

export interface RateExplanation {
  branch: LineBranch;
  sum: Sum;
  /** p25, p50 and p75. */
  marks: Mark[];
  /** The weighted rate against p50. */
  verdict: RateVerdict;
  /** Each part against the market's average for its binding, since a cheap one can hide a dear one. */
  parts: { part: Part; verdict: RateVerdict; overMarketPerYear: number }[];
  /** Kronor a year above the market: on floating parts, which can be negotiated now, and on fixed ones. */
  gainNowPerYear: number;
  lockedPerYear: number;
  /** Down to full points. */
  gap: { percentagePoints: number; perYear: number };
}

export function rateVerdictOf(thousandthsOver: number): RateVerdict {
  if (thousandthsOver >= ADVICE_THRESHOLDS.dearRate) return 'dear';
  return thousandthsOver <= -ADVICE_THRESHOLDS.dearRate ? 'cheap' : 'fair';
}

export function explainRate(
  { parts, score, benchmark, weightedRate }: Review,
  setting: Setting,
): RateExplanation {
  const totals = totalsOf(parts);
  const { best, worst } = interestLimits(totals, setting.benchmark);
  const over = Math.max(0, totals.interest - best);
  const aboveFull = totals.interest >= worst ? 'none' : 'between';
  const branch = over === 0 ? 'full' : aboveFull;
  const { p25, p50, p75 } = benchmark;
  const rated = parts.map((part) => ({
    part,
    verdict: rateVerdictOf(part.rate - part.marketRate),
    overMarketPerYear: costOverMarket([part]),
  }));
  return {
    branch,
    sum: lineSum(branch, weightedRate, p25, p75, score.rateScore),
    marks: [
      { value: p25, points: FULL_POINTS },
      {
        value: p50,
        points: p75 > p25 ? round((FULL_POINTS * (p75 - p50)) / (p75 - p25) + 1e-9) : FULL_POINTS,
      },
      { value: p75, points: 0 },
    ],
    verdict: rateVerdictOf(toThousandths(weightedRate - p50)),
    parts: rated,
    gainNowPerYear: costOverMarket(parts.filter(isDear)),
    lockedPerYear: costOverMarket(
      rated.filter(({ part, verdict }) => isFixed(part) && verdict === 'dear').map(({ part }) => part),
    ),
    gap: {
      percentagePoints: fromThousandths(over / totals.debt),
      perYear: round(over / INTEREST_UNITS_PER_KRONA),
    },
  };
}
