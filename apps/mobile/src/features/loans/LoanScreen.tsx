import { formatDay, formatKronor, type Loan, stockholmDay } from '@mortgage-review/core';
import { router } from 'expo-router';
import Pencil from 'lucide-react-native/icons/pencil';

import { useLanguage } from '@/shared/lib/i18n';
import { Button, Card, DetailScreen, Notice, Rows, ValueRow } from '@/shared/ui';

import { LoanSummary } from './LoanSummary';
import { RateHistory } from './RateHistory';
import { RemoveLoan } from './RemoveLoan';
import { useLoanTexts } from './texts';
import type { LoanToday } from './use-loans-today';
import { WithLoan } from './WithLoan';

function LoanFacts({ loan }: { loan: Loan }) {
  const t = useLoanTexts();
  const language = useLanguage();
  const amount =
    loan.monthlyAmortization === null ? t('detail.unknown') : formatKronor(loan.monthlyAmortization);
  return (
    <Card title={t('detail.facts')}>
      <Rows>
        <ValueRow
          label={t('field.monthlyAmortization')}
          value={loan.amortizationOverridden ? t('detail.overridden', { amount }) : amount}
        />
        <ValueRow label={t('field.rateType')} value={t(`rateType.${loan.rateType}`)} />
        {loan.rateType === 'fixed' && loan.bindingEnd && (
          <ValueRow label={t('field.bindingEnd')} value={formatDay(loan.bindingEnd, language)} />
        )}
        {loan.startDate && (
          <ValueRow label={t('field.startDate')} value={formatDay(loan.startDate, language)} />
        )}
        <ValueRow label={t('detail.source')} value={t(`detail.${loan.source}`)} />
        <ValueRow
          label={t('detail.updated')}
          value={formatDay(stockholmDay(new Date(loan.updatedAt)), language)}
        />
      </Rows>
    </Card>
  );
}

function LoanPage(shown: LoanToday) {
  const { loan } = shown;
  const t = useLoanTexts();
  return (
    <DetailScreen title={t('detail.title')}>
      <Card raised>
        <LoanSummary {...shown} />
        <Button
          icon={Pencil}
          label={t('detail.edit')}
          onPress={() => router.navigate(`/loans/${loan.id}/edit`)}
        />
      </Card>
      {loan.missingAtBank && <Notice mood="warning" text={t('detail.missing')} />}
      <LoanFacts loan={loan} />
      <RateHistory loanId={loan.id} />
      <RemoveLoan loan={loan} onRemoved={() => router.dismissTo('/')} />
    </DetailScreen>
  );
}

export function LoanScreen() {
  return <WithLoan>{(found) => <LoanPage {...found} />}</WithLoan>;
}
