import type { UserNotification } from '@mortgage-review/core';

import { api, type Before, pagesOf, useAnswer } from '@/shared/lib/api';

export const ALERTS_PATH = '/notifications';

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Whatever changes the overview, such as a saved loan, may have raised an alert.
    getAlerts: build.query<UserNotification[], void>({
      query: () => ALERTS_PATH,
      providesTags: ['Notifications', 'Overview'],
    }),
    // Not tagged Notifications, or each page that is marked as read would fetch all the pages again.
    getAlertPages: build.infiniteQuery<UserNotification[], void, Before>({
      ...pagesOf(ALERTS_PATH),
      providesTags: ['Overview'],
    }),
    markAlertsRead: build.mutation<void, string[]>({
      query: (ids) => ({ url: `${ALERTS_PATH}/read`, method: 'POST', body: { ids } }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const useNewestAlerts = () => useAnswer(alertsApi.endpoints.getAlerts);
