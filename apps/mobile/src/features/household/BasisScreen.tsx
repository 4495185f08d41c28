import { zodResolver } from '@hookform/resolvers/zod';
import type { MortgageFacts } from '@mortgage-review/core';
import { basisFormSchema } from '@mortgage-review/core/schemas';
import { useForm } from 'react-hook-form';

import { Button, Text } from '@/shared/ui';
import { AmountField, DayField, FieldCard, FormScreen, KEEP_TYPING } from '@/shared/ui/forms';
import { amountText } from '@/shared/ui/forms/field-text';
import { WithFacts } from '@/shared/ui/forms/WithFacts';

import { useHouseholdTexts } from './texts';
import { useHouseholdSave } from './use-household-save';

const FIELDS = ['basisValue', 'basisDebt', 'basisDate'] as const;

function BasisForm({ household, today }: Pick<MortgageFacts, 'household' | 'today'>) {
  const t = useHouseholdTexts();
  const form = useForm({
    resolver: zodResolver(basisFormSchema(today)),
    values: {
      basisValue: amountText(household.basisValue),
      basisDebt: amountText(household.basisDebt),
      basisDate: household.basisDate ?? '',
    },
    resetOptions: KEEP_TYPING,
  });
  // The three come from one paper, so they are always saved together.
  const { submission, dialog } = useHouseholdSave(form, (basis) => basis);

  const field = (name: (typeof FIELDS)[number]) => ({
    control: form.control,
    name,
    label: t(`basis.${name}.label`),
    hint: t(`basis.${name}.hint`),
    onSubmitEditing: submission.submit,
  });

  function clear() {
    for (const name of FIELDS) form.setValue(name, '', { shouldDirty: true });
    form.clearErrors();
  }

  return (
    <FormScreen title={t('basis.title')} submission={submission}>
      <Text tone="secondary">{t('basis.intro')}</Text>
      <FieldCard>
        <AmountField {...field('basisValue')} />
        <AmountField {...field('basisDebt')} />
        <DayField {...field('basisDate')} />
      </FieldCard>
      {household.basisValue !== null && <Button variant="outline" label={t('basis.clear')} onPress={clear} />}
      {dialog}
    </FormScreen>
  );
}

export function BasisScreen() {
  const t = useHouseholdTexts();
  return (
    <WithFacts title={t('basis.title')}>
      {({ household, today }) => <BasisForm household={household} today={today} />}
    </WithFacts>
  );
}
