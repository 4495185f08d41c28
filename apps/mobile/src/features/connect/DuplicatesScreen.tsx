import { formatKronor, formatRate, type Loan, partTitle } from '@mortgage-review/core';
import { router, useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useFailureText, useOffline, useOverview } from '@/shared/lib/api';
import { useLanguage } from '@/shared/lib/i18n';
import { Button, Card, ConfirmDialog, DetailScreen, Loaded, MenuRow, Notice, Rows, Text } from '@/shared/ui';

import { connectApi, useDuplicates } from './api';
import { SamplesNotice } from './SamplesNotice';
import { useConnectTexts } from './texts';

function Question({ typed, candidates, loans }: { typed: Loan; candidates: Loan[]; loans: Loan[] }) {
  const t = useConnectTexts();
  const language = useLanguage();
  const failureText = useFailureText();
  const offline = useOffline();
  const [answer, { error, isLoading }] = connectApi.useAnswerDuplicateMutation();
  const [chosen, setChosen] = useState<Loan>();
  const disabled = offline || isLoading;

  const titleOf = (loan: Loan) => partTitle(loan, loans, language);
  const figuresOf = ({ balanceToday, rate }: Loan) =>
    t('duplicate.figures', { balance: formatKronor(balanceToday), rate: formatRate(rate, language) });
  const describe = (loan: Loan) => `${titleOf(loan)}: ${figuresOf(loan)}`;

  async function confirm(sameAsLoanId: string) {
    await answer({ id: typed.id, sameAsLoanId });
    setChosen(undefined);
  }

  return (
    <Card title={t('duplicate.question')}>
      <Text variant="cardTitle">{describe(typed)}</Text>
      <Text tone="secondary">
        {t(candidates.every(({ sample }) => sample) ? 'duplicate.whySample' : 'duplicate.why')}
      </Text>
      <Rows>
        {candidates.map((fetched) => (
          <MenuRow
            key={fetched.id}
            label={t('duplicate.same', { number: fetched.loanNumber })}
            description={`${fetched.lender}: ${figuresOf(fetched)}`}
            disabled={disabled}
            onPress={() => setChosen(fetched)}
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
      {chosen && (
        <ConfirmDialog
          visible
          title={t(chosen.sample ? 'duplicate.standIn.title' : 'duplicate.merge.title')}
          message={t(chosen.sample ? 'duplicate.standIn.message' : 'duplicate.merge.message', {
            typed: describe(typed),
            fetched: describe(chosen),
          })}
          confirmLabel={t(chosen.sample ? 'duplicate.standIn.yes' : 'duplicate.merge.yes')}
          busy={isLoading}
          onConfirm={() => confirm(chosen.id)}
          onCancel={() => setChosen(undefined)}
        />
      )}
    </Card>
  );
}

export function DuplicatesScreen() {
  const t = useConnectTexts();
  const questions = useDuplicates();
  const loans = useOverview().data?.loans;
  const doubtful = loans?.filter(({ maybeDuplicate }) => maybeDuplicate);
  const allAnswered = doubtful?.length === 0;
  useFocusEffect(useCallback(() => void (allAnswered && router.dismissTo('/')), [allAnswered]));

  return (
    <DetailScreen title={t('duplicate.title')} leave="close">
      <SamplesNotice />
      <Loaded answer={questions}>
        {(asked) =>
          asked.map(({ loanId, candidateIds }) => {
            const typed = doubtful?.find(({ id }) => id === loanId);
            const candidates = candidateIds.flatMap((id) => loans?.find((loan) => loan.id === id) ?? []);
            return (
              typed && <Question key={loanId} typed={typed} candidates={candidates} loans={loans ?? []} />
            );
          })
        }
      </Loaded>
    </DetailScreen>
  );
}
