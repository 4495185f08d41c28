import type { AdviceCard, AdviceRule } from '@mortgage-review/core';

import { api } from '@/shared/lib/api';
import type { ReviewContext } from '@/shared/lib/review';

export const { useDismissAdviceMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    dismissAdvice: build.mutation<void, { rule: AdviceRule; dismissed: boolean }>({
      query: ({ rule, dismissed }) => ({ url: `/advice/${rule}`, method: 'PUT', body: { dismissed } }),
      invalidatesTags: ['Overview'],
    }),
  }),
});

export const isHidden = (card: AdviceCard, { overview }: ReviewContext): boolean =>
  overview.advice.some(
    ({ rule, situation, dismissed }) => dismissed && rule === card.rule && situation === card.situation,
  );

export const shownCards = (context: ReviewContext): AdviceCard[] =>
  context.review.advice.filter((card) => !isHidden(card, context));
