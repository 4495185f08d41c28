import type { MarketRate, Rates, SwitchProgress, SwitchRequest } from '@mortgage-review/core';

import { api, useAnswer } from '@/shared/lib/api';

const queries = api.injectEndpoints({
  endpoints: (build) => ({
    // The offers are worked out on the device, so that they follow today's loans also offline.
    getAverages: build.query<MarketRate[], void>({
      query: () => '/rates',
      transformResponse: ({ averages }: Rates) => averages,
    }),
    getSwitchRequests: build.query<SwitchRequest[], void>({
      query: () => '/switch-requests',
      providesTags: ['SwitchRequests'],
    }),
  }),
});

const listSaved = (saved: SwitchRequest) =>
  queries.util.updateQueryData('getSwitchRequests', undefined, (requests) =>
    requests.some(({ id }) => id === saved.id)
      ? requests.map((request) => (request.id === saved.id ? saved : request))
      : [saved, ...requests],
  );

interface Saving {
  dispatch: (action: ReturnType<typeof listSaved>) => unknown;
  queryFulfilled: Promise<{ data: SwitchRequest }>;
}

/** What was saved shows at once, and stays if the list cannot be fetched again. The card shows a failure. */
const showSaved = (_sent: unknown, { dispatch, queryFulfilled }: Saving) =>
  queryFulfilled.then(
    ({ data }) => void dispatch(listSaved(data)),
    () => undefined,
  );

export const { useRequestOfferMutation, useRecordProgressMutation } = queries.injectEndpoints({
  endpoints: (build) => ({
    requestOffer: build.mutation<SwitchRequest, string>({
      query: (targetLender) => ({ url: '/switch-requests', method: 'POST', body: { targetLender } }),
      onQueryStarted: showSaved,
      invalidatesTags: ['SwitchRequests'],
    }),
    recordProgress: build.mutation<SwitchRequest, SwitchProgress & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/switch-requests/${id}`, method: 'PUT', body }),
      onQueryStarted: showSaved,
      invalidatesTags: ['SwitchRequests'],
    }),
  }),
});

export const useAverages = () => useAnswer(queries.endpoints.getAverages);
export const useSwitchRequests = () => useAnswer(queries.endpoints.getSwitchRequests);
