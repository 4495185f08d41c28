import { formatKronor } from '@mortgage-review/core';
import { router } from 'expo-router';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useFailureText } from '@/shared/lib/api';
import { Button, ConfirmDialog, showToast } from '@/shared/ui';

import { useRemoveLoanMutation } from './api';
import { useLoanTexts } from './texts';
import type { LoanToday } from './use-loans-today';

export function RemoveLoan({ loan, part, loans }: LoanToday) {
  const t = useLoanTexts();
  const failureText = useFailureText();
  const [asking, setAsking] = useState(false);
  const [removeLoan, { isLoading, error, reset }] = useRemoveLoanMutation();

  async function remove() {
    if ((await removeLoan(loan.id)).error) return;
    setAsking(false);
    showToast(t('remove.done'));
    router.dismissTo('/');
  }

  const lines = [t(loan.source === 'bank' ? 'remove.bankMessage' : 'remove.message')];
  if (part?.payment && loans.length > 1)
    lines.push(t('remove.payment', { amount: formatKronor(part.payment) }));

  return (
    <>
      <Button variant="danger" icon={Trash} label={t('remove.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('remove.title')}
        message={lines.join(' ')}
        confirmLabel={t('remove.confirm')}
        busy={isLoading}
        error={error && failureText(error)}
        onConfirm={remove}
        onCancel={() => {
          setAsking(false);
          reset();
        }}
      />
    </>
  );
}
