import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { FieldRow } from '../forms';

/** Two fields over one note, which would be cramped under either of them. */
export function NotedRow({ note, children }: { note: string; children: ReactNode }) {
  return (
    <View style={styles.noted}>
      <FieldRow>{children}</FieldRow>
      <Text variant="caption">{note}</Text>
    </View>
  );
}

const styles = StyleSheet.create({ noted: { gap: 6 } });
