import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Mood, MOODS, radius, space } from '../theme';
import { Text } from './Text';
import { useAnnounced } from './use-announced';

interface Props {
  text: string;
  title?: string;
  mood?: Mood;
  /** Read out as soon as it appears, as an error always is. */
  announced?: boolean;
  /** Buttons, below the text. */
  children?: ReactNode;
}

export function Notice({ text, title, mood = 'neutral', announced = mood === 'error', children }: Props) {
  const { tone, ground, accent } = MOODS[mood];
  useAnnounced(announced ? text : undefined);
  return (
    <View style={[styles.notice, { backgroundColor: ground, borderLeftColor: accent }]}>
      {title !== undefined && (
        <Text variant="capitals" tone={mood === 'neutral' ? 'secondary' : tone}>
          {title}
        </Text>
      )}
      <Text variant="caption" tone="text" {...(announced && { role: 'alert', 'aria-live': 'assertive' })}>
        {text}
      </Text>
      {children && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { gap: space.xs, padding: space.md, borderRadius: radius.input, borderLeftWidth: 4 },
  actions: { gap: space.sm, marginTop: space.sm },
});
