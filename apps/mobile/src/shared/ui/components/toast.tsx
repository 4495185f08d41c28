import type { ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { Toast, ToastProvider } from 'react-native-toast-notifications';

import { colors, COLUMN_WIDTH, radius, RAISED_SHADOW, space } from '../theme';
import { Text } from './Text';

const DURATION_MS = { done: 2500, error: 6000 };
const BELOW_HEADER = 64;

export function showToast(message: string, type: keyof typeof DURATION_MS = 'done'): void {
  Toast.hideAll();
  Toast.show(message, { type, duration: DURATION_MS[type] });
  AccessibilityInfo.announceForAccessibility(message);
}

/** Toasts keep clear of the header, Save and the tabs, and let touches through to what they cover. */
export function Toasts({ children }: { children: ReactNode }) {
  return (
    <ToastProvider
      placement="top"
      offsetTop={BELOW_HEADER}
      swipeEnabled={false}
      // Half-faded text has too little contrast.
      animationDuration={0}
      renderToast={({ message, type }) => (
        <View role="alert" style={[styles.toast, type === 'error' && styles.error]}>
          <Text variant="strong" tone="inverse">
            {message}
          </Text>
        </View>
      )}
    >
      {children}
    </ToastProvider>
  );
}

const styles = StyleSheet.create({
  toast: {
    pointerEvents: 'none',
    maxWidth: COLUMN_WIDTH,
    marginHorizontal: space.lg,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
    boxShadow: RAISED_SHADOW,
  },
  error: { backgroundColor: colors.error },
});
