import type { ScoreSnapshot } from '@mortgage-review/core';

import { api, type Before, pagesOf, useAnswer, usePages } from '@/shared/lib/api';

const { getScores, getScorePages } = api.injectEndpoints({
  endpoints: (build) => ({
    getScores: build.query<ScoreSnapshot[], void>({ query: () => '/scores', providesTags: ['Scores'] }),
    getScorePages: build.infiniteQuery<ScoreSnapshot[], void, Before>({
      ...pagesOf('/scores'),
      providesTags: ['Scores'],
    }),
  }),
}).endpoints;

/** The snapshots loaded so far, newest first. */
export function useSnapshots() {
  const newest = useAnswer(getScores);
  return { newest, ...usePages(newest, getScorePages) };
}
