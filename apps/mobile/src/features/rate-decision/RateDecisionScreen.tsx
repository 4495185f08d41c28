import {
  decideOnTrend,
  formatDay,
  type Market,
  type MortgageFacts,
  type Overview,
  partsToday,
  stakeOf,
  TERMS,
} from '@mortgage-review/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import { useFacts } from '@/shared/lib/review';
import { Button, Card, DetailScreen, Loaded, Notice, Rows, Text } from '@/shared/ui';
import { Disclaimer } from '@/shared/ui/review';

import { Reasons, Verdict } from './Reasons';
import { StakeCard } from './StakeCard';
import { TermRow } from './TermRow';
import { useDecisionTexts } from './texts';

function Deciding({ facts, overview }: { facts: MortgageFacts; overview: Overview }) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const { loan } = useLocalSearchParams<{ loan?: string }>();
  const [offered, setOffered] = useState<Partial<Market>>({});
  if (!overview.decision) return <Notice text={t('unavailable')} />;

  const { today, household } = facts;
  const { market, marketDates } = overview;
  const rates = { ...market };
  for (const term of TERMS) rates[term] = offered[term] ?? market[term];
  const decision = decideOnTrend(overview.decision, { ...household, today, market: rates, marketDates });
  const stake = stakeOf(partsToday(facts), today, loan);

  return (
    <>
      {stake && <StakeCard stake={stake} loans={facts.loans} />}
      <Verdict decision={decision} rates={rates} marketDates={marketDates} />
      <Card title={t('rates.title')}>
        <Text variant="caption">{t('rates.hint')}</Text>
        <Rows>
          {TERMS.map((term) => (
            <TermRow
              key={term}
              term={term}
              averages={overview}
              rates={rates}
              offered={offered[term]}
              amount={stake?.amount}
              onOffer={(rate) => setOffered({ ...offered, [term]: rate })}
            />
          ))}
        </Rows>
        {stake?.outlasts && (
          <Notice
            mood="warning"
            text={t('outlasts', {
              term: t(`term.${stake.outlasts.from}`),
              day: formatDay(stake.outlasts.day, language),
            })}
          />
        )}
        {TERMS.some((term) => offered[term] !== undefined) && (
          <Button variant="outline" label={t('rates.reset')} onPress={() => setOffered({})} />
        )}
        <Text variant="caption">{t('rates.source')}</Text>
      </Card>
      <Reasons decision={decision} rates={rates} />
      <Disclaimer />
    </>
  );
}

/** `?loan=ID` makes it about that loan. */
export function RateDecisionScreen() {
  const t = useDecisionTexts();
  return (
    <DetailScreen title={t('title')} backTo="/advice">
      <Loaded answer={useFacts()}>{(known) => <Deciding {...known} />}</Loaded>
    </DetailScreen>
  );
}
