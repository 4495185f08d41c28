import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, PRESSED, TOUCH_SIZE } from '../theme';

interface Props {
  icon: LucideIcon;
  /** Read out, never shown. */
  label: string;
  onPress: () => void;
  /** A mark for something unread. The label must say so too. */
  dot?: boolean;
  busy?: boolean;
  disabled?: boolean;
}

export function RoundButton({ icon: Glyph, label, onPress, dot, busy, disabled }: Props) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={({ pressed }) => [styles.button, pressed && PRESSED, disabled && styles.disabled]}
    >
      {busy ? <ActivityIndicator aria-hidden color={colors.navy} /> : <Glyph size={20} color={colors.navy} />}
      {dot && <View style={styles.dot} />}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_SIZE,
    height: TOUCH_SIZE,
    borderRadius: TOUCH_SIZE / 2,
    backgroundColor: colors.control,
  },
  disabled: { opacity: 0.4 },
  dot: {
    position: 'absolute',
    top: 0,
    right: 0,
    width: 14,
    height: 14,
    borderRadius: 7,
    borderWidth: 2,
    borderColor: colors.page,
    backgroundColor: colors.error,
  },
});
