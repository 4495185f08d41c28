import { type Category, FULL_POINTS, subScoreOf, strengthOf } from '@mortgage-review/core';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AdviceCardView, EstimateLink, shownCards } from '@/features/advice';
import type { ReviewContext } from '@/shared/lib/review';
import { Card, colors, radius, Rows, space, Tag, Text } from '@/shared/ui';
import { Spread } from '@/shared/ui/review';

import { useScoreTexts } from './texts';

const MOOD = { strong: 'good', middling: 'neutral', weak: 'warning' } as const;

interface Props {
  category: Category;
  context: ReviewContext;
  verdict: string;
  /** The scale, and any control that belongs with it. */
  scale: ReactNode;
  /** The figures that go into the sum, as rows. */
  figures: ReactNode[];
  /** The left-hand side of the sum, with the user's figures in it. */
  sum: string;
  /** Sources, dates and assumptions. */
  notes: (string | false)[];
  /** What full points take. Missing when that rests on a fact that we lack. */
  toFull: string | undefined;
  /** Cards that go after the advice. */
  children?: ReactNode;
}

/** The layout that the four sub-score pages share. */
export function Explanation({
  category,
  context,
  verdict,
  scale,
  figures,
  sum,
  notes,
  toFull,
  children,
}: Props) {
  const t = useScoreTexts();
  const points = subScoreOf(context.review.score, category);
  const strength = strengthOf(points);
  const isEstimate = context.review.estimated.includes(category);
  const isFull = points === FULL_POINTS;

  return (
    <>
      <Card raised>
        <Spread>
          <Text variant="display">
            {points} <Text tone="secondary">{t('ofFull')}</Text>
          </Text>
          <View>
            {!isEstimate && (
              <Tag label={t(isFull ? 'fullPoints' : `strength.${strength}`)} mood={MOOD[strength]} />
            )}
          </View>
        </Spread>
        <Text>{verdict}</Text>
        <EstimateLink review={context.review} category={category} />
        {scale}
      </Card>
      <Card title={t('workedOut')}>
        <Rows>{figures}</Rows>
        <View style={styles.sum}>
          <Text centered>
            {`${sum} →\u00a0`}
            <Text variant="strong" tone="navy">
              {points}
            </Text>
          </Text>
        </View>
        {notes.map(
          (note) =>
            note && (
              <Text key={note} variant="caption">
                {note}
              </Text>
            ),
        )}
      </Card>
      {!isFull && (
        <Card title={t('toFullPoints')}>
          <Text>{toFull ?? t('needsFact')}</Text>
        </Card>
      )}
      {shownCards(context)
        .filter((card) => card.category === category)
        .map((card) => (
          <AdviceCardView key={card.rule} card={card} context={context} place="sub-score" />
        ))}
      {children}
    </>
  );
}

const styles = StyleSheet.create({
  sum: { padding: space.md, borderRadius: radius.input, backgroundColor: colors.tint },
});
