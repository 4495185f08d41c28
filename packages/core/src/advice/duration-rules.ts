import { balanceOf, endsWithin, type Part } from '../score/parts';
import { SCORE_RULES } from '../score/rules';
import type { Mortgage } from '../score/standing';
import type { Finding, RulesOf } from './card';

const { bindingEndsWithinDays, fixedShareRange } = SCORE_RULES;

const endsSoon = (part: Part) => endsWithin(part, bindingEndsWithinDays);

/** Kronor that the fixed debt is under or over the full-points range. At most one is above 0. */
function rangeGap({ input, totals }: Mortgage) {
  const { from, to } = fixedShareRange[input.household.riskTolerance];
  return {
    under: Math.ceil((from * totals.debt) / 100) - totals.fixed.balance,
    over: totals.fixed.balance - Math.floor((to * totals.debt) / 100),
  };
}

const aboutTheMix = ({ input, parts }: Mortgage): Finding => ({
  severity: 'info',
  parts: parts.filter(({ kind }) => kind === 'fixed'),
  marker: input.household.riskTolerance,
});

export const durationRules: RulesOf<'duration'> = {
  'duration.binding-ends': ({ parts }) => {
    const ending = parts.filter(endsSoon);
    if (ending.length === 0) return null;
    const change = { bindingsEndWithinDays: bindingEndsWithinDays };
    return { severity: 'warn', amount: balanceOf(ending), change, parts: ending };
  },

  'duration.fix-more': (mortgage) => {
    const { under } = rangeGap(mortgage);
    if (under <= 0) return null;
    const severity = mortgage.input.household.riskTolerance === 'low' ? 'warn' : 'info';
    return { ...aboutTheMix(mortgage), severity, amount: under, change: { fixMore: under } };
  },

  'duration.float-more': (mortgage) => {
    const { over } = rangeGap(mortgage);
    return over > 0 ? { ...aboutTheMix(mortgage), amount: over } : null;
  },

  'duration.fine': (mortgage) => {
    const { under, over } = rangeGap(mortgage);
    return under <= 0 && over <= 0 && !mortgage.parts.some(endsSoon) ? aboutTheMix(mortgage) : null;
  },
};
