import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Card, colors, PRESSED, space, Text, TOUCH_SIZE } from '@/shared/ui';

import { useCheckInTexts } from './texts';

interface Props {
  title: string;
  /** A line under the title. */
  summary?: string;
  isOpen: boolean;
  /** Without it the card has nothing more to show. */
  onToggle?: () => void;
  children?: ReactNode;
}

/** A card whose head shows more of it, or less. */
export function OpenableCard({ title, summary, isOpen, onToggle, children }: Props) {
  const t = useCheckInTexts();
  const Chevron = isOpen ? ChevronUp : ChevronDown;
  const toggle = t(isOpen ? 'less' : 'more');
  return (
    <View role="group" aria-label={title} testID={title}>
      <Card style={styles.card}>
        <View>
          <View style={styles.head}>
            <Text variant="cardTitle" heading={2} style={styles.title}>
              {title}
            </Text>
            {onToggle && (
              <Pressable
                role="button"
                aria-label={`${toggle}: ${title}`}
                aria-expanded={isOpen}
                onPress={onToggle}
                style={({ pressed }) => [styles.toggle, pressed && PRESSED]}
              >
                <Text variant="label" tone="navy">
                  {toggle}
                </Text>
                <Chevron size={16} color={colors.navy} />
              </Pressable>
            )}
          </View>
          {summary !== undefined && <Text variant="caption">{summary}</Text>}
        </View>
        {children}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg },
  head: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm },
  title: { flex: 1 },
  // The touch area reaches into the card's padding.
  toggle: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    minHeight: TOUCH_SIZE,
    marginVertical: -11,
    marginRight: -space.lg,
    paddingLeft: space.sm,
    paddingRight: space.lg,
  },
});
