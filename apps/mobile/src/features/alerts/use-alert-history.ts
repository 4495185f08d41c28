import type { UserNotification } from '@mortgage-review/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo, useState } from 'react';

import { useFailureText } from '@/shared/lib/api';
import { showToast } from '@/shared/ui';

import { alertsApi, PAGE_SIZE, useNewestAlerts } from './api';

/** The alerts fetched so far, newest first. Showing them marks them as read. */
export function useAlertHistory() {
  const failureText = useFailureText();
  const newest = useNewestAlerts();
  const [fetchBefore, { isLoading: loadingOlder }] = alertsApi.useFetchAlertsBeforeMutation();
  const [markRead] = alertsApi.useMarkAlertsReadMutation();
  // Holds the first page too, so that no row is lost when new ones push it onto the second.
  const [paged, setPaged] = useState<{ rows: UserNotification[]; hasOlder: boolean }>();
  const [justRead, setJustRead] = useState<ReadonlySet<string>>(new Set());

  const alerts = useMemo(() => {
    const first = newest.data ?? [];
    const ids = new Set(first.map(({ id }) => id));
    return [...first, ...(paged?.rows ?? []).filter(({ id }) => !ids.has(id))];
  }, [newest.data, paged]);

  const markSeen = useCallback(
    (rows: UserNotification[]) => {
      const ids = rows.filter(({ read }) => !read).map(({ id }) => id);
      if (ids.length === 0) return;
      setJustRead((before) => new Set([...before, ...ids]));
      void markRead(ids);
    },
    [markRead],
  );
  useFocusEffect(useCallback(() => markSeen(newest.data ?? []), [markSeen, newest.data]));

  async function loadOlder() {
    const oldest = alerts.at(-1);
    if (!oldest) return;
    const { data, error } = await fetchBefore(oldest.id);
    if (!data) return showToast(failureText(error), 'error');
    setPaged({ rows: [...alerts, ...data], hasOlder: data.length === PAGE_SIZE });
    markSeen(data);
  }

  return {
    newest,
    alerts,
    /** An alert keeps its mark for the rest of this visit. */
    isNew: ({ id, read }: UserNotification) => !read || justRead.has(id),
    hasOlder: paged?.hasOlder ?? alerts.length === PAGE_SIZE,
    loadOlder,
    loadingOlder,
  };
}
