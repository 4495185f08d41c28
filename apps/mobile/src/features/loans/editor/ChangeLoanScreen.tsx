import type { Loan } from '@mortgage-review/core';
import { router, useLocalSearchParams } from 'expo-router';
import { type Resolver, useForm } from 'react-hook-form';

import { useLanguage } from '@/shared/lib/i18n';
import { goBack } from '@/shared/lib/navigation';
import { showToast } from '@/shared/ui';
import { FormScreen, KEEP_TYPING, useLeaveGuard, useSubmit } from '@/shared/ui/forms';

import { useChangeLoanMutation } from '../api';
import { RemoveLoan } from '../RemoveLoan';
import { useLoanTexts } from '../texts';
import { WithLoan } from '../WithLoan';
import { BankLoanFields } from './BankLoanFields';
import {
  bankLoanResolver,
  changeBetween,
  type EditedLoan,
  type LoanText,
  textOf,
  typedLoanResolver,
} from './form-values';
import { TypedLoanFields } from './TypedLoanFields';

function ChangeForm({ loan }: { loan: Loan }) {
  const t = useLoanTexts();
  const { focus } = useLocalSearchParams<{ focus?: string }>();
  const [changeLoan] = useChangeLoanMutation();
  const isFromBank = loan.source === 'bank';
  const resolver: Resolver<LoanText, unknown, EditedLoan> = isFromBank ? bankLoanResolver : typedLoanResolver;
  const form = useForm({ resolver, values: textOf(loan, useLanguage()), resetOptions: KEEP_TYPING });
  const guard = useLeaveGuard(form);

  const submission = useSubmit(form, async (edited) => {
    await changeLoan({ id: loan.id, change: changeBetween(loan, edited) }).unwrap();
    showToast(t('editor.saved'));
    guard.leave(goBack);
  });

  const fields = { control: form.control, focus, onSubmit: submission.submit };
  return (
    <FormScreen title={t('editor.title')} submission={submission}>
      {isFromBank ? <BankLoanFields loan={loan} {...fields} /> : <TypedLoanFields {...fields} />}
      <RemoveLoan loan={loan} onRemoved={() => guard.leave(() => router.dismissTo('/'))} />
      {guard.dialog}
    </FormScreen>
  );
}

export function ChangeLoanScreen() {
  return <WithLoan>{({ loan }) => <ChangeForm key={loan.id} loan={loan} />}</WithLoan>;
}
