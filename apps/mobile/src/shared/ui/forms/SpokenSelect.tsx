import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';

import { FieldFrame } from '../components/FieldFrame';
import { Sheet } from '../components/Sheet';
import { Text } from '../components/Text';
import { colors, space } from '../theme';
import type { SelectProps } from './select-props';
import { SelectOption } from './SelectOption';

/** A select for screen readers: a button, and a sheet with one radio button for each option. */
export function SpokenSelect<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...words
}: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value)?.label ?? '';
  return (
    <FieldFrame {...words} noteId={useId()} focused={open} readOnly={disabled}>
      <Pressable
        role="button"
        aria-label={`${words.label}: ${chosen}`}
        aria-expanded={open}
        disabled={disabled}
        onPress={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        style={styles.field}
      >
        <Text variant="input" style={styles.chosen}>
          {chosen}
        </Text>
        <ChevronDown size={20} color={colors.secondary} />
      </Pressable>
      <Sheet visible={open} title={words.label} onClose={() => setOpen(false)}>
        <View role="radiogroup">
          {options.map((option) => (
            <Pressable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={option.value === value}
              onPress={() => {
                setOpen(false);
                onChange(option.value);
              }}
            >
              <SelectOption label={option.label} selected={option.value === value} />
            </Pressable>
          ))}
        </View>
      </Sheet>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, flexDirection: 'row', alignItems: 'center', padding: space.md },
  chosen: { flex: 1 },
});
