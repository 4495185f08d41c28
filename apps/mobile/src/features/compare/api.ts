import type { Comparison } from '@mortgage-review/core';

import { api, useAnswer } from '@/shared/lib/api';

const compareApi = api.injectEndpoints({
  endpoints: (build) => ({
    getComparison: build.query<Comparison, void>({ query: () => '/compare', providesTags: ['Compare'] }),
  }),
});

export type Peers = Extract<Comparison, { enough: true }>;

export const useComparison = () => useAnswer(compareApi.endpoints.getComparison);
