import { round } from '../arithmetic';
import type { Setting } from '../facts';
import type { Figures } from '../score/figures';
import { fixedShareGap } from '../score/gaps';
import { FULL_POINTS, SCORE_RULES } from '../score/rules';
import { durationPoints } from '../score/score';
import { fixedShareOf } from '../text/shares';
import { type Mark, printable, type Sum } from './sum';

export interface DurationExplanation {
  branch: 'under' | 'within' | 'over';
  sum: Sum;
  /** Fixed shares, in percent. */
  marks: Mark[];
  share: number;
  range: { from: number; to: number };
  /** Kronor to fix, or to let float, to get into the range. */
  gap: number;
}

/** Percentage points outside the range that cost one point. */
const SHARE_FOR_A_POINT = SCORE_RULES.noDurationPointsOutside / FULL_POINTS;

export function explainDuration(figures: Figures, { household }: Setting): DurationExplanation {
  const { riskTolerance } = household;
  const range = SCORE_RULES.fixedShareRange[riskTolerance];
  const { under, over } = fixedShareGap(figures.fixedDebt, figures.totalDebt, riskTolerance);
  const outside = under > 0 ? 'under' : 'over';
  const branch = under + over > 0 ? outside : 'within';
  const share = fixedShareOf(figures);
  const [higher, lower] = branch === 'under' ? [range.from, share] : [share, range.to];
  return {
    branch,
    sum:
      branch === 'within'
        ? [range.from, ' ≤ ', round(share * 100) / 100, ' ≤ ', range.to]
        : printable(
            [higher, lower],
            figures.score.durationScore,
            ([a, b], unit) => round(FULL_POINTS - (a - b) / (SHARE_FOR_A_POINT * unit)),
            ([a, b]) => [FULL_POINTS, ' − (', a, ' − ', b, ') / ', SHARE_FOR_A_POINT],
          ),
    marks: [...new Set([0, range.from, range.to, 100])].map((value) => ({
      value,
      points: durationPoints(value, 100, riskTolerance),
    })),
    share,
    range,
    gap: Math.max(under, over),
  };
}
