import type { LucideIcon } from 'lucide-react-native';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, PRESSED } from '../theme';
import { pressOnSpace } from './press-on-space';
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
  const toggle = () => !disabled && onChange(!value);
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={disabled}
      onPress={toggle}
      style={({ pressed }) => (pressed || disabled) && PRESSED}
      {...pressOnSpace(toggle)}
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
