import { useState } from 'react';

import { api, useFailureText, useOffline } from '@/shared/lib/api';
import { useStoreDispatch } from '@/shared/lib/store';
import { showToast } from '@/shared/ui';

import { connectApi, useConnections } from './api';
import { useConnectTexts } from './texts';

/** Asks every connected bank for its loans, then fetches all that depends on them. */
export function useBankRefresh() {
  const t = useConnectTexts();
  const failureText = useFailureText();
  const dispatch = useStoreDispatch();
  const disabled = useOffline();
  const connections = useConnections().data;
  const [sync] = connectApi.useSyncMutation();
  const [refreshing, setRefreshing] = useState(false);

  const nameOf = (code: string) => connections?.find(({ bankCode }) => bankCode === code)?.bankName ?? code;

  async function refresh() {
    if (disabled || refreshing) return;
    setRefreshing(true);
    const { data, error } = await sync();
    const problems = data?.connections
      .filter(({ message }) => message)
      .map(({ bankCode, message }) => `${nameOf(bankCode)}: ${message}`) ?? [failureText(error)];
    if (problems.length > 0) showToast(problems.join('\n'), 'error');
    else showToast(t('refreshed'));
    await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    setRefreshing(false);
  }

  return { refresh, refreshing, disabled };
}
