import {
  formatLtv,
  isDatedAverage,
  lenderAverages,
  type MarketRate,
  matchKey,
  type Offer,
  partsToMove,
  SCORE_RULES,
  switchOffers,
  type SwitchRequest,
  whyNoOffer,
} from '@mortgage-review/core';

import { useServerInfo } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Card, DetailScreen, Loaded, Notice, Text } from '@/shared/ui';
import { EstimateMark, FirstFew, WithReview } from '@/shared/ui/review';

import { useAverages, useSwitchRequests } from './api';
import { FixedParts } from './FixedParts';
import { NoOffers } from './NoOffers';
import { OfferCard } from './OfferCard';
import { RequestProgress } from './RequestProgress';
import { useSwitchTexts } from './texts';

function EarlierRequests({ requests }: { requests: SwitchRequest[] }) {
  const t = useSwitchTexts();
  if (requests.length === 0) return null;
  return (
    <>
      <Text variant="capitals" heading={2}>
        {t('requests.title')}
      </Text>
      <FirstFew items={requests}>
        {(shown) =>
          shown.map((request) => (
            <Card key={request.id}>
              <Text variant="cardTitle" heading={3}>
                {request.targetLender}
              </Text>
              <RequestProgress request={request} />
            </Card>
          ))
        }
      </FirstFew>
    </>
  );
}

interface Props {
  context: ReviewContext;
  published: MarketRate[];
  /** Newest first. */
  requests: SwitchRequest[];
}

function Offers({ context: { facts, review, marketDates }, published, requests }: Props) {
  const t = useSwitchTexts();
  const hasTeam = useServerInfo().data?.hasTeam;
  const language = useLanguage();
  const { parts, ltv } = review;
  const averages = lenderAverages(published, facts.today);
  const offers = switchOffers(parts, averages);
  const latestTo = ({ lender }: Offer) =>
    requests.find(({ targetLender }) => matchKey(targetLender) === matchKey(lender));
  const onCards = offers.map(latestTo);
  const moved = [...new Set(offers.flatMap(({ lender }) => partsToMove(parts, lender)))];
  const holder = hasTeam ? 'team' : 'noOne';

  return (
    <>
      {offers.length === 0 ? (
        <NoOffers reason={whyNoOffer(parts, averages)} />
      ) : (
        <Text tone="secondary">{t('intro')}</Text>
      )}
      {averages.length > 0 && <EstimateMark parts={parts} />}
      {offers.length > 0 && ltv !== null && ltv > SCORE_RULES.ltv.noPoints && (
        <Notice mood="warning" text={t('highDebt', { ltv: formatLtv(ltv, language) })} />
      )}
      <FixedParts parts={offers.length > 0 ? moved : parts} />
      {offers.length > 0 && (
        <Text variant="caption">{t(`who.${hasTeam === undefined ? 'unknown' : holder}`)}</Text>
      )}
      {offers.map((offer, at) => (
        <OfferCard
          key={offer.lender}
          offer={offer}
          parts={parts}
          isBest={at === 0}
          isDated={isDatedAverage(offer.date, facts.today, marketDates.floating)}
          request={onCards[at]}
        />
      ))}
      <EarlierRequests requests={requests.filter((request) => !onCards.includes(request))} />
    </>
  );
}

export function SwitchScreen() {
  const t = useSwitchTexts();
  const answer = useReview();
  const averages = useAverages();
  const requests = useSwitchRequests().data ?? [];
  return (
    <DetailScreen title={t('title')}>
      <WithReview answer={answer}>
        {(context) => (
          <Loaded answer={averages}>
            {(published) => <Offers context={context} published={published} requests={requests} />}
          </Loaded>
        )}
      </WithReview>
      {!(answer.data && averages.data) && <EarlierRequests requests={requests} />}
    </DetailScreen>
  );
}
