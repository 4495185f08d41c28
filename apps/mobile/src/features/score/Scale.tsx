import { clamp, FULL_POINTS } from '@mortgage-review/core';
import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { colors, radius, space, Text, textStyle } from '@/shared/ui';

import { usePointsText, useScoreTexts } from './texts';

export interface Tick {
  value: number;
  label: string;
  points: number;
  /** Said in the place of the points. */
  note?: string;
}

interface Props {
  /** In rising order. Each gets a column of its own, so that labels never collide. */
  ticks: Tick[];
  you?: { value: number; label: string };
}

/** Where a value lies, from 0 to 1, following straight lines between the ticks and on past the outer ones. */
function placeOf(value: number, ticks: Tick[]): number {
  const reached = ticks.findIndex((tick) => value <= tick.value);
  const upper = reached < 0 ? ticks.length - 1 : Math.max(1, reached);
  const [from, to] = [ticks[upper - 1]?.value ?? 0, ticks[upper]?.value ?? 0];
  const along = from === to ? Number(value > to) * 2 : (value - from) / (to - from);
  return clamp((upper - 0.5 + along) / ticks.length, 0.03, 0.97);
}

export function Scale({ ticks, you }: Props) {
  const t = useScoreTexts();
  const pointsText = usePointsText();
  const gradient = `scale${useId().replace(/\W/g, '')}`;
  const noteOf = (tick: Tick) => tick.note ?? pointsText(tick.points);
  const place = you ? placeOf(you.value, ticks) : 0;
  const youText = t('you', { value: you?.label ?? '?' });
  const summary = t('scaleSummary', {
    you: youText,
    ticks: ticks.map((tick) => `${tick.label}: ${noteOf(tick)}`).join('. '),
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
              {ticks.map(({ points }, at) => (
                <Stop
                  key={at}
                  offset={(at + 0.5) / ticks.length}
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
        {ticks.map((tick, at) => (
          <View key={at} style={styles.tick}>
            <View style={styles.notch} />
            <Text style={styles.tickLabel}>{tick.label}</Text>
            <Text style={styles.tickNote}>{tick.note ?? t('shortPoints', { points: tick.points })}</Text>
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
