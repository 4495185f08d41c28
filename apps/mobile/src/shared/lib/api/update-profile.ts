import { HOUSEHOLD_FIELD_NAMES, type ProfileChange, type User } from '@mortgage-review/core';

import { api } from './api';
import { amendAnswer, amendOverview } from './keep-answers';
import { MORTGAGE_TAGS } from './tags';

const householdOf = (user: User) =>
  Object.fromEntries(HOUSEHOLD_FIELD_NAMES.map((field) => [field, user[field]]));

export const { useUpdateProfileMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    updateProfile: build.mutation<User, ProfileChange>({
      query: (body) => ({ url: '/profile', method: 'PUT', body }),
      invalidatesTags: (_user, _error, change) =>
        HOUSEHOLD_FIELD_NAMES.some((field) => field in change) ? ['Profile', ...MORTGAGE_TAGS] : ['Profile'],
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
