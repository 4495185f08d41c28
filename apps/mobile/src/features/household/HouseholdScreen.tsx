import { zodResolver } from '@hookform/resolvers/zod';
import { formatWhole, type Household } from '@mortgage-review/core';
import { householdFormSchema } from '@mortgage-review/core/schemas';
import { router, useLocalSearchParams } from 'expo-router';
import { useController, useForm } from 'react-hook-form';

import { useOverview, useUpdateProfileMutation } from '@/shared/lib/api';
import { goBack } from '@/shared/lib/navigation';
import { Button, DetailScreen, Loaded, showToast, Text } from '@/shared/ui';
import {
  AmountField,
  changedFields,
  FieldCard,
  FormScreen,
  KEEP_TYPING,
  RiskSelect,
  useLeaveGuard,
  useSubmit,
} from '@/shared/ui/forms';

import { useHouseholdTexts } from './texts';

const AMOUNTS = ['propertyValue', 'monthlyIncome'] as const;

const textOf = (amount: number | null) => (amount === null ? '' : formatWhole(amount));

function HouseholdForm({ household }: { household: Household }) {
  const t = useHouseholdTexts();
  const { focus, step } = useLocalSearchParams<{ focus?: string; step?: string }>();
  const followsFirstLoan = step === 'first';
  const finish = () => (followsFirstLoan ? router.dismissTo('/') : goBack());

  const [updateProfile] = useUpdateProfileMutation();
  const form = useForm({
    resolver: zodResolver(householdFormSchema),
    values: {
      ...household,
      propertyValue: textOf(household.propertyValue),
      monthlyIncome: textOf(household.monthlyIncome),
    },
    resetOptions: KEEP_TYPING,
  });
  const { field: risk } = useController({ control: form.control, name: 'riskTolerance' });
  const guard = useLeaveGuard(form);
  const submission = useSubmit(form, async (typed) => {
    await updateProfile(changedFields(household, typed)).unwrap();
    showToast(t('saved'));
    guard.leave(finish);
  });

  return (
    <FormScreen
      title={t('title')}
      onLeave={finish}
      submission={submission}
      otherAction={followsFirstLoan && <Button variant="outline" label={t('skip')} onPress={finish} />}
    >
      {followsFirstLoan && <Text tone="secondary">{t('firstIntro')}</Text>}
      <FieldCard>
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
        <RiskSelect value={risk.value} onChange={risk.onChange} hint={t(`risk.${risk.value}`)} />
      </FieldCard>
      {guard.dialog}
    </FormScreen>
  );
}

export function HouseholdScreen() {
  const t = useHouseholdTexts();
  const overview = useOverview();
  if (overview.data) return <HouseholdForm household={overview.data.household} />;
  return (
    <DetailScreen title={t('title')} leave="close">
      <Loaded answer={overview}>{() => null}</Loaded>
    </DetailScreen>
  );
}
