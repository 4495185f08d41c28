import { CATEGORIES, type Category } from '@mortgage-review/core';
import { Redirect, useLocalSearchParams } from 'expo-router';

import { useReview, useReviewTexts } from '@/shared/lib/review';
import { DetailScreen } from '@/shared/ui';
import { Disclaimer, WithReview } from '@/shared/ui/review';

import { AmortizationPage } from './pages/AmortizationPage';
import { DebtPage } from './pages/DebtPage';
import { DurationPage } from './pages/DurationPage';
import { RatePage } from './pages/RatePage';

const PAGES = { rate: RatePage, duration: DurationPage, debt: DebtPage, amortization: AmortizationPage };

export function SubScoreScreen() {
  const params = useLocalSearchParams();
  const category = CATEGORIES.find((name) => name === params.category);
  return category ? <SubScore category={category} /> : <Redirect href="/" />;
}

function SubScore({ category }: { category: Category }) {
  const Page = PAGES[category];
  return (
    <DetailScreen title={useReviewTexts()(`category.${category}`)}>
      <WithReview answer={useReview()}>
        {(context) => (
          <>
            <Page context={context} />
            <Disclaimer />
          </>
        )}
      </WithReview>
    </DetailScreen>
  );
}
