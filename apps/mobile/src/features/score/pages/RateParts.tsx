import {
  discountUntil,
  floats,
  formatDay,
  formatKronor,
  formatMeanRate,
  formatMonth,
  formatRate,
  fromThousandths,
  isFixed,
  partTitle,
  type RateExplanation,
} from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { type ReviewContext, useReviewTexts } from '@/shared/lib/review';
import { Card, Rows, space, Tag, Text } from '@/shared/ui';
import { EffectStrip, FirstFew, Spread } from '@/shared/ui/review';

import { ButtonsOf } from '../page-advice';
import { useScoreTexts } from '../texts';

type RatedPart = RateExplanation['parts'][number];

const MOOD = { cheap: 'good', fair: 'neutral', dear: 'warning' } as const;

/** A verdict for each part, with what can be negotiated now apart from what is locked. */
export function RateParts({
  explanation,
  context,
}: {
  explanation: RateExplanation;
  context: ReviewContext;
}) {
  const t = useScoreTexts();
  const language = useLanguage();
  const { gainNowPerYear, lockedPerYear } = explanation;
  const dearestFirst = [...explanation.parts].sort((a, b) => b.overMarketPerYear - a.overMarketPerYear);
  const floating = dearestFirst.filter(({ part }) => floats(part));
  const fixed = dearestFirst.filter(({ part }) => isFixed(part));
  const aYear = (amount: number) => t('rate.aYear', { amount: formatKronor(amount) });
  const notes = [
    t('rate.partsNote', { month: formatMonth(context.marketDates.floating, language) }),
    fixed.length > 0 && context.review.benchmark.basis !== 'market' && t('rate.anyBinding'),
    lockedPerYear > 0 && t('rate.fairThen'),
  ];

  return (
    <>
      {floating.length > 0 && (
        <Card title={t('rate.floating')} testID="rate-floating">
          <PartRows parts={floating} context={context} />
          {gainNowPerYear > 0 && (
            <EffectStrip tone="gain" label={t('rate.gainNow')} value={aYear(gainNowPerYear)} />
          )}
          <ButtonsOf rules={['rate.negotiate']} context={context} />
        </Card>
      )}
      {fixed.length > 0 && (
        <Card title={t('rate.fixed')} testID="rate-fixed">
          <PartRows parts={fixed} context={context} />
          {lockedPerYear > 0 && (
            <EffectStrip tone="neutral" label={t('rate.locked')} value={aYear(lockedPerYear)} />
          )}
        </Card>
      )}
      <Text variant="caption">{notes.filter(Boolean).join(' ')}</Text>
    </>
  );
}

function PartRows({ parts, context }: { parts: RatedPart[]; context: ReviewContext }) {
  const t = useScoreTexts();
  const shared = useReviewTexts();
  const language = useLanguage();

  function row({ part, verdict }: RatedPart) {
    const rate = formatRate(fromThousandths(part.rate), language);
    const discountEnd = discountUntil(part, context.facts.today);
    const terms = {
      balance: formatKronor(part.balance),
      rate: part.estimate ? shared('mark.about', { value: rate }) : rate,
      average: formatMeanRate(fromThousandths(part.marketRate), language),
    };
    return (
      <View key={part.loan.id} accessible style={styles.part}>
        <Spread>
          <Text variant="strong" style={styles.title}>
            {partTitle(part.loan, context.facts.loans, language)}
          </Text>
          <Tag label={t(`rate.partVerdict.${verdict}`)} mood={MOOD[verdict]} />
        </Spread>
        <Text tone="secondary">
          {part.fixedUntil
            ? t('rate.fixedPart', { ...terms, day: formatDay(part.fixedUntil, language) })
            : t('rate.floatingPart', terms)}
          {discountEnd && ` ${t('rate.discount', { day: formatDay(discountEnd, language) })}`}
        </Text>
      </View>
    );
  }

  return <FirstFew items={parts}>{(shown) => <Rows>{shown.map(row)}</Rows>}</FirstFew>;
}

const styles = StyleSheet.create({
  part: { gap: 2, paddingVertical: space.sm },
  title: { flexShrink: 1 },
});
