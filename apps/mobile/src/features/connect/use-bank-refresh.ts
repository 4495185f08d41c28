import { useState } from 'react';

import { api, useFailureText, useOffline } from '@/shared/lib/api';
import { useStoreDispatch } from '@/shared/lib/store';
import { prepareToast, showToast } from '@/shared/ui';

import { connectApi } from './api';
import { useConnectTexts } from './texts';

/** Asks every connected bank for its loans, then fetches all that depends on them. */
export function useBankRefresh() {
  const t = useConnectTexts();
  const failureText = useFailureText();
  const dispatch = useStoreDispatch();
  const disabled = useOffline();
  const [sync] = connectApi.useSyncMutation();
  const [refreshing, setRefreshing] = useState(false);

  async function refresh() {
    if (disabled || refreshing) return;
    setRefreshing(true);
    const sayRefreshed = prepareToast(t('refreshed'));
    const { data, error } = await sync();
    const fetched = await Promise.all(dispatch(api.util.getRunningQueriesThunk()));
    const failure = error ?? fetched.find((answer) => answer.error)?.error;
    const problems = data?.connections.flatMap(({ message }) => message ?? []) ?? [];
    if (failure) problems.push(failureText(failure));
    if (problems.length > 0) showToast(problems.join('\n'), 'error');
    else sayRefreshed();
    setRefreshing(false);
  }

  return { refresh, refreshing, disabled };
}
