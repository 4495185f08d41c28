import type { AdviceRule } from '@mortgage-review/core';

import { AdviceCardView, CardButtons, shownCards } from '@/features/advice';
import type { ReviewContext } from '@/shared/lib/review';

interface Props {
  rules: readonly AdviceRule[];
  context: ReviewContext;
}

/** Those of the cards that hold and are not hidden. A page lists only cards that add to what it says itself. */
export function Cards({ rules, context }: Props) {
  return shownCards(context)
    .filter(({ rule }) => rules.includes(rule))
    .map((card) => <AdviceCardView key={card.rule} card={card} context={context} />);
}

/** Only the buttons, for cards whose words the page has in its own way. */
export function ButtonsOf({ rules, context }: Props) {
  return context.review.advice
    .filter(({ rule }) => rules.includes(rule))
    .map((card) => <CardButtons key={card.rule} card={card} context={context} prominent />);
}
