import { formatKronor, type Loan } from '@mortgage-review/core';
import { monthlyPaymentIn, PAYMENT_PERIODS } from '@mortgage-review/core/schemas';
import { useWatch } from 'react-hook-form';

import { AmountField, Select } from '../forms';
import { isFromBank } from './draft';
import { NotedRow } from './NotedRow';
import { usePartTexts } from './texts';
import { type PartProps, useChoice, useTextFields } from './use-part-field';

/** The amortization as it is paid, by the month or the quarter. */
export function PaymentFields(props: PartProps) {
  const t = usePartTexts();
  const { control, draft } = props;
  const field = useTextFields(props)('monthlyAmortization');
  const period = useChoice(props, 'period');
  const monthlyAmortization = useWatch({ control, name: field.name });
  const monthly = monthlyPaymentIn({ monthlyAmortization, period: period.value });

  function aboutOverride({ amortizationOverridden, monthlyAmortization: reported }: Loan) {
    if (amortizationOverridden) return t('payment.overridden');
    return reported === null
      ? t('payment.bankSilent')
      : t('payment.bankSays', { amount: formatKronor(reported) });
  }

  function note() {
    if (period.value === 'quarter' && monthly) return t('payment.third', { amount: formatKronor(monthly) });
    if (!draft.stored) return t('payment.hint');
    const { loan, part } = draft.stored;
    if (isFromBank(draft)) return aboutOverride(loan);
    return t(part.payment > (loan.monthlyAmortization ?? 0) ? 'payment.handedOn' : 'payment.hint');
  }

  return (
    <NotedRow note={note()}>
      <AmountField {...field} label={t(`payment.label.${period.value}`)} />
      <Select
        label={t('field.period')}
        options={PAYMENT_PERIODS.map((value) => ({ value, label: t(`payment.period.${value}`) }))}
        {...period}
      />
    </NotedRow>
  );
}
