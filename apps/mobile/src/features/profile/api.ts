import type { AccountExport } from '@mortgage-review/core';

import { api } from '@/shared/lib/api';

export const profileApi = api.injectEndpoints({
  endpoints: (build) => ({
    sendFeedback: build.mutation<void, { id: string; text: string }>({
      query: (body) => ({ url: '/feedback', method: 'POST', body }),
    }),
    // The device is cleared whatever the server says, so a silent one is not worth a long wait.
    signOut: build.mutation<void, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST', timeout: 3000 }),
    }),
    signOutEverywhere: build.mutation<void, void>({
      query: () => ({ url: '/auth/sign-out', method: 'POST', body: { everywhere: true } }),
    }),
    // A mutation, so that it stays out of the offline cache.
    exportAccount: build.mutation<AccountExport, void>({ query: () => '/account/export' }),
    // Waits for the banks to revoke their consents.
    deleteAccount: build.mutation<void, void>({
      query: () => ({ url: '/account', method: 'DELETE', timeout: 45_000 }),
    }),
  }),
});
