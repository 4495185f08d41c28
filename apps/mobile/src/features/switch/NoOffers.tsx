import {
  balanceOf,
  formatKronor,
  formatMeanRate,
  formatMonth,
  formatRate,
  meanRateOf,
  type NoOfferReason,
} from '@mortgage-review/core';
import { router } from 'expo-router';

import { useLanguage } from '@/shared/lib/i18n';
import { Button, Card, Text } from '@/shared/ui';

import { useSwitchTexts } from './texts';

export function NoOffers({ reason }: { reason: NoOfferReason }) {
  const t = useSwitchTexts();
  const language = useLanguage();

  function message() {
    if (reason.kind === 'no-rates') return t('none.no-rates.message');
    if (reason.kind === 'none-cheaper')
      return t('none.none-cheaper.message', { lenders: reason.lenders.join(', ') });
    const { offer, floating } = reason;
    return t('none.cheap-binding.message', {
      debt: formatKronor(balanceOf(floating)),
      rate: formatMeanRate(meanRateOf(floating) ?? 0, language),
      lender: offer.lender,
      average: formatRate(offer.rate, language),
      month: formatMonth(offer.date, language),
      saving: formatKronor(offer.savingPerYear),
    });
  }

  return (
    <Card raised>
      <Text variant="cardTitle" heading={2}>
        {t(`none.${reason.kind}.title`)}
      </Text>
      <Text tone="secondary">{message()}</Text>
      <Button variant="outline" label={t('none.action')} onPress={() => router.navigate('/score/rate')} />
    </Card>
  );
}
