import {
  formatDay,
  formatDecimal,
  formatKronor,
  formatMeanRate,
  formatMonth,
  formatRate,
  fromThousandths,
  FULL_POINTS,
  ifRatesRise,
  type Part,
  rateGap,
  type Review,
  TERMS,
  withSign,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { benchmarkDate, type ReviewContext, useBandText } from '@/shared/lib/review';
import { Card, Rows, Text, ValueRow } from '@/shared/ui';

import { Explanation } from '../Explanation';
import { Scale } from '../Scale';
import { useScoreTexts } from '../texts';

/** Percentage points from the median that still count as "about the same". */
const ABOUT_THE_SAME = 0.025;

function useBasisNote(context: ReviewContext): string {
  const t = useScoreTexts();
  const language = useLanguage();
  const { review, input, marketDates } = context;
  const band = useBandText(input.household.propertyValue ?? 0);
  const months = new Set(TERMS.map((term) => formatMonth(marketDates[term], language)));

  return t(`rate.basis.${review.benchmark.basis}`, {
    band,
    best: formatMeanRate(review.benchmark.p25, language),
    day: formatDay(benchmarkDate(context), language),
    month: [...months].join(', '),
  });
}

export function RatePage({ context }: { context: ReviewContext }) {
  const t = useScoreTexts();
  const language = useLanguage();
  const basisNote = useBasisNote(context);
  const { review, mortgage } = context;
  const { weightedRate, benchmark } = review;
  const { basis, p25, p50, p75 } = benchmark;

  const percent = (rate: number) => formatMeanRate(rate, language);
  // The sum needs more decimals than the scale, or it would not add up by hand.
  const [you, best, worst] = [weightedRate, p25, p75].map((rate) => formatDecimal(rate, language, 2, 4));
  const side = weightedRate > p50 ? 'more' : 'less';
  const gap = rateGap(review);

  function sum() {
    if (weightedRate <= p25) return `${you} ≤ ${best}`;
    return weightedRate >= p75 ? `${you} ≥ ${worst}` : `25 × (${worst} − ${you}) / (${worst} − ${best})`;
  }

  function labelOf({ kind, balance, marketRate }: Part) {
    const part = t(`rate.part.${kind}`, { balance: formatKronor(balance) });
    return basis === 'market'
      ? t('rate.partOnMarket', { part, rate: percent(fromThousandths(marketRate)) })
      : part;
  }

  return (
    <Explanation
      category="rate"
      context={context}
      verdict={t(`rate.verdict.${basis}.${Math.abs(weightedRate - p50) < ABOUT_THE_SAME ? 'same' : side}`)}
      scale={
        <Scale
          you={{ value: weightedRate, label: percent(weightedRate) }}
          ticks={[
            { value: p25, label: percent(p25), points: FULL_POINTS },
            {
              value: p50,
              label: percent(p50),
              points: FULL_POINTS / 2,
              note: t(basis === 'market' ? 'rate.average' : 'rate.median'),
            },
            { value: p75, label: percent(p75), points: 0 },
          ]}
        />
      }
      figures={[
        ...mortgage.parts.map((part) => (
          <ValueRow key={part.loan.id} label={labelOf(part)} value={formatRate(part.loan.rate, language)} />
        )),
        <ValueRow key="weighted" label={t('rate.weighted')} value={percent(weightedRate)} tone="navy" />,
      ]}
      sum={sum()}
      notes={[basisNote]}
      toFull={t('rate.toFull', {
        best: percent(p25),
        gap: formatDecimal(gap.points, language, 2, 3),
        perYear: formatKronor(gap.perYear),
      })}
    >
      <IfRatesRise review={review} />
    </Explanation>
  );
}

function IfRatesRise({ review }: { review: Review }) {
  const t = useScoreTexts();
  if (review.fixedDebt === review.totalDebt) {
    return (
      <Card title={t('rate.ifRise')}>
        <Text>{t('rate.allFixed')}</Text>
      </Card>
    );
  }
  return (
    <Card title={t('rate.ifRise')}>
      <Rows>
        {[1, 2, 3].map((points) => {
          const { extra, monthlyCost } = ifRatesRise(review, points);
          return (
            <ValueRow
              key={points}
              label={t(points === 1 ? 'rate.riseOne' : 'rate.rise', { points })}
              value={`${formatKronor(monthlyCost)} (${withSign(extra)})`}
            />
          );
        })}
      </Rows>
    </Card>
  );
}
