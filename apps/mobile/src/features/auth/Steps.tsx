import { StyleSheet, View } from 'react-native';

import { Card, colors, radius, space, Text } from '@/shared/ui';

import { useAuthTexts } from './texts';

const STEPS = ['register', 'connect', 'score'] as const;

export function Steps() {
  const t = useAuthTexts();
  return (
    <Card raised>
      <View role="list" style={styles.list}>
        {STEPS.map((step, at) => (
          <View key={step} role="listitem" accessible style={styles.step}>
            <View style={[styles.number, at === 0 && styles.current]}>
              <Text variant="strong" tone={at === 0 ? 'inverse' : 'navy'}>
                {at + 1}
              </Text>
            </View>
            <View style={styles.words}>
              <Text variant="strong">{t(`steps.${step}.title`)}</Text>
              <Text variant="caption">{t(`steps.${step}.text`)}</Text>
            </View>
          </View>
        ))}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  list: { gap: space.lg },
  step: { flexDirection: 'row', alignItems: 'center', gap: space.md },
  number: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 36,
    minHeight: 36,
    borderRadius: radius.pill,
    backgroundColor: colors.tintStrong,
  },
  current: { backgroundColor: colors.navy },
  words: { flex: 1 },
});
