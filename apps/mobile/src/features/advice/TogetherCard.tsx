import { describeTogether, type Together } from '@mortgage-review/core';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { useLanguage } from '@/shared/lib/i18n';
import { linkWithPlan, type ReviewContext } from '@/shared/lib/review';
import { Card, colors, space, Text } from '@/shared/ui';
import { Spread } from '@/shared/ui/review';

import { useAdviceTexts } from './texts';

export function TogetherCard({ together, context }: { together: Together; context: ReviewContext }) {
  const t = useAdviceTexts();
  const words = describeTogether(context, useLanguage());
  if (!words) return null;
  return (
    <Card
      raised
      testID="advice-together"
      style={styles.card}
      onPress={() => router.push(linkWithPlan('/what-if', together.plan))}
    >
      <Text variant="capitals">{words.label}</Text>
      <Spread>
        <Text variant="figure">{words.title}</Text>
        <View style={styles.link}>
          <Text variant="strong" tone="navy">
            {t('action.tryThem')}
          </Text>
          <ChevronRight size={18} color={colors.navy} />
        </View>
      </Spread>
      <Text variant="caption">{words.body}</Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.xs },
  link: { flexDirection: 'row', alignItems: 'center' },
});
