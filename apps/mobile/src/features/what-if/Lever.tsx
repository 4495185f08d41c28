import { clamp } from '@mortgage-review/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { scalable, space, Text, TextField } from '@/shared/ui';
import { Spread } from '@/shared/ui/review';

import type { LeverSpec } from './lever-specs';
import { Slider } from './Slider';
import { useWhatIfTexts } from './texts';
import type { LeverName } from './trial';

/** With no figure, the lever goes back to where the screen opened. */
export type MoveLever = (name: LeverName, figure: number | undefined) => void;

interface Props {
  spec: LeverSpec;
  /** What the user has set, if anything. */
  moved: number | undefined;
  /** Where the lever stands in the results on screen. Null leaves the field empty. */
  shown: number | null;
  note?: string;
  onMove: MoveLever;
}

interface Typing {
  text: string;
  /** Stays in use for as long as the text is no usable figure. */
  before: number | undefined;
  isFinished?: boolean;
}

/** A slider and a typed field for the same figure. */
export const Lever = memo(function Lever({ spec, moved, shown, note, onMove }: Props) {
  const t = useWhatIfTexts();
  const [typing, setTyping] = useState<Typing>();
  const { name, label, unit, min, max, step, lowest, highest, format, parse } = spec;
  const withUnit = (figure: number) => `${format(figure)}\u00a0${unit}`;
  const position = clamp(moved ?? shown ?? (min + max) / 2, min, max);

  function usable(text: string) {
    const figure = parse(text);
    return figure !== null && figure >= lowest && figure <= highest ? figure : undefined;
  }

  function type(text: string) {
    const before = typing ? typing.before : moved;
    setTyping({ text, before });
    onMove(name, usable(text) ?? before);
  }

  function finishTyping() {
    const isWrong = typing && typing.text.trim() !== '' && usable(typing.text) === undefined;
    setTyping(isWrong ? { ...typing, isFinished: true } : undefined);
  }

  function slide(figure: number) {
    setTyping(undefined);
    onMove(name, figure);
  }

  // More typing can mend "3 5", so only a figure that is too large is wrong at once.
  const hasError = typing && (typing.isFinished || (parse(typing.text) ?? 0) > highest);

  return (
    <View>
      <Spread>
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        <View style={styles.field}>
          <TextField
            label={label}
            hideLabel
            unit={unit}
            inputMode="decimal"
            selectTextOnFocus
            value={typing?.text ?? (shown === null ? '' : format(shown))}
            error={hasError ? t('outOfRange', { min: format(lowest), max: withUnit(highest) }) : undefined}
            onChangeText={type}
            onBlur={finishTyping}
            style={styles.figure}
          />
        </View>
      </Spread>
      <Slider
        label={t('slider', { name: label })}
        valueText={withUnit(position)}
        value={position}
        {...{ min, max, step }}
        onChange={slide}
      />
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
});

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', paddingVertical: space.xs },
  field: { flexGrow: 1, flexBasis: scalable(132), maxWidth: '100%' },
  figure: { textAlign: 'right' },
});
