import { formatKronor, formatMeanRate, isTooDistant, yearOf } from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useDebtFreeText, useReviewTexts } from '@/shared/lib/review';
import { Card, space, Text } from '@/shared/ui';
import { RepaymentChart } from '@/shared/ui/charts';
import { EstimateMark } from '@/shared/ui/review';

import { Figure } from './Figure';
import { useOverviewTexts } from './texts';

export function KeyFigures({ context: { review, facts } }: { context: ReviewContext }) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const debtFreeText = useDebtFreeText(facts.today);

  function yearsLeft() {
    const year = review.debtFreeYear;
    if (year === null || isTooDistant(year, facts.today)) return undefined;
    const years = year - yearOf(facts.today);
    return years > 1 ? t('inYears', { years }) : t('withinAYear');
  }

  function cost() {
    if (review.amortizationUnknown) return t('costWithoutUnknown');
    if (review.monthlyAmortization === 0) return t('interestOnly');
    return t('costSplit', {
      interest: formatKronor(review.monthlyInterest),
      amortization: formatKronor(review.monthlyAmortization),
    });
  }

  return (
    <Card testID="key-figures">
      <View style={styles.pair}>
        <View style={styles.figure}>
          <Figure label={shared('weightedRate')} value={formatMeanRate(review.weightedRate, language)} />
          <EstimateMark parts={review.parts} />
        </View>
        <Figure
          style={styles.figure}
          label={shared('debtFree.label')}
          value={debtFreeText(review)}
          note={yearsLeft()}
        />
      </View>
      {(review.monthlyAmortization > 0 || !review.amortizationUnknown) && (
        <RepaymentChart today={facts.today} figures={review} />
      )}
      <Text variant="caption">{cost()}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
