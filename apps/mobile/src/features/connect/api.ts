import type {
  Bank,
  BankConnection,
  ConnectRequest,
  DuplicateQuestion,
  Signing,
  SigningStatus,
  SyncResult,
} from '@mortgage-review/core';

import { api, MORTGAGE_TAGS, useAnswer } from '@/shared/lib/api';

/** Longer than the server waits for a bank, so that a slow bank is never mistaken for being offline. */
const timeout = 60_000;

export const SYNCED_TAGS = [...MORTGAGE_TAGS, 'Connections', 'Notifications'] as const;

export const connectApi = api.injectEndpoints({
  endpoints: (build) => ({
    getBanks: build.query<Bank[], void>({ query: () => '/banks', providesTags: ['Banks'] }),
    getConnections: build.query<BankConnection[], void>({
      query: () => '/connections',
      // A connection says why it has no loans, so it follows them.
      providesTags: ['Connections', 'Loan'],
    }),
    startSigning: build.mutation<Signing, ConnectRequest>({
      query: (body) => ({ url: '/connections', method: 'POST', body, timeout }),
    }),
    // A mutation, so that no answer is cached: asking is what moves a signing on.
    askSigningStatus: build.mutation<SigningStatus, string>({
      query: (id) => ({ url: `/connections/${id}`, timeout }),
    }),
    cancelSigning: build.mutation<SigningStatus, string>({
      query: (id) => ({ url: `/connections/${id}/cancel`, method: 'POST', timeout }),
    }),
    disconnect: build.mutation<void, string>({
      query: (id) => ({ url: `/connections/${id}`, method: 'DELETE', timeout }),
      invalidatesTags: SYNCED_TAGS,
    }),
    sync: build.mutation<SyncResult, void>({
      query: () => ({ url: '/sync', method: 'POST', timeout }),
      invalidatesTags: SYNCED_TAGS,
    }),
    getDuplicates: build.query<DuplicateQuestion[], void>({
      query: () => '/duplicates',
      providesTags: ['Loan'],
    }),
    answerDuplicate: build.mutation<void, { id: string; sameAsLoanId: string | null }>({
      query: ({ id, ...body }) => ({ url: `/loans/${id}/duplicate`, method: 'POST', body }),
      invalidatesTags: SYNCED_TAGS,
    }),
  }),
});

export const useBanks = () => useAnswer(connectApi.endpoints.getBanks);
export const useConnections = () => useAnswer(connectApi.endpoints.getConnections);
export const useDuplicates = () => useAnswer(connectApi.endpoints.getDuplicates);
