import { gradeOf } from '@mortgage-review/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useReviewTexts } from '../../lib/review';
import { Text } from '../components/Text';
import { colors, fonts } from '../theme';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ring = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 10 } as const;

export const ScoreRing = memo(function ScoreRing({ total, small }: { total: number; small?: boolean }) {
  const t = useReviewTexts();
  const grade = t(`grade.${gradeOf(total)}`);
  return (
    <View
      accessible
      role="img"
      aria-label={t('spokenScore', { total, grade })}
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
      <Text allowFontScaling={false} style={[styles.total, small ? styles.smallTotal : styles.largeTotal]}>
        {total}
      </Text>
      {!small && (
        <Text allowFontScaling={false} style={styles.grade}>
          {grade}
        </Text>
      )}
    </View>
  );
});

// The figure is part of the picture, and large already, so it keeps its size when text grows.
const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center' },
  large: { width: 124, height: 124 },
  small: { width: 80, height: 80 },
  total: { fontFamily: fonts.bold, color: colors.navy },
  largeTotal: { fontSize: 40, lineHeight: 44 },
  smallTotal: { fontSize: 28, lineHeight: 34 },
  grade: {
    maxWidth: 72,
    fontFamily: fonts.bold,
    fontSize: 13,
    lineHeight: 15,
    textAlign: 'center',
    color: colors.secondary,
  },
});
