import type { BottomTabBarProps } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-no-axes-column';
import House from 'lucide-react-native/icons/house';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import User from 'lucide-react-native/icons/user';
import { Pressable, StyleSheet, View } from 'react-native';

import { useCommonTexts } from '@/shared/lib/i18n';
import { colors, COLUMN_WIDTH, growingUpTo, PRESSED, space, Text, TONES } from '@/shared/ui';

const TABS = [
  { name: 'index', Glyph: House },
  { name: 'advice', Glyph: Lightbulb },
  { name: 'compare', Glyph: ChartColumn },
  { name: 'profile', Glyph: User },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
  const t = useCommonTexts();
  return (
    <View role="navigation" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {TABS.map(({ name, Glyph }) => {
          const selected = state.routes[state.index]?.name === name;
          const tone = selected ? 'navy' : 'secondary';
          return (
            <Pressable
              key={name}
              role="tab"
              aria-label={t(`tabs.${name}`)}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={({ pressed }) => [styles.tab, pressed && PRESSED]}
            >
              <View style={[styles.glyph, selected && styles.selected]}>
                <Glyph size={22} color={TONES[tone]} />
              </View>
              <Text variant="capitals" tone={tone} {...growingUpTo(1.2, 11, 16)}>
                {t(`tabs.${name}`)}
              </Text>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tabs: { flexDirection: 'row', width: '100%', maxWidth: COLUMN_WIDTH, height: 72 },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, outlineOffset: -4 },
  glyph: { paddingHorizontal: space.lg, paddingVertical: space.xs, borderRadius: 15 },
  selected: { backgroundColor: colors.tint },
});
