import { type Ref, useId, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { colors, PRESSED, radius, space, TOUCH_SIZE } from '../theme';
import { type FieldWords, Labelled } from './FieldFrame';
import { pressOnSpace } from './press-on-space';
import { Text } from './Text';

interface Props<Value> extends FieldWords {
  options: readonly { value: Value; label: string }[];
  /** With a value that no option has, none is chosen. */
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** Goes to the first segment, so that a form can focus it. */
  ref?: Ref<View>;
}

/** A choice between two or three short answers, all in view. */
export function Segments<Value extends string | number>({
  options,
  value,
  onChange,
  ref,
  ...words
}: Props<Value>) {
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  return (
    <Labelled {...words} noteId={noteId} focused={focused}>
      <View
        role="radiogroup"
        aria-label={words.label}
        aria-describedby={(words.error ?? words.hint) && noteId}
        style={[styles.track, words.error !== undefined && styles.wrong]}
      >
        {options.map((option, at) => {
          const isChosen = option.value === value;
          const choose = () => onChange(option.value);
          return (
            <Pressable
              key={option.value}
              ref={at === 0 ? ref : undefined}
              role="radio"
              aria-checked={isChosen}
              onPress={choose}
              onFocus={() => setFocused(true)}
              onBlur={() => setFocused(false)}
              style={({ pressed }) => [styles.segment, isChosen && styles.chosen, pressed && PRESSED]}
              {...pressOnSpace(choose)}
            >
              <Text variant="strong" tone={isChosen ? 'navy' : 'secondary'} centered>
                {option.label}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.tint,
  },
  wrong: { borderColor: colors.error },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: '30%',
    maxWidth: '100%',
    minHeight: TOUCH_SIZE,
    paddingHorizontal: space.md,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.petrol, backgroundColor: colors.card },
});
