import type { AdviceRule, Category, Review } from '@mortgage-review/core';
import { router } from 'expo-router';
import { Pressable, StyleSheet } from 'react-native';

import { useReviewTexts } from '@/shared/lib/review';
import { PRESSED, space, Tag, Text, TOUCH_SIZE } from '@/shared/ui';

import { actionsOf } from './actions';
import { useAdviceTexts } from './texts';

/** The cards that ask for a fact which each sub-score may lack. */
const ASKED_BY: Record<Category, AdviceRule[]> = {
  rate: ['rate.update'],
  duration: [],
  debt: ['debt.value-missing'],
  amortization: ['amortization.unknown', 'debt.value-missing', 'amortization.income-missing'],
};

/** Marks an estimated sub-score, and leads to the field that settles it. Shows nothing for an exact one. */
export function EstimateLink({ review, category }: { review: Review; category: Category }) {
  const t = useAdviceTexts();
  const shared = useReviewTexts();
  const card = review.advice.find(({ rule }) => ASKED_BY[category].includes(rule));
  if (!card || !review.estimated.includes(category)) return null;

  const [{ name, href }] = actionsOf(card);
  const label = t(`action.${name}`);
  return (
    <Pressable
      role="button"
      aria-label={`${shared('estimate')} ${label}: ${shared(`category.${category}`)}`}
      onPress={() => href && router.push(href)}
      style={({ pressed }) => [styles.link, pressed && PRESSED]}
    >
      <Tag label={shared('estimate')} mood="warning" />
      <Text variant="label" tone="navy" style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: space.sm,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.xs,
  },
  label: { flexShrink: 1, textDecorationLine: 'underline' },
});
