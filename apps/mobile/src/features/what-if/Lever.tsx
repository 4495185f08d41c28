import { clamp, describeProblem } from '@mortgage-review/core';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { scalable, space, Text, TextField } from '@/shared/ui';
import { Spread } from '@/shared/ui/review';

import type { LeverSpec } from './lever-specs';
import { Slider } from './Slider';
import { useWhatIfTexts } from './texts';

interface Props {
  spec: LeverSpec;
  /** Null leaves the field empty. */
  value: number | null;
  note?: string;
}

/** A slider and a typed field for the same figure. Text that cannot be read leaves the last good figure in use. */
export const Lever = memo(function Lever({ spec, value, note }: Props) {
  const t = useWhatIfTexts();
  const language = useLanguage();
  const [typed, setTyped] = useState<{ text: string; error?: string }>();
  const { label, unit, min, max, step, ceiling, format, schema, set } = spec;
  const withUnit = (figure: number) => `${format(figure)}\u00a0${unit}`;
  const position = clamp(value ?? (min + max) / 2, min, max);

  function type(text: string) {
    const { data = null, error } = schema.safeParse(text);
    if (error) return setTyped({ text, error: describeProblem(error.issues[0]?.message ?? '', language) });
    if (data !== null && (data < 0 || data > ceiling)) {
      return setTyped({ text, error: t('outOfRange', { max: withUnit(ceiling) }) });
    }
    setTyped({ text });
    if (data !== null) set(data);
  }

  function slide(figure: number) {
    setTyped(undefined);
    set(figure);
  }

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
            value={typed?.text ?? (value === null ? '' : format(value))}
            error={typed?.error}
            onChangeText={type}
            onBlur={() => !typed?.error && setTyped(undefined)}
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
