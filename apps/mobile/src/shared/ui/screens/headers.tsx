import type { Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useCommonTexts } from '@/shared/lib/i18n';
import { goBack } from '@/shared/lib/navigation';

import { RoundButton } from '../components/RoundButton';
import { Text } from '../components/Text';
import { growingUpTo, space, TOUCH_SIZE } from '../theme';
import { pageStyles } from './Page';

export interface TabHeaderProps {
  title: string;
  /** Round buttons on the right. */
  actions?: ReactNode;
}

export function TabHeader({ title, actions }: TabHeaderProps) {
  return (
    <View style={[pageStyles.column, styles.header, styles.wrapping]}>
      <Text variant="pageTitle" heading={1} style={styles.tabTitle}>
        {title}
      </Text>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

export interface DetailHeaderProps extends TabHeaderProps {
  /** An arrow for a page further in, a cross for a task that is put down. */
  leave?: 'back' | 'close';
  /** Where leaving leads when the page was opened by its address. */
  backTo?: Href;
  /** Replaces going back. */
  onLeave?: () => void;
}

export function DetailHeader({ title, actions, leave = 'back', backTo, onLeave }: DetailHeaderProps) {
  const t = useCommonTexts();
  return (
    <View style={[pageStyles.column, styles.header]}>
      <RoundButton
        icon={leave === 'back' ? ChevronLeft : X}
        label={t(leave)}
        onPress={onLeave ?? (() => goBack(backTo))}
      />
      <View style={styles.detailTitle}>
        <Text variant="figure" heading={1} centered {...growingUpTo(1.3, 20, 26)}>
          {title}
        </Text>
      </View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: 10,
  },
  wrapping: { flexWrap: 'wrap' },
  tabTitle: { flexGrow: 1, flexShrink: 1 },
  detailTitle: { flex: 1 },
  actions: { flexDirection: 'row', gap: space.sm, minWidth: TOUCH_SIZE, minHeight: TOUCH_SIZE },
});
