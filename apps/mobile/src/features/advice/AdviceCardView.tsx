import { type AdviceCard, describeAdvice } from '@mortgage-review/core';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import type { ReviewContext } from '@/shared/lib/review';
import { Card, PRESSED, space, Text, TOUCH_SIZE } from '@/shared/ui';
import { EffectStrip, PointsTag, Spread } from '@/shared/ui/review';

import { CardButtons } from './CardButtons';
import { DetailsSheet } from './DetailsSheet';
import { useAdviceTexts } from './texts';

interface Props {
  card: AdviceCard;
  context: ReviewContext;
  /** Fills the first button, as a warning always does. */
  prominent?: boolean;
  /** A control for the top right corner. */
  corner?: (title: string) => ReactNode;
}

export function AdviceCardView({ card, context, prominent, corner }: Props) {
  const t = useAdviceTexts();
  const [showsDetails, setShowsDetails] = useState(false);
  const words = describeAdvice(card, context, useLanguage());
  const { label, title, body, effect } = words;
  const isWarning = card.severity === 'warn';
  // An ending's points come of doing nothing, so beside its buttons they would read as the price of acting.
  const gain = card.plan ? (card.points ?? 0) : 0;

  return (
    <Card testID={`advice-${card.rule}`}>
      <View style={styles.words}>
        <View style={styles.top}>
          <View style={styles.labels}>
            <Spread>
              <Text variant="capitals" tone={isWarning ? 'warning' : 'secondary'}>
                {label}
              </Text>
              {gain > 0 && <PointsTag points={gain} />}
            </Spread>
          </View>
          {corner?.(title)}
        </View>
        <Text variant="cardTitle" heading={2}>
          {title}
        </Text>
        <Pressable
          role="button"
          onPress={() => setShowsDetails(true)}
          style={({ pressed }) => [styles.body, pressed && PRESSED]}
        >
          <Text tone="secondary">
            {body}{' '}
            <Text variant="label" tone="navy">
              {`${t('more')}\u00a0›`}
            </Text>
          </Text>
        </Pressable>
      </View>
      {effect && <EffectStrip {...effect} />}
      <CardButtons card={card} context={context} title={title} prominent={prominent || isWarning} />
      {showsDetails && <DetailsSheet card={card} words={words} onClose={() => setShowsDetails(false)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  words: { gap: space.xs },
  top: { flexDirection: 'row', alignItems: 'center' },
  labels: { flex: 1 },
  body: { minHeight: TOUCH_SIZE },
});
