import {
  type AmortizationExplanation,
  explainAmortization,
  formatDecimal,
  formatKronor,
  formatPercent,
  SCORE_RULES,
  UNKNOWN_POINTS,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import type { ReviewContext } from '@/shared/lib/review';
import { Rows, ValueRow } from '@/shared/ui';

import { Explanation } from '../Explanation';
import { ButtonsOf, Cards } from '../page-advice';
import { Scale } from '../Scale';
import { useScoreTexts } from '../texts';
import { BankBasis } from './BankBasis';

const ASKED_BY = {
  monthlyAmortization: 'amortization.unknown',
  propertyValue: 'debt.value-missing',
  monthlyIncome: 'amortization.income-missing',
} as const;

const { amortizationTiers, incomePoint } = SCORE_RULES;

function verdictOf({ branch, target, missing: [missing] }: AmortizationExplanation) {
  if (missing) return `missing.${missing}` as const;
  if (branch !== 'reached') return 'under';
  if (!target) return 'anyValue';
  return target.amount === 0 ? 'noTarget' : 'reached';
}

export function AmortizationPage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const language = useLanguage();
  const { review, facts } = context;
  const explanation = explainAmortization(review, facts);
  const { branch, sum, lowest, highest, marks, target, highestTarget, missing, basis } = explanation;

  const percent = (value: number) => formatPercent(value, language);
  const [high, low] = amortizationTiers;
  const rules = {
    highLtv: percent(high.aboveLtv),
    high: percent(high.percent),
    lowLtv: percent(low.aboveLtv),
    low: percent(low.percent),
    times: formatDecimal(incomePoint.aboveYearlyIncomes, language, 1),
    extra: percent(incomePoint.percent),
  };
  const payment = formatKronor(review.monthlyAmortization);
  const paymentLabel = t(review.amortizationUnknown ? 'amortization.knownPayment' : 'amortization.payment');
  const highestLabel = t('amortization.highestTarget');
  const hasScale = marks.length > 0;
  const targetIsOpen = !target || missing.includes('monthlyIncome');

  return (
    <>
      <Explanation
        category="amortization"
        context={context}
        verdict={t(`amortization.verdict.${verdictOf(explanation)}`)}
        working={{
          about: t('amortization.about', rules),
          figures: [
            [paymentLabel, payment],
            target !== null && [
              t('amortization.target', { percent: percent(target.tierPercent + target.incomePercent) }),
              formatKronor(target.amount),
            ],
            targetIsOpen && [highestLabel, formatKronor(highestTarget)],
          ],
          sum,
          toFull: target && sum ? t('amortization.toFull', { gap: formatKronor(target.gap) }) : undefined,
          notes: [
            branch === 'held' && t('amortization.held', { lowest, highest, points: UNKNOWN_POINTS }),
            branch !== 'held' && !target && t('amortization.highestTier', rules),
            facts.household.monthlyIncome === null && t('amortization.noIncome', rules),
            Boolean(target?.incomePercent) && t('amortization.incomeRule', rules),
          ],
        }}
      >
        {hasScale && (
          <Scale
            marks={marks.map((mark) =>
              mark.value > 0 ? { ...mark, note: t('amortization.targetMark') } : mark,
            )}
            format={formatKronor}
            you={
              review.amortizationUnknown ? undefined : { value: review.monthlyAmortization, label: payment }
            }
          />
        )}
        {(!hasScale || targetIsOpen) && (
          <Rows>
            {!hasScale && <ValueRow label={paymentLabel} value={payment} />}
            {targetIsOpen && <ValueRow label={highestLabel} value={formatKronor(highestTarget)} />}
          </Rows>
        )}
        <ButtonsOf rules={missing.slice(0, 1).map((fact) => ASKED_BY[fact])} context={context} />
      </Explanation>
      <BankBasis basis={basis} />
      <Cards
        rules={[
          'amortization.below-minimum',
          'amortization.below-target',
          'amortization.none',
          'amortization.faster',
        ]}
        context={context}
      />
    </>
  );
}
