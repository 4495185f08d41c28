import {
  daysBetween,
  type Forecast,
  type ForecastMonth,
  formatKronor,
  formatMonth,
  formatWhole,
  paidOffIn,
  type Review,
  tellingMonth,
  turnsOf,
} from '@mortgage-review/core';
import { View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { useReviewTexts } from '@/shared/lib/review';
import { Card, Text } from '@/shared/ui';
import { LineChart, roundScale } from '@/shared/ui/charts';
import { EstimateMark } from '@/shared/ui/review';

import { useOverTimeTexts } from './texts';
import { useIncomeShare } from './use-income-share';

const CHARTS = {
  monthlyCost: { smallestStep: 100, ceiling: Infinity, height: 112, format: formatKronor },
  score: { smallestStep: 10, ceiling: 100, height: 56, format: formatWhole },
};

function Chart({ forecast, of }: { forecast: Forecast; of: keyof typeof CHARTS }) {
  const t = useOverTimeTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const { smallestStep, ceiling, height, format } = CHARTS[of];
  const turns = turnsOf(forecast);
  const [first, last] = [turns[0], turns.at(-1)];
  if (!first || !last || first.date === last.date) return null;

  const values = turns.map((turn) => turn[of]);
  const { marks, heightOf } = roundScale(values, smallestStep, ceiling);
  const span = daysBetween(first.date, last.date);
  const points = turns.map((turn) => ({
    x: daysBetween(first.date, turn.date) / span,
    y: heightOf(turn[of]),
    isEvent: turn.isEvent,
  }));
  const end = formatMonth(last.date, language);

  return (
    <View>
      <Text variant="label" aria-hidden>
        {t(`chart.${of}`)}
      </Text>
      <LineChart
        height={height}
        lines={[{ points }]}
        markers={points.filter(({ isEvent }) => isEvent)}
        yLabels={marks.map(formatWhole)}
        xLabels={[t('today'), end]}
        summary={t('chart.summary', {
          name: shared(of),
          first: format(first[of]),
          last: format(last[of]),
          end,
          lowest: format(Math.min(...values)),
          highest: format(Math.max(...values)),
        })}
      />
    </View>
  );
}

interface Props {
  forecast: Forecast;
  review: Review;
  income: number | null;
}

/** Where doing nothing leads, in one sentence and two charts. */
export function Outlook({ forecast, review, income }: Props) {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const incomeShare = useIncomeShare(income);
  const paidOff = paidOffIn(forecast);
  const telling = tellingMonth(forecast);
  const [now] = forecast.months;
  if (!now || !telling) return null;

  const figures = ({ monthlyCost, score }: ForecastMonth) => ({ cost: formatKronor(monthlyCost), score });
  const share = incomeShare(telling.monthlyCost);
  const ofIncome = share && t('outlook.share', { share });
  const today = t('outlook.today', figures(now));

  function words(month: ForecastMonth) {
    if (paidOff && month === forecast.months.at(-1))
      return [
        t('outlook.leadToPayoff'),
        t('outlook.payoff', { month: formatMonth(paidOff, language) }),
        today,
      ];
    const then = t('outlook.figures', figures(month));
    if (month.monthlyCost === review.monthlyCost && month.score === review.score.total)
      return [t('outlook.leadToSame'), then, ofIncome];
    return [
      t('outlook.lead', { month: formatMonth(month.date, language) }),
      then,
      [ofIncome, today].filter(Boolean).join(' '),
    ];
  }
  const [lead, headline, aside] = words(telling);

  return (
    <Card raised testID="outlook">
      <View accessible>
        <Text variant="caption">{lead}</Text>
        <Text variant="figure">{headline}</Text>
        {aside && <Text variant="caption">{aside}</Text>}
      </View>
      <EstimateMark parts={review.parts} scored />
      <Chart forecast={forecast} of="monthlyCost" />
      <Chart forecast={forecast} of="score" />
    </Card>
  );
}
