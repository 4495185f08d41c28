import type { Overview, ServerInfo, User } from '@mortgage-review/core';
import { createApi } from '@reduxjs/toolkit/query/react';

import { request } from './request';
import { ALL_TAGS } from './tags';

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
  }),
});
