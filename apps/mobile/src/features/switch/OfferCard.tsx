import {
  formatKronor,
  formatMonth,
  formatRate,
  isOpenStatus,
  type Offer,
  type Part,
  splitOfSwitch,
  type SwitchRequest,
} from '@mortgage-review/core';
import { View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Rows, Text, ValueRow } from '@/shared/ui';
import { EffectStrip, Spread } from '@/shared/ui/review';

import { RequestButton } from './RequestButton';
import { RequestProgress } from './RequestProgress';
import { useSwitchTexts } from './texts';

interface Props {
  offer: Offer;
  parts: readonly Part[];
  isBest: boolean;
  /** The average is old enough for the lender's rate to have moved. */
  isDated: boolean;
  /** The latest request to this lender. */
  request: SwitchRequest | undefined;
}

export function OfferCard({ offer, parts, isBest, isDated, request }: Props) {
  const t = useSwitchTexts();
  const language = useLanguage();
  const { lender, rate, date, savingPerYear } = offer;
  const { debt, floating, fixed } = splitOfSwitch(parts, offer);
  // A saving that a fee may eat is never shown as a plain gain.
  const isFree = fixed.debt === 0;
  const firstKind = isBest && isFree ? 'best' : 'other';
  const yearly = (saving: number) =>
    saving === 0
      ? t('saving.none')
      : t(saving < 0 ? 'saving.more' : 'saving.less', { amount: formatKronor(Math.abs(saving)) });

  return (
    <Card raised={isBest && isFree} testID={`offer-${lender}`}>
      <View>
        <Spread>
          <Text variant="cardTitle" heading={2}>
            {lender}
          </Text>
          <Text variant="figure">{formatRate(rate, language)}</Text>
        </Spread>
        <Text variant="caption">
          {t(isDated ? 'oldAverage' : 'average', { month: formatMonth(date, language) })}
        </Text>
      </View>
      {!isFree && floating.debt > 0 && (
        <Rows>
          <ValueRow
            label={t('saving.floating', { debt: formatKronor(floating.debt) })}
            value={yearly(floating.saving)}
            tone={floating.saving > 0 ? 'good' : 'text'}
          />
          <ValueRow
            label={t('saving.fixed', { debt: formatKronor(fixed.debt) })}
            value={yearly(fixed.saving)}
          />
        </Rows>
      )}
      <EffectStrip
        label={t(isFree ? 'saving.free' : 'saving.beforeFee', { debt: formatKronor(debt) })}
        value={yearly(savingPerYear)}
        tone={isFree ? 'gain' : 'neutral'}
      />
      {request && <RequestProgress request={request} />}
      {!(request && isOpenStatus(request.status)) && (
        <RequestButton key={request?.id} lender={lender} kind={request ? 'again' : firstKind} />
      )}
    </Card>
  );
}
