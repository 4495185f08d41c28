import {
  formatDecimal,
  formatKronor,
  formatMonth,
  formatRate,
  type LatestMarket,
  LIMITS,
  type Market,
  parseRate,
  type Term,
  termCost,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { scalable, space, Text } from '@/shared/ui';
import { LiveField } from '@/shared/ui/forms/LiveField';
import { Spread } from '@/shared/ui/review';

import { useDecisionTexts } from './texts';

interface Props {
  term: Term;
  averages: LatestMarket;
  /** The averages, with the bank's offers over them. */
  rates: Market;
  offered: number | undefined;
  /** Missing with no loans. */
  amount: number | undefined;
  onOffer: (rate: number | undefined) => void;
}

export function TermRow({ term, averages, rates, offered, amount, onOffer }: Props) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const name = t(`term.${term}`);
  const cost = amount !== undefined && termCost(amount, rates, term);

  return (
    <View style={styles.row} testID={`term-${term}`}>
      <Spread>
        <View style={styles.words}>
          <Text variant="strong">{name}</Text>
          <Text variant="caption">
            {offered === undefined
              ? t('rates.average', { month: formatMonth(averages.marketDates[term], language) })
              : t('rates.offered', { average: formatRate(averages.market[term], language) })}
          </Text>
        </View>
        <View style={styles.field}>
          <LiveField
            rules={{
              label: t('rates.field', { term: name }),
              unit: '%',
              lowest: LIMITS.rate.min,
              highest: LIMITS.rate.max,
              parse: parseRate,
              format: (rate) => formatDecimal(rate, language, 2, 3),
            }}
            own={offered}
            shown={rates[term]}
            onChange={onOffer}
          />
        </View>
      </Spread>
      {cost && (
        <Spread>
          <Text variant="label" tone="navy">
            {t('rates.aMonth', { amount: formatKronor(cost.perMonth) })}
          </Text>
          {cost.overFloating !== 0 && (
            <Text variant="caption">
              {t(cost.overFloating > 0 ? 'rates.more' : 'rates.less', {
                amount: formatKronor(Math.abs(cost.overFloating)),
              })}
            </Text>
          )}
        </Spread>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.xs, paddingVertical: 10 },
  words: { flexGrow: 4, flexShrink: 1, flexBasis: scalable(130) },
  field: { flexGrow: 1, flexBasis: scalable(96), maxWidth: '100%' },
});
