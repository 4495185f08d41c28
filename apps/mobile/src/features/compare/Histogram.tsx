import { formatMeanRate, formatPercent, formatWhole } from '@mortgage-review/core';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { useLanguage } from '@/shared/lib/i18n';
import { colors, radius, space, Text } from '@/shared/ui';

import type { Peers } from './api';
import { layOutHistogram } from './histogram-layout';
import { useCompareTexts } from './texts';

const HEIGHT = 140;
const TALLEST = 128;
const BAR_GAP = 2;

export function Histogram({ peers, households, rate }: { peers: Peers; households: number; rate: number }) {
  const t = useCompareTexts();
  const language = useLanguage();
  const [width, setWidth] = useState(0);
  const { bars, marker } = layOutHistogram(peers, rate);
  const lowEdge = peers.histogram[0]?.to ?? null;
  const highEdge = peers.histogram.at(-1)?.from ?? null;
  const yours = formatMeanRate(rate, language);
  const summary = t('summary', {
    households: formatWhole(households),
    p25: formatMeanRate(peers.p25, language),
    p75: formatMeanRate(peers.p75, language),
    rate: yours,
  });

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      {/* Spacers in the marker's proportion keep its line under the label, and the label inside the chart. */}
      <View style={styles.row}>
        <View style={{ flexGrow: marker }} />
        <View style={styles.flag}>
          <Text variant="label" tone="inverse">
            {t('marker', { rate: yours })}
          </Text>
        </View>
        <View style={{ flexGrow: 1 - marker }} />
      </View>
      <Svg width="100%" height={HEIGHT}>
        {bars.map((bar) => {
          const height = Math.max(bar.height * TALLEST, BAR_GAP);
          return (
            <Rect
              key={bar.left}
              x={bar.left * width + BAR_GAP / 2}
              y={HEIGHT - height}
              width={Math.max(bar.width * width - BAR_GAP, 0)}
              height={height}
              rx={2}
              fill={colors.petrol}
              fillOpacity={bar.isOwn ? 1 : 0.3}
            />
          );
        })}
        <Line
          x1={marker * width}
          x2={marker * width}
          y1={0}
          y2={HEIGHT}
          stroke={colors.navy}
          strokeWidth={3}
        />
      </Svg>
      {lowEdge !== null && highEdge !== null && (
        <View style={[styles.row, styles.axis]}>
          <Text variant="caption">{`<\u00a0${formatPercent(lowEdge, language, 1)}`}</Text>
          <Text variant="caption">{`≥\u00a0${formatPercent(highEdge, language, 1)}`}</Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', justifyContent: 'space-between' },
  flag: {
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.input / 2,
    backgroundColor: colors.navy,
  },
  axis: { paddingTop: space.xs, borderTopWidth: 1, borderTopColor: colors.inputEdge },
});
