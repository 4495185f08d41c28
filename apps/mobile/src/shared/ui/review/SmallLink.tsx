import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet } from 'react-native';

import { Text } from '../components/Text';
import { PRESSED, space, type Tone, TONES, TOUCH_SIZE } from '../theme';

interface Props {
  label: string;
  icon: LucideIcon;
  onPress: () => void;
  tone?: Tone;
}

/** A line of small text that can be pressed. Its touch area reaches into the space around it. */
export function SmallLink({ label, icon: Glyph, onPress, tone = 'navy' }: Props) {
  return (
    <Pressable role="button" onPress={onPress} style={({ pressed }) => [styles.link, pressed && PRESSED]}>
      <Text variant="label" tone={tone} style={styles.label}>
        {label}
      </Text>
      <Glyph size={14} color={TONES[tone]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  link: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: space.xs,
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    marginVertical: -space.sm,
    paddingVertical: space.sm,
  },
  label: { flexShrink: 1 },
});
