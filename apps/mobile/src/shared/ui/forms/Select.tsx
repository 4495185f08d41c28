import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { FieldFrame } from '../components/FieldFrame';
import { Text } from '../components/Text';
import { colors, radius, space, TEXT_STYLES } from '../theme';
import type { SelectProps } from './select-props';

/** A longer list opens in the middle of the screen, where it has room. */
const LONGEST_BELOW_FIELD = 4;

export function Select<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...words
}: SelectProps<Value>) {
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === value);
  return (
    <FieldFrame {...words} noteId={useId()} focused={open} readOnly={disabled}>
      <Dropdown
        accessibilityLabel={`${words.label}: ${chosen?.label ?? ''}`}
        // The library writes into its items.
        data={options.map((option) => ({ ...option }))}
        labelField="label"
        valueField="value"
        value={value}
        disable={disabled}
        mode={options.length > LONGEST_BELOW_FIELD ? 'modal' : 'default'}
        autoScroll={false}
        inverted={false}
        onChange={(option) => onChange(option.value)}
        onFocus={() => {
          Keyboard.dismiss();
          setOpen(true);
        }}
        onBlur={() => setOpen(false)}
        style={styles.field}
        containerStyle={styles.list}
        selectedTextStyle={[TEXT_STYLES.input, styles.chosen]}
        activeColor={colors.tint}
        renderRightIcon={() => <ChevronDown size={20} color={colors.secondary} />}
        renderItem={(option, selected) => (
          <View style={styles.option}>
            <Text variant="input" style={styles.optionLabel}>
              {option.label}
            </Text>
            {selected && <Check size={18} color={colors.navy} />}
          </View>
        )}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingHorizontal: space.md },
  chosen: { paddingVertical: space.md },
  list: { overflow: 'hidden', borderRadius: radius.input, borderColor: colors.hairline },
  option: { flexDirection: 'row', alignItems: 'center', padding: space.md },
  optionLabel: { flex: 1 },
});
