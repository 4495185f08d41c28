import type { UserNotification } from '@mortgage-review/core';

import { api, useAnswer } from '@/shared/lib/api';

export const ALERTS_PATH = '/notifications';
export const PAGE_SIZE = 100;

export const alertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // Whatever changes the overview, such as a saved loan, may have raised an alert.
    getAlerts: build.query<UserNotification[], void>({
      query: () => ALERTS_PATH,
      providesTags: ['Notifications', 'Overview'],
    }),
    // A mutation, so that old pages stay out of the offline cache.
    fetchAlertsBefore: build.mutation<UserNotification[], string>({
      query: (before) => ({ url: ALERTS_PATH, params: { before } }),
    }),
    markAlertsRead: build.mutation<void, string[]>({
      query: (ids) => ({ url: `${ALERTS_PATH}/read`, method: 'POST', body: { ids } }),
      invalidatesTags: ['Notifications'],
    }),
  }),
});

export const useNewestAlerts = () => useAnswer(alertsApi.endpoints.getAlerts);
