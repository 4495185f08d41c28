import type { Bank } from '@mortgage-review/core';
import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';

import { colors, PRESSED, space, Tag, Text, TOUCH_SIZE } from '@/shared/ui';

import { useConnectTexts } from './texts';

interface Props {
  bank: Bank;
  busy: boolean;
  disabled: boolean;
  onPress: () => void;
}

export function BankRow({ bank: { name, method, demo }, busy, disabled, onPress }: Props) {
  const t = useConnectTexts();
  return (
    <Pressable
      role="button"
      aria-busy={busy}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [styles.row, (pressed || disabled) && PRESSED]}
    >
      <View style={styles.words}>
        <Text variant="strong">{name}</Text>
        {demo && <Text variant="caption">{t('demo.hint')}</Text>}
      </View>
      <View>
        {busy ? <ActivityIndicator aria-hidden color={colors.navy} /> : <Tag label={t(`method.${method}`)} />}
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  // With large text the tag goes below the name, so that the name is not broken.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_SIZE,
    paddingVertical: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1 },
});
