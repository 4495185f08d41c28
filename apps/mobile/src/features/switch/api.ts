import type { MarketRate, Rates, SwitchProgress, SwitchRequest } from '@mortgage-review/core';

import { api, useAnswer } from '@/shared/lib/api';

export const switchApi = api.injectEndpoints({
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
    requestOffer: build.mutation<SwitchRequest, string>({
      query: (targetLender) => ({ url: '/switch-requests', method: 'POST', body: { targetLender } }),
      invalidatesTags: ['SwitchRequests'],
    }),
    recordProgress: build.mutation<SwitchRequest, SwitchProgress & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/switch-requests/${id}`, method: 'PUT', body }),
      invalidatesTags: ['SwitchRequests'],
    }),
  }),
});

export const useAverages = () => useAnswer(switchApi.endpoints.getAverages);
export const useSwitchRequests = () => useAnswer(switchApi.endpoints.getSwitchRequests);
