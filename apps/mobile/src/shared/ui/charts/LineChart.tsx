import { memo } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { shallowEqual } from 'react-redux';

import { Text } from '../components/Text';
import { colors, scalable, space, textStyle } from '../theme';

/** Both from 0 to 1, with the origin at the bottom left. */
interface Point {
  x: number;
  y: number;
}

export interface Line {
  points: readonly Point[];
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
  /** Points to ring. */
  markers?: readonly Point[];
  height?: number;
}

// The drawing stretches to its box, so it needs no measuring pass. The margin keeps line ends whole.
const VIEW_BOX = '-1 -2 102 104';
const stroke = { fill: 'none', vectorEffect: 'non-scaling-stroke', strokeLinejoin: 'round' } as const;

const pathOf = ({ points }: Line) => `M${points.map(({ x, y }) => `${x * 100} ${100 - y * 100}`).join('L')}`;

// A drag in What if changes one curve, so the other parts are not drawn again.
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
  function Axis({ labels, style, height }: { labels: readonly string[]; style: ViewStyle; height?: number }) {
    return (
      <View style={[style, { height }]}>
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

// The drawing's stretch would make a circle oval, so a marker is a view laid over it.
function Marker({ x, y }: Point) {
  return (
    <View style={[styles.marker, { left: `${(x * 100 + 1) / 1.02}%`, bottom: `${(y * 100 + 2) / 1.04}%` }]} />
  );
}

export function LineChart({ lines, yLabels, xLabels, summary, markers, height = 128 }: Props) {
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <Axis labels={yLabels} style={styles.yLabels} height={height + 2 * LABEL_OVERHANG} />
      <View style={styles.plot}>
        <View>
          <Svg viewBox={VIEW_BOX} preserveAspectRatio="none" width="100%" height={height}>
            <Rules count={yLabels.length} />
            {lines.map((line, at) => (
              <Curve key={at} path={pathOf(line)} alternative={line.alternative} />
            ))}
          </Svg>
          {markers?.map((point, at) => (
            <Marker key={at} {...point} />
          ))}
        </View>
        <Axis labels={xLabels} style={styles.xLabels} />
      </View>
    </View>
  );
}

const MARKER_SIZE = 10;
const LABEL_OVERHANG = 6;

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', gap: space.sm },
  yLabels: {
    // Wide enough for most labels, so that charts above each other line up.
    minWidth: scalable(38),
    alignItems: 'flex-end',
    justifyContent: 'space-between',
  },
  plot: { flex: 1, gap: space.xs, paddingTop: LABEL_OVERHANG },
  xLabels: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.sm },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    margin: -MARKER_SIZE / 2,
    borderRadius: MARKER_SIZE / 2,
    borderWidth: 2,
    borderColor: colors.navy,
    backgroundColor: colors.card,
  },
  label: { ...textStyle(11, 16, 'regular'), color: colors.secondary },
});
