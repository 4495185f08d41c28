import { formatDay, formatRate, stockholmDay } from '@mortgage-review/core';

import { isUnreachable, useAnswer, useFailureText } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { Card, Loading, Rows, Text, ValueRow } from '@/shared/ui';

import { loansApi } from './api';
import { useLoanTexts } from './texts';

export function RateHistory({ loanId }: { loanId: string }) {
  const t = useLoanTexts();
  const language = useLanguage();
  const failureText = useFailureText();
  const { data, isLoading, error } = useAnswer(loansApi.endpoints.getLoan, loanId);
  return (
    <Card title={t('detail.history')}>
      {isLoading && <Loading />}
      {data && (
        <Rows>
          {data.rateHistory.map(({ rate, observedAt }, at) => (
            <ValueRow
              key={at}
              label={formatDay(stockholmDay(new Date(observedAt)), language)}
              value={formatRate(rate, language)}
            />
          ))}
        </Rows>
      )}
      {!data && !isLoading && (
        <Text tone="secondary">{isUnreachable(error) ? t('detail.historyOffline') : failureText(error)}</Text>
      )}
    </Card>
  );
}
