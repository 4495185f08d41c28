import { formatKronor, formatMonth, formatPoints, formatRate } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import type { ReviewContext } from '@/shared/lib/review';

import { useWhatIfTexts } from './texts';
import type { LeverName, Outcome } from './trial';

/** What each lever's position assumes, where that is not plain from its figure. */
export function useLeverNotes(
  { facts: { market }, marketDates, review }: ReviewContext,
  { plan, figures }: Outcome,
): Partial<Record<LeverName, string>> {
  const t = useWhatIfTexts();
  const language = useLanguage();
  const average = formatRate(market.floating, language);
  const floatingDebt = review.totalDebt - review.fixedDebt - (plan.fix ?? 0) + (plan.float ?? 0);

  function floatingRate() {
    if (floatingDebt <= 0) return t('note.nothingFloats');
    if (!plan.match || plan.floatingRate !== undefined) return undefined;
    return t('note.matched', { rate: average, month: formatMonth(marketDates.floating, language) });
  }

  function amortization() {
    const { amortizationUnknown, monthlyAmortization, amortizationRequirement, amortizationMinimum } =
      figures;
    if (amortizationUnknown) return t('note.amortizationUnknown');
    if (amortizationRequirement !== null && monthlyAmortization < amortizationRequirement)
      return t('note.belowRequirement', { amount: formatKronor(amortizationRequirement) });
    const isLowered = (plan.amortize ?? 0) < 0;
    return isLowered && monthlyAmortization < (amortizationMinimum ?? Infinity)
      ? t('note.lowered')
      : undefined;
  }

  function oneOffPayment() {
    if (!plan.pay) return undefined;
    return t(plan.pay > floatingDebt ? 'note.paysFixed' : 'note.paysFloating');
  }

  function fixedShare() {
    if (plan.float) return t('note.floatMore', { amount: formatKronor(plan.float), rate: average });
    if (!plan.fix) return undefined;
    return t('note.fixMore', {
      amount: formatKronor(plan.fix),
      gap: formatPoints(market['1y'] - market.floating, language),
      month: formatMonth(marketDates['1y'], language),
    });
  }

  return {
    floatingRate: floatingRate(),
    amortization: amortization(),
    oneOffPayment: oneOffPayment(),
    fixedShare: fixedShare(),
  };
}
