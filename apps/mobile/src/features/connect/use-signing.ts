import { router, useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useOffline, useOverview } from '@/shared/lib/api';
import { type BankSigning, signingForgotten, useStoreDispatch, useStoreSelector } from '@/shared/lib/store';
import { showToast } from '@/shared/ui';

import { useConnectTexts } from './texts';
import { watchSigning } from './watch-signing';

/** The signing under way. The screen in front follows it, and goes on to the loans once it completes. */
export function useSigning(): BankSigning | null {
  const t = useConnectTexts();
  const dispatch = useStoreDispatch();
  const signing = useStoreSelector((state) => state.signing);
  const hasQuestions = useOverview().data?.loans.some(({ maybeDuplicate }) => maybeDuplicate);
  const offline = useOffline();
  const { id, status, bank } = signing ?? {};
  const connectedBank = status === 'complete' ? bank?.name : undefined;

  useFocusEffect(
    useCallback(
      () => (id && status === 'pending' && !offline ? watchSigning(dispatch, id) : undefined),
      [dispatch, id, status, offline],
    ),
  );

  useFocusEffect(
    useCallback(() => {
      if (!connectedBank) return;
      dispatch(signingForgotten());
      showToast(t('signing.complete', { bank: connectedBank }));
      router.dismissTo('/');
      if (hasQuestions) router.push('/connect/duplicates');
    }, [connectedBank, dispatch, hasQuestions, t]),
  );

  return signing;
}
