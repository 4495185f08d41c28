import { useState } from 'react';

import { DecisionCard } from '@/features/rate-decision';
import { useCommonTexts } from '@/shared/lib/i18n';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Button, TabScreen } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { AdviceCardView } from './AdviceCardView';
import { isHidden, shownCards } from './dismissals';
import { useAdviceTexts } from './texts';

export function AdviceScreen() {
  return (
    <TabScreen title={useCommonTexts()('tabs.advice')}>
      <WithReview answer={useReview()}>{(context) => <Cards context={context} />}</WithReview>
    </TabScreen>
  );
}

function Cards({ context }: { context: ReviewContext }) {
  const t = useAdviceTexts();
  const [showsHidden, setShowsHidden] = useState(false);
  const hidden = context.review.advice.filter((card) => isHidden(card, context));
  const list = (cards: typeof hidden) =>
    cards.map((card) => <AdviceCardView key={card.rule} card={card} context={context} place="list" />);

  return (
    <>
      {list(shownCards(context))}
      {context.decision && <DecisionCard decision={context.decision} />}
      {hidden.length > 0 && (
        <Button
          variant="outline"
          label={showsHidden ? t('hidden.collapse') : t('hidden.show', { number: hidden.length })}
          onPress={() => setShowsHidden(!showsHidden)}
        />
      )}
      {showsHidden && list(hidden)}
      <Disclaimer />
    </>
  );
}
