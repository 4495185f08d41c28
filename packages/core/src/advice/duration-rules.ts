import { isFixed } from '../loans/part';
import { fixedShareGap } from '../score/gaps';
import { ADVICE_THRESHOLDS, FULL_POINTS } from '../score/rules';
import type { Examined, Finding, RulesOf } from './card';
import { endingRule, nextEnding } from './ending-rule';

const aboutTheMix = ({ facts, parts }: Examined): Finding => ({
  severity: 'info',
  parts: parts.filter(isFixed),
  marker: facts.household.riskTolerance,
});

const isFull = ({ figures }: Examined) => figures.score.durationScore === FULL_POINTS;

const gapOf = ({ facts, figures }: Examined) =>
  fixedShareGap(figures.fixedDebt, figures.totalDebt, facts.household.riskTolerance);

export const durationRules: RulesOf<'duration'> = {
  'duration.binding-ends': endingRule('binding-ends'),
  'duration.fix-more': (examined) => {
    const { under } = gapOf(examined);
    if (under === 0 || isFull(examined) || examined.figures.totalDebt < ADVICE_THRESHOLDS.smallestDebtToFix)
      return null;
    const severity = examined.facts.household.riskTolerance === 'low' ? 'warn' : 'info';
    return { ...aboutTheMix(examined), severity, amount: under, plan: { fix: under } };
  },
  'duration.float-more': (examined) => {
    const { over } = gapOf(examined);
    if (over === 0 || isFull(examined) || nextEnding(examined, 'binding-ends')) return null;
    return { ...aboutTheMix(examined), amount: over };
  },
  'duration.fine': (examined) =>
    isFull(examined) && !nextEnding(examined, 'binding-ends') ? aboutTheMix(examined) : null,
};
