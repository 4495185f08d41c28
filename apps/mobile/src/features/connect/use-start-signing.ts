import type { Bank } from '@mortgage-review/core';
import { router } from 'expo-router';

import { useFailureText, useOffline } from '@/shared/lib/api';
import { signingStarted, useStoreDispatch } from '@/shared/lib/store';
import { showToast } from '@/shared/ui';

import { connectApi } from './api';
import { openLink, thisDevice } from './open-link';
import { useConnectTexts } from './texts';

/** Switches to BankID or the bank's page. */
export function useOpenLink(): (link: string) => void {
  const t = useConnectTexts();
  return (link) => void openLink(link).catch(() => showToast(t('signing.cannotOpen'), 'error'));
}

export function useStartSigning() {
  const dispatch = useStoreDispatch();
  const failureText = useFailureText();
  const open = useOpenLink();
  const offline = useOffline();
  const [startSigning, { isLoading, originalArgs }] = connectApi.useStartSigningMutation();

  async function start(bank: Bank) {
    const { data, error } = await startSigning({ bankCode: bank.code, ...thisDevice() });
    if (!data) return showToast(failureText(error), 'error');
    dispatch(signingStarted({ ...data, bank, status: 'pending' }));
    router.navigate('/connect/signing');
    // A pop-up blocker may stop this, as it follows a request. The signing screen's button is a direct press.
    open(data.link);
  }

  return {
    start,
    startingCode: isLoading ? originalArgs?.bankCode : undefined,
    disabled: offline || isLoading,
  };
}
