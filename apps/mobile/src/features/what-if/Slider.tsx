import NativeSlider from '@react-native-community/slider';
import { startTransition } from 'react';
import { StyleSheet } from 'react-native';

import { colors, TOUCH_SIZE } from '@/shared/ui';

import type { SliderProps } from './slider-props';

export function Slider({ label, valueText, value, min, max, step, onChange }: SliderProps) {
  // The native control reports single-precision numbers, such as 2.7200000286.
  const onStep = (moved: number) => Math.min(max, Number((Math.round(moved / step) * step).toFixed(3)));
  return (
    <NativeSlider
      accessibilityLabel={label}
      accessibilityValue={{ text: valueText }}
      value={value}
      minimumValue={min}
      maximumValue={max}
      step={step}
      onValueChange={(moved) => startTransition(() => onChange(onStep(moved)))}
      minimumTrackTintColor={colors.teal}
      maximumTrackTintColor={colors.tintStrong}
      thumbTintColor={colors.navy}
      style={styles.slider}
    />
  );
}

const styles = StyleSheet.create({ slider: { height: TOUCH_SIZE } });
