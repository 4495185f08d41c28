import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radius, space, type Tone } from '../theme';
import { Text } from './Text';

interface Figures {
  label: string;
  before: string;
  after: string;
  tone?: Tone;
}

interface Props {
  /** The headings over the two columns of figures. */
  before: string;
  after: string;
  rows: readonly Figures[];
}

export function BeforeAfterTable({ before, after, rows }: Props) {
  return (
    <View style={styles.table}>
      <Head before={before} after={after} />
      {rows.map((row) => (
        <Row
          key={row.label}
          {...row}
          spoken={`${row.label}. ${before}: ${row.before}. ${after}: ${row.after}`}
        />
      ))}
    </View>
  );
}

// A drag in What if changes a few rows, so the others are not drawn again.
const Head = memo(function Head({ before, after }: Omit<Props, 'rows'>) {
  return (
    <View aria-hidden style={[styles.row, styles.head]}>
      <View style={styles.pair}>
        {[before, after].map((heading, at) => (
          <Text key={at} variant="capitals" style={styles.figure}>
            {heading}
          </Text>
        ))}
      </View>
    </View>
  );
});

const Row = memo(function Row({ label, before, after, tone = 'navy', spoken }: Figures & { spoken: string }) {
  return (
    <View accessible role="group" aria-label={spoken} style={[styles.row, styles.ruled]}>
      <Text style={styles.label}>{label}</Text>
      <View style={styles.pair}>
        <Text tone="secondary" style={styles.figure}>
          {before}
        </Text>
        <Text variant="strong" tone={tone} style={styles.figure}>
          {after}
        </Text>
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  table: {
    overflow: 'hidden',
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  // When room runs out the two figures move to a second line together, since an amount must not break.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  pair: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    maxWidth: '100%',
  },
  head: { backgroundColor: colors.tint },
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  label: { flexGrow: 1, flexShrink: 1 },
  figure: { minWidth: 84, maxWidth: '100%', textAlign: 'right' },
});
