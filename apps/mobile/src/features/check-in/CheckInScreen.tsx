import type { CheckIn } from '@mortgage-review/core';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';

import { goBack } from '@/shared/lib/navigation';
import { useLinkedPlan } from '@/shared/lib/review';
import { showToast } from '@/shared/ui';
import { FormScreen, useLeaveGuard, useSubmit } from '@/shared/ui/forms';
import { type Facts, WithFacts } from '@/shared/ui/forms/WithFacts';
import { isFromBank } from '@/shared/ui/part-form';

import { useCheckInMutation } from './api';
import { HomeCard } from './HomeCard';
import { Intro, type Purpose } from './Intro';
import type { Row } from './opening';
import { PartList } from './PartList';
import { formFieldOf, requestOf } from './request';
import { useCheckInTexts } from './texts';
import { useRows } from './use-rows';

function purposeOf(rows: readonly Row[], adds: boolean): Purpose {
  const stored = rows.filter((row) => row.stored);
  if (stored.length === 0) return 'first';
  if (rows.some(({ planned }) => planned)) return 'plan';
  if (adds) return 'add';
  return stored.every(isFromBank) ? 'bank' : 'check';
}

function CheckInForm({ liveFacts, addsPart }: { liveFacts: Facts; addsPart: boolean }) {
  const t = useCheckInTexts();
  const lender = useLocalSearchParams<{ lender?: string }>().lender?.toString();
  const adds = addsPart || lender !== undefined;
  // A save whose answer was lost may be in the next facts, and the plan must not be made on top of it.
  const [sentFacts, setSentFacts] = useState<Facts>();
  const facts = sentFacts ?? liveFacts;
  const list = useRows(facts, { plan: useLinkedPlan(), adds, lender });
  const { form, rows, removals } = list;
  const purpose = purposeOf(rows, adds);

  const hasRemoval = Object.values(removals).some(Boolean);
  const guard = useLeaveGuard({ formState: { dirtyFields: [form.formState.dirtyFields, hasRemoval] } });
  const onlyConfirms =
    purpose === 'check' && !form.formState.isDirty && !hasRemoval && rows.every((row) => row.stored);

  const [checkIn] = useCheckInMutation();
  const request = useRef<CheckIn>(undefined);
  const submission = useSubmit(
    form,
    async (values) => {
      request.current = requestOf(values, {
        form,
        rows,
        household: facts.household,
        confirms: purpose !== 'add',
      });
      setSentFacts(facts);
      await checkIn({ request: request.current, facts }).unwrap();
      showToast(t(onlyConfirms ? 'confirmed' : 'saved'));
      guard.leave(purpose === 'check' || purpose === 'bank' ? goBack : () => router.dismissTo('/'));
    },
    { fieldFor: (path) => formFieldOf(path, request.current) },
  );

  return (
    <FormScreen
      title={t(purpose === 'first' || purpose === 'add' ? `title.${purpose}` : 'title.check')}
      submission={
        list.splitting ? { ...submission, submit: () => showToast(t('split.pending'), 'error') } : submission
      }
      submitLabel={onlyConfirms ? t('confirm') : undefined}
    >
      <Intro purpose={purpose} rows={rows} points={list.points} />
      <PartList list={list} facts={facts} purpose={purpose} />
      <HomeCard control={form.control} household={facts.household} startsOpen={purpose === 'first'} />
      {guard.dialog}
    </FormScreen>
  );
}

export function CheckInScreen({ addsPart = false }: { addsPart?: boolean }) {
  const t = useCheckInTexts();
  return (
    <WithFacts title={t('title.check')}>
      {(facts) => <CheckInForm liveFacts={facts} addsPart={addsPart} />}
    </WithFacts>
  );
}

export function NewPartScreen() {
  return <CheckInScreen addsPart />;
}
