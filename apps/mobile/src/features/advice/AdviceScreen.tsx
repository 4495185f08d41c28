import type { AdviceCard } from '@mortgage-review/core';
import { useState } from 'react';

import { DecisionCard } from '@/features/rate-decision';
import { useCommonTexts } from '@/shared/lib/i18n';
import { type ReviewContext, useReview } from '@/shared/lib/review';
import { Button, TabScreen } from '@/shared/ui';
import { Disclaimer, LinksCard, WithReview } from '@/shared/ui/review';

import { AdviceCardView } from './AdviceCardView';
import { isHidden, shownCards } from './dismissals';
import { HideButton } from './HideButton';
import { SwitchLenderLink } from './SwitchLenderLink';
import { useAdviceTexts } from './texts';
import { TogetherCard } from './TogetherCard';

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
  const { advice, together } = context.review;
  const hidden = advice.filter((card) => isHidden(card, context));
  const view = (card: AdviceCard) => (
    <AdviceCardView
      key={card.rule}
      card={card}
      context={context}
      corner={(title) => <HideButton rule={card.rule} title={title} hidden={hidden.includes(card)} />}
    />
  );

  return (
    <>
      {together && !hidden.some(({ rule }) => together.rules.includes(rule)) && (
        <TogetherCard together={together} context={context} />
      )}
      {shownCards(context).map(view)}
      {context.decision && <DecisionCard decision={context.decision} />}
      <LinksCard>
        <SwitchLenderLink />
      </LinksCard>
      {hidden.length > 0 && (
        <Button
          variant="text"
          label={showsHidden ? t('hidden.collapse') : t('hidden.list', { number: hidden.length })}
          onPress={() => setShowsHidden(!showsHidden)}
        />
      )}
      {showsHidden && hidden.map(view)}
      <Disclaimer />
    </>
  );
}
