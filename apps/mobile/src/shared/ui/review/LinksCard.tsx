import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../components/Card';
import { Rows } from '../components/rows';
import { space } from '../theme';

/** A card of menu rows, which bring their own padding. */
export function LinksCard({ children }: { children: ReactNode }) {
  return (
    <Card style={styles.card}>
      <Rows>{children}</Rows>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: space.xs } });
