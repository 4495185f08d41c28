import { gradeOf } from '@mortgage-review/core';
import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { useReviewTexts } from '../../lib/review';
import { Text } from '../components/Text';
import { colors, fonts } from '../theme';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const ring = { cx: 50, cy: 50, r: RADIUS, fill: 'none', strokeWidth: 10 } as const;

/** The ring's width, and its figure's. */
const SIZES = { large: [124, 40], narrow: [104, 28], small: [80, 28] } as const;
const NARROW_WINDOW = 360;

export const ScoreRing = memo(function ScoreRing({ total, small }: { total: number; small?: boolean }) {
  const t = useReviewTexts();
  const grade = t(`grade.${gradeOf(total)}`);
  const largeSize = useWindowDimensions().width < NARROW_WINDOW ? 'narrow' : 'large';
  const [size, totalSize] = SIZES[small ? 'small' : largeSize];
  return (
    <View
      accessible
      role="img"
      aria-label={t('spokenScore', { total, grade })}
      style={[styles.frame, { width: size, height: size }]}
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
      <Text
        allowFontScaling={false}
        style={[styles.total, { fontSize: totalSize, lineHeight: totalSize + 4 }]}
      >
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
  total: { fontFamily: fonts.bold, color: colors.navy },
  grade: {
    maxWidth: 64,
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 14,
    textAlign: 'center',
    color: colors.secondary,
  },
});
