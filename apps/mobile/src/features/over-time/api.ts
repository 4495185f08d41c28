import type { ScoreSnapshot } from '@mortgage-review/core';

import { api, useAnswer } from '@/shared/lib/api';
import { type Before, pagesOf, usePages } from '@/shared/lib/api/pages';

const { getScores, scorePages } = api.injectEndpoints({
  endpoints: (build) => ({
    getScores: build.query<ScoreSnapshot[], void>({ query: () => '/scores', providesTags: ['Scores'] }),
    scorePages: build.infiniteQuery<ScoreSnapshot[], void, Before>({
      ...pagesOf('/scores'),
      providesTags: ['Scores'],
    }),
  }),
}).endpoints;

/** The snapshots loaded so far, newest first. */
export function useSnapshots() {
  const newest = useAnswer(getScores);
  return { newest, ...usePages(newest, scorePages) };
}
