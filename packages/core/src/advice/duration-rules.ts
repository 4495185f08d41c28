import { fixedShareGap } from '../score/gaps';
import { balanceOf, endsWithin, type Part } from '../score/parts';
import { SCORE_RULES } from '../score/rules';
import type { Mortgage } from '../score/standing';
import type { Finding, RulesOf } from './card';

const { bindingEndsWithinDays } = SCORE_RULES;

const endsSoon = (part: Part) => endsWithin(part, bindingEndsWithinDays);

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
    const { under } = fixedShareGap(mortgage);
    if (under <= 0) return null;
    const severity = mortgage.input.household.riskTolerance === 'low' ? 'warn' : 'info';
    return { ...aboutTheMix(mortgage), severity, amount: under, change: { fixMore: under } };
  },

  'duration.float-more': (mortgage) => {
    const { over } = fixedShareGap(mortgage);
    return over > 0 ? { ...aboutTheMix(mortgage), amount: over } : null;
  },

  'duration.fine': (mortgage) => {
    const { under, over } = fixedShareGap(mortgage);
    return under <= 0 && over <= 0 && !mortgage.parts.some(endsSoon) ? aboutTheMix(mortgage) : null;
  },
};
