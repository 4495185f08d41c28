import type { Household, Overview, ProfileChange, ServerInfo, User } from '@mortgage-review/core';
import { createApi } from '@reduxjs/toolkit/query/react';

import { request } from './request';

/** Everything that the server works out from the loans and the household. */
export const MORTGAGE_TAGS = ['Overview', 'Loan', 'Scores', 'Rates', 'Compare'] as const;

export const ALL_TAGS = [
  ...MORTGAGE_TAGS,
  'Profile',
  'Banks',
  'Connections',
  'Notifications',
  'SwitchRequests',
] as const;

const SCORED_FIELDS: (keyof Household)[] = ['propertyValue', 'monthlyIncome', 'riskTolerance'];

/** Holds the calls that many features make. Each feature adds its own with `injectEndpoints`. */
export const api = createApi({
  baseQuery: request,
  tagTypes: ALL_TAGS,
  refetchOnFocus: true,
  refetchOnReconnect: true,
  refetchOnMountOrArgChange: 60,
  endpoints: (build) => ({
    getInfo: build.query<ServerInfo, void>({ query: () => '/info' }),
    getOverview: build.query<Overview, void>({ query: () => '/overview', providesTags: ['Overview'] }),
    getProfile: build.query<User, void>({ query: () => '/profile', providesTags: ['Profile'] }),
    updateProfile: build.mutation<User, ProfileChange>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      invalidatesTags: (_user, _error, change) =>
        SCORED_FIELDS.some((field) => field in change) ? ['Profile', ...MORTGAGE_TAGS] : ['Profile'],
    }),
  }),
});

export const { useUpdateProfileMutation } = api;
