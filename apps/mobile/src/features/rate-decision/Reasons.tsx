import {
  breakEvenRate,
  type Day,
  formatDecimal,
  formatMonth,
  formatPoints,
  formatRate,
  type Market,
  type RateDecision,
  type Term,
} from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Rows, Text, ValueRow } from '@/shared/ui';
import { SavedRiskSelect } from '@/shared/ui/forms/SavedRiskSelect';

import { Outcome } from './DecisionCard';
import { useDecisionTexts } from './texts';

interface Props {
  decision: RateDecision;
  rates: Market;
}

/** The outcome, with its margin in words and whatever makes it unsure. */
export function Verdict({ decision, rates, marketDates }: Props & { marketDates: Record<Term, Day> }) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const { bestTerm, margins, doubts } = decision;
  const margin = margins[bestTerm];
  const side = margin > 0 ? 'under' : 'over';
  const [oldest = marketDates.floating] = Object.values(marketDates).sort();
  const reason = t(`margin.${margin === 0 ? 'at' : side}`, {
    limit: formatRate(breakEvenRate(rates.floating, decision), language),
    term: t(`term.${bestTerm}`),
    rate: formatRate(rates[bestTerm], language),
    gap: formatDecimal(Math.abs(margin), language, 2, 3),
  });

  return (
    <Card raised testID="rate-verdict">
      <Outcome decision={decision} reason={reason} />
      {doubts.length > 0 && (
        <Text variant="caption">
          {doubts.map((doubt) => t(`doubt.${doubt}`, { month: formatMonth(oldest, language) })).join(' ')}
        </Text>
      )}
    </Card>
  );
}

/** The sum that gives the break-even rate. */
export function Reasons({ decision, rates }: Props) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const { trend, trendSince, drift, premium } = decision;
  const trendLabel = t(trend === drift ? 'drift' : 'cappedDrift', {
    month: formatMonth(trendSince, language),
    trend: formatPoints(trend, language),
  });

  return (
    <Card title={t('why')}>
      <Rows>
        <ValueRow label={t('term.floating')} value={formatRate(rates.floating, language)} />
        <ValueRow label={trendLabel} value={formatPoints(drift, language)} />
        <ValueRow label={t('premium')} value={formatPoints(premium, language)} />
        <ValueRow
          label={t('breakEven')}
          value={formatRate(breakEvenRate(rates.floating, decision), language)}
          tone="navy"
        />
      </Rows>
      <SavedRiskSelect hint={t('toleranceHint')} />
    </Card>
  );
}
