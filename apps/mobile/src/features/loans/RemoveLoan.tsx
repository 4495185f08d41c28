import type { Loan } from '@mortgage-review/core';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { answerForgotten, answerKey, useFailureText } from '@/shared/lib/api';
import { useStoreDispatch } from '@/shared/lib/store';
import { Button, ConfirmDialog, showToast } from '@/shared/ui';

import { loansApi, useRemoveLoanMutation } from './api';
import { useLoanTexts } from './texts';

export function RemoveLoan({ loan, onRemoved }: { loan: Loan; onRemoved: () => void }) {
  const t = useLoanTexts();
  const failureText = useFailureText();
  const dispatch = useStoreDispatch();
  const [asking, setAsking] = useState(false);
  const [removeLoan, { isLoading, error, reset }] = useRemoveLoanMutation();

  async function remove() {
    if ((await removeLoan(loan.id)).error) return;
    dispatch(answerForgotten(answerKey(loansApi.endpoints.getLoan.name, loan.id)));
    setAsking(false);
    showToast(t('remove.done'));
    onRemoved();
  }

  return (
    <>
      <Button variant="danger" icon={Trash} label={t('remove.action')} onPress={() => setAsking(true)} />
      <ConfirmDialog
        danger
        visible={asking}
        title={t('remove.title')}
        message={t(loan.source === 'bank' ? 'remove.bankMessage' : 'remove.message')}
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
