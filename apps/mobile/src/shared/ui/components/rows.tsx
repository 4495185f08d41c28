import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, isValidElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, PRESSED, radius, space, type Tone, TONES, TOUCH_SIZE } from '../theme';
import { Text } from './Text';

/** Stacks its children with a hairline between each two. */
export function Rows({ children }: { children: ReactNode }) {
  return (
    <View>
      {Children.toArray(children).map((row, at) => (
        <View key={isValidElement(row) ? row.key : at} style={at > 0 && styles.ruled}>
          {row}
        </View>
      ))}
    </View>
  );
}

export function ValueRow({ label, value, tone }: { label: string; value: string; tone?: Tone }) {
  return (
    <View accessible style={styles.pair}>
      <Text tone="secondary" style={styles.name}>
        {label}
      </Text>
      <Text variant="strong" tone={tone} style={styles.value}>
        {value}
      </Text>
    </View>
  );
}

export function IconTile({ icon: Glyph, tone = 'navy' }: { icon: LucideIcon; tone?: Tone }) {
  return (
    <View aria-hidden style={[styles.tile, tone === 'error' && { backgroundColor: colors.errorTint }]}>
      <Glyph size={20} color={TONES[tone]} />
    </View>
  );
}

interface MenuRowProps {
  icon?: LucideIcon;
  label: string;
  description?: string;
  /** Makes the row a button with a chevron. */
  onPress?: () => void;
  /** Goes at the end of the row, in the chevron's place. */
  trailing?: ReactNode;
  danger?: boolean;
  disabled?: boolean;
}

export function MenuRow({ icon, label, description, onPress, trailing, danger, disabled }: MenuRowProps) {
  const content = (
    <>
      {icon && <IconTile icon={icon} tone={danger ? 'error' : 'navy'} />}
      <View style={styles.words}>
        <Text variant="strong" tone={danger ? 'error' : 'text'}>
          {label}
        </Text>
        {description !== undefined && <Text variant="caption">{description}</Text>}
      </View>
      {trailing ?? (onPress && <ChevronRight size={18} color={colors.secondary} />)}
    </>
  );
  if (!onPress) return <View style={styles.menu}>{content}</View>;
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.menu, (pressed || disabled) && PRESSED]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  ruled: { borderTopWidth: 1, borderTopColor: colors.hairline },
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.md, paddingVertical: 10 },
  name: { flexGrow: 1, flexShrink: 1 },
  value: { flexShrink: 1, marginLeft: 'auto', textAlign: 'right' },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 40,
    height: 40,
    borderRadius: radius.input,
    backgroundColor: colors.tint,
  },
  menu: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: TOUCH_SIZE,
    paddingVertical: 10,
  },
  words: { flex: 1 },
});
