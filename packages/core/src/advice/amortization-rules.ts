import { incomeMatters, incomePercentOf, revaluationDay, tierPercentOf } from '../score/amortization';
import { ADVICE_THRESHOLDS, FULL_POINTS } from '../score/rules';
import { totalsOf } from '../score/totals';
import type { AdviceRule, Examined, Rule, RulesOf, Severity } from './card';

const { paymentGap, extraPayment, repaymentYears } = ADVICE_THRESHOLDS;

/** Only one card speaks of the size of the payment: the first of these that holds. With it comes its amount. */
function paymentCard({ facts, figures }: Examined): [AdviceRule, number] | null {
  const {
    monthlyAmortization: payment,
    amortizationRequirement: required,
    amortizationTarget: target,
  } = figures;
  if (figures.amortizationUnknown) return null;
  if (required !== null && required - payment >= paymentGap)
    return ['amortization.below-minimum', required - payment];
  if (target !== null && figures.score.amortScore < FULL_POINTS)
    return ['amortization.below-target', target - payment];
  if (required !== null && target !== null && required - target >= paymentGap) {
    const allowedFrom = revaluationDay(facts.household);
    if (allowedFrom && allowedFrom <= facts.today) return ['amortization.revalue', required - target];
  }
  if (payment === 0) return ['amortization.none', Math.ceil(figures.totalDebt / (repaymentYears * 12))];
  return payment + extraPayment <= figures.totalDebt ? ['amortization.faster', extraPayment] : null;
}

/** The target's percentage and the payment: a change in either is a new situation. */
function paymentMarker({ facts, figures: { totalDebt, monthlyAmortization } }: Examined): string {
  const { propertyValue, monthlyIncome } = facts.household;
  const percent =
    propertyValue === null
      ? ''
      : tierPercentOf(totalDebt, propertyValue) + incomePercentOf(totalDebt, monthlyIncome);
  return `${percent}/${monthlyAmortization}`;
}

const aboutThePayment =
  (rule: AdviceRule, severity: Severity, step: 'amortize' | 'no step'): Rule =>
  (examined) => {
    const card = paymentCard(examined);
    if (card?.[0] !== rule) return null;
    const [, amount] = card;
    const plan = step === 'amortize' ? { amortize: amount } : undefined;
    return { severity, amount, plan, marker: paymentMarker(examined) };
  };

export const amortizationRules: RulesOf<'amortization'> = {
  'amortization.unknown': ({ parts, figures }) =>
    figures.amortizationUnknown
      ? { severity: 'info', parts: parts.filter((part) => part.paymentUnknown) }
      : null,
  'amortization.below-minimum': aboutThePayment('amortization.below-minimum', 'warn', 'amortize'),
  'amortization.below-target': aboutThePayment('amortization.below-target', 'info', 'amortize'),
  'amortization.revalue': aboutThePayment('amortization.revalue', 'info', 'no step'),
  'amortization.none': aboutThePayment('amortization.none', 'info', 'amortize'),
  'amortization.faster': aboutThePayment('amortization.faster', 'info', 'amortize'),
  'amortization.income-missing': ({ facts, parts }) =>
    incomeMatters(totalsOf(parts), facts.household) ? { severity: 'info' } : null,
};
