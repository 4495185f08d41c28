import { INTEREST_UNITS_PER_KRONA, round, sumOf } from '../arithmetic';
import { balanceOf, floats, isDear, isEstimated, isFixed, type Part, rateHasMoved } from '../loans/part';
import { ADVICE_THRESHOLDS } from '../score/rules';
import type { RulesOf } from './card';
import { endingRule, nextEnding } from './ending-rule';

const overMarket = ({ rate, marketRate }: Part) => rate - marketRate;

/** Kronor a year that the parts cost above the market's averages for their bindings. */
export const costOverMarket = (parts: readonly Part[]): number =>
  round(sumOf(parts, (part) => part.balance * overMarket(part)) / INTEREST_UNITS_PER_KRONA);

export const rateRules: RulesOf<'rate'> = {
  'rate.update': ({ parts }) => {
    const estimated = parts.filter(isEstimated);
    if (estimated.length === 0) return null;
    const hasChanged = estimated.some((part) => part.estimate !== 'aged' || rateHasMoved(part));
    return { severity: hasChanged ? 'warn' : 'info', amount: balanceOf(estimated), parts: estimated };
  },
  'rate.discount-ends': endingRule('discount-ends'),
  'rate.negotiate': ({ parts }) => {
    const dear = parts.filter(isDear);
    if (dear.length === 0) return null;
    const isUrgent =
      dear.some((part) => overMarket(part) >= ADVICE_THRESHOLDS.veryDearRate) &&
      costOverMarket(dear) >= ADVICE_THRESHOLDS.largeSavingPerYear;
    return {
      severity: isUrgent ? 'warn' : 'info',
      amount: balanceOf(dear),
      plan: { match: true },
      parts: dear,
    };
  },
  'rate.locked': ({ parts }) => (parts.every(isFixed) ? { severity: 'info', parts } : null),
  'rate.fine': (examined) => {
    const floating = examined.parts.filter(floats);
    const hasOtherCard =
      floating.some((part) => isDear(part) || isEstimated(part)) || nextEnding(examined, 'discount-ends');
    return floating.length > 0 && !hasOtherCard ? { severity: 'info', parts: floating } : null;
  },
};
