import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useId, useState } from 'react';
import { Keyboard, StatusBar, StyleSheet } from 'react-native';
import { Dropdown } from 'react-native-element-dropdown';

import { FieldFrame } from '../components/FieldFrame';
import { colors, radius, space, TEXT_STYLES } from '../theme';
import type { SelectProps } from './select-props';
import { SelectOption } from './SelectOption';
import { SpokenSelect } from './SpokenSelect';
import { useScreenReader } from './use-screen-reader';

/** A longer list opens in the middle of the screen, where it has room. */
const LONGEST_BELOW_FIELD = 4;

// The library adds Android's status bar to a position that already includes it.
const backInPlace = () => ({ transform: [{ translateY: -(StatusBar.currentHeight ?? 0) }] });

function DropdownSelect<Value extends string>({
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
        containerStyle={[styles.list, backInPlace()]}
        selectedTextStyle={[TEXT_STYLES.input, styles.chosen]}
        activeColor={colors.tint}
        renderRightIcon={() => <ChevronDown size={20} color={colors.secondary} />}
        renderItem={({ label }, selected) => <SelectOption label={label} selected={selected} />}
      />
    </FieldFrame>
  );
}

/** The dropdown wraps its list in two accessible views, which hide the options from VoiceOver. */
export function Select<Value extends string>(props: SelectProps<Value>) {
  return useScreenReader() ? <SpokenSelect {...props} /> : <DropdownSelect {...props} />;
}

const styles = StyleSheet.create({
  field: { flex: 1, paddingHorizontal: space.md },
  chosen: { paddingVertical: space.md },
  list: { overflow: 'hidden', borderRadius: radius.input, borderColor: colors.hairline },
});
