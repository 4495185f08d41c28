import { zodResolver } from '@hookform/resolvers/zod';
import type { Household } from '@mortgage-review/core';
import { householdFormSchema } from '@mortgage-review/core/schemas';
import { useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { useReview } from '@/shared/lib/review';
import { Segments } from '@/shared/ui';
import {
  AmountField,
  changedFields,
  FieldCard,
  FormScreen,
  KEEP_TYPING,
  RiskSelect,
  typedIn,
} from '@/shared/ui/forms';
import { homeText } from '@/shared/ui/forms/field-text';
import { WithFacts } from '@/shared/ui/forms/WithFacts';

import { useHouseholdTexts } from './texts';
import { useHouseholdSave } from './use-household-save';

const AMOUNTS = ['propertyValue', 'monthlyIncome'] as const;
const BORROWERS = [1, 2] as const;

function HouseholdForm({ household }: { household: Household }) {
  const t = useHouseholdTexts();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const asksBorrowers = useReview().data?.review.borrowersMatter;
  const form = useForm({
    resolver: zodResolver(householdFormSchema),
    values: {
      ...homeText(household),
      riskTolerance: household.riskTolerance,
      borrowers: household.borrowers,
    },
    resetOptions: KEEP_TYPING,
  });
  const { field: risk } = useController({ control: form.control, name: 'riskTolerance' });
  const { field: borrowers } = useController({ control: form.control, name: 'borrowers' });
  const { submission, dialog } = useHouseholdSave(form, (typed) =>
    changedFields(household, typed, typedIn(form)),
  );

  const borrowersQuestion = asksBorrowers && (
    <Segments
      label={t('borrowers.label')}
      hint={t('borrowers.hint')}
      options={BORROWERS.map((value) => ({ value, label: t(`borrowers.${value}`) }))}
      value={borrowers.value}
      onChange={borrowers.onChange}
    />
  );

  return (
    <FormScreen title={t('title')} submission={submission}>
      <FieldCard>
        {focus === 'borrowers' && borrowersQuestion}
        {AMOUNTS.map((name) => (
          <AmountField
            key={name}
            control={form.control}
            name={name}
            label={t(`${name}.label`)}
            hint={t(`${name}.hint`)}
            autoFocus={focus === name}
            onSubmitEditing={submission.submit}
          />
        ))}
        {focus !== 'borrowers' && borrowersQuestion}
        <RiskSelect value={risk.value} onChange={risk.onChange} hint={t(`risk.${risk.value}`)} />
      </FieldCard>
      {dialog}
    </FormScreen>
  );
}

export function HouseholdScreen() {
  const t = useHouseholdTexts();
  return (
    <WithFacts title={t('title')}>{({ household }) => <HouseholdForm household={household} />}</WithFacts>
  );
}
