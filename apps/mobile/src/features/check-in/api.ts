import type { CheckIn } from '@mortgage-review/core';

import { api, MORTGAGE_TAGS, showAsSaved } from '@/shared/lib/api';
import type { Facts } from '@/shared/ui/forms/WithFacts';

import { loansAsSaved } from './as-saved';

const checkInApi = api.injectEndpoints({
  endpoints: (build) => ({
    checkIn: build.mutation<void, { request: CheckIn; facts: Facts }>({
      query: ({ request }) => ({ url: '/check-in', method: 'POST', body: request }),
      onQueryStarted: showAsSaved(({ household }, _, { request, facts }) => ({
        loans: loansAsSaved(facts, request),
        household: { ...household, ...request.household },
      })),
      invalidatesTags: [...MORTGAGE_TAGS, 'Profile', 'Notifications'],
    }),
  }),
});

export const { useCheckInMutation } = checkInApi;
