import {
  formatDay,
  formatKronor,
  formatRate,
  fromThousandths,
  highestFeeThatPays,
  isFixed,
  type Part,
} from '@mortgage-review/core';
import { View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { Card, Text } from '@/shared/ui';
import { FirstFew } from '@/shared/ui/review';

import { useSwitchTexts } from './texts';

/** When each fixed part is free to move, and whether moving it sooner can pay. */
export function FixedParts({ parts }: { parts: readonly Part[] }) {
  const t = useSwitchTexts();
  const language = useLanguage();
  const fixed = parts.filter(isFixed).sort((a, b) => a.daysLeft - b.daysLeft);
  if (fixed.length === 0) return null;

  function describe(part: Part) {
    const fee = highestFeeThatPays(part);
    const sooner = fee > 0 ? t('fixed.pays', { fee: formatKronor(fee) }) : t('fixed.neverPays');
    return (
      <View key={part.loan.id} accessible>
        <Text variant="strong">
          {t('fixed.part', {
            balance: formatKronor(part.balance),
            rate: formatRate(fromThousandths(part.rate), language),
            day: formatDay(part.fixedUntil ?? '', language),
          })}
        </Text>
        {part.daysLeft > 0 && <Text tone="secondary">{sooner}</Text>}
      </View>
    );
  }

  return (
    <Card title={t('fixed.title')}>
      <FirstFew items={fixed}>{(shown) => shown.map(describe)}</FirstFew>
      <Text variant="caption">{t('fixed.fee')}</Text>
    </Card>
  );
}
