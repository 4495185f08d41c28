import type { LucideIcon } from 'lucide-react-native';
import { Children, type ReactNode } from 'react';
import { ActivityIndicator, Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, PRESSED, radius, space, TONES } from '../theme';
import { Text } from './Text';

const LOOKS = {
  primary: { tone: 'inverse', backgroundColor: colors.navy, borderColor: colors.navy },
  outline: { tone: 'navy', backgroundColor: colors.card, borderColor: colors.petrol },
  text: { tone: 'navy', backgroundColor: 'transparent', borderColor: 'transparent' },
  danger: { tone: 'error', backgroundColor: colors.card, borderColor: colors.error },
} as const;

interface Props {
  label: string;
  onPress: () => void;
  variant?: keyof typeof LOOKS;
  icon?: LucideIcon;
  /** Tells apart buttons with the same label. It should begin with the label. */
  spokenLabel?: string;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon: Glyph,
  spokenLabel,
  busy,
  disabled,
  style,
}: Props) {
  const { tone, ...look } = LOOKS[variant];
  return (
    <Pressable
      role="button"
      aria-label={spokenLabel ?? label}
      aria-busy={busy}
      disabled={disabled}
      onPress={() => !busy && onPress()}
      style={({ pressed }) => [styles.button, look, pressed && PRESSED, disabled && styles.disabled, style]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={TONES[tone]} />
      ) : (
        Glyph && <Glyph size={18} color={TONES[tone]} />
      )}
      <Text variant="strong" tone={tone} centered style={styles.label}>
        {label}
      </Text>
    </Pressable>
  );
}

/** Buttons side by side, or stacked when their labels need the room. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.toArray(children).map((button, at) => (
        <View key={at} style={styles.cell}>
          {button}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: 48,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  label: { flexShrink: 1 },
  disabled: { opacity: 0.4 },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  cell: { flexGrow: 1, minWidth: '46%', maxWidth: '100%' },
});
