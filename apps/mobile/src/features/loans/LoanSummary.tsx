import {
  type Day,
  discountUntil,
  formatDay,
  formatKronor,
  formatRate,
  fromThousandths,
  givenLoanNumber,
  lenderLabel,
  type Part,
  partName,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { space, Tag, Text } from '@/shared/ui';

import { useLoanTexts } from './texts';
import type { LoanToday } from './use-loans-today';

function TermTags({ part, today }: { part: Part; today: Day }) {
  const t = useLoanTexts();
  const language = useLanguage();
  const rate = fromThousandths(part.rate);
  const discountEnd = discountUntil(part, today);
  const on = (day: Day) => ({ day: formatDay(day, language) });
  return (
    <>
      {part.estimate ? (
        <Tag label={t('tag.estimated', { rate: formatRate(rate, language) })} mood="warning" />
      ) : (
        <Tag label={formatRate(rate, language)} />
      )}
      <Tag label={part.fixedUntil ? t('tag.fixed', on(part.fixedUntil)) : t('tag.floating')} />
      {discountEnd && <Tag label={t('tag.discount', on(discountEnd))} />}
    </>
  );
}

export function LoanSummary({ loan, part, loans, today }: LoanToday) {
  const t = useLoanTexts();
  const language = useLanguage();
  const number = loan.name && givenLoanNumber(loan);
  return (
    <>
      <View style={styles.head}>
        <View style={styles.name}>
          <Text variant="strong">{lenderLabel(loan.lender, language)}</Text>
          <Text variant="caption">
            {number ? `${loan.name} · ${number}` : partName(loan, loans, language)}
          </Text>
        </View>
        <Text variant="figure">{formatKronor(part?.balance ?? 0)}</Text>
      </View>
      <View style={styles.tags}>
        {part ? <TermTags part={part} today={today} /> : <Tag label={t('tag.paidOff')} mood="good" />}
        {loan.missingAtBank && <Tag label={t('tag.missing')} mood="warning" />}
        {loan.sample && <Tag label={t('tag.sample')} mood="warning" />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md },
  name: { flexGrow: 1, flexShrink: 1 },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
