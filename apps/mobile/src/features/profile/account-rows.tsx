import { stockholmDay } from '@mortgage-review/core';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import MonitorOff from 'lucide-react-native/icons/monitor-off';
import Trash from 'lucide-react-native/icons/trash';
import { type ComponentProps, useState } from 'react';

import { isUnreachable, useFailureText, useProfile } from '@/shared/lib/api';
import { saveJsonFile } from '@/shared/lib/files';
import { deletionUnanswered, sessionEnded } from '@/shared/lib/session';
import { useStoreDispatch } from '@/shared/lib/store';
import { ConfirmDialog, MenuRow, showToast } from '@/shared/ui';

import { profileApi } from './api';
import { useProfileTexts } from './texts';

export function DownloadRow() {
  const t = useProfileTexts();
  const failureText = useFailureText();
  const [exportAccount, { isLoading }] = profileApi.useExportAccountMutation();

  async function download() {
    const { data, error } = await exportAccount();
    if (!data) return showToast(failureText(error), 'error');
    const name = `mortgage-review-${stockholmDay(Date.parse(data.exportedAt))}.json`;
    await saveJsonFile(name, JSON.stringify(data, null, 2)).catch(() =>
      showToast(t('download.failed'), 'error'),
    );
  }

  return (
    <MenuRow
      icon={Download}
      label={t('download.label')}
      description={t('download.hint')}
      disabled={isLoading}
      onPress={download}
    />
  );
}

export function SignOutRow() {
  const t = useProfileTexts();
  const dispatch = useStoreDispatch();
  const email = useProfile().data?.email;
  const [signOut, { isLoading }] = profileApi.useSignOutMutation();

  async function leave() {
    await signOut();
    dispatch(sessionEnded());
  }

  return (
    <MenuRow icon={LogOut} label={t('signOut')} description={email} disabled={isLoading} onPress={leave} />
  );
}

interface ConfirmedRowProps extends Pick<ComponentProps<typeof MenuRow>, 'icon' | 'danger'> {
  texts: 'everywhere' | 'remove';
  call: { isLoading: boolean; error?: unknown; reset: () => void };
  onConfirm: () => void;
}

function ConfirmedRow({ texts, call, onConfirm, ...row }: ConfirmedRowProps) {
  const t = useProfileTexts();
  const failureText = useFailureText();
  const [asking, setAsking] = useState(false);
  const failure = isUnreachable(call.error) ? t(`${texts}.unanswered`) : failureText(call.error);
  return (
    <>
      <MenuRow
        {...row}
        label={t(`${texts}.label`)}
        description={t(`${texts}.hint`)}
        onPress={() => setAsking(true)}
      />
      <ConfirmDialog
        danger={row.danger}
        visible={asking}
        title={t(`${texts}.title`)}
        message={t(`${texts}.message`)}
        confirmLabel={t(`${texts}.confirm`)}
        busy={call.isLoading}
        error={call.error ? failure : undefined}
        onConfirm={onConfirm}
        onCancel={() => {
          // A request that has left cannot be called back, and its outcome must be seen.
          if (call.isLoading) return;
          setAsking(false);
          call.reset();
        }}
      />
    </>
  );
}

export function SignOutEverywhereRow() {
  const dispatch = useStoreDispatch();
  const [signOutEverywhere, call] = profileApi.useSignOutEverywhereMutation();

  async function leave() {
    if (!(await signOutEverywhere()).error) dispatch(sessionEnded('signedOutEverywhere'));
  }

  return <ConfirmedRow texts="everywhere" icon={MonitorOff} call={call} onConfirm={leave} />;
}

export function DeleteAccountRow() {
  const dispatch = useStoreDispatch();
  const [deleteAccount, call] = profileApi.useDeleteAccountMutation();

  async function remove() {
    const { error } = await deleteAccount();
    if (!error) dispatch(sessionEnded('deleted'));
    else if (isUnreachable(error)) dispatch(deletionUnanswered(Date.now()));
  }

  return <ConfirmedRow danger texts="remove" icon={Trash} call={call} onConfirm={remove} />;
}
