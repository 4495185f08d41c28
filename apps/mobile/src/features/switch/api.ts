import type { Rates, SwitchProgress, SwitchRequest } from '@mortgage-review/core';

import { api, useAnswer } from '@/shared/lib/api';

export const switchApi = api.injectEndpoints({
  endpoints: (build) => ({
    getRates: build.query<Rates, void>({ query: () => '/rates', providesTags: ['Rates'] }),
    getSwitchRequests: build.query<SwitchRequest[], void>({
      query: () => '/switch-requests',
      providesTags: ['SwitchRequests'],
    }),
    requestOffer: build.mutation<SwitchRequest, string>({
      query: (targetLender) => ({ url: '/switch-requests', method: 'POST', body: { targetLender } }),
      invalidatesTags: ['SwitchRequests', 'Rates'],
    }),
    recordProgress: build.mutation<SwitchRequest, SwitchProgress & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/switch-requests/${id}`, method: 'PUT', body }),
      invalidatesTags: ['SwitchRequests'],
    }),
  }),
});

export const useRates = () => useAnswer(switchApi.endpoints.getRates);
export const useSwitchRequests = () => useAnswer(switchApi.endpoints.getSwitchRequests);
