import {
  type BasisExplanation,
  formatDay,
  formatKronor,
  formatLtv,
  formatMonth,
  formatPercent,
  SCORE_RULES,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Button, Card, Rows, space, Text } from '@/shared/ui';

import { useScoreTexts } from '../texts';

/** The one place that states a requirement, and only from the bank's amorteringsunderlag. */
export function BankBasis({ basis }: { basis: BasisExplanation | null }) {
  const t = useScoreTexts();
  return (
    <Card title={t('basis.title')} testID="bank-basis">
      {basis ? <Requirement basis={basis} /> : <Text tone="secondary">{t('basis.missing')}</Text>}
      <Button
        variant="outline"
        label={t(basis ? 'basis.change' : 'basis.add')}
        onPress={() => router.push('/basis')}
      />
    </Card>
  );
}

function Requirement({
  basis: { requirement, percent, debt, ltv, nextTier, revaluation },
}: {
  basis: BasisExplanation;
}) {
  const t = useScoreTexts();
  const language = useLanguage();
  const { allowedFrom, isAllowed, estimate } = revaluation;
  const share = formatLtv(ltv, language);

  function valuationTitle() {
    if (!allowedFrom) return t('basis.valuation.undated', { years: SCORE_RULES.yearsBetweenValuations });
    return isAllowed
      ? t('basis.valuation.now')
      : t('basis.valuation.from', { day: formatDay(allowedFrom, language) });
  }

  function valuationText() {
    if (estimate === null) return t('basis.valuation.noValue');
    if (estimate === requirement) return t('basis.valuation.same');
    return t(estimate < requirement ? 'basis.valuation.lower' : 'basis.valuation.higher', {
      amount: formatKronor(estimate),
    });
  }

  return (
    <Rows>
      <View accessible style={styles.first}>
        <Text variant="figure">{t('basis.aMonth', { amount: formatKronor(requirement) })}</Text>
        <Text tone="secondary">
          {percent > 0
            ? t('basis.sum', { percent: formatPercent(percent, language), debt: formatKronor(debt), share })
            : t('basis.none', { share })}
        </Text>
      </View>
      {nextTier && (
        <Point
          title={
            nextTier.month
              ? t('basis.fall.from', { month: formatMonth(nextTier.month, language) })
              : t('basis.fall.notAtThisPace')
          }
          text={t(nextTier.requirement > 0 ? 'basis.fall.toLess' : 'basis.fall.toNothing', {
            amount: formatKronor(nextTier.amount),
            ltv: formatPercent(nextTier.ltv, language),
            requirement: formatKronor(nextTier.requirement),
          })}
        />
      )}
      {percent > 0 && <Point title={valuationTitle()} text={valuationText()} />}
    </Rows>
  );
}

function Point({ title, text }: { title: string; text: string }) {
  return (
    <View accessible style={styles.point}>
      <Text variant="strong">{title}</Text>
      <Text tone="secondary">{text}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  first: { paddingBottom: space.md },
  point: { paddingVertical: space.md },
});
