import { randomUUID } from 'expo-crypto';
import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useForm } from 'react-hook-form';

import { useOverview } from '@/shared/lib/api';
import { showToast, Text } from '@/shared/ui';
import { FormScreen, useLeaveGuard, useSubmit } from '@/shared/ui/forms';

import { useAddLoanMutation, useChangeLoanMutation } from '../api';
import { useLoanTexts } from '../texts';
import { changeBetween, newLoanText, typedLoanResolver } from './form-values';
import { TypedLoanFields } from './TypedLoanFields';

export function NewLoanScreen() {
  const t = useLoanTexts();
  const { lender } = useLocalSearchParams<{ lender?: string }>();
  const overview = useOverview().data;
  const [addLoan] = useAddLoanMutation();
  const [changeLoan] = useChangeLoanMutation();
  // One id for every attempt, so that a retry adds no second loan.
  const [id] = useState(() => randomUUID());
  const form = useForm({ resolver: typedLoanResolver, defaultValues: newLoanText(id, lender?.toString()) });
  const guard = useLeaveGuard(form);

  const isFirst = overview?.loans.every((loan) => loan.id === id || loan.sample);
  const asksForHousehold = isFirst && overview?.household.propertyValue === null;

  const submission = useSubmit(form, async (typed) => {
    const saved = await addLoan({ id, ...typed }).unwrap();
    // An attempt whose answer was lost may have stored figures that have since been corrected.
    const change = changeBetween(saved, typed);
    if (Object.keys(change).length > 0) await changeLoan({ id, change }).unwrap();

    if (asksForHousehold) return guard.leave(() => router.replace('/household?step=first'));
    showToast(t('editor.saved'));
    guard.leave(() => router.dismissTo('/'));
  });

  return (
    <FormScreen title={t('editor.newTitle')} submission={submission}>
      {isFirst && <Text tone="secondary">{t('editor.intro')}</Text>}
      <TypedLoanFields control={form.control} onSubmit={submission.submit} />
      {guard.dialog}
    </FormScreen>
  );
}
