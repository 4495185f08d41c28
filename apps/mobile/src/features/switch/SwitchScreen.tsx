import {
  formatDay,
  formatKronor,
  partsToday,
  partsToMove,
  matchKey,
  type Offer,
  type Overview,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Landmark from 'lucide-react-native/icons/landmark';

import { useOverview } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { Blank, Button, Card, DetailScreen, Loaded, Notice, Text } from '@/shared/ui';

import { useRates, useSwitchRequests } from './api';
import { OfferCard } from './OfferCard';
import { isOpen, RequestProgress } from './RequestProgress';
import { useSwitchTexts } from './texts';

function FeeNotice({ overview: { loans, today, market }, offers }: { overview: Overview; offers: Offer[] }) {
  const t = useSwitchTexts();
  const language = useLanguage();
  const parts = partsToday({ loans, today, market });
  const moved = new Set(offers.flatMap(({ lender }) => partsToMove(parts, lender)));
  const lines = [...moved].flatMap((loan) =>
    loan.fixedUntil
      ? t('fee.part', { balance: formatKronor(loan.balance), day: formatDay(loan.fixedUntil, language) })
      : [],
  );
  if (lines.length === 0) return null;
  return <Notice mood="warning" title={t('fee.title')} text={[...lines, t('fee.text')].join(' ')} />;
}

export function SwitchScreen() {
  const t = useSwitchTexts();
  const overview = useOverview().data;
  const rates = useRates();
  const requests = useSwitchRequests().data ?? [];

  const openRequestTo = ({ lender }: Offer) =>
    requests.find((request) => isOpen(request) && matchKey(request.targetLender) === matchKey(lender));
  const onOfferCards = rates.data?.offers.map(openRequestTo) ?? [];
  const earlier = requests.filter((request) => !onOfferCards.includes(request));

  function content(offers: Offer[]) {
    if (overview?.loans.length === 0) {
      return (
        <Blank icon={Landmark} title={t('noLoans.title')} message={t('noLoans.message')}>
          <Button label={t('noLoans.action')} onPress={() => router.push('/loans/new')} />
        </Blank>
      );
    }
    if (offers.length === 0)
      return <Blank icon={CircleCheck} title={t('none.title')} message={t('none.message')} />;
    return (
      <>
        <Text tone="secondary">{t('intro')}</Text>
        {overview && <FeeNotice overview={overview} offers={offers} />}
        <Text variant="caption">{t('who')}</Text>
        {offers.map((offer, at) => (
          <OfferCard key={offer.lender} offer={offer} isBest={at === 0} request={onOfferCards[at]} />
        ))}
      </>
    );
  }

  return (
    <DetailScreen title={t('title')}>
      <Loaded answer={rates}>{({ offers }) => content(offers)}</Loaded>
      {earlier.length > 0 && (
        <Text variant="capitals" heading={2}>
          {t('requests.title')}
        </Text>
      )}
      {earlier.map((request) => (
        <Card key={request.id}>
          <Text variant="cardTitle" heading={3}>
            {request.targetLender}
          </Text>
          <RequestProgress request={request} />
        </Card>
      ))}
    </DetailScreen>
  );
}
