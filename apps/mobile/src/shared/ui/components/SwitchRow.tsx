import type { LucideIcon } from 'lucide-react-native';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

import { colors, PRESSED } from '../theme';
import { MenuRow } from './rows';

interface Props {
  icon?: LucideIcon;
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The whole row is the switch: the platform's own is smaller than a thumb. */
export function SwitchRow({ value, onChange, disabled, ...row }: Props) {
  // react-native-web presses only a button on Space.
  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== ' ' || disabled) return;
    event.preventDefault();
    onChange(!value);
  };
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => (pressed || disabled) && PRESSED}
      {...(Platform.OS === 'web' && { onKeyDown })}
    >
      <MenuRow
        {...row}
        trailing={
          <View style={[styles.track, value && styles.on]}>
            <View style={styles.thumb} />
          </View>
        }
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 14, backgroundColor: colors.inputEdge },
  on: { alignItems: 'flex-end', backgroundColor: colors.navy },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
});
