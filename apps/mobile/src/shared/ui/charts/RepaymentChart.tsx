import {
  type Day,
  formatDecimal,
  formatKronor,
  formatWhole,
  LONGEST_YEARS_SHOWN,
  repaymentCurve,
  type Figures,
  yearOf,
} from '@mortgage-review/core';

import { useLanguage } from '../../lib/i18n';
import { useDebtFreeText, useReviewTexts } from '../../lib/review';
import { LineChart } from './LineChart';

const YEARS_WITH_NO_END = 30;

interface Props {
  today: Day;
  figures: Figures;
  /** A second curve, drawn over the first. */
  alternative?: Figures;
}

export function RepaymentChart({ today, figures, alternative }: Props) {
  const t = useReviewTexts();
  const language = useLanguage();
  const debtFreeText = useDebtFreeText(today);

  const curves = alternative ? [figures, alternative] : [figures];
  const thisYear = yearOf(today);
  const lastYear = Math.max(
    ...curves.map(({ debtFreeYear }) => debtFreeYear ?? thisYear + YEARS_WITH_NO_END),
  );
  const years = Math.min(lastYear - thisYear, LONGEST_YEARS_SHOWN);
  const top = figures.totalDebt;
  const short = (amount: number) =>
    top < 1_000_000 || amount === 0
      ? formatWhole(amount)
      : t('curve.millions', { millions: formatDecimal(amount / 1_000_000, language, 0, 2) });
  const spoken = curves.map((each) =>
    t('curve.line', { debt: formatKronor(each.totalDebt), when: debtFreeText(each) }),
  );

  return (
    <LineChart
      summary={t('curve.summary', { lines: spoken.join(' ') })}
      yLabels={[top, top / 2, 0].map(short)}
      xLabels={[thisYear, thisYear + years].map(String)}
      lines={curves.map(({ totalDebt, monthlyAmortization }, at) => ({
        alternative: at > 0,
        points: repaymentCurve(totalDebt, monthlyAmortization, years).map((point) => ({
          x: point.years / years,
          y: point.debt / top,
        })),
      }))}
    />
  );
}
