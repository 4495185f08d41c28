import type { ReactNode } from 'react';
import { Pressable, type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { colors, PRESSED, radius, RAISED_SHADOW, space } from '../theme';
import { Text } from './Text';

interface Props {
  /** A heading in capitals. */
  title?: string;
  /** The screen's main answer. One a screen. */
  raised?: boolean;
  /** Makes the whole card a button, which is read out by its text. It must then hold no other control. */
  onPress?: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
  children: ReactNode;
}

export function Card({ title, raised, onPress, style, testID, children }: Props) {
  const look = [styles.card, raised && styles.raised, style];
  const content = (
    <>
      {title !== undefined && (
        <Text variant="capitals" heading={onPress ? undefined : 2}>
          {title}
        </Text>
      )}
      {children}
    </>
  );
  return onPress ? (
    <Pressable
      role="button"
      testID={testID}
      onPress={onPress}
      style={({ pressed }) => [look, pressed && PRESSED]}
    >
      {content}
    </Pressable>
  ) : (
    <View testID={testID} style={look}>
      {content}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: space.md,
    padding: space.lg,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  raised: { borderRadius: radius.panel, borderColor: colors.card, boxShadow: RAISED_SHADOW },
});
