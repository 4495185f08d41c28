import type { Loan, LoanChange, LoanDetail } from '@mortgage-review/core';

import { api, MORTGAGE_TAGS } from '@/shared/lib/api';

const pathOf = (id: string) => `/loans/${encodeURIComponent(id)}`;

export const loansApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLoan: build.query<LoanDetail, string>({ query: pathOf, providesTags: ['Loan'] }),
    changeLoan: build.mutation<Loan, { id: string; change: LoanChange }>({
      query: ({ id, change }) => ({ url: pathOf(id), method: 'PUT', body: change }),
      invalidatesTags: [...MORTGAGE_TAGS, 'Notifications'],
    }),
    removeLoan: build.mutation<void, string>({
      query: (id) => ({ url: pathOf(id), method: 'DELETE' }),
      invalidatesTags: [...MORTGAGE_TAGS, 'Notifications'],
    }),
  }),
});

export const { useChangeLoanMutation, useRemoveLoanMutation } = loansApi;
