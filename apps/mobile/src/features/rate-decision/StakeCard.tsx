import {
  balanceOf,
  floats,
  formatDay,
  formatKronor,
  formatMeanRate,
  formatRate,
  isFixed,
  meanRateOf,
  type Part,
  partTitle,
  type Stake,
  type StatedLoan,
} from '@mortgage-review/core';
import { StyleSheet } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, space, Text } from '@/shared/ui';
import { EstimateMark, FirstFew } from '@/shared/ui/review';

import { useDecisionTexts } from './texts';

export function StakeCard({ stake, loans }: { stake: Stake; loans: readonly StatedLoan[] }) {
  const t = useDecisionTexts();
  const language = useLanguage();
  const { parts, amount, isFarOff } = stake;
  const floating = parts.filter(floats);
  const groups = [...(floating.length > 0 ? [floating] : []), ...parts.filter(isFixed).map((part) => [part])];

  function line(group: Part[]) {
    const [first] = group;
    const isOnePartOfMany = first && parts.length === 1 && loans.length > 1;
    const subject = isOnePartOfMany ? partTitle(first.loan, loans, language) : t('stake.it');
    const values = {
      what: groups.length > 1 ? formatKronor(balanceOf(group)) : subject,
      rate: (group.length > 1 ? formatMeanRate : formatRate)(meanRateOf(group) ?? 0, language),
    };
    if (first?.fixedUntil) return t('stake.fixed', { ...values, day: formatDay(first.fixedUntil, language) });
    return t(group.length > 1 ? 'stake.floatsOnAverage' : 'stake.floats', values);
  }

  return (
    <Card title={t(isFarOff ? 'stake.later' : 'stake.now')} style={styles.card}>
      <Text variant="figure">{formatKronor(amount)}</Text>
      <FirstFew items={groups}>
        {(shown) => <Text tone="secondary">{shown.map(line).join('\n')}</Text>}
      </FirstFew>
      <Text tone="secondary">{t('stake.interest', { amount: formatKronor(stake.monthlyInterest) })}</Text>
      {isFarOff && <Text tone="secondary">{t('stake.farOff')}</Text>}
      <EstimateMark parts={parts} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { gap: space.xs } });
