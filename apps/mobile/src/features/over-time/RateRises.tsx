import {
  type Forecast,
  formatKronor,
  formatMonth,
  formatPercent,
  RATE_RISES,
  RISE_AFTER_MONTHS,
  SCORE_RULES,
} from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Rows, space, Text } from '@/shared/ui';
import { SmallLink } from '@/shared/ui/review';

import { useOverTimeTexts } from './texts';
import { useIncomeShare } from './use-income-share';

function CostRow({ label, cost, income }: { label: string; cost: number; income: number | null }) {
  const share = useIncomeShare(income)(cost);
  return (
    <View accessible style={styles.row} testID="stressed-cost">
      <Text style={styles.label}>{label}</Text>
      <View style={styles.figures}>
        <Text variant="strong">{formatKronor(cost)}</Text>
        {share && <Text variant="caption">{share}</Text>}
      </View>
    </View>
  );
}

/** What the household would have to bear if rates rose. */
export function RateRises({ forecast, income }: { forecast: Forecast; income: number | null }) {
  const t = useOverTimeTexts();
  const language = useLanguage();
  const { months, costIfRatesRise, costAtStressRate } = forecast;
  const inAYear = months[RISE_AFTER_MONTHS];
  const risen = costIfRatesRise?.some((cost) => cost !== inAYear?.monthlyCost) ? costIfRatesRise : [];
  const stressRate = formatPercent(SCORE_RULES.stressRate, language);

  // A household that pays more than that already learns nothing from the test.
  const isStress = costAtStressRate > (months[0]?.monthlyCost ?? 0);
  if (!inAYear && !isStress) return null;

  return (
    <Card title={t('rises.title')}>
      {inAYear && (
        <View>
          <Text variant="caption">
            {t(risen.length > 0 ? 'rises.lead' : 'rises.nothingFloats', {
              month: formatMonth(inAYear.date, language),
            })}
          </Text>
          <Rows>
            <CostRow
              label={t(risen.length > 0 ? 'rises.none' : 'rises.any')}
              cost={inAYear.monthlyCost}
              income={income}
            />
            {risen.map((cost, at) => {
              const rise = RATE_RISES[at] ?? 0;
              return (
                <CostRow
                  key={rise}
                  label={t(rise === 1 ? 'rises.one' : 'rises.many', { rise })}
                  cost={cost}
                  income={income}
                />
              );
            })}
          </Rows>
        </View>
      )}
      {isStress && (
        <View>
          <Text variant="caption">{t('rises.stressLead', { rate: stressRate })}</Text>
          <CostRow label={t('rises.stress', { rate: stressRate })} cost={costAtStressRate} income={income} />
        </View>
      )}
      {income === null && (
        <SmallLink
          icon={ChevronRight}
          label={t('rises.addIncome')}
          onPress={() => router.push('/household?focus=monthlyIncome')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    paddingVertical: space.sm,
  },
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '50%' },
  figures: { alignItems: 'flex-end', maxWidth: '100%', marginLeft: 'auto' },
});
