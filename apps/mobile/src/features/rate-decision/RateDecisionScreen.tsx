import {
  FIXED_TERMS,
  formatKronor,
  formatMonth,
  formatPoints,
  formatRate,
  monthlyInterestAt,
  type Overview,
  type RateDecision,
  TERMS,
} from '@mortgage-review/core';

import { useOverview } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { BeforeAfterTable, Card, DetailScreen, Loaded, Notice, Rows, Text, ValueRow } from '@/shared/ui';
import { SavedRiskSelect } from '@/shared/ui/forms/SavedRiskSelect';
import { Disclaimer } from '@/shared/ui/review';

import { Outcome } from './DecisionCard';
import { useDecisionTexts } from './texts';

interface Props {
  overview: Overview;
  decision: RateDecision;
}

export function RateDecisionScreen() {
  const t = useDecisionTexts();
  return (
    <DetailScreen title={t('title')} backTo="/advice">
      <Loaded answer={useOverview()}>
        {(overview) =>
          overview.decision ? (
            <>
              <Card raised>
                <Outcome decision={overview.decision} />
                <SavedRiskSelect hint={t('toleranceHint')} />
              </Card>
              <Averages overview={overview} />
              <Reasons overview={overview} decision={overview.decision} />
              {overview.totalDebt > 0 && <InKronor overview={overview} decision={overview.decision} />}
              <Disclaimer />
            </>
          ) : (
            <Notice text={t('unavailable')} />
          )
        }
      </Loaded>
    </DetailScreen>
  );
}

function Averages({ overview: { market, marketDates } }: Pick<Props, 'overview'>) {
  const t = useDecisionTexts();
  const language = useLanguage();
  return (
    <Card title={t('averages')}>
      <Rows>
        {TERMS.map((term) => (
          <ValueRow
            key={term}
            label={t('averageOf', {
              term: t(`term.${term}`),
              month: formatMonth(marketDates[term], language),
            })}
            value={formatRate(market[term], language)}
          />
        ))}
      </Rows>
      <Text variant="caption">{t('source')}</Text>
    </Card>
  );
}

function Reasons({ overview: { market, marketDates }, decision }: Props) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const { trend, drift, premium, margins, doubts, bestTerm } = decision;
  const trendLabel = t(trend === drift ? 'drift' : 'cappedDrift', {
    month: formatMonth(decision.trendSince, language),
    trend: formatPoints(trend, language),
  });
  const month = formatMonth(marketDates.floating, language);

  return (
    <Card title={t('why')}>
      <Rows>
        <ValueRow label={t('term.floating')} value={formatRate(market.floating, language)} />
        <ValueRow label={trendLabel} value={formatPoints(drift, language)} />
        <ValueRow label={t('premium')} value={formatPoints(premium, language)} />
        <ValueRow
          label={t('breakEven')}
          value={formatRate(market.floating + drift + premium, language)}
          tone="navy"
        />
        {FIXED_TERMS.map((term) => (
          <ValueRow
            key={term}
            label={t('margin', { term: t(`term.${term}`) })}
            value={formatPoints(margins[term], language)}
            tone={term === bestTerm ? 'navy' : 'secondary'}
          />
        ))}
      </Rows>
      <Text variant="caption">{t('marginNote')}</Text>
      {doubts.length > 0 && (
        <Notice
          mood="warning"
          title={t('doubtsTitle')}
          text={doubts.map((doubt) => t(`doubt.${doubt}`, { month })).join(' ')}
        />
      )}
    </Card>
  );
}

function InKronor({ overview: { market, totalDebt }, decision: { bestTerm } }: Props) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const compare = (label: string, format: (rate: number) => string) => ({
    label,
    before: format(market.floating),
    after: format(market[bestTerm]),
  });
  return (
    <>
      <Text tone="secondary">{t('onYourDebt', { debt: formatKronor(totalDebt) })}</Text>
      <BeforeAfterTable
        before={t('floating')}
        after={t(`term.${bestTerm}`)}
        rows={[
          compare(t('rate'), (rate) => formatRate(rate, language)),
          compare(t('monthlyInterest'), (rate) => formatKronor(monthlyInterestAt(totalDebt, rate))),
        ]}
      />
    </>
  );
}
