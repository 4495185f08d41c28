import {
  amortizationDemand,
  amortizationPoints,
  formatKronor,
  formatPercent,
  formatWhole,
  paymentPoints,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import type { ReviewContext } from '@/shared/lib/review';
import { ValueRow } from '@/shared/ui';

import { Explanation } from '../Explanation';
import { Scale } from '../Scale';
import { useScoreTexts } from '../texts';

export function AmortizationPage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const language = useLanguage();
  const { review, mortgage, input } = context;
  const payment = review.monthlyAmortization;
  const demand = amortizationDemand(review.totalDebt, input.household);
  const { lowest, highest, highestTarget } = amortizationPoints(mortgage.totals, input.household);
  const isUncertain = lowest !== highest;
  // Without the home's value the payment is measured against the most that could be asked.
  const target = demand?.target ?? highestTarget;
  const minimum = demand?.minimum ?? 0;

  function verdict() {
    if (isUncertain) return 'uncertain';
    if (payment < target) return 'under';
    if (!demand) return 'anyTarget';
    return target === 0 ? 'noTarget' : 'reached';
  }

  function sum() {
    if (isUncertain) return t('amortization.heldBetween', { lowest, highest });
    const [paid, wanted] = [payment, target].map(formatWhole);
    return payment >= target ? `${paid} ≥ ${wanted}` : `25 × ${paid} / ${wanted}`;
  }

  const ticks = [...new Set([0, minimum, target])].map((value) => ({
    value,
    label: formatKronor(value),
    points: paymentPoints(value, target),
    note: value > 0 && value < target ? t('amortization.minimumTick') : undefined,
  }));
  const yearly = (key: 'minimum' | 'target', percent: number, amount: number) => (
    <ValueRow
      key={key}
      label={t(`amortization.${key}`, { percent: formatPercent(percent, language) })}
      value={formatKronor(amount)}
    />
  );

  return (
    <Explanation
      category="amortization"
      context={context}
      verdict={t(`amortization.verdict.${verdict()}`)}
      scale={
        demand && target > 0 && <Scale ticks={ticks} you={{ value: payment, label: formatKronor(payment) }} />
      }
      figures={[
        <ValueRow
          key="payment"
          label={t(review.amortizationUnknown ? 'amortization.youPayAtLeast' : 'amortization.youPay')}
          value={formatKronor(payment)}
          tone="navy"
        />,
        demand && yearly('minimum', demand.tierPercent, minimum),
        demand ? (
          yearly('target', demand.tierPercent + demand.incomePercent, target)
        ) : (
          <ValueRow key="highest" label={t('amortization.highestTarget')} value={formatKronor(target)} />
        ),
      ]}
      sum={sum()}
      notes={[
        isUncertain && t('amortization.heldNote', { lowest, highest }),
        demand !== null && target > minimum && t('amortization.changeIn2026'),
        demand !== null && t('amortization.source'),
      ]}
      toFull={
        demand && !review.amortizationUnknown
          ? t('amortization.toFull', { target: formatKronor(target), gap: formatKronor(target - payment) })
          : undefined
      }
    />
  );
}
