import {
  formatKronor,
  formatRate,
  isUnnamedLender,
  lenderLabel,
  type Loan,
  matchKey,
} from '@mortgage-review/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useFailureText, useOverview } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { Button, Card, DetailScreen, Loaded, MenuRow, Notice, Rows, Text } from '@/shared/ui';

import { connectApi } from './api';
import { useConnectTexts } from './texts';

/** The fetched loans that a typed one could be, the nearest balance first. */
const candidatesFor = (typed: Loan, loans: Loan[]) =>
  loans
    .filter(({ source, sample }) => source === 'bank' && !sample)
    .filter(({ lender }) => isUnnamedLender(typed.lender) || matchKey(lender) === matchKey(typed.lender))
    .sort((a, b) => Math.abs(a.balance - typed.balance) - Math.abs(b.balance - typed.balance));

function Question({ typed, loans }: { typed: Loan; loans: Loan[] }) {
  const t = useConnectTexts();
  const language = useLanguage();
  const failureText = useFailureText();
  const [answer, { error, isLoading, isSuccess }] = connectApi.useAnswerDuplicateMutation();
  const disabled = isLoading || isSuccess;

  const describe = ({ lender, balance, rate }: Loan) =>
    `${lenderLabel(lender, language)}, ${t('duplicate.figures', { balance: formatKronor(balance), rate: formatRate(rate, language) })}`;

  return (
    <Card title={t('duplicate.question')}>
      <Text variant="cardTitle">{describe(typed)}</Text>
      <Text tone="secondary">{`${t('duplicate.why')} ${t('duplicate.effect')}`}</Text>
      <Rows>
        {candidatesFor(typed, loans).map((fetched) => (
          <MenuRow
            key={fetched.id}
            label={t('duplicate.same', { number: fetched.loanNumber })}
            description={describe(fetched)}
            disabled={disabled}
            onPress={() => answer({ id: typed.id, sameAsLoanId: fetched.id })}
          />
        ))}
      </Rows>
      {error && <Notice mood="error" text={failureText(error)} />}
      <Button
        variant="outline"
        label={t('duplicate.separate')}
        spokenLabel={`${t('duplicate.separate')}: ${describe(typed)}`}
        disabled={disabled}
        onPress={() => answer({ id: typed.id, sameAsLoanId: null })}
      />
    </Card>
  );
}

export function DuplicatesScreen() {
  const t = useConnectTexts();
  const overview = useOverview();
  const doubtful = overview.data?.loans.filter(({ maybeDuplicate }) => maybeDuplicate);
  const allAnswered = doubtful?.length === 0;
  useFocusEffect(useCallback(() => void (allAnswered && router.dismissTo('/')), [allAnswered]));

  return (
    <DetailScreen title={t('duplicate.title')} leave="close">
      <Loaded answer={overview}>
        {({ loans }) => doubtful?.map((typed) => <Question key={typed.id} typed={typed} loans={loans} />)}
      </Loaded>
    </DetailScreen>
  );
}
