import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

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

function Curve({ line }: { line: Line }) {
  const path = pathOf(line);
  if (line.alternative)
    return <Path d={path} {...stroke} stroke={colors.teal} strokeWidth={3} strokeDasharray="7 4" />;
  return (
    <>
      <Path d={`${path}V100H0Z`} fill={colors.navy} fillOpacity={0.07} />
      <Path d={path} {...stroke} stroke={colors.navy} strokeWidth={3} strokeLinecap="round" />
    </>
  );
}

const Label = memo(function Label({ text }: { text: string }) {
  return <Text style={styles.label}>{text}</Text>;
});

export function LineChart({ lines, yLabels, xLabels, summary }: Props) {
  const rules = yLabels.map((_, at) => `M0 ${(at * 100) / (yLabels.length - 1)}H100`).join('');
  return (
    <View accessible role="img" aria-label={summary} style={styles.chart}>
      <View style={styles.yLabels}>
        {yLabels.map((text, at) => (
          <Label key={at} text={text} />
        ))}
      </View>
      <View style={styles.plot}>
        <Svg viewBox={VIEW_BOX} preserveAspectRatio="none" width="100%" height={PLOT_HEIGHT}>
          <Path d={rules} {...stroke} stroke={colors.hairline} strokeDasharray="4 4" />
          {lines.map((line, at) => (
            <Curve key={at} line={line} />
          ))}
        </Svg>
        <View style={styles.xLabels}>
          {xLabels.map((text, at) => (
            <Label key={at} text={text} />
          ))}
        </View>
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
