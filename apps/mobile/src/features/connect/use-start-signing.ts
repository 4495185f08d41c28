import type { Bank } from '@mortgage-review/core';
import { router } from 'expo-router';
import { Linking, Platform } from 'react-native';

import { useFailureText, useOffline } from '@/shared/lib/api';
import { signingStarted, useStoreDispatch } from '@/shared/lib/store';
import { showToast } from '@/shared/ui';

import { connectApi } from './api';
import { useConnectTexts } from './texts';

const platform = Platform.select({ ios: 'ios', android: 'android', default: 'web' } as const);

/** Switches to BankID or the bank's page. A browser opens it in a new tab. */
export function useOpenLink(): (link: string) => void {
  const t = useConnectTexts();
  return (link) => void Linking.openURL(link).catch(() => showToast(t('signing.cannotOpen'), 'error'));
}

export function useStartSigning() {
  const dispatch = useStoreDispatch();
  const failureText = useFailureText();
  const openLink = useOpenLink();
  const offline = useOffline();
  const [startSigning, { isLoading, originalArgs }] = connectApi.useStartSigningMutation();

  async function start(bank: Bank) {
    const { data, error } = await startSigning({ bankCode: bank.code, platform });
    if (!data) return showToast(failureText(error), 'error');
    dispatch(signingStarted({ ...data, bank, status: 'pending', startedAt: Date.now() }));
    router.navigate('/connect/signing');
    // A pop-up blocker may stop this, as it follows a request. The signing screen's button is a direct press.
    openLink(data.link);
  }

  return {
    start,
    startingCode: isLoading ? originalArgs?.bankCode : undefined,
    disabled: offline || isLoading,
  };
}
