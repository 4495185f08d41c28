import { formatDay, formatKronor, formatRate, type Loan } from '@mortgage-review/core';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Notice, Rows, ValueRow } from '@/shared/ui';
import { AmountField, FieldCard } from '@/shared/ui/forms';

import { useLoanTexts } from '../texts';
import type { EditedLoan, LoanControl } from './form-values';

interface Props {
  loan: Loan;
  control: LoanControl<EditedLoan>;
  focus?: string;
  onSubmit: () => void;
}

export function BankLoanFields({ loan, control, focus, onSubmit }: Props) {
  const t = useLoanTexts();
  const language = useLanguage();

  function amortizationHint() {
    if (loan.amortizationOverridden) return t('editor.overridden');
    if (loan.monthlyAmortization === null) return t('editor.bankSilent');
    return t('editor.bankSays', { amount: formatKronor(loan.monthlyAmortization) });
  }

  return (
    <>
      <Notice text={t('editor.fromBank')} />
      <FieldCard>
        <AmountField
          control={control}
          name="monthlyAmortization"
          label={t('field.monthlyAmortization')}
          hint={amortizationHint()}
          autoFocus={focus === 'monthlyAmortization'}
          onSubmitEditing={onSubmit}
        />
      </FieldCard>
      <Card title={t('detail.bank')}>
        <Rows>
          <ValueRow label={t('field.lender')} value={loan.lender} />
          <ValueRow label={t('field.loanNumber')} value={loan.loanNumber} />
          <ValueRow label={t('field.balance')} value={formatKronor(loan.balance)} />
          <ValueRow label={t('field.rate')} value={formatRate(loan.rate, language)} />
          <ValueRow label={t('field.rateType')} value={t(`rateType.${loan.rateType}`)} />
          {loan.rateType === 'fixed' && loan.bindingEnd && (
            <ValueRow label={t('field.bindingEnd')} value={formatDay(loan.bindingEnd, language)} />
          )}
        </Rows>
      </Card>
    </>
  );
}
