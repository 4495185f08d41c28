import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { usePageTitle } from '@/shared/lib/navigation';

import { ToastDock } from '../components/toast';
import { colors, COLUMN_WIDTH, space } from '../theme';
import { AboveKeyboard } from './keyboard';

/** The ground of every screen, clear of the status bar and the notch. */
export function Page({ title, children }: { title: string; children: ReactNode }) {
  usePageTitle(title);
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View role="main" style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {children}
    </View>
  );
}

/** Pinned below the content, clear of the home bar and the keyboard. */
export function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets();
  return (
    <AboveKeyboard>
      <ToastDock />
      <View style={[styles.footer, { paddingBottom: bottom + space.md }]}>
        <View style={[pageStyles.column, styles.footerContent]}>{children}</View>
      </View>
    </AboveKeyboard>
  );
}

export const pageStyles = StyleSheet.create({
  column: { alignSelf: 'center', width: '100%', maxWidth: COLUMN_WIDTH, paddingHorizontal: space.lg },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.xs, paddingBottom: space.xl },
});

const styles = StyleSheet.create({
  page: { flex: 1, backgroundColor: colors.page },
  footer: {
    paddingTop: space.md,
    borderTopWidth: 1,
    borderTopColor: colors.hairline,
    backgroundColor: colors.card,
  },
  footerContent: { gap: space.sm },
});
