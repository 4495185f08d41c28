import { StyleSheet, View } from 'react-native';

import { type Mood, MOODS, radius, space } from '../theme';
import { Text } from './Text';

export function Tag({ label, mood = 'neutral' }: { label: string; mood?: Mood }) {
  const { tone, ground, edge } = MOODS[mood];
  return (
    <View style={[styles.tag, { backgroundColor: ground, borderColor: edge }]}>
      <Text variant="label" tone={tone}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    alignSelf: 'flex-start',
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: space.xs,
    borderRadius: radius.card,
    borderWidth: 1,
  },
});
