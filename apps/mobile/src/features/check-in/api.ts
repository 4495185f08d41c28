import type { CheckIn } from '@mortgage-review/core';

import { api, MORTGAGE_TAGS } from '@/shared/lib/api';

const checkInApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkIn: build.mutation<void, CheckIn>({
      query: (body) => ({ url: '/check-in', method: 'POST', body }),
      invalidatesTags: [...MORTGAGE_TAGS, 'Profile', 'Notifications'],
    }),
  }),
});

export const { useCheckInMutation } = checkInApi;
