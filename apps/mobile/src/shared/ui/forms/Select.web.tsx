import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { type CSSProperties, useId, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTROL_STYLE, FieldFrame } from '../components/FieldFrame';
import { colors, fonts, space } from '../theme';
import type { SelectProps } from './select-props';

/** The browser's own list, because the phone's dropdown has no roles and takes no keyboard. */
export function Select<Value extends string>({
  options,
  value,
  onChange,
  disabled,
  ...words
}: SelectProps<Value>) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <FieldFrame {...words} noteId={noteId} focused={focused} readOnly={disabled}>
      <select
        aria-label={words.label}
        aria-describedby={(words.error ?? words.hint) && noteId}
        value={value}
        disabled={disabled}
        onChange={({ target }) => onChange(target.value as Value)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={selectStyle}
      >
        {options.map((option) => (
          <option key={option.value} value={option.value}>
            {option.label}
          </option>
        ))}
      </select>
      <View aria-hidden style={styles.arrow}>
        <ChevronDown size={20} color={colors.secondary} />
      </View>
    </FieldFrame>
  );
}

const selectStyle: CSSProperties = {
  ...CONTROL_STYLE,
  paddingRight: 40,
  appearance: 'none',
  border: 0,
  background: 'none',
  color: colors.text,
  font: `1rem/1.375 ${fonts.regular}`,
  textOverflow: 'ellipsis',
};

const styles = StyleSheet.create({ arrow: { position: 'absolute', right: space.md, pointerEvents: 'none' } });
