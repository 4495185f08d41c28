import type { Effect } from '@mortgage-review/core';
import { StyleSheet, View } from 'react-native';

import { Text } from '../components/Text';
import { MOODS, radius, space } from '../theme';
import { Spread } from './Spread';

const MOOD_OF_TONE = { gain: MOODS.good, cost: MOODS.warning, neutral: MOODS.neutral };

/** The one line of a card that has its kronor. */
export function EffectStrip({ label, value, tone }: Effect) {
  const mood = MOOD_OF_TONE[tone];
  return (
    <View accessible style={[styles.strip, { backgroundColor: mood.ground }]}>
      <Spread>
        <Text variant="caption" tone={mood.tone}>
          {label}
        </Text>
        <Text variant="strong" tone={mood.tone}>
          {value}
        </Text>
      </Spread>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingHorizontal: space.md, paddingVertical: space.sm, borderRadius: radius.input },
});
