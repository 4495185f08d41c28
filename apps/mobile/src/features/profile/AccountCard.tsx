import LogOut from 'lucide-react-native/icons/log-out';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';

import { useFailureText, useProfile } from '@/shared/lib/api';
import { sessionEnded } from '@/shared/lib/session';
import { useStoreDispatch } from '@/shared/lib/store';
import { Card, ConfirmDialog, MenuRow, Rows, showToast } from '@/shared/ui';

import { useDeleteAccountMutation, useSignOutMutation } from './api';
import { useProfileTexts } from './texts';

export function AccountCard() {
  const t = useProfileTexts();
  const failureText = useFailureText();
  const dispatch = useStoreDispatch();
  const email = useProfile().data?.email;
  const [asking, setAsking] = useState(false);
  const [signOut, signingOut] = useSignOutMutation();
  const [deleteAccount, deletion] = useDeleteAccountMutation();

  async function leave() {
    await signOut();
    dispatch(sessionEnded());
  }

  async function remove() {
    if ((await deleteAccount()).error) return;
    dispatch(sessionEnded());
    showToast(t('account.removed'));
  }

  return (
    <Card title={t('account.title')}>
      <Rows>
        <MenuRow
          icon={LogOut}
          label={t('account.signOut')}
          description={email}
          disabled={signingOut.isLoading}
          onPress={leave}
        />
        <MenuRow
          danger
          icon={Trash}
          label={t('account.remove')}
          description={t('account.removeHint')}
          onPress={() => setAsking(true)}
        />
      </Rows>
      <ConfirmDialog
        danger
        visible={asking}
        title={t('account.removeTitle')}
        message={t('account.removeMessage')}
        confirmLabel={t('account.removeConfirm')}
        busy={deletion.isLoading}
        error={deletion.error && failureText(deletion.error)}
        onConfirm={remove}
        onCancel={() => {
          setAsking(false);
          deletion.reset();
        }}
      />
    </Card>
  );
}
