import { clamp, FULL_POINTS, type Mark } from '@mortgage-review/core';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, radius, space, Text, textStyle } from '@/shared/ui';

import { usePointsText, useScoreTexts } from './texts';

interface Props {
  /** In rising order. Each gets a column of its own, so that labels never collide. */
  marks: (Mark & { note?: string })[];
  format: (value: number) => string;
  you?: { value: number; label: string };
}

/** Where a value lies, from 0 to 1, following straight lines between the marks and on past the outer ones. */
function placeOf(value: number, marks: Mark[]): number {
  const reached = marks.findIndex((mark) => value <= mark.value);
  const upper = reached < 0 ? marks.length - 1 : Math.max(1, reached);
  const [from, to] = [marks[upper - 1]?.value ?? 0, marks[upper]?.value ?? 0];
  const along = from === to ? Number(value > to) * 2 : (value - from) / (to - from);
  return clamp((upper - 0.5 + along) / marks.length, 0.03, 0.97);
}

export function Scale({ marks, format, you }: Props) {
  const t = useScoreTexts();
  const pointsText = usePointsText();
  const gradient = `scale${useId().replace(/\W/g, '')}`;
  const place = you ? placeOf(you.value, marks) : 0;
  const youText = t('you', { value: you?.label ?? '?' });
  const summary = t('scaleSummary', {
    you: youText,
    marks: marks
      .map(({ value, points, note }) => `${format(value)}: ${note ?? pointsText(points)}`)
      .join('. '),
  });

  return (
    <View accessible role="img" aria-label={summary}>
      {you && (
        <View style={styles.flagRow}>
          <View style={{ flexGrow: place }} />
          <View style={styles.flag}>
            <Text variant="label" tone="inverse">
              {youText}
            </Text>
          </View>
          <View style={{ flexGrow: 1 - place }} />
        </View>
      )}
      <View style={styles.bar}>
        <Svg width="100%" height={BAR_HEIGHT}>
          <Defs>
            <LinearGradient id={gradient}>
              {marks.map(({ points }, at) => (
                <Stop
                  key={at}
                  offset={(at + 0.5) / marks.length}
                  stopColor={colors.good}
                  stopOpacity={points / FULL_POINTS}
                />
              ))}
            </LinearGradient>
          </Defs>
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={colors.warningEdge} />
          <Rect width="100%" height={BAR_HEIGHT} rx={BAR_HEIGHT / 2} fill={`url(#${gradient})`} />
        </Svg>
        {you && <View style={[styles.marker, { left: `${place * 100}%` }]} />}
      </View>
      <View style={styles.ticks}>
        {marks.map((mark, at) => (
          <View key={at} style={styles.tick}>
            <View style={styles.notch} />
            <Text style={styles.tickLabel}>{format(mark.value)}</Text>
            <Text style={styles.tickNote}>{mark.note ?? t('shortPoints', { points: mark.points })}</Text>
          </View>
        ))}
      </View>
    </View>
  );
}

const BAR_HEIGHT = 10;
const MARKER_SIZE = 22;
const tickText = { width: '100%', textAlign: 'center' } as const;

const styles = StyleSheet.create({
  flagRow: { flexDirection: 'row', marginBottom: space.xs },
  flag: {
    flexShrink: 1,
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    backgroundColor: colors.navy,
  },
  bar: { justifyContent: 'center', height: MARKER_SIZE },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
  ticks: { flexDirection: 'row' },
  tick: { flex: 1, alignItems: 'center' },
  notch: { width: 1, height: 6, marginBottom: 2, backgroundColor: colors.inputEdge },
  tickLabel: { ...textStyle(11, 16, 'bold'), ...tickText },
  tickNote: { ...textStyle(11, 16, 'regular'), ...tickText, color: colors.secondary },
});
