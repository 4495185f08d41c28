import { amortizationDemand, incomeMatters } from '../score/amortization';
import type { Mortgage, Standing } from '../score/standing';
import type { AdviceRule, Finding, Rule, RulesOf, Severity } from './card';

const SUGGESTED_REPAYMENT_YEARS = 50;
const SUGGESTED_EXTRA = 500;

/** Only one card speaks of the size of the payment: the first of these that holds. */
function paymentRule(standing: Standing): AdviceRule | null {
  const payment = standing.monthlyAmortization;
  if (standing.amortizationUnknown) return 'amortization.unknown';
  if (payment < (standing.amortizationMinimum ?? 0)) return 'amortization.below-minimum';
  if (payment < (standing.amortizationTarget ?? 0)) return 'amortization.below-target';
  if (payment === 0) return 'amortization.none';
  return payment + SUGGESTED_EXTRA <= standing.totalDebt ? 'amortization.faster' : null;
}

/** A rule that suggests raising the payment to `wanted`. */
const payMore =
  (rule: AdviceRule, severity: Severity, wanted: (standing: Standing) => number | null): Rule =>
  ({ input }: Mortgage, standing): Finding | null => {
    const amortization = paymentRule(standing) === rule ? wanted(standing) : null;
    if (amortization === null) return null;
    const demand = amortizationDemand(standing.totalDebt, input.household);
    return {
      severity,
      amount: amortization - standing.monthlyAmortization,
      change: { amortization },
      marker: demand ? demand.tierPercent + demand.incomePercent : '',
    };
  };

export const amortizationRules: RulesOf<'amortization'> = {
  'amortization.unknown': ({ parts, totals }) =>
    totals.amortizationUnknown
      ? { severity: 'info', parts: parts.filter(({ loan }) => loan.monthlyAmortization === null) }
      : null,

  'amortization.below-minimum': payMore(
    'amortization.below-minimum',
    'warn',
    (now) => now.amortizationMinimum,
  ),

  'amortization.below-target': payMore('amortization.below-target', 'info', (now) => now.amortizationTarget),

  'amortization.none': payMore('amortization.none', 'info', (now) =>
    Math.ceil(now.totalDebt / (SUGGESTED_REPAYMENT_YEARS * 12)),
  ),

  'amortization.faster': payMore(
    'amortization.faster',
    'info',
    (now) => now.monthlyAmortization + SUGGESTED_EXTRA,
  ),

  'amortization.income-missing': ({ input, totals }) =>
    incomeMatters(totals, input.household) ? { severity: 'info' } : null,
};
