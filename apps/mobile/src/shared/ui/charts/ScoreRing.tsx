import { gradeOf } from '@mortgage-review/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useReviewTexts } from '../../lib/review';
import { Text } from '../components/Text';
import { colors, textStyle } from '../theme';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ring = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 10 } as const;

export const ScoreRing = memo(function ScoreRing({ total, small }: { total: number; small?: boolean }) {
  const t = useReviewTexts();
  return (
    <View
      accessible
      role="img"
      aria-label={t('spokenScore', { total, grade: t(`grade.${gradeOf(total)}`) })}
      style={[styles.frame, small ? styles.small : styles.large]}
    >
      <Svg viewBox="0 0 100 100" width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Circle {...ring} stroke={colors.tintStrong} />
        {total > 0 && (
          <Circle
            {...ring}
            stroke={colors.petrol}
            strokeLinecap="round"
            strokeDasharray={`${(CIRCUMFERENCE * total) / 100} ${CIRCUMFERENCE}`}
            transform="rotate(-90 50 50)"
          />
        )}
      </Svg>
      <Text tone="navy" style={small ? styles.smallTotal : styles.largeTotal}>
        {total}
      </Text>
      {!small && <Text variant="caption">{t('ofHundred')}</Text>}
    </View>
  );
});

// The ring has a least size and grows with large text.
const styles = StyleSheet.create({
  frame: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center' },
  large: { minWidth: 168, padding: 28 },
  small: { minWidth: 84, padding: 14 },
  largeTotal: { ...textStyle(48, 54, 'bold'), color: colors.navy },
  smallTotal: { ...textStyle(26, 32, 'bold'), color: colors.navy },
});
