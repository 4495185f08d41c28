import type { Loan, LoanChange, LoanDetail } from '@mortgage-review/core';

import { api, MORTGAGE_TAGS, showAsSaved } from '@/shared/lib/api';

const pathOf = (id: string) => `/loans/${encodeURIComponent(id)}`;

export const loansApi = api.injectEndpoints({
  endpoints: (build) => ({
    getLoan: build.query<LoanDetail, string>({ query: pathOf, providesTags: ['Loan'] }),
    changeLoan: build.mutation<Loan, { id: string; change: LoanChange }>({
      query: ({ id, change }) => ({ url: pathOf(id), method: 'PUT', body: change }),
      onQueryStarted: showAsSaved(({ loans }, saved) => ({
        loans: loans.map((loan) => (loan.id === saved.id ? saved : loan)),
      })),
      invalidatesTags: [...MORTGAGE_TAGS, 'Notifications'],
    }),
    removeLoan: build.mutation<void, string>({
      query: (id) => ({ url: pathOf(id), method: 'DELETE' }),
      onQueryStarted: showAsSaved(({ loans }, _, removedId) => ({
        loans: loans.filter(({ id }) => id !== removedId),
      })),
      invalidatesTags: [...MORTGAGE_TAGS, 'Notifications'],
    }),
  }),
});

export const { useChangeLoanMutation, useRemoveLoanMutation } = loansApi;
