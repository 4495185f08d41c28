import {
  type Day,
  formatDay,
  formatKronor,
  formatRate,
  kindOf,
  lenderLabel,
  type Loan,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { space, Tag, Text } from '@/shared/ui';

import { useLoanTexts } from './texts';

export function LoanSummary({ loan, today }: { loan: Loan; today: Day }) {
  const t = useLoanTexts();
  const language = useLanguage();
  const kind = kindOf(loan, today);
  const day = loan.bindingEnd ? formatDay(loan.bindingEnd, language) : '';
  return (
    <>
      <View style={styles.head}>
        <View style={styles.name}>
          <Text variant="strong">{lenderLabel(loan.lender, language)}</Text>
          <Text variant="caption">{loan.loanNumber}</Text>
        </View>
        <Text variant="figure">{formatKronor(loan.balance)}</Text>
      </View>
      <View style={styles.tags}>
        <Tag label={formatRate(loan.rate, language)} />
        <Tag label={t(`tag.${kind}`, { day })} mood={kind === 'ended' ? 'warning' : 'neutral'} />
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
