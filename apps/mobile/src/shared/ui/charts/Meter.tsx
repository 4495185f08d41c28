import { StyleSheet, View } from 'react-native';

import { colors } from '../theme';

/** A bar filled to `share`, from 0 to 1. The text beside it carries the figure, so it is not read out. */
export function Meter({ share, color }: { share: number; color: string }) {
  return (
    <View aria-hidden style={styles.track}>
      <View style={[styles.fill, { width: `${share * 100}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 6, overflow: 'hidden', borderRadius: 3, backgroundColor: colors.tintStrong },
  fill: { height: 6, borderRadius: 3 },
});
