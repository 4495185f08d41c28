import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { Text } from '../components/Text';
import { colors, space, textStyle } from '../theme';

export interface Line {
  /** Both from 0 to 1, with the origin at the bottom left. */
  points: readonly { x: number; y: number }[];
  /** The line to compare with the main one: teal and dashed, with no fill. */
  alternative?: boolean;
}

interface Props {
  lines: readonly Line[];
  /** Evenly spaced, from the top. */
  yLabels: readonly string[];
  /** Evenly spaced, from the left. */
  xLabels: readonly string[];
  summary: string;
}

// The drawing stretches to its box, so it needs no measuring pass. The margin keeps line ends whole.
const VIEW_BOX = '-1 -2 102 104';
const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke', strokeLinejoin: 'round' } as const;

const pathOf = ({ points }: Line) => `M${points.map(({ x, y }) => `${x * 100} ${100 - y * 100}`).join('L')}`;

// What if redraws the chart on every frame of a drag, so the parts that stay the same are skipped.
const Curve = memo(function Curve({ path, alternative }: { path: string; alternative?: boolean }) {
  if (alternative)
    return <Path d={path} {...stroke} stroke={colors.teal} strokeWidth={3} strokeDasharray="7 4" />;
  return (
    <>
      <Path d={`${path}V100H0Z`} fill={colors.navy} fillOpacity={0.07} />
      <Path d={path} {...stroke} stroke={colors.navy} strokeWidth={3} strokeLinecap="round" />
    </>
  );
});

const Rules = memo(function Rules({ count }: { count: number }) {
  const path = Array.from({ length: count }, (_, at) => `M0 ${(at * 100) / (count - 1)}H100`).join('');
  return <Path d={path} {...stroke} stroke={colors.hairline} strokeDasharray="4 4" />;
});

const Axis = memo(
  function Axis({ labels, style }: { labels: readonly string[]; style: ViewStyle }) {
    return (
      <View style={style}>
        {labels.map((text, at) => (
          <Text key={at} style={styles.label}>
            {text}
          </Text>
        ))}
      </View>
    );
  },
  (before, after) => shallowEqual(before.labels, after.labels),
);

export function LineChart({ lines, yLabels, xLabels, summary }: Props) {
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Axis labels={yLabels} style={styles.yLabels} />
      <View style={styles.plot}>
        <Svg viewBox={VIEW_BOX} preserveAspectRatio="none" width="100%" height={PLOT_HEIGHT}>
          <Rules count={yLabels.length} />
          {lines.map((line, at) => (
            <Curve key={at} path={pathOf(line)} alternative={line.alternative} />
          ))}
        </Svg>
        <Axis labels={xLabels} style={styles.xLabels} />
      </View>
    </View>
  );
}

const PLOT_HEIGHT = 128;
const LABEL_OVERHANG = 6;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  yLabels: {
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    height: PLOT_HEIGHT + 2 * LABEL_OVERHANG,
  },
  plot: { flex: 1, gap: space.xs, paddingTop: LABEL_OVERHANG },
  xLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  label: { ...textStyle(11, 16, 'regular'), color: colors.secondary },
});
