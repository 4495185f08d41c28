import { useState } from 'react';

import { DecisionCard } from '@/features/rate-decision';
import { useCommonTexts } from '@/shared/lib/i18n';
import { type Reviewed, useReview } from '@/shared/lib/review';
import { Button, TabScreen } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { AdviceCardView } from './AdviceCardView';
import { isHidden, shownCards } from './dismissals';
import { useAdviceTexts } from './texts';

export function AdviceScreen() {
  return (
    <TabScreen title={useCommonTexts()('tabs.advice')}>
      <WithReview answer={useReview()}>{(reviewed) => <Cards reviewed={reviewed} />}</WithReview>
    </TabScreen>
  );
}

function Cards({ reviewed }: { reviewed: Reviewed }) {
  const t = useAdviceTexts();
  const [showsHidden, setShowsHidden] = useState(false);
  const hidden = reviewed.review.advice.filter((card) => isHidden(card, reviewed));
  const list = (cards: typeof hidden) =>
    cards.map((card) => <AdviceCardView key={card.rule} card={card} reviewed={reviewed} place="list" />);

  return (
    <>
      {list(shownCards(reviewed))}
      {reviewed.decision && <DecisionCard decision={reviewed.decision} />}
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
