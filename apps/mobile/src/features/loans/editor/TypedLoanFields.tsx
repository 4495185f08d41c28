import { RATE_TYPES } from '@mortgage-review/core';
import { useController } from 'react-hook-form';

import { AmountField, DayField, FieldCard, FormField, Select } from '@/shared/ui/forms';

import { useLoanTexts } from '../texts';
import type { LoanControl } from './form-values';
import { LenderField } from './LenderField';

interface Props<Parsed> {
  control: LoanControl<Parsed>;
  /** The name of the field that starts with the caret. */
  focus?: string;
  onSubmit: () => void;
}

export function TypedLoanFields<Parsed>({ control, focus, onSubmit }: Props<Parsed>) {
  const t = useLoanTexts();
  const { field: rateType } = useController({ control, name: 'rateType' });
  const bound = (name: 'balance' | 'rate' | 'monthlyAmortization' | 'bindingEnd' | 'loanNumber') => ({
    control,
    name,
    label: t(`field.${name}`),
    autoFocus: focus === name,
    onSubmitEditing: onSubmit,
  });

  return (
    <FieldCard>
      <AmountField {...bound('balance')} />
      <FormField
        {...bound('rate')}
        unit="%"
        inputMode="decimal"
        autoComplete="off"
        hint={t('editor.rateHint')}
      />
      <AmountField {...bound('monthlyAmortization')} hint={t('editor.amortizationHint')} />
      <Select
        label={t('field.rateType')}
        hint={t('editor.floatingHint')}
        options={RATE_TYPES.map((value) => ({ value, label: t(`rateType.${value}`) }))}
        value={rateType.value}
        onChange={rateType.onChange}
      />
      {rateType.value === 'fixed' && (
        <DayField {...bound('bindingEnd')} placeholder={t('editor.dayPlaceholder')} />
      )}
      <LenderField control={control} />
      <FormField
        {...bound('loanNumber')}
        autoComplete="off"
        autoCorrect={false}
        hint={t('editor.loanNumberHint')}
      />
    </FieldCard>
  );
}
