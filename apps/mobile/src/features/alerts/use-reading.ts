import type { UserNotification } from '@mortgage-review/core';
import { useFocusEffect } from 'expo-router';
import { useCallback, useRef, useState } from 'react';

import { alertsApi } from './api';

/** Marks the pages as read while the screen is in sight. Gives whether an alert was unread when this visit began. */
export function useReading(pages: UserNotification[][]) {
  const [markRead] = alertsApi.useMarkAlertsReadMutation();
  const [justRead, setJustRead] = useState<ReadonlySet<string>>(new Set());
  const sent = useRef(new Set<string>());

  useFocusEffect(
    useCallback(() => {
      for (const page of pages) {
        const ids = page.filter(({ id, read }) => !read && !sent.current.has(id)).map(({ id }) => id);
        if (ids.length === 0) continue;
        ids.forEach((id) => sent.current.add(id));
        setJustRead((before) => new Set([...before, ...ids]));
        void markRead(ids).then(({ error }) => error && ids.forEach((id) => sent.current.delete(id)));
      }
    }, [markRead, pages]),
  );

  return ({ id, read }: UserNotification) => !read || justRead.has(id);
}
