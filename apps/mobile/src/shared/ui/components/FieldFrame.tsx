import { type ReactNode, useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';

import { reveal } from '../screens/keyboard';
import { colors, radius, space } from '../theme';
import { Text } from './Text';
import { useAnnounced } from './use-announced';

export interface FieldWords {
  label: string;
  /** The label is read out but not shown. */
  hideLabel?: boolean;
  hint?: string;
  /** Takes the hint's place. */
  error?: string;
}

interface Props extends FieldWords {
  /** The id of the hint or error, for the control's `aria-describedby`. */
  noteId: string;
  focused: boolean;
  children: ReactNode;
}

/** What every field shares: the label above, and the hint or error below. */
export function Labelled({ label, hideLabel, hint, error, noteId, focused, children }: Props) {
  const field = useRef<View>(null);
  useAnnounced(error && `${label}: ${error}`);
  useEffect(() => {
    if (focused && error) reveal(field.current);
  }, [focused, error]);

  return (
    <View ref={field} style={styles.field}>
      {!hideLabel && (
        <Text aria-hidden variant="label">
          {label}
        </Text>
      )}
      {children}
      {error === undefined ? (
        hint !== undefined && (
          <Text id={noteId} variant="caption">
            {hint}
          </Text>
        )
      ) : (
        <Text key="error" id={noteId} role="alert" aria-live="polite" variant="caption" tone="error">
          {error}
        </Text>
      )}
    </View>
  );
}

/** A labelled box for a control. */
export function FieldFrame({ readOnly, children, ...field }: Props & { readOnly?: boolean }) {
  const accent = field.error === undefined ? colors.petrol : colors.error;
  return (
    <Labelled {...field}>
      <View
        style={[
          styles.box,
          field.focused && { borderColor: accent, boxShadow: `0 0 0 1.5px ${accent}` },
          field.error !== undefined && styles.wrong,
          readOnly && styles.readOnly,
        ]}
      >
        {children}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  field: { gap: 6 },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 48,
    borderRadius: radius.input,
    borderWidth: 1,
    borderColor: colors.inputEdge,
    backgroundColor: colors.card,
  },
  wrong: { borderColor: colors.error },
  readOnly: { borderColor: colors.hairline, backgroundColor: colors.tint },
});

export const CONTROL_STYLE = {
  flex: 1,
  minWidth: 0,
  padding: space.md,
  outlineStyle: 'solid',
  outlineWidth: 0,
} as const;
