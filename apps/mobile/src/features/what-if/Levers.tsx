import { clamp } from '@mortgage-review/core';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { scalable, space, Text } from '@/shared/ui';
import { LiveField } from '@/shared/ui/forms/LiveField';
import { Spread } from '@/shared/ui/review';

import { useLeverNotes } from './lever-notes';
import { type LeverSpec, useLeverSpecs } from './lever-specs';
import { Slider } from './Slider';
import { useWhatIfTexts } from './texts';
import { type MoveLever, useTrial } from './TrialContext';

interface Props {
  spec: LeverSpec;
  /** What the user has set, if anything. */
  moved: number | undefined;
  /** Where the lever stands now. Null leaves the field empty. */
  shown: number | null;
  note?: string;
  onMove: MoveLever;
}

/** A slider and a typed field for the same figure. */
const Lever = memo(function Lever({ spec, moved, shown, note, onMove }: Props) {
  const t = useWhatIfTexts();
  const { name, label, unit, min, max, step, format } = spec;
  const position = clamp(shown ?? (min + max) / 2, min, max);
  const move = (figure: number | undefined) => onMove(name, figure);

  return (
    <View>
      <Spread>
        <Text variant="label" aria-hidden style={styles.label}>
          {label}
        </Text>
        <View style={styles.field}>
          <LiveField rules={spec} own={moved} shown={shown} onChange={move} />
        </View>
      </Spread>
      <Slider
        label={t('slider', { name: label })}
        valueText={`${format(position)}\u00a0${unit}`}
        value={position}
        {...{ min, max, step }}
        onChange={move}
      />
      {note !== undefined && <Text variant="caption">{note}</Text>}
    </View>
  );
});

export function Levers() {
  const { context, moved, outcome, move } = useTrial();
  const notes = useLeverNotes(context, outcome);
  return useLeverSpecs(context).map((spec) => (
    <Lever
      key={spec.name}
      spec={spec}
      moved={moved[spec.name]}
      shown={outcome.positions[spec.name]}
      note={notes[spec.name]}
      onMove={move}
    />
  ));
}

const styles = StyleSheet.create({
  label: { flexGrow: 1, flexShrink: 1, flexBasis: '40%', paddingVertical: space.xs },
  field: { flexGrow: 1, flexBasis: scalable(132), maxWidth: '100%' },
});
