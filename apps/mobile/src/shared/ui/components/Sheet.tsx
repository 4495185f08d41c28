import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCommonTexts } from '@/shared/lib/i18n';

import { colors, COLUMN_WIDTH, radius, space } from '../theme';
import { RoundButton } from './RoundButton';
import { Text } from './Text';

interface Props {
  visible: boolean;
  title: string;
  onClose: () => void;
  /** A dialog floats in the middle, and its own buttons close it. */
  dialog?: boolean;
  children: ReactNode;
}

export function Sheet({ visible, title, onClose, dialog, children }: Props) {
  const t = useCommonTexts();
  const { top, bottom } = useSafeAreaInsets();
  if (!visible) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      // On an iPhone a modal is otherwise held upright.
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      // On the web a modal gets its role and holds the focus only once its animation has ended.
      animationType={Platform.OS === 'web' ? 'none' : 'fade'}
      aria-label={title}
      onRequestClose={onClose}
    >
      <View
        onAccessibilityEscape={onClose}
        style={[styles.frame, { paddingTop: top + space.xl }, dialog && styles.dialogFrame]}
      >
        <Pressable aria-hidden role="none" tabIndex={-1} style={styles.scrim} onPress={onClose} />
        <View style={[styles.panel, dialog ? styles.dialog : { paddingBottom: bottom }]}>
          <View style={styles.head}>
            <Text variant="figure" heading={2} style={styles.title}>
              {title}
            </Text>
            {!dialog && <RoundButton icon={X} label={t('close')} onPress={onClose} />}
          </View>
          <ScrollView tabIndex={dialog ? undefined : 0} contentContainerStyle={styles.body}>
            {children}
          </ScrollView>
        </View>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, alignItems: 'center', justifyContent: 'flex-end' },
  dialogFrame: { justifyContent: 'center', padding: space.xl },
  scrim: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  panel: {
    flexShrink: 1,
    width: '100%',
    maxWidth: COLUMN_WIDTH,
    borderTopLeftRadius: radius.panel,
    borderTopRightRadius: radius.panel,
    backgroundColor: colors.card,
  },
  dialog: { maxWidth: 400, borderRadius: radius.panel },
  head: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.xl,
    paddingBottom: space.sm,
  },
  title: { flex: 1 },
  body: { gap: space.lg, padding: space.xl, paddingTop: space.xs },
});
