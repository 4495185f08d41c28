import { formatKronor, formatMonth, formatRate, type Offer, type SwitchRequest } from '@mortgage-review/core';

import { useFailureText } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { Button, Card, Notice, Rows, Text, ValueRow } from '@/shared/ui';

import { switchApi, useSwitchRequests } from './api';
import { RequestProgress } from './RequestProgress';
import { useSwitchTexts } from './texts';

interface Props {
  offer: Offer;
  isBest: boolean;
  /** The open request to this lender. */
  request: SwitchRequest | undefined;
}

export function OfferCard({ offer: { lender, rate, date, savingPerYear }, isBest, request }: Props) {
  const t = useSwitchTexts();
  const language = useLanguage();
  const failureText = useFailureText();
  const { offline, isFetching } = useSwitchRequests();
  const [requestOffer, { error, isLoading, isSuccess }] = switchApi.useRequestOfferMutation();
  return (
    <Card raised={isBest}>
      <Text variant="cardTitle" heading={2}>
        {lender}
      </Text>
      <Rows>
        <ValueRow
          label={t('average', { month: formatMonth(date, language) })}
          value={formatRate(rate, language)}
        />
        <ValueRow
          label={t('saving')}
          value={t('perYear', { amount: formatKronor(savingPerYear) })}
          tone="good"
        />
      </Rows>
      {request ? (
        <RequestProgress request={request} />
      ) : (
        <>
          {error && <Notice mood="error" text={failureText(error)} />}
          <Button
            variant={isBest ? 'primary' : 'outline'}
            label={t('request')}
            spokenLabel={`${t('request')}: ${lender}`}
            busy={isLoading || (isSuccess && isFetching)}
            disabled={offline}
            onPress={() => requestOffer(lender)}
          />
        </>
      )}
    </Card>
  );
}
