import {
  floats,
  formatKronor,
  formatPercent,
  monthlyCostOfParts,
  monthlyInterestAt,
  RISK_TOLERANCES,
  type RiskTolerance,
  shareOfIncome,
  withRatesRisen,
} from '@mortgage-review/core';

import { defineTexts, useCommonTexts, useLanguage } from '../../lib/i18n';
import { useReview } from '../../lib/review';
import { Notice } from '../components/Notice';
import { EstimateMark } from '../review/EstimateMark';
import { Select } from './Select';
import type { SelectProps } from './select-props';

/** Percentage points. */
const RISE = 2;

const useRiseTexts = defineTexts('rise', {
  en: {
    title: 'If rates rise {{rise}} percentage points',
    floating: 'You would pay {{more}} more a month, {{cost}} in all.',
    share: 'That is {{share}} of your income before tax.',
    fixed: 'Nothing floats today. Once all of the debt does, such a rise costs {{more}} more a month.',
  },
  sv: {
    title: 'Om räntan stiger {{rise}} procentenheter',
    floating: 'Då betalar du {{more}} mer i månaden, totalt {{cost}}.',
    share: 'Det är {{share}} av inkomsten före skatt.',
    fixed: 'Inget är rörligt i dag. När hela skulden är det kostar en sådan höjning {{more}} mer i månaden.',
  },
});

/** What the user says they can bear by choosing a high tolerance. */
function CostOfRise() {
  const t = useRiseTexts();
  const language = useLanguage();
  const context = useReview().data;
  if (!context) return null;

  const { parts, monthlyCost, totalDebt } = context.review;
  const title = t('title', { rise: RISE });
  if (!parts.some(floats)) {
    const more = formatKronor(monthlyInterestAt(totalDebt, RISE));
    return <Notice mood="warning" title={title} text={t('fixed', { more })} />;
  }

  const income = context.facts.household.monthlyIncome;
  const cost = monthlyCostOfParts(withRatesRisen(parts, RISE));
  const lines = [t('floating', { more: formatKronor(cost - monthlyCost), cost: formatKronor(cost) })];
  if (income) lines.push(t('share', { share: formatPercent(shareOfIncome(cost, income), language, 0, 0) }));
  return (
    <>
      <Notice mood="warning" title={title} text={lines.join(' ')} />
      <EstimateMark parts={parts} />
    </>
  );
}

export function RiskSelect(props: Omit<SelectProps<RiskTolerance>, 'label' | 'options'>) {
  const t = useCommonTexts();
  const options = RISK_TOLERANCES.map((value) => ({ value, label: t(`risk.${value}`) }));
  return (
    <>
      <Select label={t('risk.label')} options={options} {...props} />
      {props.value === 'high' && <CostOfRise />}
    </>
  );
}
