import {
  lenderAverages,
  type MarketRate,
  matchKey,
  type Offer,
  partsToMove,
  switchOffers,
  type SwitchRequest,
  whyNoOffer,
} from '@mortgage-review/core';

import { useServerInfo } from '@/shared/lib/api';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Card, DetailScreen, Loaded, Text } from '@/shared/ui';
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

function Offers({ context: { facts, review }, published, requests }: Props) {
  const t = useSwitchTexts();
  const hasTeam = useServerInfo().data?.hasTeam;
  const { parts } = review;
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
      <FixedParts parts={offers.length > 0 ? moved : parts} />
      {offers.length > 0 && (
        <Text variant="caption">{t(`who.${hasTeam === undefined ? 'unknown' : holder}`)}</Text>
      )}
      {offers.map((offer, at) => (
        <OfferCard key={offer.lender} offer={offer} parts={parts} isBest={at === 0} request={onCards[at]} />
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
