import { type Ref, useId, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { colors, space, TEXT_STYLES } from '../theme';
import { CONTROL_STYLE, FieldFrame, type FieldWords } from './FieldFrame';
import { Text } from './Text';

export interface TextFieldProps extends FieldWords, TextInputProps {
  /** Shown inside the field, after the text. */
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  hint,
  error,
  unit,
  onFocus,
  onBlur,
  style,
  ...input
}: TextFieldProps) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const note = error ?? hint;
  return (
    <FieldFrame {...{ label, hideLabel, hint, error, noteId, focused }} readOnly={input.readOnly}>
      <TextInput
        aria-label={label}
        aria-invalid={error !== undefined}
        aria-describedby={note && noteId}
        accessibilityHint={note}
        placeholderTextColor={colors.secondary}
        style={[TEXT_STYLES.input, CONTROL_STYLE, input.multiline && styles.multiline, style]}
        onFocus={(event) => {
          setFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setFocused(false);
          onBlur?.(event);
        }}
        {...input}
      />
      {unit !== undefined && (
        <Text tone="secondary" style={styles.unit}>
          {unit}
        </Text>
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 180, textAlignVertical: 'top' },
  unit: { paddingRight: space.md },
});
