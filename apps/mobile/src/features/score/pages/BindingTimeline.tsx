import {
  type Day,
  formatDay,
  formatKronor,
  formatRate,
  calendarMonthsApart,
  isFixed,
  type Part,
  SCORE_RULES,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, colors, space, Text } from '@/shared/ui';
import { Meter } from '@/shared/ui/charts';
import { FirstFew, Spread } from '@/shared/ui/review';

import { useScoreTexts } from '../texts';

const DAYS_IN_A_YEAR = 365.25;
const FEWEST_YEARS = 2;

/** One bar for each binding, from today to its end, all on the same scale. */
export function BindingTimeline({ parts, today }: { parts: readonly Part[]; today: Day }) {
  const t = useScoreTexts();
  const language = useLanguage();
  const fixed = parts.filter(isFixed).sort((a, b) => a.daysLeft - b.daysLeft);
  if (fixed.length === 0) return null;
  const years = Math.max(FEWEST_YEARS, Math.ceil((fixed.at(-1)?.daysLeft ?? 0) / DAYS_IN_A_YEAR));
  const span = years * DAYS_IN_A_YEAR;

  return (
    <Card title={t('duration.timeline')}>
      <View aria-hidden style={styles.axis}>
        <Spread>
          <Text variant="caption">{t('duration.axisStart')}</Text>
          <Text variant="caption">{t('duration.axisEnd', { years })}</Text>
        </Spread>
      </View>
      <FirstFew items={fixed}>
        {(shown) =>
          shown.map(({ loan, balance, daysLeft }) => {
            const end = loan.bindingEnd ?? today;
            const isSoon = daysLeft <= SCORE_RULES.bindingEndsWithinDays;
            const soonKey = (['endsToday', 'inOneDay'] as const)[daysLeft] ?? 'inDays';
            const laterKey = daysLeft < FEWEST_YEARS * DAYS_IN_A_YEAR ? 'inMonths' : 'inYears';
            const left = t(`duration.${isSoon ? soonKey : laterKey}`, {
              years: Math.round(daysLeft / DAYS_IN_A_YEAR),
              days: daysLeft,
              months: calendarMonthsApart(today, end),
            });
            return (
              <View key={loan.id} accessible style={styles.binding}>
                <Spread>
                  <Text variant="strong">{formatDay(end, language)}</Text>
                  <Text variant="caption" tone={isSoon ? 'warning' : 'secondary'}>
                    {left}
                  </Text>
                </Spread>
                <Meter
                  share={Math.max(0.02, daysLeft / span)}
                  color={isSoon ? colors.warning : colors.petrol}
                />
                <Text variant="caption">
                  {t('duration.binding', {
                    balance: formatKronor(balance),
                    rate: formatRate(loan.rate, language),
                  })}
                </Text>
              </View>
            );
          })
        }
      </FirstFew>
    </Card>
  );
}

const styles = StyleSheet.create({
  axis: { paddingBottom: space.xs, borderBottomWidth: 1, borderBottomColor: colors.hairline },
  binding: { gap: space.xs },
});
