import { type Part, partTitle } from '@mortgage-review/core';
import { useLocalSearchParams } from 'expo-router';
import { useMemo } from 'react';

import { useLanguage } from '@/shared/lib/i18n';
import { goBack } from '@/shared/lib/navigation';
import { Notice, showToast } from '@/shared/ui';
import { FieldCard, FormScreen, typedIn, useLeaveGuard, useSubmit } from '@/shared/ui/forms';
import { changeOf, PartFields, storedDraft, usePartsForm } from '@/shared/ui/part-form';

import { useChangeLoanMutation } from './api';
import { StatedFacts } from './LoanFacts';
import { LoanPage } from './LoanScreen';
import { RemoveLoan } from './RemoveLoan';
import { useLoanTexts } from './texts';
import type { LoanToday } from './use-loans-today';
import { WithLoan } from './WithLoan';

function LoanEditor(shown: LoanToday & { part: Part }) {
  const t = useLoanTexts();
  const language = useLanguage();
  const { loan, part, loans, today } = shown;
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [changeLoan] = useChangeLoanMutation();
  const drafts = useMemo(
    () => [storedDraft(loan, part, today, language)] as const,
    [loan, part, today, language],
  );
  const [draft] = drafts;
  const form = usePartsForm({ today, drafts });
  const guard = useLeaveGuard(form);
  const path = `parts.${loan.id}`;

  const submission = useSubmit(
    form,
    async ({ parts: { [loan.id]: values } }) => {
      const change = values ? changeOf(draft, values, typedIn(form, path)) : {};
      if (Object.keys(change).length > 0) {
        await changeLoan({ id: loan.id, change }).unwrap();
        showToast(t('editor.saved'));
      }
      guard.leave(() => goBack(`/loans/${loan.id}`));
    },
    { fieldFor: (field) => `${path}.${field}` },
  );

  const isFromBank = loan.source === 'bank';
  return (
    <FormScreen title={t('editor.title')} submission={submission}>
      {isFromBank && <Notice text={t('editor.fromBank')} />}
      {!isFromBank && part.estimate && <Notice text={t('editor.estimate')} />}
      <FieldCard title={partTitle(loan, loans, language)}>
        <PartFields control={form.control} draft={draft} focus={focus} onSubmit={submission.submit} />
      </FieldCard>
      {isFromBank && <StatedFacts loan={loan} />}
      <RemoveLoan {...shown} />
      {guard.dialog}
    </FormScreen>
  );
}

export function LoanEditorScreen() {
  return (
    <WithLoan>
      {({ part, ...found }) =>
        part ? <LoanEditor key={found.loan.id} {...found} part={part} /> : <LoanPage {...found} part={part} />
      }
    </WithLoan>
  );
}
