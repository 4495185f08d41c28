import type { Household, ProfileChange, User } from '@mortgage-review/core';

import { api } from './api';
import { amendAnswer, amendOverview } from './keep-answers';
import { MORTGAGE_TAGS } from './tags';

const SCORED_FIELDS: (keyof Household)[] = ['propertyValue', 'monthlyIncome', 'riskTolerance'];

const householdOf = (user: User) => Object.fromEntries(SCORED_FIELDS.map((field) => [field, user[field]]));

export const { useUpdateProfileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<User, ProfileChange>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      invalidatesTags: (_user, _error, change) =>
        SCORED_FIELDS.some((field) => field in change) ? ['Profile', ...MORTGAGE_TAGS] : ['Profile'],
      onQueryStarted: (_change, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data: user }) => {
            dispatch(amendAnswer('getProfile', () => user));
            dispatch(
              amendOverview(({ household }) => ({ household: { ...household, ...householdOf(user) } })),
            );
          },
          () => undefined,
        ),
    }),
  }),
});
