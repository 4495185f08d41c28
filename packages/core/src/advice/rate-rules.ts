import { balanceOf, isDear } from '../score/parts';
import { SCORE_RULES } from '../score/rules';
import type { RulesOf } from './card';

export const rateRules: RulesOf<'rate'> = {
  'rate.update': ({ parts }) => {
    const ended = parts.filter(({ kind }) => kind === 'ended');
    return ended.length > 0 ? { severity: 'warn', amount: balanceOf(ended), parts: ended } : null;
  },

  'rate.negotiate': ({ parts }) => {
    const dear = parts.filter(isDear);
    if (dear.length === 0) return null;
    const farAbove = dear.some(({ rate, marketRate }) => rate - marketRate >= SCORE_RULES.marketSpread);
    return {
      severity: farAbove ? 'warn' : 'info',
      amount: balanceOf(dear),
      change: { matchMarket: true },
      parts: dear,
    };
  },

  'rate.locked': ({ parts, totals }) => (totals.unfixed.balance === 0 ? { severity: 'info', parts } : null),

  'rate.fine': ({ parts }) => {
    const floating = parts.filter(({ kind }) => kind === 'floating');
    return floating.length > 0 && !floating.some(isDear) ? { severity: 'info', parts: floating } : null;
  },
};
