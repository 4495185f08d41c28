import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone } from '../theme';
import { Text } from './Text';

interface Props {
  /** The headings over the two columns of figures. */
  before: string;
  after: string;
  rows: readonly { label: string; before: string; after: string; tone?: Tone }[];
}

export function BeforeAfterTable({ before, after, rows }: Props) {
  return (
    <View style={styles.table}>
      <View aria-hidden style={[styles.row, styles.head]}>
        <Text variant="capitals" style={styles.figure}>
          {before}
        </Text>
        <Text variant="capitals" style={styles.figure}>
          {after}
        </Text>
      </View>
      {rows.map((row) => (
        <View
          key={row.label}
          accessible
          role="group"
          aria-label={`${row.label}. ${before}: ${row.before}. ${after}: ${row.after}`}
          style={[styles.row, styles.ruled]}
        >
          <Text style={styles.label}>{row.label}</Text>
          <Text tone="secondary" style={styles.figure}>
            {row.before}
          </Text>
          <Text variant="strong" tone={row.tone ?? 'navy'} style={styles.figure}>
            {row.after}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // Large text wraps to a second line, since an amount must not break.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.xs,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  head: { backgroundColor: colors.tint },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  label: { flexGrow: 1, flexShrink: 1 },
  figure: { minWidth: '28%', maxWidth: '100%', textAlign: 'right' },
});
