import { formatKronor, formatMeanRate, isTooDistant, yearOf } from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useDebtFreeText, useReviewTexts } from '@/shared/lib/review';
import { Card, space, Text } from '@/shared/ui';
import { RepaymentChart } from '@/shared/ui/charts';

import { useOverviewTexts } from './texts';

function Figure({ label, value, note }: { label: string; value: string; note?: string }) {
  return (
    <View accessible style={styles.figure}>
      <Text tone="secondary">{label}</Text>
      <Text variant="figure">{value}</Text>
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
}

export function KeyFigures({ context: { review, input } }: { context: ReviewContext }) {
  const t = useOverviewTexts();
  const shared = useReviewTexts();
  const language = useLanguage();
  const debtFreeText = useDebtFreeText(input.today);

  function yearsLeft() {
    const year = review.debtFreeYear;
    if (year === null) return review.amortizationUnknown ? t('addAmortization') : undefined;
    if (isTooDistant(year, input.today)) return undefined;
    const years = year - yearOf(input.today);
    return years > 1 ? t('inYears', { years }) : t('withinAYear');
  }

  const split = t('costSplit', {
    interest: formatKronor(review.monthlyInterest),
    amortization: formatKronor(review.monthlyAmortization),
  });

  return (
    <Card testID="key-figures">
      <View style={styles.pair}>
        <Figure label={shared('totalDebt')} value={formatKronor(review.totalDebt)} />
        <Figure label={shared('weightedRate')} value={formatMeanRate(review.weightedRate, language)} />
      </View>
      <View style={styles.pair}>
        <Figure label={shared('monthlyCost')} value={formatKronor(review.monthlyCost)} />
        <Figure label={shared('debtFree.label')} value={debtFreeText(review)} note={yearsLeft()} />
      </View>
      <Text variant="caption">
        {review.amortizationUnknown ? `${split}. ${t('costWithoutUnknown')}` : split}
      </Text>
      <RepaymentChart today={input.today} standing={review} />
    </Card>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', gap: space.md },
  figure: { flexGrow: 1, minWidth: '47%', maxWidth: '100%' },
});
