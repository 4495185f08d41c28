import { formatSum, FULL_POINTS, type Sum } from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { colors, radius, Rows, space, Text, ValueRow } from '@/shared/ui';

import { useScoreTexts } from './texts';

export interface WorkingProps {
  /** What is measured, and why. */
  about: string;
  figures: ([label: string, value: string] | false)[];
  /** Null when a missing fact leaves nothing to add up. */
  sum: Sum | null;
  /** What full points take. Missing when that rests on a fact that we lack. */
  toFull?: string;
  /** Sources, dates and assumptions. */
  notes: (string | false)[];
}

export function Working({ about, figures, sum, toFull, notes, points }: WorkingProps & { points: number }) {
  const t = useScoreTexts();
  const language = useLanguage();
  return (
    <>
      <Text tone="secondary">{about}</Text>
      <Rows>
        {figures.map((figure) => figure && <ValueRow key={figure[0]} label={figure[0]} value={figure[1]} />)}
      </Rows>
      {sum && (
        <View style={styles.sum}>
          <Text centered>
            {`${formatSum(sum, language)} →\u00a0`}
            <Text variant="strong" tone="navy">
              {points}
            </Text>
          </Text>
        </View>
      )}
      {toFull && points < FULL_POINTS && <Text>{t('toFull', { what: toFull })}</Text>}
      {notes.map(
        (note) =>
          note && (
            <Text key={note} variant="caption">
              {note}
            </Text>
          ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  sum: { padding: space.md, borderRadius: radius.input, backgroundColor: colors.tint },
});
