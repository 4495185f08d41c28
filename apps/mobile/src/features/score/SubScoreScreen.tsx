import { CATEGORIES, type Category } from '@mortgage-review/core';
import { Redirect, useLocalSearchParams } from 'expo-router';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import { useState } from 'react';

import { useReview, useReviewTexts } from '@/shared/lib/review';
import { DetailScreen, RoundButton, Sheet, Text } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { AmortizationPage } from './pages/AmortizationPage';
import { DebtPage } from './pages/DebtPage';
import { DurationPage } from './pages/DurationPage';
import { RatePage } from './pages/RatePage';
import { useScoreTexts } from './texts';

const PAGES = { rate: RatePage, duration: DurationPage, debt: DebtPage, amortization: AmortizationPage };

export function SubScoreScreen() {
  const params = useLocalSearchParams();
  const category = CATEGORIES.find((name) => name === params.category);
  return category ? <SubScore category={category} /> : <Redirect href="/" />;
}

function SubScore({ category }: { category: Category }) {
  const t = useScoreTexts();
  const title = useReviewTexts()(`category.${category}`);
  const [showsHelp, setShowsHelp] = useState(false);
  const Page = PAGES[category];

  return (
    <DetailScreen
      title={title}
      actions={<RoundButton icon={CircleQuestionMark} label={t('help')} onPress={() => setShowsHelp(true)} />}
    >
      <WithReview answer={useReview()}>
        {(context) => (
          <>
            <Page context={context} />
            <Disclaimer />
          </>
        )}
      </WithReview>
      <Sheet visible={showsHelp} title={title} onClose={() => setShowsHelp(false)}>
        <Text>{t(`${category}.help`)}</Text>
      </Sheet>
    </DetailScreen>
  );
}
